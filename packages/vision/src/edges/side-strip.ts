import type { Corners } from "@dogear/contract";
import { getSideLengths, toCorners, toPoints } from "./corners";
import { type FeaturePlanes, LINEAR_TABLE } from "./feature-planes";
import { applyHomography, getOutputToPhotoHomography } from "./homography";
import type { Plane } from "./plane";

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
    (_, index) => values[((index * values.length) / PAPER_SAMPLE_COUNT) | 0],
  );
  return samples.sort()[Math.floor(PAPER_PERCENTILE * PAPER_SAMPLE_COUNT)];
}

/** Bilinear, because the stair steps of a slanted edge would otherwise look like strokes. */
function interpolatePixel({ width, height, values }: Plane, x: number, y: number): number {
  const column = x < 0.5 ? 0 : x > width - 1.5 ? width - 2 : x - 0.5;
  const row = y < 0.5 ? 0 : y > height - 1.5 ? height - 2 : y - 0.5;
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
  const { width, height, lightness } = planes;
  const gain = 1000 / LINEAR_TABLE[estimatePaperLightness(lightness)];
  return Array.from({ length: SIDE_ROW_INDEX + OUTER_ROW_COUNT }, (_, rowIndex) => {
    const [start, end] = toPoints(moveTopSide(corners, rowIndex - SIDE_ROW_INDEX));
    const stepX = (end.x - start.x) / length;
    const stepY = (end.y - start.y) / length;
    const levels = new Int16Array(length);
    const chroma = new Int16Array(length);
    const isVisible = new Uint8Array(length);
    for (let column = 0, { x, y } = start; column < length; column++, x += stepX, y += stepY) {
      levels[column] = gain * LINEAR_TABLE[interpolatePixel(lightness, x, y) | 0];
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      isVisible[column] = 1;
      chroma[column] = planes.chroma.values[(y | 0) * width + (x | 0)];
    }
    return { levels, chroma, isVisible };
  });
}
