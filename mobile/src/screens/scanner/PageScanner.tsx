import type { DocumentKind } from "@dogear/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/Screen";
import { showToast } from "../../components/Toast";
import { playSaveHaptic } from "../../device/haptics";
import { formatDate } from "../../i18n/format";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import { readDocument } from "../../services/documents/read-document";
import { getPhotoCapacity } from "../../services/scanner/scan-session";
import { useSettingsStore } from "../../stores/settings";
import { CameraControls } from "../capture/CameraControls";
import { useCamera } from "../capture/useCamera";
import { PageLimitBanner } from "./PageLimitBanner";
import { EdgeOverlaySwitch, PageCamera } from "./PageCamera";
import { PageStrip } from "./PageStrip";
import { ResumeScanSheet } from "./ResumeScanSheet";
import { ScanOptionsBar } from "./ScanOptionsBar";
import { useScanSession } from "./useScanSession";

interface PageScannerProps {
  kind: DocumentKind;
  existingDocumentId?: string;
  nextScreen?: "PickQuestions";
}

export function PageScanner({ kind, existingDocumentId, nextScreen }: PageScannerProps) {
  const { t } = useTranslation(["scanner", "library", "home"]);
  const scope = useScope();
  const navigation = useRootNavigation();
  const camera = useCamera();
  const filter = useSettingsStore((settings) => settings.pageFilter);
  const [isSpread, setIsSpread] = useState(false);
  const [documentId, setDocumentId] = useState(() => existingDocumentId ?? scope.createId());
  const pages = useLiveQuery(["document", "page"], readDocument, documentId).data?.pages ?? [];
  const title = `${t(`library:kinds.${kind}`)} ${formatDate(new Date())}`;
  const session = useScanSession({ documentId, kind, title }, { filter, isSpread });
  const photoCapacity = getPhotoCapacity(pages.length, isSpread);

  const openNextScreen = () => {
    playSaveHaptic();
    if (existingDocumentId) navigation.goBack();
    else if (nextScreen) navigation.replace(nextScreen, { pageId: pages[0].id });
    else navigation.replace(kind === "notes" ? "Notes" : "Document", { documentId });
  };

  const leaveScanner = () => {
    if (!existingDocumentId && pages.length > 0) showToast({ message: t("saved") });
    navigation.goBack();
  };

  const footer = (
    <>
      <PageStrip pages={pages} unsavedCount={session.unsavedCount} onDone={openNextScreen} />
      {photoCapacity === 0 ? (
        <PageLimitBanner onStartNew={() => navigation.replace("Scan", { mode: kind })} />
      ) : (
        <CameraControls
          camera={camera}
          hint={isSpread ? t("hints.spread") : t("hints.page")}
          isBusy={session.isCapturing}
          onShutter={() => session.capturePhoto(camera.takePhoto)}
          onGallery={() => session.importPhotos(photoCapacity)}
        />
      )}
    </>
  );

  return (
    <Screen
      layout="full"
      title={
        pages.length > 0 ? t("library:pageCount", { count: pages.length }) : t(`home:tools.${kind}`)
      }
      onBack={leaveScanner}
      headerActions={<EdgeOverlaySwitch />}
      footer={footer}
    >
      <ScanOptionsBar isSpread={isSpread} onSpreadChange={setIsSpread} />
      <PageCamera camera={camera} isSpread={isSpread} />
      {!existingDocumentId && <ResumeScanSheet kind={kind} onResume={setDocumentId} />}
    </Screen>
  );
}
