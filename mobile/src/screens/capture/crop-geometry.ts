import { fitSize, type Rectangle, type Size } from "@dogear/contract";
import { clampValue } from "@dogear/vision";

/** Rectangles are in fractions of their frame's size. */
export const MIN_CROP_FRACTION = 0.08;

/** Which ends of an axis a drag moves. */
export type DraggedEnds = "start" | "end" | "both";

export interface CropDrag {
  horizontal: DraggedEnds;
  vertical: DraggedEnds;
  deltaX: number;
  deltaY: number;
  minFraction?: number;
}

export function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

function dragInterval(
  start: number,
  length: number,
  ends: DraggedEnds,
  delta: number,
  minFraction = MIN_CROP_FRACTION,
): [start: number, length: number] {
  if (ends === "both") return [clampValue(start + delta, 0, 1 - length), length];
  const minLength = Math.min(length, minFraction);
  if (ends === "end") return [start, clampValue(length + delta, minLength, 1 - start)];
  const nextStart = clampValue(start + delta, 0, start + length - minLength);
  return [nextStart, start + length - nextStart];
}

export function dragCrop(crop: Rectangle, drag: CropDrag): Rectangle {
  const [x, width] = dragInterval(
    crop.x,
    crop.width,
    drag.horizontal,
    drag.deltaX,
    drag.minFraction,
  );
  const [y, height] = dragInterval(
    crop.y,
    crop.height,
    drag.vertical,
    drag.deltaY,
    drag.minFraction,
  );
  return { x, y, width, height };
}

/** Maps a crop of the camera preview, which shows the center of the photo, onto the photo. */
export function mapPreviewCrop(crop: Rectangle, preview: Size, photo: Size): Rectangle {
  const visibleSize = fitSize(preview, photo);
  const visibleWidth = Math.min(1, visibleSize.width / photo.width);
  const visibleHeight = Math.min(1, visibleSize.height / photo.height);
  return {
    x: (1 - visibleWidth) / 2 + crop.x * visibleWidth,
    y: (1 - visibleHeight) / 2 + crop.y * visibleHeight,
    width: crop.width * visibleWidth,
    height: crop.height * visibleHeight,
  };
}
