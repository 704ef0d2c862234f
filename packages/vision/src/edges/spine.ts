import type { Corners } from "@dogear/contract";
import { getSideLengths, toCorners, toPoints } from "./corners";
import { applyHomography, getOutputToPhotoHomography, UNIT_SIZE } from "./homography";
import type { Plane } from "./plane";
import { sampleStripProfiles, STRIP_COUNT } from "./strip-profiles";

/** Where a spine meets the top and bottom sides, as fractions of the flattened width. */
export interface Spine {
  top: number;
  bottom: number;
}

export interface SpineSearch {
  /** The part of the flattened width to search, as fractions. */
  minFraction: number;
  maxFraction: number;
  /** Dark lines up to twice this many pixels wide are ignored as print. */
  printRadius: number;
}

interface Valley {
  topColumn: number;
  bottomColumn: number;
  meanDepth: number;
}

/** The distances from the spine to the inner margins, as fractions of the spine's length. */
const NEAR_MARGIN_RATIO = 0.025;
const FAR_MARGIN_RATIO = 0.05;
/** Valley depths in the units of `FeaturePlanes`. */
const MIN_DEPTH = 30;
const MIN_MEAN_DEPTH = 70;
const MAX_DEPTH = 600;
/** Strips in which a finger or a picture may hide the spine. */
const MAX_HIDDEN_STRIP_COUNT = 1;

/** Returns how much darker each column is than the margins on both of its sides. */
function getValleyDepths(
  profile: Int32Array,
  spineLength: number,
  printRadius: number,
): Int32Array {
  const near = Math.ceil(NEAR_MARGIN_RATIO * spineLength);
  const far = Math.ceil(FAR_MARGIN_RATIO * spineLength);
  const getValue = (column: number) => profile[Math.min(profile.length - 1, Math.max(0, column))];
  return profile.map((value, column) => {
    const leftMargin = Math.max(getValue(column - near), getValue(column - far));
    const rightMargin = Math.max(getValue(column + near), getValue(column + far));
    const floor = Math.max(getValue(column - printRadius), value, getValue(column + printRadius));
    return Math.min(MAX_DEPTH, leftMargin - floor, rightMargin - floor);
  });
}

/** Returns the mean depth along a line, or 0 if the valley is interrupted. */
function getMeanDepth(depths: Int32Array[], topColumn: number, bottomColumn: number): number {
  const slope = (bottomColumn - topColumn) / (STRIP_COUNT - 1);
  let totalDepth = 0;
  let hiddenCount = 0;
  for (let stripIndex = 0; stripIndex < STRIP_COUNT; stripIndex++) {
    const depth = depths[stripIndex][Math.round(topColumn + slope * stripIndex)];
    if (depth < MIN_DEPTH) hiddenCount++;
    else totalDepth += depth;
    if (hiddenCount > MAX_HIDDEN_STRIP_COUNT) return 0;
  }
  return totalDepth / STRIP_COUNT;
}

function findDeepestValley(depths: Int32Array[], isAllowed: (column: number) => boolean): Valley {
  const [topColumns, bottomColumns] = [depths[0], depths[STRIP_COUNT - 1]].map((strip) =>
    [...strip.keys()].filter((column) => strip[column] >= MIN_DEPTH && isAllowed(column)),
  );
  let deepest = { meanDepth: 0, topColumn: 0, bottomColumn: 0 };
  for (const topColumn of topColumns) {
    for (const bottomColumn of bottomColumns) {
      const meanDepth = getMeanDepth(depths, topColumn, bottomColumn);
      if (meanDepth > deepest.meanDepth) deepest = { meanDepth, topColumn, bottomColumn };
    }
  }
  return deepest;
}

/** Finds a dark valley that, unlike print, crosses the top and bottom margins and has no equal. */
export function findSpine(lightness: Plane, corners: Corners, search: SpineSearch): Spine | null {
  const [, rightLength, , leftLength] = getSideLengths(corners);
  const spineLength = (leftLength + rightLength) / 2;
  const depths = sampleStripProfiles(lightness, corners).map((profile) =>
    getValleyDepths(profile, spineLength, search.printRadius),
  );
  const columnCount = depths[0].length;

  const best = findDeepestValley(
    depths,
    (column) =>
      column >= search.minFraction * columnCount && column < search.maxFraction * columnCount,
  );
  if (best.meanDepth < MIN_MEAN_DEPTH) return null;
  const clearance =
    FAR_MARGIN_RATIO * spineLength + Math.abs(best.topColumn - best.bottomColumn) / 2;
  const middleColumn = (best.topColumn + best.bottomColumn) / 2;
  const secondBest = findDeepestValley(
    depths,
    (column) => Math.abs(column - middleColumn) > clearance,
  );
  if (secondBest.meanDepth > best.meanDepth / 2) return null;

  // The columns were measured half a strip inside the top and bottom sides.
  const halfStripShift = (best.bottomColumn - best.topColumn) / (STRIP_COUNT - 1) / 2;
  return {
    top: (best.topColumn + 0.5 - halfStripShift) / columnCount,
    bottom: (best.bottomColumn + 0.5 + halfStripShift) / columnCount,
  };
}

/** Returns the left and right parts of `corners`. */
export function splitAtSpine(corners: Corners, spine: Spine): [Corners, Corners] {
  const homography = getOutputToPhotoHomography(corners, UNIT_SIZE);
  const spineTop = applyHomography(homography, { x: spine.top, y: 0 });
  const spineBottom = applyHomography(homography, { x: spine.bottom, y: 1 });
  const [topLeft, topRight, bottomRight, bottomLeft] = toPoints(corners);
  return [
    toCorners([topLeft, spineTop, spineBottom, bottomLeft]),
    toCorners([spineTop, topRight, bottomRight, spineBottom]),
  ];
}
