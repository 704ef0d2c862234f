import type { Point } from "@dogear/contract";
import { createPlane, getPixelIndex, type Plane } from "./plane";

export interface EdgePoint extends Point {
  /** The unit gradient. */
  normalX: number;
  normalY: number;
  /** From 0 to 1. It saturates, so that a long faint edge outvotes a short strong one. */
  weight: number;
}

const MIN_GRADIENT = 14;
const HALF_WEIGHT_GRADIENT = 30;
const MIN_WEIGHT = 0.25;

function computeGradientMagnitudes(plane: Plane): Int16Array {
  const { width, height, values } = plane;
  const magnitudes = createPlane(plane).values;
  for (let y = 1; y < height - 1; y++) {
    const endIndex = (y + 1) * width - 1;
    for (let index = y * width + 1; index < endIndex; index++) {
      const deltaX = values[index + 1] - values[index - 1];
      const deltaY = values[index + width] - values[index - width];
      magnitudes[index] = (deltaX < 0 ? -deltaX : deltaX) + (deltaY < 0 ? -deltaY : deltaY);
    }
  }
  return magnitudes;
}

/** Orients the edge by the Sobel operator, and discounts it by the texture on its lighter side. */
function createEdgePoint(plane: Plane, magnitudes: Int16Array, x: number, y: number): EdgePoint {
  const { width, values } = plane;
  const index = getPixelIndex(plane, x, y);
  const diagonal = values[index + width + 1] - values[index - width - 1];
  const antidiagonal = values[index - width + 1] - values[index + width - 1];
  const gradientX = 2 * (values[index + 1] - values[index - 1]) + diagonal + antidiagonal;
  const gradientY = 2 * (values[index + width] - values[index - width]) + diagonal - antidiagonal;
  const length = Math.sqrt(gradientX * gradientX + gradientY * gradientY) || 1;
  const normalX = gradientX / length;
  const normalY = gradientY / length;
  const texture =
    magnitudes[getPixelIndex(plane, x + 3 * normalX, y + 3 * normalY)] +
    magnitudes[getPixelIndex(plane, x + 5 * normalX, y + 5 * normalY)];
  const weight = magnitudes[index] / (magnitudes[index] + 2 * texture + HALF_WEIGHT_GRADIENT);
  return { x, y, normalX, normalY, weight };
}

/** Returns the pixels at which the gradient of `plane` is a local maximum across the edge. */
export function findEdgePoints(plane: Plane): EdgePoint[] {
  const { width, height, values } = plane;
  const magnitudes = computeGradientMagnitudes(plane);
  const points: EdgePoint[] = [];
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1, index = y * width + 1; x < width - 1; x++, index++) {
      const magnitude = magnitudes[index];
      if (magnitude < MIN_GRADIENT) continue;
      const stride = 2 * Math.abs(values[index + 1] - values[index - 1]) > magnitude ? 1 : width;
      if (magnitude <= magnitudes[index - stride] || magnitude < magnitudes[index + stride])
        continue;
      const point = createEdgePoint(plane, magnitudes, x + 0.5, y + 0.5);
      if (point.weight >= MIN_WEIGHT) points.push(point);
    }
  }
  return points;
}
