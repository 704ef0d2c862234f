import type { Scope } from "../../offline/scope";
import type { Photo } from "./photo";
import { renderPhoto } from "./render-photo";

export const THUMBNAIL_LONG_EDGE_PX = 360;

export interface SavedPhoto {
  photoKey: string;
  thumbnailKey: string;
}

/** Stores a photo and its thumbnail in the scope's media store. */
export async function savePhoto(scope: Scope, photo: Photo): Promise<SavedPhoto> {
  const thumbnail = await renderPhoto(photo.uri, { maxLongEdge: THUMBNAIL_LONG_EDGE_PX });
  return {
    photoKey: await scope.media.saveUri(photo.uri),
    thumbnailKey: await scope.media.saveUri(thumbnail.uri),
  };
}
