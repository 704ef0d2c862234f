import { getMeanConfidence } from "../ocr/text-line";
import type { NumberedLine } from "./number-sequence";
import type { PageGeometry } from "./page-geometry";
import { formatLabel, type NumberStyle } from "./parse-number";
import { OPTION_LABEL, type Row } from "./rows";

/** What recognition makes of a number under a tick or a cross. */
const GARBLED_NUMBER =
  /^(?:[Xx×√区](?=\s?[A-Z\p{Script=Han}])|[^A-H\p{Script=Han}]{0,3}?[、)）]|[Xx×√]?[.．])\s*/u;
const WORDS = /\p{Script=Han}{2}|[a-z]{3}/u;
const ANSWER_LABEL = /^(?:解|答|证明)[:：]/;
const MAX_NUMBER_LENGTH = 2;
const MIN_STEM_LENGTH = 7;
/** Handwriting is usually read with less. */
const MIN_PRINT_CONFIDENCE = 0.88;
/** In line heights. */
const MAX_OFFSET = 1;

function formatChineseNumeral(value: number): string {
  const digits = ["", ..."一二三四五六七八九"];
  const tens = value < 10 ? "" : `${value < 20 ? "" : digits[Math.floor(value / 10)]}十`;
  return tens + digits[value % 10];
}

function mayStartQuestion({ text, lines }: Row): boolean {
  const confidence = getMeanConfidence(lines.flatMap(({ line }) => line.characters));
  const isPrintedProse =
    confidence >= MIN_PRINT_CONFIDENCE && text.length >= MIN_STEM_LENGTH && WORDS.test(text);
  return isPrintedProse && !OPTION_LABEL.test(text) && !ANSWER_LABEL.test(text);
}

/** Returns the length of the text that an unread number left at `numberX`, or null if none is there. */
function findUnreadPrefix(row: Row, numberX: number, { marks, lineHeight }: PageGeometry) {
  const [{ line, start, width }] = row.lines;
  const maxOffset = MAX_OFFSET * lineHeight;
  if (Math.abs(start.x - numberX) < maxOffset) {
    if (line.text.length <= MAX_NUMBER_LENGTH && row.lines.length > 1) return line.text.length;
    const garbledNumber = GARBLED_NUMBER.exec(line.text);
    if (garbledNumber && !row.isContinuation) return garbledNumber[0].length;
    if (line.characters[0].position * width > maxOffset) return 0;
  }
  const hasMark = marks.some(
    ({ left, centerX, centerY }) =>
      Math.abs(left - numberX) < maxOffset &&
      centerX < start.x &&
      Math.abs(centerY - start.y) < lineHeight / 2,
  );
  return hasMark && start.x < numberX + 3 * maxOffset ? 0 : null;
}

/** Returns how many numbers may be absent between two that were read. One may end any sequence. */
function countMissingNumbers(previous?: NumberedLine, next?: NumberedLine): number {
  if (!next) return 1;
  if (!previous) return next.value - 1;
  return next.value > previous.value ? next.value - previous.value - 1 : next.value;
}

/**
 * Finds the numbers of `style` that the sequence skips and that left unread ink at its margin. A
 * teacher's cross often covers the number of the very question that the student wants.
 */
export function findUnreadNumbers(
  numbers: NumberedLine[],
  style: NumberStyle,
  rows: Row[],
  geometry: PageGeometry,
): NumberedLine[] {
  const sequence = numbers.filter((number) => number.style === style);
  const starts = rows.filter(mayStartQuestion).flatMap((row) => {
    const neighbor = sequence
      .filter((number) => number.row.column === row.column && number.box === number.row.lines[0])
      .sort(
        (first, second) =>
          Math.abs(first.row.index - row.index) - Math.abs(second.row.index - row.index),
      )
      .at(0);
    if (!neighbor || numbers.some((number) => number.row === row)) return [];
    const prefixLength = findUnreadPrefix(row, neighbor.box.start.x, geometry);
    return prefixLength === null ? [] : { row, box: row.lines[0], prefixLength };
  });

  return [undefined, ...sequence].flatMap((previous, index) => {
    const next = sequence.at(index);
    const gapStarts = starts
      .filter(
        ({ row }) =>
          row.index > (previous?.row.index ?? -1) && row.index < (next?.row.index ?? Infinity),
      )
      .slice(0, countMissingNumbers(previous, next));
    const countsBack = next && next.value > gapStarts.length;
    const firstValue = countsBack ? next.value - gapStarts.length : (previous?.value ?? 0) + 1;
    return gapStarts.map((start, offset): NumberedLine => {
      const value = firstValue + offset;
      const numeral = style === "section" ? formatChineseNumeral(value) : String(value);
      return { ...start, style, value, label: formatLabel(style, numeral), certainty: "unlikely" };
    });
  });
}
