import type { RecognizedLine } from "../../recognized-page";
import { getWidthWeightedMedian } from "../../statistics";
import { getAspectRatio } from "../region";
import { continuesRow, type LineBox, measureLines } from "./line-boxes";

/** Table cells and answer options are shorter or fewer than this, and are read row by row. */
const MIN_COLUMN_ASPECT_RATIO = 5;
const MIN_COLUMN_LINE_COUNT = 3;

interface ColumnSplit {
  /** The boxes above the columns, in the left column, in the right column, and below. */
  parts: LineBox[][];
  /** The long lines that stand beside the other column, in the column that has fewer. */
  lineCount: number;
}

function countLinesBeside(column: LineBox[], otherColumn: LineBox[]): number {
  if (otherColumn.length === 0) return 0;
  const top = otherColumn[0].centerY;
  const bottom = otherColumn[otherColumn.length - 1].centerY;
  return column
    .filter((box) => getAspectRatio(box) >= MIN_COLUMN_ASPECT_RATIO)
    .filter(({ centerY, height }) => centerY > top - height && centerY < bottom + height).length;
}

/** Splits each vertical run of `boxes` that leaves `gutterX` clear. */
function listSplitsAt(boxes: LineBox[], gutterX: number): ColumnSplit[] {
  const crossesGutter = (box: LineBox) =>
    box.start.x + box.height / 2 < gutterX && box.end.x > gutterX;
  const splits: ColumnSplit[] = [];
  let runStart = 0;
  for (let runEnd = 0; runEnd <= boxes.length; runEnd++) {
    if (runEnd < boxes.length && !crossesGutter(boxes[runEnd])) continue;
    const run = boxes.slice(runStart, runEnd);
    const left = run.filter((box) => box.end.x <= gutterX);
    const right = run.filter((box) => box.end.x > gutterX);
    const lineCount = Math.min(countLinesBeside(left, right), countLinesBeside(right, left));
    if (lineCount >= MIN_COLUMN_LINE_COUNT)
      splits.push({
        parts: [boxes.slice(0, runStart), left, right, boxes.slice(runEnd)],
        lineCount,
      });
    runStart = runEnd + 1;
  }
  return splits;
}

/** Splits `boxes`, which are sorted from top to bottom, into single-column blocks. */
function splitIntoBlocks(boxes: LineBox[]): LineBox[][] {
  if (boxes.length === 0) return [];
  const [bestSplit] = boxes
    .flatMap((box) => listSplitsAt(boxes, box.end.x))
    .sort((first, second) => second.lineCount - first.lineCount);
  return bestSplit ? bestSplit.parts.flatMap(splitIntoBlocks) : [boxes];
}

export function groupIntoRows(boxes: LineBox[]): LineBox[][] {
  const rows: LineBox[][] = [];
  for (const box of [...boxes].sort((first, second) => first.start.x - second.start.x)) {
    const getOffset = (row: LineBox[]) => Math.abs(row[row.length - 1].end.y - box.start.y);
    const [nearestRow] = rows
      .filter((row) => continuesRow(row[row.length - 1], box))
      .sort((first, second) => getOffset(first) - getOffset(second));
    if (nearestRow) nearestRow.push(box);
    else rows.push([box]);
  }
  const getRowY = (row: LineBox[]) => getWidthWeightedMedian(row, (box) => box.centerY);
  return rows.sort((first, second) => getRowY(first) - getRowY(second));
}

/** Returns the page's single-column blocks, each as rows of boxes, all in reading order. */
export function arrangeLines(lines: RecognizedLine[]): LineBox[][][] {
  const boxes = measureLines(lines).sort((first, second) => first.centerY - second.centerY);
  return splitIntoBlocks(boxes).map(groupIntoRows);
}

export function sortInReadingOrder(lines: RecognizedLine[]): RecognizedLine[] {
  return arrangeLines(lines)
    .flat(2)
    .map((box) => box.line);
}
