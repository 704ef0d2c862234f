import type { Corners } from "@dogear/contract";
import { getDistance, getSideLengths, toCorners, toPoints } from "./corners";
import type { PageEdges } from "./detect-page-edges";

/** Takes each frame's detection, and returns the corners to draw or null for no overlay. */
export type OverlaySmoother = (edges: PageEdges) => Corners | null;

/** A movement beyond this fraction of the page's longest side needs a second frame to confirm it. */
const JUMP_RATIO = 0.1;
const MIN_BLEND_WEIGHT = 0.25;
const MAX_MISSED_FRAME_COUNT = 2;

function getMovementRatio(previous: Corners, next: Corners): number {
  const nextPoints = toPoints(next);
  const distances = toPoints(previous).map((point, index) => getDistance(point, nextPoints[index]));
  return Math.max(...distances) / Math.max(...getSideLengths(previous));
}

/** Damps jitter heavily, and follows a deliberate movement closely. */
function blendCorners(previous: Corners, next: Corners): Corners {
  const weight = Math.max(MIN_BLEND_WEIGHT, getMovementRatio(previous, next) / JUMP_RATIO);
  const nextPoints = toPoints(next);
  return toCorners(
    toPoints(previous).map(({ x, y }, index) => ({
      x: x + weight * (nextPoints[index].x - x),
      y: y + weight * (nextPoints[index].y - y),
    })),
  );
}

export function createOverlaySmoother(): OverlaySmoother {
  let visibleCorners: Corners | null = null;
  let previousDetection: Corners | null = null;
  let missedFrameCount = 0;

  return ({ corners, isConfident }) => {
    const isNear = (other: Corners | null) =>
      other !== null && getMovementRatio(other, corners) <= JUMP_RATIO;
    if (isConfident && visibleCorners && isNear(visibleCorners)) {
      visibleCorners = blendCorners(visibleCorners, corners);
      missedFrameCount = 0;
    } else if (isConfident && (!visibleCorners || isNear(previousDetection))) {
      visibleCorners = corners;
      missedFrameCount = 0;
    } else {
      missedFrameCount++;
      if (missedFrameCount > MAX_MISSED_FRAME_COUNT) visibleCorners = null;
    }
    previousDetection = isConfident ? corners : null;
    return visibleCorners;
  };
}
