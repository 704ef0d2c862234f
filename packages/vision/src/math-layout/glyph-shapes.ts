import type { Box } from "./box";

/**
 * Outlines that the line reader often skips or confuses. A diagonal cross is x or ×, and an obelus
 * is ÷. A footed glyph has a bar along its bottom, and a joined one touches a wider bar below it.
 */
export type GlyphShape =
  | "cross"
  | "obelus"
  | "radical"
  | "diagonalCross"
  | "square"
  | "footed"
  | "joined"
  | "opening"
  | "closing"
  | "other";

/** Returns the strength of the ink at a point. Both coordinates run from -1 to 1 across the glyph's box. */
export type InkSampler = (u: number, v: number) => number;

/** One coordinate, or a range that is scanned so that a thin stroke is not missed. */
type Extent = number | [number, number];
/** Returns the strongest ink at a point or along a segment. */
type InkProbe = (u: Extent, v: Extent) => number;

const SIDES = [-1, 1];
const CORNERS = SIDES.flatMap((u) => SIDES.map((v) => [u, v]));
const MIDDLE: Extent = [-0.22, 0.22];
const SCAN_STEP_COUNT = 8;

function createProbe(getInk: InkSampler): InkProbe {
  const getScanCoordinate = (extent: Extent, step: number) =>
    typeof extent === "number"
      ? extent
      : extent[0] + ((extent[1] - extent[0]) * step) / SCAN_STEP_COUNT;
  return (u, v) => {
    if (typeof u === "number" && typeof v === "number") return getInk(u, v);
    let peak = 0;
    for (let step = 0; step <= SCAN_STEP_COUNT; step++)
      peak = Math.max(peak, getInk(getScanCoordinate(u, step), getScanCoordinate(v, step)));
    return peak;
  };
}

function hasFourArms(probe: InkProbe): boolean {
  return (
    CORNERS.every(([u, v]) => !probe([0.55 * u, 0.9 * u], [0.55 * v, 0.9 * v])) &&
    [-0.7, -0.4, 0.4, 0.7].every((offset) => probe(offset, MIDDLE) && probe(MIDDLE, offset))
  );
}

/** Blur joins the dots of ÷ to its bar. It stays wider than tall, and the joints stay fainter than the dots. */
function classifyFourArms(probe: InkProbe, aspectRatio: number): GlyphShape {
  if (aspectRatio < 1.12) return "cross";
  const faintJointCount = SIDES.filter((side) => {
    const jointInk = Math.min(...[0.25, 0.35, 0.45].map((v) => probe(MIDDLE, side * v)));
    return jointInk < 0.85 * probe(0, [0.6 * side, 0.85 * side]);
  }).length;
  if (faintJointCount === 2) return "obelus";
  return faintJointCount === 0 && aspectRatio < 1.2 ? "cross" : "other";
}

function isSquare(probe: InkProbe): boolean {
  return (
    SIDES.every((side) => !probe([-0.5, 0.5], [-0.5 * side, 0.5 * side])) &&
    CORNERS.every(([u, v]) => probe([0.84 * u, 0.98 * u], [0.84 * v, 0.98 * v])) &&
    SIDES.every((side) => probe([0.75 * side, side], 0) && probe(0, [0.75 * side, side]))
  );
}

function isDiagonalCross(probe: InkProbe): boolean {
  const isCornerInked = ([u, v]: number[]) =>
    probe([0.45 * u, 0.8 * u], 0.6 * v) || probe([0.45 * u, 0.8 * u], 0.8 * v);
  // A z has the same corners, but lacks the stroke from the upper left to the lower right.
  const hasFallingStroke = SIDES.every((side) => probe([0, 0.45 * side], 0.35 * side));
  return (
    hasFallingStroke &&
    probe(0, 0) > 0 &&
    !probe(-0.8, 0) &&
    !probe(0.8, 0) &&
    CORNERS.every(isCornerInked)
  );
}

/** `side` is the direction in which the bracket bulges. */
function isBracket(probe: InkProbe, side: number): boolean {
  const isTip = (v: number) =>
    probe([-0.2 * side, -0.6 * side], 0.88 * v) && !probe(0.7 * side, 0.88 * v);
  return probe([0.5 * side, 0.9 * side], 0) > 0 && !probe(-0.75 * side, 0) && SIDES.every(isTip);
}

/** A radical sign has nothing at its upper left, and only a bar at its right. */
function isRadical(probe: InkProbe, aspectRatio: number): boolean {
  return (
    !probe(-1 + 0.25 / aspectRatio, [-0.95, -0.4]) &&
    !probe(0.8, [-0.3, 0.95]) &&
    [0.6, 0.8].every((u) => probe(u, [-1, -0.8]) || probe(u, [-0.8, -0.6]))
  );
}

function classifyFoot(probe: InkProbe): GlyphShape {
  if (![-0.85, -0.4, 0, 0.4, 0.85].every((u) => probe(u, [0.7, 1]))) return "other";
  return SIDES.some((side) => !probe(0.85 * side, [-1, 0.55])) ? "joined" : "footed";
}

export function classifyGlyphShape({ width, height }: Box, getInk: InkSampler): GlyphShape {
  const probe = createProbe(getInk);
  const aspectRatio = width / height;
  if (aspectRatio < 0.45) {
    if (isBracket(probe, -1)) return "opening";
    return isBracket(probe, 1) ? "closing" : "other";
  }
  if (aspectRatio < 0.7) return "other";
  if (aspectRatio < 1.4) {
    if (hasFourArms(probe)) return classifyFourArms(probe, aspectRatio);
    if (aspectRatio > 0.85 && isSquare(probe)) return "square";
    if (isDiagonalCross(probe)) return "diagonalCross";
  }
  return isRadical(probe, aspectRatio) ? "radical" : classifyFoot(probe);
}
