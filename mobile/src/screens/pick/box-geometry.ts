import { fitSize, type Rectangle, type Size } from "@dogear/contract";
import { clampValue } from "@dogear/vision";
import type { Point } from "@dogear/vision/edges";
import { WHOLE_PHOTO } from "../../services/photos/photo";

// Boxes, points and these lengths are in fractions of the page.
/** About one line of print. */
export const MIN_BOX_FRACTION = 0.025;
const MAX_TAP_DISTANCE = 0.04;
const FOCUS_MARGIN = 0.2;

function getArea({ width, height }: Size): number {
  return width * height;
}

export function getIntersectionOverUnion(first: Rectangle, second: Rectangle): number {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  const intersection = Math.max(0, width) * Math.max(0, height);
  return intersection / (getArea(first) + getArea(second) - intersection);
}

function getDistance({ x, y, width, height }: Rectangle, point: Point): number {
  return Math.hypot(
    point.x - clampValue(point.x, x, x + width),
    point.y - clampValue(point.y, y, y + height),
  );
}

function getBadgeDistance({ x, y, width, height }: Rectangle, point: Point): number {
  return Math.hypot(x + width - point.x, y + height - point.y);
}

/**
 * A one-line box is thinner than a finger, so a tap near it counts. Where boxes overlap, the one
 * with the nearest badge wins, which for nested boxes is the inner one.
 */
export function findTappedItem<Item extends { box: Rectangle }>(
  items: Item[],
  point: Point,
): Item | undefined {
  return items
    .filter(({ box }) => getDistance(box, point) <= MAX_TAP_DISTANCE)
    .sort(
      (first, second) =>
        getDistance(first.box, point) - getDistance(second.box, point) ||
        getBadgeDistance(first.box, point) - getBadgeDistance(second.box, point),
    )
    .at(0);
}

function createInterval(first: number, second: number): [start: number, length: number] {
  const [start, end] = [clampValue(first, 0, 1), clampValue(second, 0, 1)];
  const length = Math.max(Math.abs(end - start), MIN_BOX_FRACTION);
  return [clampValue((start + end - length) / 2, 0, 1 - length), length];
}

/** Returns the box between two opposite corners, kept on the page and at its minimum size. */
export function createBoxBetween(start: Point, end: Point): Rectangle {
  const [x, width] = createInterval(start.x, end.x);
  const [y, height] = createInterval(start.y, end.y);
  return { x, y, width, height };
}

/** Centers the page along one axis, or its `focusFraction` if the page does not fit. */
function getOffset(pageLength: number, viewportLength: number, focusFraction: number): number {
  return viewportLength / 2 - pageLength * (pageLength <= viewportLength ? 0.5 : focusFraction);
}

/** Returns the page's position, in points, that fits `focus` and its surroundings into `viewport`. */
export function getPageFrame(page: Size, viewport: Size, padding: number, focus = WHOLE_PHOTO) {
  const visible = createBoxBetween(
    { x: focus.x - FOCUS_MARGIN, y: focus.y - FOCUS_MARGIN },
    { x: focus.x + focus.width + FOCUS_MARGIN, y: focus.y + focus.height + FOCUS_MARGIN },
  );
  const visibleSize = fitSize(
    { width: visible.width * page.width, height: visible.height * page.height },
    { width: viewport.width - 2 * padding, height: viewport.height - 2 * padding },
  );
  const [width, height] = [visibleSize.width / visible.width, visibleSize.height / visible.height];
  return {
    left: getOffset(width, viewport.width, visible.x + visible.width / 2),
    top: getOffset(height, viewport.height, visible.y + visible.height / 2),
    width,
    height,
  };
}
