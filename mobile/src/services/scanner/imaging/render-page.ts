import { type Corners, type PageFilter, PHOTO_LONG_EDGE_PX, type Rotation } from "@dogear/contract";
import { getOutputSize, getPhotoToOutputHomography, shiftCorners } from "@dogear/vision/edges";
import type { SkImage, SkSurface } from "@shopify/react-native-skia";
import { yieldToEventLoop } from "../../timers";
import { applyPageFilter } from "./page-filters";
import { getImageSize, type SkiaWorkspace } from "./skia-workspace";

const PAGE_THUMBNAIL_LONG_EDGE_PX = 420;

export interface RenderSettings {
  /** In the pixels of the photo. The part of the page outside the photo is white. */
  corners: Corners;
  filter: PageFilter;
  rotation: Rotation;
}

export interface RenderedPage {
  imageBytes: Uint8Array;
  thumbnailBytes: Uint8Array;
}

/** Reorders `corners` to start at the one that `rotation` brings to the top left. */
function rotateCorners(corners: Corners, rotation: Rotation): Corners {
  return shiftCorners(corners, (4 - rotation / 90) % 4);
}

function correctPerspective(workspace: SkiaWorkspace, photo: SkImage, corners: Corners): SkSurface {
  const { Skia, FilterMode, MipmapMode } = workspace.skia;
  const outputSize = getOutputSize(corners, getImageSize(photo), PHOTO_LONG_EDGE_PX);
  const surface = workspace.createSurface(outputSize);
  const canvas = surface.getCanvas();
  canvas.save();
  canvas.concat(Skia.Matrix(getPhotoToOutputHomography(corners, outputSize)));
  canvas.drawImageOptions(photo, 0, 0, FilterMode.Linear, MipmapMode.None);
  canvas.restore();
  return surface;
}

/** Flattens, rotates and filters the page in `photo`, and encodes it and its thumbnail as JPEG. */
export async function renderPage(
  workspace: SkiaWorkspace,
  photo: SkImage,
  { corners, filter, rotation }: RenderSettings,
): Promise<RenderedPage> {
  await yieldToEventLoop();
  const surface = correctPerspective(workspace, photo, rotateCorners(corners, rotation));
  await yieldToEventLoop();
  await applyPageFilter(workspace, surface, filter);
  await yieldToEventLoop();
  const page = workspace.takeSnapshot(surface);
  return {
    imageBytes: workspace.encodeJpeg(page),
    thumbnailBytes: workspace.encodeJpeg(workspace.shrinkImage(page, PAGE_THUMBNAIL_LONG_EDGE_PX)),
  };
}
