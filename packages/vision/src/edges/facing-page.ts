import type { Corners, Point, Size } from "@dogear/contract";
import { areCornersConvex, getSideLengths, shiftCorners, toPoints } from "./corners";
import type { Plane } from "./plane";
import { findSpine, splitAtSpine, type SpineSearch } from "./spine";

/** The facing page is the smaller part, and a table's rule is never taken for a spine. */
const FACING_PAGE_SEARCH: SpineSearch = { minFraction: 0.56, maxFraction: 1, printRadius: 1 };
/** A spine with an end out of frame may be a printed bar, so it may trim only a narrow strip. */
const MIN_FRACTION_FOR_PARTIAL_SPINE = 0.75;
const FRAME_DISTANCE = 2;

function isAtFrame({ x, y }: Point, { width, height }: Size): boolean {
  return Math.min(x, y, width - x, height - y) < FRAME_DISTANCE;
}

function doesRightSideTouchFrame(corners: Corners, size: Size): boolean {
  const [, topRight, bottomRight] = toPoints(corners);
  return isAtFrame(topRight, size) || isAtFrame(bottomRight, size);
}

function trimRightPage(lightness: Plane, corners: Corners): Corners | null {
  if (!doesRightSideTouchFrame(corners, lightness)) return null;
  const spine = findSpine(lightness, corners, FACING_PAGE_SEARCH);
  if (!spine) return null;

  const [page] = splitAtSpine(corners, spine);
  const keptFraction = (spine.top + spine.bottom) / 2;
  if (doesRightSideTouchFrame(page, lightness) && keptFraction < MIN_FRACTION_FOR_PARTIAL_SPINE)
    return null;
  const [top, right, bottom, left] = getSideLengths(page);
  const isBoundOnLongSide = left + right > top + bottom;
  return isBoundOnLongSide && areCornersConvex(page) ? page : null;
}

/** Removes from `corners` a facing page that runs out of the frame. A whole spread is kept. */
export function trimFacingPage(lightness: Plane, corners: Corners): Corners {
  // Each shift makes another side the right one: right, left, bottom, top.
  for (const firstIndex of [0, 2, 1, 3]) {
    const page = trimRightPage(lightness, shiftCorners(corners, firstIndex));
    if (page) return shiftCorners(page, 4 - firstIndex);
  }
  return corners;
}
