import type { Corners } from "@dogear/contract";
import { clampValue } from "@dogear/vision";
import { areCornersConvex, type Point, type Size, toCorners, toPoints } from "@dogear/vision/edges";

/** Keeps a handle's touch target inside the frame and clear of the system's edge swipes. */
export const FRAME_MARGIN = 28;

/** Maps the photo's pixels to the points of `frame`. */
export interface Viewport {
  frame: Size;
  scale: number;
  /** The position of the photo's top left in the frame. */
  origin: Point;
}

/** Fits the photo into `frame` together with `corners`, which can lie outside the photo. */
export function createViewport(photo: Size, corners: Corners, frame: Size): Viewport {
  const xValues = [0, photo.width, ...toPoints(corners).map(({ x }) => x)];
  const yValues = [0, photo.height, ...toPoints(corners).map(({ y }) => y)];
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = Math.min(
    (frame.width - 2 * FRAME_MARGIN) / (right - left),
    (frame.height - 2 * FRAME_MARGIN) / (bottom - top),
  );
  const origin = {
    x: (frame.width - scale * (left + right)) / 2,
    y: (frame.height - scale * (top + bottom)) / 2,
  };
  return { frame, scale, origin };
}

/** Returns the positions of `corners` in the frame. */
export function projectCorners(corners: Corners, { scale, origin }: Viewport): Point[] {
  return toPoints(corners).map(({ x, y }) => ({
    x: origin.x + x * scale,
    y: origin.y + y * scale,
  }));
}

/** Moves one corner to `position` in the frame, unless that would fold the outline. */
export function moveCorner(
  corners: Corners,
  cornerIndex: number,
  position: Point,
  { frame, scale, origin }: Viewport,
): Corners {
  const points = toPoints(corners);
  points[cornerIndex] = {
    x: (clampValue(position.x, FRAME_MARGIN, frame.width - FRAME_MARGIN) - origin.x) / scale,
    y: (clampValue(position.y, FRAME_MARGIN, frame.height - FRAME_MARGIN) - origin.y) / scale,
  };
  const movedCorners = toCorners(points);
  return areCornersConvex(movedCorners) ? movedCorners : corners;
}
