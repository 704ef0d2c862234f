import type { Box } from "../math-layout/box";
import type { LineBox } from "../ocr/layout/line-boxes";
import { groupIntoRows } from "../ocr/layout/reading-order";
import { getWidthWeightedMedian } from "../statistics";
import { selectLines } from "./columns";
import type { PageGeometry } from "./page-geometry";

export const OPTION_LABEL = /^[A-H][.．、]/;
const SENTENCE_END = /[.!?:;。！？：；)）_]["”]?$/;
/** In line heights. */
const MAX_RAGGED_MARGIN = 3;

/** The lines that stand side by side in one column. */
export interface Row {
  /** The position in the page's reading order. */
  index: number;
  lines: LineBox[];
  text: string;
  column: Box;
  /** Where most of the column's rows start. */
  marginX: number;
  /** True when the row above ran to the right margin in the middle of a sentence. */
  isContinuation: boolean;
}

function getRowText(lines: LineBox[]): string {
  return lines.map(({ line }) => line.text).join(" ");
}

function listColumnRows({ lines, lineHeight }: PageGeometry, column: Box): Omit<Row, "index">[] {
  const columnLines = selectLines(lines, column);
  const rows = groupIntoRows(columnLines);
  const firstLines = rows.map((row) => row[0]);
  const marginX = getWidthWeightedMedian(firstLines, ({ start }) => start.x);
  const rightEdge = Math.max(...columnLines.map(({ end }) => end.x));
  const isUnfinished = (row: LineBox[]) =>
    rightEdge - row[row.length - 1].end.x < MAX_RAGGED_MARGIN * lineHeight &&
    !SENTENCE_END.test(getRowText(row)) &&
    !OPTION_LABEL.test(getRowText(row));
  return rows.map((row, index) => ({
    lines: row,
    text: getRowText(row),
    column,
    marginX,
    isContinuation: index > 0 && isUnfinished(rows[index - 1]),
  }));
}

export function listRows(geometry: PageGeometry, columns: Box[]): Row[] {
  return columns
    .flatMap((column) => listColumnRows(geometry, column))
    .map((row, index) => ({ ...row, index }));
}
