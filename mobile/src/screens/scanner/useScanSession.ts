import { MAX_DOCUMENT_PAGE_COUNT } from "@dogear/contract";
import { useMutation } from "@tanstack/react-query";
import { Mutex } from "async-mutex";
import { useEffect, useState } from "react";
import { showErrorToast, showToast } from "../../components/Toast";
import { i18n } from "../../i18n";
import { describeError } from "../../i18n/describe-error";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useScope } from "../../offline/react/useSession";
import type { Photo } from "../../services/photos/photo";
import { convertAssetToPhoto, pickAssets } from "../../services/photos/pick-photos";
import { saveOriginal } from "../../services/scanner/save-original";
import {
  addScannedPhoto,
  finishScan,
  PageLimitError,
  type ScanOptions,
  type ScanTarget,
} from "../../services/scanner/scan-session";

function describeFailure(error: unknown): string {
  if (error instanceof PageLimitError)
    return i18n.t("limit.message", { ns: "scanner", limit: MAX_DOCUMENT_PAGE_COUNT });
  return i18n.t("skipped.reason", { ns: "scanner", ...describeError(error) });
}

/** Names the photos of one capture or import that were not saved, by their position in it. */
async function reportSkippedPhotos(saves: Promise<void>[]): Promise<void> {
  const failures = (await Promise.allSettled(saves)).flatMap((result, index) =>
    result.status === "rejected" ? { number: index + 1, error: result.reason } : [],
  );
  if (failures.length === 0) return;
  const message =
    failures.length === saves.length
      ? i18n.t("skipped.all", { ns: "scanner", count: saves.length })
      : i18n.t("skipped.some", {
          ns: "scanner",
          count: failures.length,
          number: failures[0].number,
          total: saves.length,
        });
  showToast({ message, detail: describeFailure(failures[0].error) });
}

/** Saves each photo as it is taken, in order, without holding up the shutter. */
export function useScanSession(target: ScanTarget, options: ScanOptions) {
  const scope = useScope();
  const navigation = useRootNavigation();
  const [saveQueue] = useState(() => new Mutex());
  const [unsavedCount, setUnsavedCount] = useState(0);
  const { documentId } = target;

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        saveQueue.runExclusive(() => finishScan(scope, documentId)).catch(showErrorToast);
      }),
    [navigation, saveQueue, scope, documentId],
  );

  const enqueueSave = (loadPhoto: () => Promise<Photo>) => {
    setUnsavedCount((count) => count + 1);
    return saveQueue
      .runExclusive(async () => {
        const originalKey = await saveOriginal(scope, await loadPhoto());
        await addScannedPhoto(scope, target, originalKey, options);
      })
      .finally(() => setUnsavedCount((count) => count - 1));
  };

  const capture = useMutation({
    mutationFn: (takePhoto: () => Promise<Photo>) => takePhoto(),
    onSuccess: (photo) => void reportSkippedPhotos([enqueueSave(async () => photo)]),
    onError: showErrorToast,
  });
  const galleryImport = useMutation({
    mutationFn: (selectionLimit: number) => pickAssets(selectionLimit),
    onSuccess: (assets) =>
      void reportSkippedPhotos(
        assets.map((asset) => enqueueSave(() => convertAssetToPhoto(asset))),
      ),
    onError: showErrorToast,
  });

  return {
    unsavedCount,
    isCapturing: capture.isPending || galleryImport.isPending,
    capturePhoto: capture.mutate,
    importPhotos: galleryImport.mutate,
  };
}
