import type { PhotoEdit, Rectangle, Size } from "@dogear/contract";
import { WHOLE_PHOTO } from "../photos/photo";

export interface Point {
  x: number;
  y: number;
}

export const EMPTY_PHOTO_EDIT: PhotoEdit = { crop: WHOLE_PHOTO, covers: [] };

export function hasPhotoEdit({ crop, covers }: PhotoEdit): boolean {
  return covers.length > 0 || crop.width < 1 || crop.height < 1;
}

/** Converts a rectangle in fractions of `size` to the units of `size`. */
export function scaleRectangle({ x, y, width, height }: Rectangle, size: Size): Rectangle {
  return {
    x: x * size.width,
    y: y * size.height,
    width: width * size.width,
    height: height * size.height,
  };
}

/** A drag along a line of writing has no height, so the cover grows to `minSize` around it. */
export function createCover(start: Point, end: Point, minSize: Size): Rectangle {
  const width = Math.max(Math.abs(end.x - start.x), minSize.width);
  const height = Math.max(Math.abs(end.y - start.y), minSize.height);
  return { x: (start.x + end.x - width) / 2, y: (start.y + end.y - height) / 2, width, height };
}

function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** Removes the topmost cover that contains `point`. */
export function removeCoverAt(covers: Rectangle[], point: Point): Rectangle[] {
  const topmostCover = covers.filter((cover) => containsPoint(cover, point)).at(-1);
  return topmostCover ? covers.filter((cover) => cover !== topmostCover) : covers;
}
