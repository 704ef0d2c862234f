import type { Corners, Point } from "@dogear/contract";
import { toCorners } from "../edges/corners";
import type { PixelImage } from "../image";
import { type Box, createBox, padBox } from "../math-layout/box";
import { findGlyphs } from "../math-layout/glyphs";
import { getSkewAngle, type LineBox, measureLines } from "../ocr/layout/line-boxes";
import { rotatePoint } from "../ocr/region";
import type { RecognizedPage } from "../recognized-page";
import { clampValue, getWidthWeightedMedian } from "../statistics";

// These lengths are in line heights.
const MIN_MARK_SIZE = 0.35;
const MIN_SMALL_MARK_SIZE = 0.2;
const MIN_FIGURE_SIZE = 1.8;
const MAX_RULE_THICKNESS = 1;
const MIN_PAGE_EDGE_DISTANCE = 0.3;
const MIN_RULE_ASPECT_RATIO = 6;
/** A page with this many rules, each of at least this fraction of its width, is ruled paper. */
const MIN_RULING_COUNT = 8;
const MIN_RULING_RATIO = 0.4;
const MAX_CLIPPED_FIGURE_ASPECT_RATIO = 3.5;
/** Of the page's size. A longer mark is a border or a fold. */
const MAX_MARK_RATIO = 0.7;

/** A page in the deskewed frame of `measureLines`. */
export interface PageGeometry {
  skewAngle: number;
  lineHeight: number;
  lines: LineBox[];
  /** The ink outside every recognized line: figures, and writing that was not read. */
  marks: Box[];
  /** Ink that is too small for `marks`, but may be a handwritten digit. */
  smallMarks: Box[];
}

export function containsPoint({ left, top, right, bottom }: Box, { x, y }: Point): boolean {
  return x >= left && x < right && y >= top && y < bottom;
}

export function getCenter({ centerX, centerY }: Box): Point {
  return { x: centerX, y: centerY };
}

export function getLineBounds({ start, end, height }: LineBox): Box {
  const centerLine = createBox(start.x, Math.min(start.y, end.y), end.x, Math.max(start.y, end.y));
  return padBox(centerLine, 0, height / 2);
}

/** Returns the corners of a deskewed box in pixels of the upright page. */
export function getPageCorners({ left, top, right, bottom }: Box, skewAngle: number): Corners {
  const points = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return toCorners(points.map((point) => rotatePoint(point, skewAngle)));
}

export function isFigure({ width, height }: Box, lineHeight: number): boolean {
  return Math.min(width, height) >= MIN_FIGURE_SIZE * lineHeight;
}

function isPartOfLine(mark: Box, { start, end, width, height }: LineBox): boolean {
  const centerY = start.y + (end.y - start.y) * clampValue((mark.centerX - start.x) / width, 0, 1);
  return (
    mark.left >= start.x &&
    mark.right <= end.x &&
    Math.abs(mark.centerY - centerY) + mark.height / 2 <= 0.6 * height
  );
}

/** Returns every connected area of ink, moved from the image's frame to the deskewed page's. */
function findInkBoxes(
  image: PixelImage,
  page: RecognizedPage,
  skewAngle: number,
  lineHeight: number,
) {
  const textAngle = skewAngle - (page.rotation * Math.PI) / 180;
  const imageCenter = rotatePoint({ x: image.width / 2, y: image.height / 2 }, -textAngle);
  const pageCenter = rotatePoint({ x: page.width / 2, y: page.height / 2 }, -skewAngle);
  const [deltaX, deltaY] = [pageCenter.x - imageCenter.x, pageCenter.y - imageCenter.y];
  return findGlyphs(image, textAngle, lineHeight).map(({ left, top, right, bottom }) =>
    createBox(left + deltaX, top + deltaY, right + deltaX, bottom + deltaY),
  );
}

function isVerticalRule({ width, height }: Box, page: RecognizedPage, lineHeight: number): boolean {
  const isThin = width < MAX_RULE_THICKNESS * lineHeight && height > MIN_RULE_ASPECT_RATIO * width;
  return (isThin && height > lineHeight) || height > MAX_MARK_RATIO * page.height;
}

/** The lines of an exercise book would stretch every box across the page, and the last to its end. */
function removeRuling(marks: Box[], page: RecognizedPage, lineHeight: number): Box[] {
  const isRule = (mark: Box) =>
    mark.width > MIN_RULE_ASPECT_RATIO * mark.height && !isFigure(mark, lineHeight);
  const longRules = marks.filter(
    (mark) => isRule(mark) && mark.width > MIN_RULING_RATIO * page.width,
  );
  return longRules.length >= MIN_RULING_COUNT ? marks.filter((mark) => !isRule(mark)) : marks;
}

/** Ink at the photo's border is the desk or a shadow, unless it is shaped like a figure. */
function isPageEdge(mark: Box, page: RecognizedPage, skewAngle: number, lineHeight: number) {
  if (isFigure(mark, lineHeight) && mark.width < MAX_MARK_RATIO * page.width) {
    const aspectRatio = Math.max(mark.width / mark.height, mark.height / mark.width);
    if (aspectRatio <= MAX_CLIPPED_FIGURE_ASPECT_RATIO) return false;
  }
  return getPageCorners(mark, skewAngle).some((coordinate, index) => {
    const pageSize = index % 2 === 0 ? page.width : page.height;
    return Math.min(coordinate, pageSize - coordinate) < MIN_PAGE_EDGE_DISTANCE * lineHeight;
  });
}

export function measurePage(image: PixelImage, page: RecognizedPage): PageGeometry {
  const skewAngle = getSkewAngle(page.lines);
  const lines = measureLines(page.lines);
  const lineHeight = getWidthWeightedMedian(lines, ({ height }) => height);
  if (lines.length === 0) return { skewAngle, lineHeight, lines, marks: [], smallMarks: [] };

  const getSize = ({ width, height }: Box) => Math.max(width, height) / lineHeight;
  const inkBoxes = findInkBoxes(image, page, skewAngle, lineHeight)
    .filter((mark) => getSize(mark) >= MIN_SMALL_MARK_SIZE)
    .filter((mark) => !lines.some((line) => isPartOfLine(mark, line)))
    .filter((mark) => !isVerticalRule(mark, page, lineHeight))
    .filter((mark) => !isPageEdge(mark, page, skewAngle, lineHeight));
  const ink = removeRuling(inkBoxes, page, lineHeight);
  const marks = ink.filter((mark) => getSize(mark) >= MIN_MARK_SIZE);
  const smallMarks = ink.filter((mark) => getSize(mark) < MIN_MARK_SIZE);
  return { skewAngle, lineHeight, lines, marks, smallMarks };
}
