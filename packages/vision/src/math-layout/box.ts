import { type Region, rotatePoint } from "../ocr/region";

/** A bounding box in the frame in which the text is horizontal. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
  width: number;
  height: number;
  centerX: number;
  centerY: number;
}

export function createBox(left: number, top: number, right: number, bottom: number): Box {
  const [centerX, centerY] = [(left + right) / 2, (top + bottom) / 2];
  return { left, top, right, bottom, width: right - left, height: bottom - top, centerX, centerY };
}

export function mergeBoxes(boxes: Box[]): Box {
  return createBox(
    Math.min(...boxes.map((box) => box.left)),
    Math.min(...boxes.map((box) => box.top)),
    Math.max(...boxes.map((box) => box.right)),
    Math.max(...boxes.map((box) => box.bottom)),
  );
}

export function padBox(box: Box, xMargin: number, yMargin: number): Box {
  return createBox(
    box.left - xMargin,
    box.top - yMargin,
    box.right + xMargin,
    box.bottom + yMargin,
  );
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Returns 0 if `x` lies between the left and right edges. */
export function getHorizontalDistance(
  { left, right }: Pick<Box, "left" | "right">,
  x: number,
): number {
  return Math.max(0, left - x, x - right);
}

export function sortByLeftEdge<T extends Box>(boxes: T[]): T[] {
  return [...boxes].sort((first, second) => first.left - second.left);
}

/** Returns the region of the image that `box` covers, in text that reads at `angle`. */
export function toRegion({ centerX, centerY, width, height }: Box, angle: number): Region {
  return { center: rotatePoint({ x: centerX, y: centerY }, angle), angle, width, height, bend: 0 };
}
