import { getMedian } from "../statistics";
import { SIDE_ROW_INDEX, type StripRow } from "./side-strip";

// These lengths are in pixels of an image of STILL_LONG_EDGE.
const MIN_PERIOD = 3;
const MAX_PERIOD = 16;
const PATTERN_RADIUS = 24;
const MIN_CORRELATION = 0.7;
const MIN_GUTTER_DEPTH = 40;
/** One step of a printed edge covers more than this fraction of its depth. */
const MAX_GUTTER_STEP_RATIO = 0.4;

function getAutocorrelation(values: Int16Array, lag: number): number {
  let product = 0;
  let energy = 0;
  for (let index = lag; index < values.length; index++) {
    const value = values[index];
    const laggedValue = values[index - lag];
    product += value * laggedValue;
    energy += (value * value + laggedValue * laggedValue) / 2;
  }
  return energy > 0 ? product / energy : 0;
}

/** True if `row` repeats around `centerColumn`, as a spiral binding does and a title does not. */
export function isPeriodic(row: StripRow, centerColumn: number): boolean {
  const start = Math.max(0, centerColumn - PATTERN_RADIUS);
  const levels = row.levels.subarray(start, centerColumn + PATTERN_RADIUS);
  const gradients = levels.subarray(2).map((level, index) => level - levels[index]);
  for (let period = MIN_PERIOD; period <= MAX_PERIOD; period++)
    if (getAutocorrelation(gradients, period) > MIN_CORRELATION) return true;
  return false;
}

/** True if the side lies in a valley with a gradual slope: the shadow between two bound pages. */
export function isGutter(strip: StripRow[]): boolean {
  const profile = strip
    .slice(0, 2 * SIDE_ROW_INDEX + 1)
    .map(({ levels }) => getMedian([...levels]) ?? 0);
  const floorIndex = profile.indexOf(Math.min(...profile));
  const slopes = [profile.slice(0, floorIndex + 1).reverse(), profile.slice(floorIndex)].map(
    (levels) => ({
      depth: Math.max(...levels) - levels[0],
      maxStep: Math.max(...levels.slice(1).map((level, index) => level - levels[index])),
    }),
  );
  const [innerSlope, outerSlope] = slopes;
  return (
    innerSlope.depth >= MIN_GUTTER_DEPTH &&
    outerSlope.depth >= innerSlope.depth / 2 &&
    slopes.some(({ depth, maxStep }) => maxStep < MAX_GUTTER_STEP_RATIO * depth)
  );
}
