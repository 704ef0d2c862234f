import type { Point } from "@dogear/contract";

/** A rotated and optionally curved rectangle, in pixels of its image. */
export interface Region {
  center: Point;
  /** The reading direction, in clockwise radians from the x axis. */
  angle: number;
  width: number;
  height: number;
  /** How far the ends of the parabolic center line lie below `center`. */
  bend: number;
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Maps fractions of the region's width and height, from its top left, to image pixels. */
export function getRegionPoint(region: Region, xFraction: number, yFraction: number): Point {
  const x = (xFraction - 0.5) * region.width;
  const y = (yFraction - 0.5) * region.height + region.bend * (2 * xFraction - 1) ** 2;
  const offset = rotatePoint({ x, y }, region.angle);
  return { x: region.center.x + offset.x, y: region.center.y + offset.y };
}

/** Returns the same pixels, read upside down. */
export function flipRegion(region: Region): Region {
  return { ...region, angle: region.angle + Math.PI, bend: -region.bend };
}

/** Returns the part of `region` between two fractions of its width. */
export function sliceRegion(region: Region, start: number, end: number): Region {
  const slope = (4 * region.bend * (start + end - 1)) / region.width;
  return {
    center: getRegionPoint(region, (start + end) / 2, 0.5),
    angle: region.angle + Math.atan(slope),
    width: region.width * (end - start),
    height: region.height,
    bend: region.bend * (end - start) ** 2,
  };
}

export function getAspectRatio({ width, height }: Pick<Region, "width" | "height">): number {
  return width / height;
}

/** The inverse of `getRegionPoint`: maps image pixels to fractions of the region's size. */
export function getRegionFractions(region: Region, point: Point): Point {
  const offset = { x: point.x - region.center.x, y: point.y - region.center.y };
  const { x, y } = rotatePoint(offset, -region.angle);
  const straightY = y - region.bend * ((2 * x) / region.width) ** 2;
  return { x: x / region.width + 0.5, y: straightY / region.height + 0.5 };
}

/** Adds a margin on every side. Both margins are in multiples of the region's height. */
export function padRegion(region: Region, xMargin: number, yMargin: number): Region {
  const { width, height } = region;
  return { ...region, width: width + 2 * xMargin * height, height: height * (1 + 2 * yMargin) };
}
