import type { Corners } from "@dogear/contract";
import { areCornersConvex, shiftCorners } from "./corners";
import type { FeaturePlanes } from "./feature-planes";
import { moveTopSide, sampleTopStrip, SIDE_ROW_INDEX, type StripRow } from "./side-strip";
import { isGutter, isPeriodic } from "./strip-binding";
import { findStripText, WINDOW_LENGTH } from "./strip-text";

// These lengths are in pixels of an image of STILL_LONG_EDGE.
const WINDOW_STEP = 4;
const TEXT_MARGIN = 4;
/** A side with periodic marks along more than this fraction of its length is at a binding. */
const MAX_PERIODIC_RATIO = 0.15;
const MAX_MOVE_COUNT = 3;

/** Returns how far beyond the side the nearest line of text ends, or 0 if there is none. */
function measureTextDistance(strip: StripRow[]): number {
  if (isGutter(strip)) return 0;
  const lastColumn = strip[0].levels.length - WINDOW_LENGTH / 2;
  const distances: number[] = [];
  let periodicCount = 0;
  for (let column = WINDOW_LENGTH / 2; column <= lastColumn; column += WINDOW_STEP) {
    const text = findStripText(strip, column);
    const isPattern = text !== null && isPeriodic(strip[text.rowIndex], column);
    if (isPattern) periodicCount++;
    distances.push(text && !isPattern ? text.endIndex - SIDE_ROW_INDEX : 0);
  }
  if (periodicCount > MAX_PERIODIC_RATIO * distances.length) return 0;
  // A word spans two windows or more, and a speck does not.
  const hasNeighbor = (index: number) => distances[index - 1] > 0 || distances[index + 1] > 0;
  return Math.max(0, ...distances.filter((_, index) => hasNeighbor(index)));
}

function includeTextAbove(planes: FeaturePlanes, corners: Corners): Corners | undefined {
  let movedCorners = corners;
  for (let moveCount = 0; moveCount <= MAX_MOVE_COUNT; moveCount++) {
    const distance = measureTextDistance(sampleTopStrip(planes, movedCorners));
    if (distance === 0) return movedCorners;
    movedCorners = moveTopSide(movedCorners, distance + TEXT_MARGIN);
    if (!areCornersConvex(movedCorners)) break;
  }
  return undefined;
}

/**
 * Moves each side of `corners` out past the text just beyond it, since the inner edge of a header
 * band, side bar or frame is often clearer than the page's. Returns undefined if the text goes on.
 */
export function includeOuterText(planes: FeaturePlanes, corners: Corners): Corners | undefined {
  let outline = corners;
  for (let sideIndex = 0; sideIndex < 4; sideIndex++) {
    const movedCorners = includeTextAbove(planes, outline);
    if (!movedCorners) return undefined;
    outline = shiftCorners(movedCorners, 1);
  }
  return outline;
}
