import type { Rectangle, Size } from "@dogear/contract";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useScope } from "../../offline/react/useSession";
import { type Photo, WHOLE_PHOTO } from "../../services/photos/photo";
import { convertAssetToPhoto, pickAssets } from "../../services/photos/pick-photos";
import { renderPhoto } from "../../services/photos/render-photo";
import { startPhotoSearch } from "../../services/search/searches";
import { isLandscape, mapPreviewCrop } from "./crop-geometry";
import type { Camera } from "./useCamera";

const INITIAL_PREVIEW_CROP: Rectangle = { x: 0.06, y: 0.3, width: 0.88, height: 0.4 };

interface Draft {
  photo: Photo;
  crop: Rectangle;
}

/** The steps from the camera or the gallery, through a cropped draft, to a queued search. */
export function useQuestionCapture(camera: Camera, previewSize: Size | null) {
  const scope = useScope();
  const navigation = useRootNavigation();
  const windowSize = useWindowDimensions();
  const [previewCrop, setPreviewCrop] = useState(INITIAL_PREVIEW_CROP);
  const [draft, setDraft] = useState<Draft | null>(null);
  const step = useMutation({ mutationFn: (runStep: () => Promise<void>) => runStep() });

  const takePhoto = async () => {
    const photo = await camera.takePhoto();
    // A phone held sideways rotates the photo but not the preview, so the box no longer applies.
    const matchesPreview = previewSize && isLandscape(photo) === isLandscape(windowSize);
    setDraft({
      photo,
      crop: matchesPreview ? mapPreviewCrop(previewCrop, previewSize, photo) : WHOLE_PHOTO,
    });
  };

  const pickPhoto = async () => {
    const [asset] = await pickAssets(1);
    if (asset) setDraft({ photo: await convertAssetToPhoto(asset), crop: WHOLE_PHOTO });
  };

  const rotateDraft = async ({ photo }: Draft) => {
    setDraft({
      photo: await renderPhoto(photo.uri, { rotation: 90, maxLongEdge: Infinity }),
      crop: WHOLE_PHOTO,
    });
  };

  const searchDraft = async ({ photo, crop }: Draft) => {
    const searchId = await startPhotoSearch(scope, await renderPhoto(photo.uri, { crop }));
    if (navigation.isFocused()) navigation.replace("SearchResult", { searchId });
  };

  return {
    previewCrop,
    setPreviewCrop,
    draft,
    setDraft,
    isBusy: step.isPending,
    error: step.error,
    takePhoto: () => step.mutate(takePhoto),
    pickPhoto: () => step.mutate(pickPhoto),
    rotateDraft: () => draft && step.mutate(() => rotateDraft(draft)),
    searchDraft: () => draft && step.mutate(() => searchDraft(draft)),
  };
}
