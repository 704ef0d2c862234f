import { DarkScope } from "../../components/DarkScope";
import type { ScreenProps } from "../../navigation/types";
import { PageScanner } from "./PageScanner";
import { TranslateCapture } from "./TranslateCapture";

export function ScanScreen({ route }: ScreenProps<"Scan">) {
  const { mode, documentId, nextScreen } = route.params;
  return (
    <DarkScope>
      {mode === "translate" ? (
        <TranslateCapture />
      ) : (
        <PageScanner kind={mode} existingDocumentId={documentId} nextScreen={nextScreen} />
      )}
    </DarkScope>
  );
}
