import type { RecognizedLine } from "../../recognized-page";
import { getWidthWeightedMedian } from "../../statistics";
import { isUnspacedCharacter } from "../spacing";
import type { LineBox } from "./line-boxes";
import { arrangeLines } from "./reading-order";

const LIST_MARKER =
  /^(?:[(（]?(?:\d{1,2}|[A-Ha-h一二三四五六七八九十])[.．、)）](?!\d)|[①-⑳•·●■*–—-])/u;
const SENTENCE_END = /[.!?:。！？：]["”»」]?$/u;
const EQUATION = /^[^\p{Script=Han}]*=[^\p{Script=Han}]*$/u;
/** A row pitch this many times the block's usual one separates paragraphs. */
const PARAGRAPH_PITCH_RATIO = 1.5;
// The remaining distances are in line heights.
const MAX_LINE_PITCH = 3;
const MIN_WRAPPED_WIDTH = 7;
const MAX_RAGGED_MARGIN = 4;
const MIN_INDENT = 1;

interface Row {
  text: string;
  left: number;
  right: number;
  width: number;
  height: number;
  centerY: number;
}

function joinTexts(first: string, second: string): string {
  const isUnspaced = isUnspacedCharacter(first.slice(-1)) || isUnspacedCharacter(second[0]);
  return isUnspaced ? first + second : `${first} ${second}`;
}

function measureRow(boxes: LineBox[]): Row {
  const left = boxes[0].start.x;
  const right = boxes[boxes.length - 1].end.x;
  return {
    text: boxes.map((box) => box.line.text).reduce(joinTexts),
    left,
    right,
    width: right - left,
    height: getWidthWeightedMedian(boxes, (box) => box.height),
    centerY: getWidthWeightedMedian(boxes, (box) => box.centerY),
  };
}

/** Whether `row` ended only because it reached the margin at `blockRight`. */
function wrapsInto(row: Row, nextRow: Row, blockRight: number): boolean {
  return (
    row.width >= MIN_WRAPPED_WIDTH * row.height &&
    blockRight - row.right <= MAX_RAGGED_MARGIN * row.height &&
    (nextRow.left - row.left < MIN_INDENT * row.height || LIST_MARKER.test(row.text)) &&
    !SENTENCE_END.test(row.text) &&
    !LIST_MARKER.test(nextRow.text) &&
    !EQUATION.test(nextRow.text)
  );
}

function formatBlock(rows: Row[]): string {
  const blockRight = Math.max(...rows.map((row) => row.right));
  const pitches = rows.slice(1).map((row, index) => row.centerY - rows[index].centerY);
  const sortedPitches = [...pitches].sort((first, second) => first - second);
  const usualPitch = sortedPitches[Math.floor((pitches.length - 1) / 2)];
  return rows.slice(1).reduce((text, row, previousIndex) => {
    const maxPitch = Math.min(PARAGRAPH_PITCH_RATIO * usualPitch, MAX_LINE_PITCH * row.height);
    if (pitches[previousIndex] > maxPitch) return `${text}\n\n${row.text}`;
    if (wrapsInto(rows[previousIndex], row, blockRight)) return joinTexts(text, row.text);
    return `${text}\n${row.text}`;
  }, rows[0].text);
}

/**
 * Returns the text of `lines` in reading order. Wrapped lines are joined, other line breaks are
 * kept, and an empty line stands for a vertical gap or a new column.
 */
export function formatPageText(lines: RecognizedLine[]): string {
  return arrangeLines(lines)
    .map((block) => formatBlock(block.map(measureRow)))
    .join("\n\n");
}
