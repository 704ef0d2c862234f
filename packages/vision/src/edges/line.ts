import type { Point, Size } from "@dogear/contract";

/**
 * The directed line `normalX * x + normalY * y = offset`, whose unit normal points into the page.
 * A position is a distance along the line, increasing clockwise around the page.
 */
export interface Line {
  normalX: number;
  normalY: number;
  offset: number;
}

export interface PositionRange {
  start: number;
  end: number;
}

export function getPointAt({ normalX, normalY, offset }: Line, position: number): Point {
  return { x: normalX * offset + normalY * position, y: normalY * offset - normalX * position };
}

export function reverseLine({ normalX, normalY, offset }: Line): Line {
  return { normalX: -normalX, normalY: -normalY, offset: -offset };
}

/** Returns the sine of the clockwise turn from `line` to `other`. */
export function getTurnSine(line: Line, other: Line): number {
  return line.normalX * other.normalY - line.normalY * other.normalX;
}

function getTurnCosine(line: Line, other: Line): number {
  return line.normalX * other.normalX + line.normalY * other.normalY;
}

/** Returns the position on `line` at which `other`, which must not be parallel, crosses it. */
export function getIntersectionPosition(line: Line, other: Line): number {
  return (line.offset * getTurnCosine(line, other) - other.offset) / getTurnSine(line, other);
}

/** Returns the distance from `line` to `point`, positive on the side of the normal. */
export function getSignedDistance(line: Line, point: Point): number {
  return line.normalX * point.x + line.normalY * point.y - line.offset;
}

export function getFrameLines({ width, height }: Size): Line[] {
  return [
    { normalX: 0, normalY: 1, offset: 0 },
    { normalX: -1, normalY: 0, offset: -width },
    { normalX: 0, normalY: -1, offset: -height },
    { normalX: 1, normalY: 0, offset: 0 },
  ];
}

/** Returns the positions at which `line` enters and leaves an image of `size`. */
export function getVisibleRange(line: Line, size: Size): PositionRange {
  let start = -Infinity;
  let end = Infinity;
  for (const frameLine of getFrameLines(size)) {
    const sine = getTurnSine(line, frameLine);
    if (sine > 0) end = Math.min(end, getIntersectionPosition(line, frameLine));
    if (sine < 0) start = Math.max(start, getIntersectionPosition(line, frameLine));
  }
  return { start, end };
}
