import type { Scope } from "../../offline/scope";
import type { Photo } from "../photos/photo";
import { renderPhoto } from "../photos/render-photo";

/** A page that spans two thirds of the frame still gets the full PHOTO_LONG_EDGE_PX. */
const ORIGINAL_LONG_EDGE_PX = 3_000;

/** Stores the upright photo that a page is cut from, and returns its media key. */
export async function saveOriginal(scope: Scope, photo: Photo): Promise<string> {
  const { uri } = await renderPhoto(photo.uri, { maxLongEdge: ORIGINAL_LONG_EDGE_PX });
  return scope.media.saveUri(uri);
}
