import { measureEdgeEvidence, SEGMENT_LENGTH } from "./edge-evidence";
import type { FeaturePlanes } from "./feature-planes";
import { findHoughLines } from "./hough-lines";
import {
  getFrameLines,
  getPointAt,
  getSignedDistance,
  getVisibleRange,
  reverseLine,
  type Line,
  type PositionRange,
} from "./line";
import { downsamplePlane, type Plane } from "./plane";
import { interpolateSum } from "./prefix-sums";

/** A line on which a side of the page may lie. */
export interface CandidateLine {
  line: Line;
  /** The line is a border of the image, which stands in for a side that is out of frame. */
  isFrame: boolean;
  visibleRange: PositionRange;
  /** Prefix sums of the evidence, one entry per segment of `visibleRange`. */
  evidenceSums: Float32Array;
}

const DUPLICATE_DISTANCE = 2;
/** How far the image's center may lie outside the page, as a fraction of the long edge. */
const MAX_CENTER_DISTANCE_RATIO = 0.12;
/** A band may be a printed rule, so it counts for less than a step. */
const BAND_WEIGHT = 0.7;

function findHalfScaleLines(plane: Plane, maxLineCount: number): Line[] {
  return findHoughLines(downsamplePlane(plane), maxLineCount).map(
    ({ normalX, normalY, offset }) => ({ normalX, normalY, offset: 2 * offset }),
  );
}

function findDistinctLines(planes: FeaturePlanes, linesPerPlane: number): Line[] {
  const lines = [
    ...findHoughLines(planes.surface, linesPerPlane),
    ...findHalfScaleLines(planes.lightness, linesPerPlane),
    ...findHalfScaleLines(planes.chroma, linesPerPlane),
  ];
  const distinctLines: Line[] = [];
  for (const line of lines) {
    const { start, end } = getVisibleRange(line, planes);
    const startPoint = getPointAt(line, start);
    const endPoint = getPointAt(line, end);
    const isDuplicate = distinctLines.some(
      (other) =>
        Math.abs(getSignedDistance(other, startPoint)) < DUPLICATE_DISTANCE &&
        Math.abs(getSignedDistance(other, endPoint)) < DUPLICATE_DISTANCE,
    );
    if (!isDuplicate) distinctLines.push(line);
  }
  return distinctLines;
}

function createCandidateLine(planes: FeaturePlanes, line: Line, isFrame: boolean): CandidateLine {
  const visibleRange = getVisibleRange(line, planes);
  const segmentCount = Math.ceil((visibleRange.end - visibleRange.start) / SEGMENT_LENGTH);
  const evidenceSums = new Float32Array(segmentCount + 1);
  for (let index = 0; index < segmentCount && !isFrame; index++) {
    const position = visibleRange.start + (index + 0.5) * SEGMENT_LENGTH;
    const { step, band } = measureEdgeEvidence(planes, line, position);
    evidenceSums[index + 1] = evidenceSums[index] + Math.max(step, BAND_WEIGHT * band);
  }
  return { line, isFrame, visibleRange, evidenceSums };
}

export function findCandidateLines(planes: FeaturePlanes, linesPerPlane: number): CandidateLine[] {
  const center = { x: planes.width / 2, y: planes.height / 2 };
  const maxCenterDistance = MAX_CENTER_DISTANCE_RATIO * Math.max(planes.width, planes.height);
  const directedLines = findDistinctLines(planes, linesPerPlane)
    .flatMap((line) => [line, reverseLine(line)])
    .filter((line) => getSignedDistance(line, center) > -maxCenterDistance);
  return [
    ...directedLines.map((line) => createCandidateLine(planes, line, false)),
    ...getFrameLines(planes).map((line) => createCandidateLine(planes, line, true)),
  ];
}

/** Returns the evidence, in pixels, that `candidate` accumulates before `position`. */
export function getEvidenceBefore(candidate: CandidateLine, position: number): number {
  const { start, end } = candidate.visibleRange;
  if (position <= start) return 0;
  const index = ((position < end ? position : end) - start) / SEGMENT_LENGTH;
  return SEGMENT_LENGTH * interpolateSum(candidate.evidenceSums, index);
}
