import type { Corners, Point, Size } from "@dogear/contract";

/** Interior angles within 5° of 0° or 180° make the homography ill-conditioned. */
const MIN_CORNER_SINE = Math.sin((5 * Math.PI) / 180);

export function toPoints(corners: Corners): Point[] {
  return [0, 2, 4, 6].map((index) => ({ x: corners[index], y: corners[index + 1] }));
}

export function toCorners([first, second, third, fourth]: Point[]): Corners {
  return [first.x, first.y, second.x, second.y, third.x, third.y, fourth.x, fourth.y];
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the lengths of the top, right, bottom and left sides. */
export function getSideLengths(corners: Corners): number[] {
  const points = toPoints(corners);
  return points.map((point, index) => getDistance(point, points[(index + 1) % 4]));
}

export function getFullFrameCorners({ width, height }: Size): Corners {
  return [0, 0, width, 0, width, height, 0, height];
}

/** Converts `corners` from the pixels of `sourceSize` to those of `targetSize`. */
export function scaleCorners(corners: Corners, sourceSize: Size, targetSize: Size): Corners {
  return toCorners(
    toPoints(corners).map(({ x, y }) => ({
      x: (x / sourceSize.width) * targetSize.width,
      y: (y / sourceSize.height) * targetSize.height,
    })),
  );
}

/** Returns false for corners that are concave, crossed, counterclockwise or nearly collinear. */
export function areCornersConvex(corners: Corners): boolean {
  const points = toPoints(corners);
  return points.every((previous, index) => {
    const vertex = points[(index + 1) % 4];
    const next = points[(index + 2) % 4];
    const crossProduct =
      (vertex.x - previous.x) * (next.y - vertex.y) - (vertex.y - previous.y) * (next.x - vertex.x);
    const lengthProduct = getDistance(previous, vertex) * getDistance(vertex, next);
    return crossProduct > MIN_CORNER_SINE * lengthProduct;
  });
}

/** Returns the same quadrilateral, starting at the corner `firstIndex`. */
export function shiftCorners(corners: Corners, firstIndex: number): Corners {
  const points = toPoints(corners);
  return toCorners([...points.slice(firstIndex), ...points.slice(0, firstIndex)]);
}
