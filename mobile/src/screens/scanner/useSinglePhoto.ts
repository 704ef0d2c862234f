import { useMutation } from "@tanstack/react-query";
import { showErrorToast } from "../../components/Toast";
import type { Photo } from "../../services/photos/photo";
import { convertAssetToPhoto, pickAssets } from "../../services/photos/pick-photos";
import type { Camera } from "../capture/useCamera";

async function pickPhoto(): Promise<Photo | null> {
  const [asset] = await pickAssets(1);
  return asset ? convertAssetToPhoto(asset) : null;
}

/** Returns the props of CameraControls that pass one camera or gallery photo to `savePhoto`. */
export function useSinglePhoto(camera: Camera, savePhoto: (photo: Photo) => Promise<void>) {
  const capture = useMutation({
    mutationFn: async (getPhoto: () => Promise<Photo | null>) => {
      const photo = await getPhoto();
      if (photo) await savePhoto(photo);
    },
    onError: showErrorToast,
  });
  return {
    camera,
    isBusy: capture.isPending,
    onShutter: () => capture.mutate(camera.takePhoto),
    onGallery: () => capture.mutate(pickPhoto),
  };
}
