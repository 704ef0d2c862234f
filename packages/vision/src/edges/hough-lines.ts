import { findEdgePoints, type EdgePoint } from "./edge-points";
import { getTurnSine, type Line } from "./line";
import type { Plane } from "./plane";

interface Peak {
  angleIndex: number;
  offset: number;
  votes: number;
}

const ANGLE_COUNT = 120;
const ANGLE_STEP = (2 * Math.PI) / ANGLE_COUNT;
const COSINES = Array.from({ length: ANGLE_COUNT }, (_, index) => Math.cos(index * ANGLE_STEP));
const SINES = Array.from({ length: ANGLE_COUNT }, (_, index) => Math.sin(index * ANGLE_STEP));
const OFFSET_STEP = 2;
/** Angle bins, to either side of its gradient, in which a point votes and can be an inlier. */
const VOTE_SPREAD = 2;
const INLIER_SPREAD = 6;
const INLIER_DISTANCE = 1.6;
/** The least total weight of a line, as a fraction of the plane's diagonal. */
const MIN_VOTE_RATIO = 0.02;
/** Text rows or a cable must not fill the result with lines within 30° of one direction. */
const PARALLEL_SINE = 0.5;
const MAX_PARALLEL_RATIO = 0.4;

function wrapAngleIndex(angleIndex: number): number {
  return (angleIndex + ANGLE_COUNT) % ANGLE_COUNT;
}

function groupByAngle(points: EdgePoint[]): EdgePoint[][] {
  const bins = COSINES.map((): EdgePoint[] => []);
  for (const point of points) {
    const angleIndex = Math.round(Math.atan2(point.normalY, point.normalX) / ANGLE_STEP);
    bins[wrapAngleIndex(angleIndex)].push(point);
  }
  return bins;
}

/** Returns the offsets at which the votes for lines of one angle have a local maximum. */
function findPeaks(bins: EdgePoint[][], angleIndex: number, diagonal: number): Peak[] {
  const cosine = COSINES[angleIndex];
  const sine = SINES[angleIndex];
  const votes = new Float32Array(Math.ceil((2 * diagonal) / OFFSET_STEP) + 2);
  const minVotes = MIN_VOTE_RATIO * diagonal;
  const indexesAboveMinimum = new Set<number>();
  for (let shift = -VOTE_SPREAD; shift <= VOTE_SPREAD; shift++) {
    for (const { x, y, weight } of bins[wrapAngleIndex(angleIndex + shift)]) {
      const exactIndex = (x * cosine + y * sine + diagonal) / OFFSET_STEP;
      const index = exactIndex | 0;
      const upperWeight = weight * (exactIndex - index);
      votes[index] += weight - upperWeight;
      votes[index + 1] += upperWeight;
      if (votes[index] >= minVotes) indexesAboveMinimum.add(index);
      if (votes[index + 1] >= minVotes) indexesAboveMinimum.add(index + 1);
    }
  }
  return [...indexesAboveMinimum]
    .filter((index) => votes[index] > votes[index - 1] && votes[index] >= votes[index + 1])
    .map((index) => ({ angleIndex, offset: index * OFFSET_STEP - diagonal, votes: votes[index] }));
}

function findInliers(bins: EdgePoint[][], angleIndex: number, line: Line): EdgePoint[] {
  const { normalX, normalY, offset } = line;
  const inliers: EdgePoint[] = [];
  for (let shift = -INLIER_SPREAD; shift <= INLIER_SPREAD; shift++) {
    const points = bins[wrapAngleIndex(angleIndex + shift)];
    for (let index = 0; index < points.length; index++) {
      const point = points[index];
      if (point.weight === 0) continue;
      const distance = point.x * normalX + point.y * normalY - offset;
      if (distance < INLIER_DISTANCE && distance > -INLIER_DISTANCE) inliers.push(point);
    }
  }
  return inliers;
}

function sumWeights(points: EdgePoint[]): number {
  return points.reduce((sum, point) => sum + point.weight, 0);
}

/** Weighted total least squares. */
function fitLine(points: EdgePoint[]): Line {
  const totalWeight = sumWeights(points);
  const meanX = points.reduce((sum, { x, weight }) => sum + weight * x, 0) / totalWeight;
  const meanY = points.reduce((sum, { y, weight }) => sum + weight * y, 0) / totalWeight;
  let covariance = 0;
  let varianceDifference = 0;
  for (const { x, y, weight } of points) {
    const deltaX = x - meanX;
    const deltaY = y - meanY;
    covariance += weight * deltaX * deltaY;
    varianceDifference += weight * (deltaX * deltaX - deltaY * deltaY);
  }
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const normalX = -Math.sin(angle);
  const normalY = Math.cos(angle);
  return { normalX, normalY, offset: normalX * meanX + normalY * meanY };
}

/** Returns up to `maxLineCount` straight edges of `plane`, strongest first, in either direction. */
export function findHoughLines(plane: Plane, maxLineCount: number): Line[] {
  const diagonal = Math.hypot(plane.width, plane.height);
  const bins = groupByAngle(findEdgePoints(plane));
  const peaks = bins
    .flatMap((_, angleIndex) => findPeaks(bins, angleIndex, diagonal))
    .sort((first, second) => second.votes - first.votes);

  const lines: Line[] = [];
  for (const { angleIndex, offset, votes } of peaks) {
    if (lines.length === maxLineCount) break;
    const peakLine = { normalX: COSINES[angleIndex], normalY: SINES[angleIndex], offset };
    const parallelLines = lines.filter(
      (line) => Math.abs(getTurnSine(line, peakLine)) < PARALLEL_SINE,
    );
    if (parallelLines.length >= MAX_PARALLEL_RATIO * maxLineCount) continue;
    const peakInliers = findInliers(bins, angleIndex, peakLine);
    // A stronger line has consumed most of this peak's points.
    if (sumWeights(peakInliers) < 0.7 * votes) continue;
    const inliers = findInliers(bins, angleIndex, fitLine(peakInliers));
    lines.push(fitLine(inliers));
    for (const point of inliers) point.weight = 0;
  }
  return lines;
}
