import { renderPhoto } from "../photos/render-photo";
import { savePhoto } from "../photos/save-photo";
import type { CropSaver } from "./add-areas";

export const savePageCrop: CropSaver = async (scope, { imageKey, box }, rotation) => {
  const pageUri = await scope.media.getFileUri(imageKey);
  return savePhoto(scope, await renderPhoto(pageUri, { crop: box, rotation }));
};
