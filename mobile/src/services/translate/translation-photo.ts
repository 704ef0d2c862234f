import type { Corners } from "@dogear/contract";
import * as skia from "@shopify/react-native-skia";
import type { Scope } from "../../offline/scope";
import type { Photo } from "../photos/photo";
import { locatePage } from "../scanner/imaging/locate-page";
import { renderPage } from "../scanner/imaging/render-page";
import { runInSkiaWorkspace } from "../scanner/imaging/skia-workspace";
import { saveOriginal } from "../scanner/save-original";

/** A stored photo, and the part of it that is translated. */
export interface PhotoSelection {
  originalKey: string;
  corners: Corners;
}

/** Stores `photo`, and selects the page in it, or all of it if no page is detected. */
export async function createPhotoSelection(scope: Scope, photo: Photo): Promise<PhotoSelection> {
  const originalKey = await saveOriginal(scope, photo);
  const bytes = await scope.media.readBytes(originalKey);
  const { corners } = await runInSkiaWorkspace(skia, (workspace) =>
    locatePage(workspace, workspace.decodeImage(bytes)),
  );
  return { originalKey, corners };
}

/** Stores the selection with its perspective corrected, and returns its media key. */
export async function savePhotoSelection(
  scope: Scope,
  { originalKey, corners }: PhotoSelection,
): Promise<string> {
  const bytes = await scope.media.readBytes(originalKey);
  const { imageBytes } = await runInSkiaWorkspace(skia, (workspace) =>
    renderPage(workspace, workspace.decodeImage(bytes), {
      corners,
      filter: "original",
      rotation: 0,
    }),
  );
  return scope.media.saveBytes(imageBytes);
}
