import type { Rectangle } from "@dogear/contract";

/** Makes any frame on the touched row nearer than every frame on another row. */
const VERTICAL_WEIGHT = 10_000;

function getGap(position: number, start: number, length: number): number {
  return Math.max(start - position, position - (start + length), 0);
}

/** Returns the index of the nearest frame on the row nearest to the point, or -1 if there is none. */
export function findNearestFrameIndex(frames: Rectangle[], x: number, y: number): number {
  let nearestIndex = -1;
  let minDistance = Infinity;
  frames.forEach((frame, index) => {
    const distance =
      getGap(y, frame.y, frame.height) * VERTICAL_WEIGHT + getGap(x, frame.x, frame.width);
    if (distance < minDistance) [nearestIndex, minDistance] = [index, distance];
  });
  return nearestIndex;
}
