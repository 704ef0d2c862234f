import type { DocumentKind } from "@dogear/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmationSheet } from "../../components/ConfirmationSheet";
import { showErrorToast } from "../../components/Toast";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import { findInterruptedScan, finishScan } from "../../services/scanner/scan-session";

interface ResumeScanSheetProps {
  kind: DocumentKind;
  onResume: (documentId: string) => void;
}

/** Offers to continue a scan of `kind` that was under way when the app last stopped. */
export function ResumeScanSheet({ kind, onResume }: ResumeScanSheetProps) {
  const { t } = useTranslation("scanner");
  const scope = useScope();
  const [isAnswered, setIsAnswered] = useState(false);
  // Without sources the query runs once, so it never finds the scan that this screen starts.
  const { data: scan } = useLiveQuery([], findInterruptedScan);
  if (scan?.document.kind !== kind) return null;

  const { document, pageCount } = scan;
  const resumeScan = () => {
    setIsAnswered(true);
    onResume(document.id);
  };
  const startNewScan = () => {
    setIsAnswered(true);
    finishScan(scope, document.id).catch(showErrorToast);
  };
  return (
    <ConfirmationSheet
      isVisible={!isAnswered}
      title={t("resume.title")}
      message={t("resume.message", { title: document.title, count: pageCount })}
      confirmLabel={t("resume.continue", { number: pageCount + 1 })}
      cancelLabel={t("startNew")}
      onConfirm={resumeScan}
      onClose={startNewScan}
    />
  );
}
