import type { Corners } from "@dogear/contract";
import { getSideLengths } from "./corners";
import { applyHomography, getOutputToPhotoHomography } from "./homography";
import { getPixelIndex, type Plane } from "./plane";

export const STRIP_COUNT = 12;
const ROWS_PER_STRIP = 7;

/** Flattens the page at `corners`, and returns the column means of each horizontal strip. */
export function sampleStripProfiles(plane: Plane, corners: Corners): Int32Array[] {
  const [topLength, , bottomLength] = getSideLengths(corners);
  const width = Math.ceil((topLength + bottomLength) / 2);
  const homography = getOutputToPhotoHomography(corners, { width, height: STRIP_COUNT });
  return Array.from({ length: STRIP_COUNT }, (_, stripIndex) =>
    Int32Array.from({ length: width }, (_, column) => {
      let sum = 0;
      for (let row = 0; row < ROWS_PER_STRIP; row++) {
        const flatPoint = { x: column + 0.5, y: stripIndex + (row + 0.5) / ROWS_PER_STRIP };
        const { x, y } = applyHomography(homography, flatPoint);
        sum += plane.values[getPixelIndex(plane, x, y)];
      }
      return sum / ROWS_PER_STRIP;
    }),
  );
}
