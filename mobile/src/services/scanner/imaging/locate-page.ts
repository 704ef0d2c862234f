import type { Size } from "@dogear/contract";
import {
  detectPageEdges,
  LIVE_LONG_EDGE,
  type PageEdges,
  scaleCorners,
  splitSpread,
  STILL_LONG_EDGE,
} from "@dogear/vision/edges";
import type { SkImage } from "@shopify/react-native-skia";
import { getImageSize, type SkiaWorkspace } from "./skia-workspace";

/** Finds the page, or page `spreadIndex` of an open book. Corners are in the pixels of `photo`. */
export function locatePage(
  workspace: SkiaWorkspace,
  photo: SkImage,
  spreadIndex?: 0 | 1,
): PageEdges {
  // An exact halving as the last step keeps edges sharper than one resampling of a mipmap.
  const doubleSizeImage = workspace.shrinkImage(photo, 2 * STILL_LONG_EDGE);
  const image = workspace.readPixels(workspace.shrinkImage(doubleSizeImage, STILL_LONG_EDGE));
  let { corners, isConfident } = detectPageEdges(image, { isSpread: spreadIndex !== undefined });
  if (spreadIndex !== undefined) {
    const spread = splitSpread(image, corners);
    corners = spread.pages[spreadIndex];
    isConfident &&= spread.isConfident;
  }
  return { corners: scaleCorners(corners, image, getImageSize(photo)), isConfident };
}

/** Finds the page in an encoded camera frame. Corners are in the pixels of `frameSize`. */
export function locatePageInFrame(
  workspace: SkiaWorkspace,
  frameBytes: Uint8Array,
  isSpread: boolean,
): { edges: PageEdges; frameSize: Size } {
  const frame = workspace.shrinkImage(workspace.decodeImage(frameBytes), LIVE_LONG_EDGE);
  const edges = detectPageEdges(workspace.readPixels(frame), { isSpread });
  return { edges, frameSize: getImageSize(frame) };
}
