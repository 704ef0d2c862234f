import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { InlineError } from "../../components/ErrorState";
import { ProgressBar } from "../../components/ProgressBar";
import { Sheet } from "../../components/Sheet";
import { MissingImageError } from "../../services/pdf/jpeg-image";
import type { FileExport } from "./useFileExport";

/** Shows the progress or the failure of an export, and lets the user cancel it. */
export function ExportProgressSheet({ fileExport }: { fileExport: FileExport }) {
  const { t } = useTranslation(["export", "common"]);
  const state = useStore(fileExport.store);
  return (
    <Sheet
      isVisible={state.status !== "idle"}
      title={state.status === "failed" ? t("progress.failed") : t("progress.title")}
      onClose={fileExport.cancelExport}
      onShow={fileExport.reportSheetShown}
    >
      {state.status === "running" && (
        <>
          <ProgressBar label={t("progress.title")} progress={state.progress} />
          <AppText color="secondary">
            {t("progress.percentage", { percentage: Math.round(state.progress * 100) })}
          </AppText>
        </>
      )}
      {state.status === "failed" && <ExportError error={state.error} onRetry={state.retryExport} />}
      <Button variant="outlined" label={t("common:cancel")} onPress={fileExport.cancelExport} />
    </Sheet>
  );
}

function ExportError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation(["export", "common"]);
  if (!(error instanceof MissingImageError)) return <InlineError error={error} onRetry={onRetry} />;
  return (
    <Banner
      tone="error"
      title={t(`missingImage.${error.ownerKind}.title`, { number: error.ownerNumber })}
      message={t(`missingImage.${error.ownerKind}.message`)}
      action={{ label: t("common:tryAgain"), onPress: onRetry }}
    />
  );
}
