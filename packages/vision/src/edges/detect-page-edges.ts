import type { Corners, Size } from "@dogear/contract";
import type { PixelImage } from "../image";
import { findCandidateLines } from "./candidate-lines";
import { computeContentMap, measureRegionContent, type ContentMap } from "./content-map";
import { getFullFrameCorners, toCorners } from "./corners";
import { LIVE_LONG_EDGE } from "./detection-image";
import { trimFacingPage } from "./facing-page";
import { computeFeaturePlanes, type FeaturePlanes } from "./feature-planes";
import { includeOuterText } from "./outer-text";
import { findOutlines, type Outline } from "./outline-search";
import { estimateSkew } from "./page-size";
import { createTextGuard } from "./text-guard";

export interface PageEdges {
  /** In the image's pixels. A corner that is out of frame lies outside the image. */
  corners: Corners;
  /** When false, `corners` is the whole image and the user should be asked. */
  isConfident: boolean;
}

export interface PageEdgeOptions {
  /** "Two pages" mode: keeps a facing page that runs out of the frame. */
  isSpread?: boolean;
}

interface ScoredOutline extends Outline {
  corners: Corners;
  score: number;
  contentRatio: number;
  isPlausible: boolean;
}

const STILL_LIMITS = { linesPerPlane: 24, maxOutlineCount: 320 };
const LIVE_LIMITS = { linesPerPlane: 14, maxOutlineCount: 60 };
const MIN_SHORT_EDGE = 32;
/** The skew, a corner about 17° from square, that halves an outline's score. */
const HALF_SCORE_SKEW = 0.3;
const MIN_SCORE = 0.33;
/** Clear edges around nearly all content are enough, even for a page that is mostly pictures. */
const CLEAR_EDGE_SCORE = 0.53;
const CLEAR_CONTENT_RATIO = 0.85;
/** When the best outline cuts off text, its replacement must hold about as much content. */
const MIN_FALLBACK_CONTENT = 0.95;

function scoreOutline(outline: Outline, contentMap: ContentMap, size: Size): ScoredOutline {
  const vertices = outline.sides.map((side) => side.startCorner.point);
  const corners = toCorners(vertices);
  const { paperRatio, contentRatio } = measureRegionContent(contentMap, vertices);
  const rectangularity = 1 / (1 + (estimateSkew(corners, size) / HALF_SCORE_SKEW) ** 2);
  const score = outline.edgeScore * paperRatio * Math.sqrt(contentRatio) * rectangularity;
  const isClear = outline.edgeScore >= CLEAR_EDGE_SCORE && contentRatio >= CLEAR_CONTENT_RATIO;
  return { ...outline, corners, score, contentRatio, isPlausible: isClear || score >= MIN_SCORE };
}

function isLiveFrame({ width, height }: Size): boolean {
  return Math.max(width, height) <= LIVE_LONG_EDGE;
}

function findBestOutline(planes: FeaturePlanes): Corners | undefined {
  if (Math.min(planes.width, planes.height) < MIN_SHORT_EDGE) return undefined;
  const contentMap = computeContentMap(planes);
  const keepsAllText = createTextGuard(planes);
  const { linesPerPlane, maxOutlineCount } = isLiveFrame(planes) ? LIVE_LIMITS : STILL_LIMITS;
  const outlines = findOutlines(findCandidateLines(planes, linesPerPlane), planes, maxOutlineCount)
    .map((outline) => scoreOutline(outline, contentMap, planes))
    .filter(({ isPlausible }) => isPlausible)
    .sort((first, second) => second.score - first.score);
  return outlines.find(
    ({ sides, contentRatio }) =>
      contentRatio >= MIN_FALLBACK_CONTENT * outlines[0].contentRatio && keepsAllText(sides),
  )?.corners;
}

function findPageCorners(
  planes: FeaturePlanes,
  { isSpread }: PageEdgeOptions,
): Corners | undefined {
  const outline = findBestOutline(planes);
  if (!outline) return undefined;
  const corners = isSpread ? outline : trimFacingPage(planes.lightness, outline);
  // A live frame is too small to show a title, and is never cropped.
  return isLiveFrame(planes) ? corners : includeOuterText(planes, corners);
}

/** Finds the page in an upright photo, shrunk to `STILL_LONG_EDGE` or `LIVE_LONG_EDGE`. */
export function detectPageEdges(image: PixelImage, options: PageEdgeOptions = {}): PageEdges {
  const corners = findPageCorners(computeFeaturePlanes(image), options);
  return { corners: corners ?? getFullFrameCorners(image), isConfident: corners !== undefined };
}
