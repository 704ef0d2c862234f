import type { Point } from "@dogear/contract";
import { getAspectRatio, type Region, rotatePoint } from "../region";

const MIN_CURVED_ASPECT_RATIO = 8;
/** A curved fit replaces the straight one when it is at most this proportion of its height. */
const MAX_CURVED_HEIGHT_RATIO = 0.9;

function getMeanOf(points: Point[], getValue: (point: Point) => number): number {
  let sum = 0;
  for (const point of points) sum += getValue(point);
  return sum / points.length;
}

function getExtent(points: Point[], getValue: (point: Point) => number) {
  let minimum = Infinity;
  let maximum = -Infinity;
  for (const point of points) {
    const value = getValue(point);
    minimum = Math.min(minimum, value);
    maximum = Math.max(maximum, value);
  }
  return { middle: (minimum + maximum) / 2, size: Math.max(1, maximum - minimum) };
}

/** Returns the direction in which `points` spread most, from -π/2 to π/2. */
export function getPrincipalAngle(points: Point[]): number {
  const meanX = getMeanOf(points, ({ x }) => x);
  const meanY = getMeanOf(points, ({ y }) => y);
  const covariance = getMeanOf(points, ({ x, y }) => (x - meanX) * (y - meanY));
  const varianceDifference = getMeanOf(points, ({ x, y }) => (x - meanX) ** 2 - (y - meanY) ** 2);
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

/** Returns the smallest region at `angle` around `points`. It follows the curve of a long line. */
export function fitRegion(points: Point[], angle: number): Region {
  const alignedPoints = points.map((point) => rotatePoint(point, -angle));
  const horizontal = getExtent(alignedPoints, ({ x }) => x);
  const getBendFactor = (x: number) => ((2 * (x - horizontal.middle)) / horizontal.size) ** 2;
  const fitWithBend = (bend: number): Region => {
    const vertical = getExtent(alignedPoints, ({ x, y }) => y - bend * getBendFactor(x));
    const center = rotatePoint({ x: horizontal.middle, y: vertical.middle }, angle);
    return { center, angle, width: horizontal.size, height: vertical.size, bend };
  };

  const straight = fitWithBend(0);
  if (getAspectRatio(straight) < MIN_CURVED_ASPECT_RATIO) return straight;

  // Least-squares regression of y on the bend factor.
  const meanFactor = getMeanOf(alignedPoints, ({ x }) => getBendFactor(x));
  const covariance = getMeanOf(alignedPoints, ({ x, y }) => (getBendFactor(x) - meanFactor) * y);
  const variance = getMeanOf(alignedPoints, ({ x }) => (getBendFactor(x) - meanFactor) ** 2);
  const curved = fitWithBend(covariance / variance);
  return curved.height <= straight.height * MAX_CURVED_HEIGHT_RATIO ? curved : straight;
}
