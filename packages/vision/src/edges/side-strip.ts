import type { Corners } from "@dogear/contract";
import { clampValue } from "../statistics";
import { getSideLengths, toCorners, toPoints } from "./corners";
import type { FeaturePlanes } from "./feature-planes";
import { applyHomography, getOutputToPhotoHomography } from "./homography";
import { getPixelIndex, type Plane } from "./plane";

/** The pixels along a line that is parallel to a side of the page. */
export interface StripRow {
  /** Linear brightness in thousandths of the paper's, so that noise on a black desk stays small. */
  levels: Int16Array;
  chroma: Int16Array;
  /** 1 where the pixel is in the frame. */
  isVisible: Uint8Array;
}

/** A strip's rows run outward, one a pixel, and the side itself is this row. */
export const SIDE_ROW_INDEX = 6;
const OUTER_ROW_COUNT = 48;
const PAPER_PERCENTILE = 0.95;
const PAPER_SAMPLE_COUNT = 997;

/** Moves the top side of `corners` out by about `distance` pixels, in the page's own plane. */
export function moveTopSide(corners: Corners, distance: number): Corners {
  const [, rightLength, , leftLength] = getSideLengths(corners);
  const size = { width: 1, height: (leftLength + rightLength) / 2 };
  const homography = getOutputToPhotoHomography(corners, size);
  const [topLeft, topRight] = [0, 1].map((x) => applyHomography(homography, { x, y: -distance }));
  const [, , bottomRight, bottomLeft] = toPoints(corners);
  return toCorners([topLeft, topRight, bottomRight, bottomLeft]);
}

function estimatePaperLightness({ values }: Plane): number {
  const samples = Int16Array.from(
    { length: PAPER_SAMPLE_COUNT },
    (_, index) => values[Math.floor((index * values.length) / PAPER_SAMPLE_COUNT)],
  );
  return samples.sort()[Math.floor(PAPER_PERCENTILE * PAPER_SAMPLE_COUNT)];
}

/** Bilinear, because the stair steps of a slanted edge would otherwise look like strokes. */
function interpolatePixel({ width, height, values }: Plane, x: number, y: number): number {
  const column = clampValue(x - 0.5, 0, width - 2);
  const row = clampValue(y - 0.5, 0, height - 2);
  const upperIndex = (row | 0) * width + (column | 0);
  const lowerIndex = upperIndex + width;
  const xWeight = column - (column | 0);
  const upper = values[upperIndex] + xWeight * (values[upperIndex + 1] - values[upperIndex]);
  const lower = values[lowerIndex] + xWeight * (values[lowerIndex + 1] - values[lowerIndex]);
  return upper + (row - (row | 0)) * (lower - upper);
}

/** Flattens the surroundings of the top side of `corners`. */
export function sampleTopStrip(planes: FeaturePlanes, corners: Corners): StripRow[] {
  const length = Math.round(getSideLengths(corners)[0]);
  const paperLightness = estimatePaperLightness(planes.lightness);
  return Array.from({ length: SIDE_ROW_INDEX + OUTER_ROW_COUNT }, (_, rowIndex) => {
    const [start, end] = toPoints(moveTopSide(corners, rowIndex - SIDE_ROW_INDEX));
    const levels = new Int16Array(length);
    const chroma = new Int16Array(length);
    const isVisible = new Uint8Array(length);
    for (let column = 0; column < length; column++) {
      const x = start.x + ((end.x - start.x) * column) / length;
      const y = start.y + ((end.y - start.y) * column) / length;
      const lightness = interpolatePixel(planes.lightness, x, y);
      levels[column] = 1000 * Math.exp((lightness - paperLightness) / 1000);
      chroma[column] = planes.chroma.values[getPixelIndex(planes, x, y)];
      isVisible[column] = x >= 0 && y >= 0 && x < planes.width && y < planes.height ? 1 : 0;
    }
    return { levels, chroma, isVisible };
  });
}
