import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useTypesetterPreload } from "../../components/math/useTypesetterPreload";
import { showToast } from "../../components/Toast";
import { describeError } from "../../i18n/describe-error";
import { useScope } from "../../offline/react/useSession";
import { useAppServices } from "../../services/app-services";
import { createPictureLoader } from "../../services/export/questions/load-picture";
import { saveExport } from "../../services/export/recent-exports";
import type { Worksheet } from "../../services/export/worksheet/worksheet";
import { buildWorksheetPdf } from "../../services/export/worksheet/worksheet-pdf";
import { createBundledFontLoader } from "../../services/pdf/fonts/bundled-fonts";
import { loadFontSet } from "../../services/pdf/fonts/font-set";
import { useFileExport } from "./useFileExport";

/** Builds a worksheet, keeps it among the recent exports, and shares it. */
export function useWorksheetExport() {
  const { t } = useTranslation("export");
  const scope = useScope();
  const { files } = useAppServices().storage;
  const fileExport = useFileExport();
  useTypesetterPreload();

  useEffect(() => {
    // The fonts load while the user chooses options. The build retries and reports a failure.
    loadFontSet(createBundledFontLoader(files)).catch(() => undefined);
  }, [files]);

  const exportWorksheet = (worksheet: Worksheet) =>
    fileExport.startExport(async (context) => {
      const file = await buildWorksheetPdf(worksheet, createPictureLoader(scope, files), context);
      // Sharing neither waits for the copy nor fails with it.
      saveExport(scope, worksheet, file.bytes).catch((error: unknown) =>
        showToast({ message: t("recent.notKept"), detail: describeError(error).message }),
      );
      return file;
    });

  return { fileExport, exportWorksheet };
}
