import type { Point } from "@dogear/contract";
import type { Box } from "../math-layout/box";
import type { PageGeometry } from "./page-geometry";
import type { Row } from "./rows";

/** What recognition makes of a number under a tick or a cross. */
const CROSSED_NUMBER =
  /^(?:[Xx×√区](?=\s?[A-Z\p{Script=Han}])|[^A-H\p{Script=Han}]{0,3}?[、)）]|[Xx×√]?[.．])\s*/u;
/** What it makes of a handwritten number with one bracket or two. */
const BRACKETED_NUMBER = /^(?:[<≤〈]\d?[.．>)）]?|\d?[)）])\s*/;
const SEPARATE_NUMBER = /^\d{1,2}[)）]?$/;
const MAX_NUMBER_LENGTH = 2;
// These lengths are in line heights.
const MIN_UNREAD_WIDTH = 1;
const MIN_LABEL_GAP = 0.1;
const MAX_INDENT = 3;

/** Ink at the start of a row that may be a question number. */
export interface UnreadLabel extends Point {
  row: Row;
  /** The length of the text that recognition made of it. */
  prefixLength: number;
  /** Its ink, if that is outside the row's lines. */
  mark?: Box;
}

/** Returns the length of the text that a number left in the row's first line, or null if none is there. */
function findUnreadPrefix(row: Row, lineHeight: number): number | null {
  const [{ line, width }] = row.lines;
  if (line.text.length <= MAX_NUMBER_LENGTH && row.lines.length > 1) return line.text.length;
  const garbledNumber = CROSSED_NUMBER.exec(line.text) ?? BRACKETED_NUMBER.exec(line.text);
  if (garbledNumber && !row.isContinuation) return garbledNumber[0].length;
  return line.characters[0].position * width > MIN_UNREAD_WIDTH * lineHeight ? 0 : null;
}

function listMarkLabels(row: Row, marks: Box[], lineHeight: number): UnreadLabel[] {
  const [{ start }] = row.lines;
  return marks
    .filter(
      ({ left, centerX, centerY }) =>
        centerX < start.x &&
        start.x - left < MAX_INDENT * lineHeight &&
        Math.abs(centerY - start.y) < lineHeight / 2,
    )
    .sort((first, second) => first.left - second.left)
    .map((mark) => ({ x: mark.left, y: start.y, row, prefixLength: 0, mark }));
}

/** Lists the marks that stand clear of the column's text, where even a small one is no speck. */
function listHangingMarks(
  row: Row,
  { marks, smallMarks, lineHeight }: PageGeometry,
): UnreadLabel[] {
  const maxRight = Math.min(row.lines[0].start.x, row.marginX) - MIN_LABEL_GAP * lineHeight;
  const hangingMarks = [...marks, ...smallMarks].filter(({ right }) => right < maxRight);
  return listMarkLabels(row, hangingMarks, lineHeight);
}

/** Lists the labels that count even on a page where no number was read. */
export function listDistinctLabels(row: Row, geometry: PageGeometry): UnreadLabel[] {
  const [{ line, start }] = row.lines;
  const isSeparateNumber = row.lines.length > 1 && SEPARATE_NUMBER.test(line.text);
  const prefix = isSeparateNumber ? line.text : BRACKETED_NUMBER.exec(line.text)?.[0];
  return prefix
    ? [{ ...start, row, prefixLength: prefix.length }]
    : listHangingMarks(row, geometry);
}

/** Lists the labels that count when they line up with a number that was read. */
export function listUnreadLabels(row: Row, geometry: PageGeometry): UnreadLabel[] {
  const { marks, lineHeight } = geometry;
  const prefixLength = findUnreadPrefix(row, lineHeight);
  return [
    ...(prefixLength === null ? [] : [{ ...row.lines[0].start, row, prefixLength }]),
    ...listHangingMarks(row, geometry),
    ...listMarkLabels(row, marks, lineHeight),
  ];
}
