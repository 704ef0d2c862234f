import { getMediaContentType } from "@dogear/contract";
import type { FileStore } from "../../../device/storage/storage-services";
import type { Scope } from "../../../offline/scope";
import { loadFigureKey } from "../../figures/figure-store";
import { inspectJpeg } from "../../pdf/jpeg-image";
import { flattenTransparency } from "../../photos/flatten-transparency";
import { renderPhoto } from "../../photos/render-photo";
import type { PictureLoader } from "./question-layout";

/** Creates a loader that reads pictures from the phone, and downloads those that it lacks. */
export function createPictureLoader(scope: Scope, files: FileStore): PictureLoader {
  return async (picture) => {
    const mediaKey =
      picture.kind === "photo" ? picture.mediaKey : await loadFigureKey(scope, picture.imageUrl);
    if (getMediaContentType(mediaKey) === "image/jpeg")
      return inspectJpeg(() => scope.media.readBytes(mediaKey));

    // Native code converts other formats, since pdf-lib would decode a PNG in JavaScript.
    const opaquePhoto = await flattenTransparency(await scope.media.getFileUri(mediaKey));
    const { uri } = await renderPhoto(opaquePhoto.uri);
    return inspectJpeg(() => files.readUri(uri));
  };
}
