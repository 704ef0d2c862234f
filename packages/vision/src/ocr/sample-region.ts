import type { PixelImage } from "../image";
import { clampValue } from "../statistics";
import { getRegionPoint, type Region } from "./region";

/** Bilinear interpolation skips source pixels, and with them thin strokes, past this reduction. */
const MAX_REDUCTION_PER_SAMPLE = 2;

/** Three planes of `width × height` values from 0 to 255: blue, green, red. */
export interface PlanarImage {
  width: number;
  height: number;
  data: Float32Array;
}

/** Adds one bilinear sample to each pixel of `output`, taken `offset` pixels into that pixel. */
function addSamples(
  image: PixelImage,
  region: Region,
  output: PlanarImage,
  offset: { x: number; y: number; weight: number },
): void {
  const { data: source, channels, width: sourceWidth, height: sourceHeight } = image;
  const { data, width, height } = output;
  const planeSize = width * height;
  const topEdge = Array.from({ length: width }, (_, column) =>
    getRegionPoint(region, (column + offset.x) / width, offset.y / height),
  );
  const rowStepX = (-Math.sin(region.angle) * region.height) / height;
  const rowStepY = (Math.cos(region.angle) * region.height) / height;

  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const x = clampValue(topEdge[column].x + row * rowStepX - 0.5, 0, sourceWidth - 1);
      const y = clampValue(topEdge[column].y + row * rowStepY - 0.5, 0, sourceHeight - 1);
      const left = x | 0;
      const top = y | 0;
      const rightStep = x > left ? channels : 0;
      const downStep = y > top ? sourceWidth * channels : 0;
      for (let channel = 0; channel < 3; channel++) {
        const upperIndex = (top * sourceWidth + left) * channels + channel;
        const lowerIndex = upperIndex + downStep;
        const upper = interpolateLevel(
          source[upperIndex],
          source[upperIndex + rightStep],
          x - left,
        );
        const lower = interpolateLevel(
          source[lowerIndex],
          source[lowerIndex + rightStep],
          x - left,
        );
        data[(2 - channel) * planeSize + row * width + column] +=
          interpolateLevel(upper, lower, y - top) * offset.weight;
      }
    }
  }
}

function interpolateLevel(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Straightens `region` into an image of `width × height`. Pixels outside repeat the border. */
export function sampleRegion(
  image: PixelImage,
  region: Region,
  width: number,
  height: number,
): PlanarImage {
  const output = { width, height, data: new Float32Array(3 * width * height) };
  const samplesPerAxis = Math.ceil(region.height / height / MAX_REDUCTION_PER_SAMPLE);
  for (let row = 0; row < samplesPerAxis; row++) {
    for (let column = 0; column < samplesPerAxis; column++) {
      addSamples(image, region, output, {
        x: (column + 0.5) / samplesPerAxis,
        y: (row + 0.5) / samplesPerAxis,
        weight: 1 / samplesPerAxis ** 2,
      });
    }
  }
  return output;
}
