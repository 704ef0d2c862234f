import { getMean } from "../statistics";
import { NEAR_DISTANCE, sampleStrip, SEGMENT_LENGTH, type StripMeans } from "./edge-evidence";
import { MIN_INK_CONTRAST, type FeaturePlanes } from "./feature-planes";
import type { Side } from "./outline-search";
import { castOutwardRay, type RayOrigin } from "./outward-ray";

/**
 * What lies beyond a side: the image's `frame`, a `background` of another color, or the paper's
 * color, which is `blank`, holds isolated `marks`, or is more of the same `page`.
 */
type Exterior = "frame" | "background" | "blank" | "marks" | "page";

/** Each value is a fraction of the side's length. */
interface SideProfile {
  /** The inside is lighter than the outside. */
  stepRatio: number;
  /** Ink touches the line from both sides. */
  crossingRatio: number;
}

/** Each value is a fraction of the rays cast from a side. */
interface RaySummary {
  paperRatio: number;
  /** One stroke or more. */
  markRatio: number;
  /** Two strokes or more. */
  textRatio: number;
}

const MIN_STEP_CONTRAST = 25;
/** A neighboring side ends at the corner below the first overshoot, and runs on above the second. */
const ENDING_OVERSHOOT = 0.25;
const CONTINUING_OVERSHOOT = 0.5;
const CLEAR_SIDE_SCORE = 0.5;
const MIN_STEP_RATIO = 0.8;
const MIN_CROSSING_RATIO = 0.1;
/** Shapes are sampled this far from a side, which is clear of a binding's wire. */
const SHAPE_DISTANCE = 5;
/** The width of a shape's edge, as a fraction of the image's long edge. */
const SHAPE_EDGE_RATIO = 0.02;
const MIN_SHAPE_CONTRAST = 100;
/** Pens and cables on a page cross less of its outline than this. */
const MAX_SHAPE_CROSSING_RATIO = 0.14;
const MIN_TEXT_RATIO = 0.2;
/** The threshold for the weaker signs of text: single strokes, or strokes on another color. */
const MIN_WEAK_TEXT_RATIO = 0.35;

function getSamplePositions({ startCorner, endCorner }: Side): number[] {
  const start = startCorner.outgoing.visiblePosition;
  const length = Math.floor((endCorner.incoming.visiblePosition - start) / SEGMENT_LENGTH) - 1;
  return Array.from({ length }, (_, index) => start + (index + 1) * SEGMENT_LENGTH);
}

function getMatchingRatio<Item>(items: Item[], predicate: (item: Item) => boolean): number {
  return items.filter(predicate).length / Math.max(1, items.length);
}

function hasInk({ surface, lightness }: StripMeans): boolean {
  return surface - lightness > MIN_INK_CONTRAST;
}

function measureSideProfile(planes: FeaturePlanes, side: Side): SideProfile {
  const strips = getSamplePositions(side).map((position) => ({
    inner: sampleStrip(planes, side.candidate.line, position, NEAR_DISTANCE),
    outer: sampleStrip(planes, side.candidate.line, position, -NEAR_DISTANCE),
  }));
  return {
    stepRatio: getMatchingRatio(
      strips,
      ({ inner, outer }) => inner.surface - outer.surface > MIN_STEP_CONTRAST,
    ),
    crossingRatio: getMatchingRatio(strips, ({ inner, outer }) => hasInk(inner) && hasInk(outer)),
  };
}

/** Returns the fraction of `side` at which the edge of a shape, such as a sign, runs across it. */
function measureShapeCrossing(planes: FeaturePlanes, side: Side): number {
  if (side.candidate.isFrame) return 0;
  const edgeWidth = SHAPE_EDGE_RATIO * Math.max(planes.width, planes.height);
  const hasEdge = (position: number, distance: number) => {
    const previous = sampleStrip(planes, side.candidate.line, position - edgeWidth, distance);
    const current = sampleStrip(planes, side.candidate.line, position, distance);
    return Math.abs(current.surface - previous.surface) > MIN_SHAPE_CONTRAST;
  };
  return getMatchingRatio(
    getSamplePositions(side).slice(1),
    (position) => hasEdge(position, SHAPE_DISTANCE) && hasEdge(position, -SHAPE_DISTANCE),
  );
}

function castRays(planes: FeaturePlanes, side: Side, origin: RayOrigin): RaySummary {
  const rays = getSamplePositions(side).map((position) =>
    castOutwardRay(planes, side.candidate.line, position, origin),
  );
  return {
    paperRatio: getMatchingRatio(rays, (ray) => ray.doesPaperContinue),
    markRatio: getMatchingRatio(rays, (ray) => ray.strokeCount >= 1),
    textRatio: getMatchingRatio(rays, (ray) => ray.strokeCount >= 2),
  };
}

/** Returns how strongly each neighboring side runs on past `side`. The frame always does. */
function getNeighborOvershoots({ startCorner, endCorner }: Side): number[] {
  return [startCorner.incoming, endCorner.outgoing].map(({ candidate, overshoot }) =>
    candidate.isFrame ? 1 : overshoot,
  );
}

function classifyExterior(planes: FeaturePlanes, side: Side): Exterior {
  if (side.candidate.isFrame) return "frame";
  const overshoots = getNeighborOvershoots(side);
  const visibleCornerCount = overshoots.filter((overshoot) => overshoot < ENDING_OVERSHOOT).length;
  const { stepRatio, crossingRatio } = measureSideProfile(planes, side);
  const isStep = stepRatio > MIN_STEP_RATIO;

  // The edge of a shadow or of a tinted box has text beyond it on paper of another color.
  const isCrossedByInk = crossingRatio > MIN_CROSSING_RATIO;
  if (isCrossedByInk || !isStep || Math.min(...overshoots) > CONTINUING_OVERSHOOT) {
    const threshold = isCrossedByInk && isStep ? MIN_TEXT_RATIO : MIN_WEAK_TEXT_RATIO;
    if (castRays(planes, side, "outside").textRatio > threshold) return "page";
  }

  // Any text beyond a clear step between two visible corners is on another sheet.
  if (isStep && side.score >= CLEAR_SIDE_SCORE && visibleCornerCount === 2) return "background";

  const { paperRatio, markRatio, textRatio } = castRays(planes, side, "inside");
  if (textRatio > MIN_TEXT_RATIO) return "page";
  if (isStep || paperRatio < 0.5) return "background";
  if (visibleCornerCount === 0 || markRatio > MIN_WEAK_TEXT_RATIO) return "page";
  return markRatio > 0 ? "marks" : "blank";
}

/** Returns a predicate that is true when cropping to `sides` cuts off no text. */
export function createTextGuard(planes: FeaturePlanes): (sides: Side[]) => boolean {
  const cache = new Map<Side, Exterior>();
  const getExterior = (side: Side) => {
    const exterior = cache.get(side) ?? classifyExterior(planes, side);
    cache.set(side, exterior);
    return exterior;
  };
  return (sides) => {
    if (sides.some((side) => getExterior(side) === "page")) return false;
    const crossingRatio = getMean(sides.map((side) => measureShapeCrossing(planes, side)));
    if (crossingRatio > MAX_SHAPE_CROSSING_RATIO) return false;
    const clearSides = sides.filter(
      (side) => side.score >= CLEAR_SIDE_SCORE && getExterior(side) === "background",
    );
    if (clearSides.length >= 2) return true;
    const exteriors = sides.map(getExterior);
    // A white sheet on a white desk differs from a printed box only in having nothing around it.
    return !exteriors.includes("marks") && !exteriors.includes("frame");
  };
}
