import type { Point, Size } from "@dogear/contract";
import { clampValue } from "../statistics";
import { getEvidenceBefore, type CandidateLine } from "./candidate-lines";
import { SEGMENT_LENGTH } from "./edge-evidence";
import { getIntersectionPosition, getPointAt, getTurnSine } from "./line";

/** The end of a side, measured on that side's line. */
interface Endpoint {
  candidate: CandidateLine;
  position: number;
  /** `position`, clamped to the visible part of the line. */
  visiblePosition: number;
  evidenceBefore: number;
  /** The mean evidence just past the corner. A page's own edges end at its corners. */
  overshoot: number;
}

/** A clockwise turn from one candidate line onto another. */
interface Corner {
  point: Point;
  incoming: Endpoint;
  outgoing: Endpoint;
  /** The sides that start at this corner, by the line that follows them. */
  sides: Map<CandidateLine, Side>;
}

export interface Side {
  candidate: CandidateLine;
  startCorner: Corner;
  endCorner: Corner;
  score: number;
}

export interface Outline {
  /** Top, right, bottom and left. */
  sides: Side[];
  /** The geometric mean of the sides' scores, from 0 to 1. */
  edgeScore: number;
}

const MIN_CORNER_SINE = Math.sin((50 * Math.PI) / 180);
/** Lengths as fractions of the image's long edge. */
const MIN_SIDE_RATIO = 0.12;
const MAX_OUT_OF_FRAME_RATIO = 0.2;
const OVERSHOOT_RATIO = 0.05;
const OVERSHOOT_PENALTY = 0.3;
/** The mean evidence that is assumed where a side is out of frame. */
const FRAME_SUPPORT = 0.3;
const MIN_SUPPORT = 0.28;
const MIN_EDGE_SCORE = 0.42;

function createEndpoint(candidate: CandidateLine, position: number, reach: number): Endpoint {
  const { start, end } = candidate.visibleRange;
  // The segment that contains the corner still carries the side's own evidence.
  const overshootStart = position + (Math.sign(reach) * SEGMENT_LENGTH) / 2;
  const overshootEvidence =
    getEvidenceBefore(candidate, overshootStart + reach) -
    getEvidenceBefore(candidate, overshootStart);
  return {
    candidate,
    position,
    visiblePosition: clampValue(position, start, end),
    evidenceBefore: getEvidenceBefore(candidate, position),
    overshoot: overshootEvidence / reach,
  };
}

function createCorner(from: CandidateLine, to: CandidateLine, size: Size): Corner | null {
  if (getTurnSine(from.line, to.line) < MIN_CORNER_SINE) return null;
  const longEdge = Math.max(size.width, size.height);
  const position = getIntersectionPosition(from.line, to.line);
  const point = getPointAt(from.line, position);
  const outOfFrame = Math.max(-point.x, -point.y, point.x - size.width, point.y - size.height);
  if (outOfFrame > MAX_OUT_OF_FRAME_RATIO * longEdge) return null;
  const reach = OVERSHOOT_RATIO * longEdge;
  return {
    point,
    incoming: createEndpoint(from, position, reach),
    outgoing: createEndpoint(to, getIntersectionPosition(to.line, from.line), -reach),
    sides: new Map(),
  };
}

/** Returns 0 for a side that is too short or has too little evidence. */
function scoreSide(candidate: CandidateLine, first: Corner, last: Corner, minLength: number) {
  const start = first.outgoing;
  const end = last.incoming;
  const visibleLength = end.visiblePosition - start.visiblePosition;
  if (visibleLength < minLength) return 0;
  if (candidate.isFrame) return FRAME_SUPPORT;
  const length = end.position - start.position;
  const evidence = end.evidenceBefore - start.evidenceBefore;
  if (evidence < MIN_SUPPORT * visibleLength) return 0;
  const support = (evidence + FRAME_SUPPORT * (length - visibleLength)) / length;
  return support * (1 - OVERSHOOT_PENALTY * (first.incoming.overshoot + last.outgoing.overshoot));
}

/** Returns every plausible side, each registered with the corner at which it starts. */
function createSideGraph(candidates: CandidateLine[], size: Size): Side[] {
  const minLength = MIN_SIDE_RATIO * Math.max(size.width, size.height);
  const corners = candidates.map((from) => candidates.map((to) => createCorner(from, to, size)));
  const sides: Side[] = [];
  candidates.forEach((candidate, index) => {
    const startCorners = corners.map((row) => row[index]).filter((corner) => corner !== null);
    corners[index].forEach((endCorner, nextIndex) => {
      if (!endCorner) return;
      for (const startCorner of startCorners) {
        const score = scoreSide(candidate, startCorner, endCorner, minLength);
        if (score === 0) continue;
        const side = { candidate, startCorner, endCorner, score };
        startCorner.sides.set(candidates[nextIndex], side);
        sides.push(side);
      }
    });
  });
  return sides;
}

/** Returns the cycles of four sides that contain `top`. */
function findCycles(top: Side): Outline[] {
  const outlines: Outline[] = [];
  for (const right of top.endCorner.sides.values()) {
    const bottom = right.endCorner.sides.get(top.startCorner.incoming.candidate);
    const left = bottom?.endCorner.sides.get(top.candidate);
    if (!bottom || !left) continue;
    const edgeScore = (top.score * right.score * bottom.score * left.score) ** 0.25;
    if (edgeScore >= MIN_EDGE_SCORE)
      outlines.push({ sides: [top, right, bottom, left], edgeScore });
  }
  return outlines;
}

/** The normal of an outline's top side points further down than those of its neighbors. */
function isTopSide({ candidate, startCorner, endCorner }: Side): boolean {
  return (
    candidate.line.normalY >= startCorner.incoming.candidate.line.normalY &&
    candidate.line.normalY > endCorner.outgoing.candidate.line.normalY
  );
}

/** Returns the `maxCount` quadrilaterals on `candidates` with the highest edge score. */
export function findOutlines(candidates: CandidateLine[], size: Size, maxCount: number): Outline[] {
  return createSideGraph(candidates, size)
    .filter(isTopSide)
    .flatMap(findCycles)
    .sort((first, second) => second.edgeScore - first.edgeScore)
    .slice(0, maxCount);
}
