import { type Box, doBoxesOverlap, mergeBoxes, padBox } from "../math-layout/box";
import type { LineBox } from "../ocr/layout/line-boxes";
import type { OwnerFinder } from "./find-owner";
import type { OutlineItem } from "./outline";
import {
  containsPoint,
  getCenter,
  getLineBounds,
  isFigure,
  type PageGeometry,
} from "./page-geometry";

const CAPTION = /^[(（]?第\s*(\d{1,3})\s*题图?[)）]?$/;
// These lengths are in line heights.
const MAX_CAPTION_GAP = 2;
const LABEL_MARGIN = 0.8;

interface CaptionedFigure {
  item: OutlineItem;
  /** The drawing with its labels and its caption. */
  area: Box;
}

function findCaptionedFigure(
  { marks, lineHeight }: PageGeometry,
  items: OutlineItem[],
  line: LineBox,
): CaptionedFigure[] {
  const value = Number(CAPTION.exec(line.line.text)?.[1]);
  const getDistance = ({ box }: OutlineItem) => Math.abs(box.centerY - line.centerY);
  const item = items
    .filter((candidate) => !candidate.isHeading && candidate.value === value)
    .sort((first, second) => getDistance(first) - getDistance(second))
    .at(0);
  if (!item) return [];

  const caption = getLineBounds(line);
  const searchArea = padBox(caption, 0, MAX_CAPTION_GAP * lineHeight);
  const margin = LABEL_MARGIN * lineHeight;
  const drawings = marks
    .filter((mark) => isFigure(mark, lineHeight) && mark.centerY < caption.top)
    .filter((mark) => doBoxesOverlap(mark, searchArea))
    .map((mark) => padBox(mark, margin, margin));
  return drawings.length > 0 ? [{ item, area: mergeBoxes([caption, ...drawings]) }] : [];
}

/** Extends `findOwner`, so that a figure captioned `第5题图` is question 5's wherever it is printed. */
export function applyFigureCaptions(
  geometry: PageGeometry,
  items: OutlineItem[],
  findOwner: OwnerFinder,
): OwnerFinder {
  const figures = geometry.lines.flatMap((line) => findCaptionedFigure(geometry, items, line));
  return (ink) => {
    const figure = figures.find(
      ({ area }) => ink.width <= area.width && containsPoint(area, getCenter(ink)),
    );
    return figure ? { item: figure.item, isOverflow: false } : findOwner(ink);
  };
}
