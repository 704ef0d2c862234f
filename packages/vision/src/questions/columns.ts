import { type Box, createBox } from "../math-layout/box";
import type { LineBox } from "../ocr/layout/line-boxes";
import { containsPoint, getCenter, getLineBounds, type PageGeometry } from "./page-geometry";

// These lengths are in line heights.
const MIN_COLUMN_WIDTH = 7;
const MARGIN_TOLERANCE = 1.2;
const MAX_HANGING_INDENT = 3.5;
const GUTTER_OFFSET = 0.8;
/** A line that crosses the gutter, as handwriting may, outweighs this many that respect it. */
const CROSSING_PENALTY = 3;
const MIN_LEFT_LINE_COUNT = 2;
const WHOLE_PAGE = createBox(-Infinity, -Infinity, Infinity, Infinity);

interface Gutter {
  x: number;
  top: number;
  bottom: number;
  score: number;
}

export function selectLines(lines: LineBox[], area: Box): LineBox[] {
  return lines.filter((line) => containsPoint(area, getCenter(getLineBounds(line))));
}

/** Follows the margin at `marginX` through `lines`, and returns the crossing line that ends it. */
function followMargin(lines: LineBox[], marginX: number, lineHeight: number) {
  const minStartX = marginX - MARGIN_TOLERANCE * lineHeight;
  let best: { score: number; endLine?: LineBox } = { score: -Infinity };
  let score = 0;
  for (const line of lines) {
    if (line.start.x >= minStartX) {
      if (line.start.x < marginX + MAX_HANGING_INDENT * lineHeight) score++;
    } else if (line.end.x > marginX + lineHeight / 2) {
      if (score > best.score) best = { score, endLine: line };
      score -= CROSSING_PENALTY;
    }
  }
  return score > best.score ? { score } : best;
}

/** Returns the gutter to the left of `numberedLine`, if it starts a column. `lines` run top down. */
function measureGutter(lines: LineBox[], numberedLine: LineBox, lineHeight: number): Gutter[] {
  const marginX = numberedLine.start.x;
  const index = lines.indexOf(numberedLine);
  const above = followMargin(lines.slice(0, index).reverse(), marginX, lineHeight);
  const below = followMargin(lines.slice(index), marginX, lineHeight);
  const top = (above.endLine?.centerY ?? -Infinity) + lineHeight / 2;
  const bottom = (below.endLine?.centerY ?? Infinity) - lineHeight / 2;
  const leftLines = lines.filter(
    ({ start, centerY }) =>
      centerY > top && centerY < bottom && start.x < marginX - MIN_COLUMN_WIDTH * lineHeight,
  );
  if (leftLines.length < MIN_LEFT_LINE_COUNT) return [];
  return [
    { x: marginX - GUTTER_OFFSET * lineHeight, top, bottom, score: above.score + below.score },
  ];
}

/**
 * Partitions `area` into single-column areas, in reading order. A column must have one of
 * `numberedLines` at its margin, so options, tables and working beside a question make none.
 */
export function findColumns(
  geometry: PageGeometry,
  numberedLines: LineBox[],
  area = WHOLE_PAGE,
): Box[] {
  const lines = selectLines(geometry.lines, area).sort(
    (first, second) => first.centerY - second.centerY,
  );
  const gutter = selectLines(numberedLines, area)
    .flatMap((line) => measureGutter(lines, line, geometry.lineHeight))
    .filter(({ x }) => x > area.left + MIN_COLUMN_WIDTH * geometry.lineHeight && x < area.right)
    .sort((first, second) => second.score - first.score || first.x - second.x)
    .at(0);
  if (!gutter) return [area];

  const top = Math.max(area.top, gutter.top);
  const bottom = Math.min(area.bottom, gutter.bottom);
  return [
    createBox(area.left, area.top, area.right, top),
    createBox(area.left, top, gutter.x, bottom),
    createBox(gutter.x, top, area.right, bottom),
    createBox(area.left, bottom, area.right, area.bottom),
  ].flatMap((part) => findColumns(geometry, numberedLines, part));
}
