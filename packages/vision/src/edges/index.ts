export type { Point, Size } from "@dogear/contract";
export {
  areCornersConvex,
  getFullFrameCorners,
  scaleCorners,
  shiftCorners,
  toCorners,
  toPoints,
} from "./corners";
export { detectPageEdges, type PageEdgeOptions, type PageEdges } from "./detect-page-edges";
export { LIVE_LONG_EDGE, STILL_LONG_EDGE } from "./detection-image";
export {
  applyHomography,
  getOutputToPhotoHomography,
  getPhotoToOutputHomography,
  type Homography,
} from "./homography";
export { createOverlaySmoother, type OverlaySmoother } from "./overlay-smoother";
export { estimateAspectRatio, getOutputSize } from "./page-size";
export { splitSpread, type SpreadPages } from "./split-spread";
