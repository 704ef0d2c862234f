import type { Point } from "@dogear/contract";
import { getMeanConfidence } from "../ocr/text-line";
import { getMedian } from "../statistics";
import { areAligned, type NumberedLine } from "./number-sequence";
import type { PageGeometry } from "./page-geometry";
import { formatLabel, formatNumeral, type NumberStyle } from "./parse-number";
import { OPTION_LABEL, type Row } from "./rows";
import { listDistinctLabels, listUnreadLabels, type UnreadLabel } from "./unread-labels";

const WORDS = /\p{Script=Han}{2}|[a-z]{3}/u;
const ANSWER_LABEL = /^(?:解|答|证明)[:：]/;
const MIN_STEM_LENGTH = 7;
/** Handwriting is usually read with less. */
const MIN_PRINT_CONFIDENCE = 0.88;
const HANDWRITING_CONFIDENCE_SPREAD = 0.1;
const MIN_LIST_LENGTH = 3;

function getRowConfidence({ lines }: Row): number {
  return getMeanConfidence(lines.flatMap(({ line }) => line.characters));
}

/** Handwriting under a printed question is working, but in a mistake book it is a question. */
function isWorking(row: Row, questionRow: Row): boolean {
  const minHandwritingConfidence = getRowConfidence(questionRow) - HANDWRITING_CONFIDENCE_SPREAD;
  return getRowConfidence(row) < Math.min(MIN_PRINT_CONFIDENCE, minHandwritingConfidence);
}

/** Selects the rows without a number that could be a question's first. */
function selectStemRows(rows: Row[], numbers: NumberedLine[]): Row[] {
  return rows
    .filter(({ text }) => text.length >= MIN_STEM_LENGTH && WORDS.test(text))
    .filter(({ text }) => !OPTION_LABEL.test(text) && !ANSWER_LABEL.test(text))
    .filter((row) => !numbers.some((number) => number.row === row));
}

function findAlignedLabel(labels: UnreadLabel[], margin: Point, lineHeight: number): UnreadLabel[] {
  return labels.filter((label) => areAligned(margin, label, lineHeight)).slice(0, 1);
}

function createNumber(
  { row, prefixLength, mark }: UnreadLabel,
  style: NumberStyle,
  value: number,
): NumberedLine {
  const label = formatLabel(style, formatNumeral(style, value));
  return { row, box: row.lines[0], prefixLength, mark, style, value, label, certainty: "unlikely" };
}

/** Returns how many numbers may be absent between two that were read. */
function countMissingNumbers(previous?: NumberedLine, next?: NumberedLine): number {
  if (!next) return Infinity;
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
  const starts = selectStemRows(rows, numbers).flatMap((row) => {
    const neighbor = sequence
      .filter((number) => number.row.column === row.column && number.box === number.row.lines[0])
      .sort(
        (first, second) =>
          Math.abs(first.row.index - row.index) - Math.abs(second.row.index - row.index),
      )
      .at(0);
    if (!neighbor || isWorking(row, neighbor.row)) return [];
    const labels = listUnreadLabels(row, geometry);
    return findAlignedLabel(labels, neighbor.box.start, geometry.lineHeight);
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
    return gapStarts.map((start, offset) => createNumber(start, style, firstValue + offset));
  });
}

/**
 * Finds a list none of whose numbers was read, from the unread ink along one margin, and numbers
 * it from 1. Recognition often skips a small handwritten number that stands apart from its line.
 */
export function findUnreadList(
  headings: NumberedLine[],
  rows: Row[],
  geometry: PageGeometry,
): NumberedLine[] {
  const rowLabels = selectStemRows(rows, headings).map((row) => listDistinctLabels(row, geometry));
  const [starts = []] = rowLabels
    .flat()
    .map((margin) =>
      rowLabels.flatMap((labels) => findAlignedLabel(labels, margin, geometry.lineHeight)),
    )
    .sort((first, second) => second.length - first.length);
  if (starts.length < MIN_LIST_LENGTH) return [];

  // Where other rows start at the same margin, the ink is a first word that was not read.
  const marginX = (getMedian(starts.map(({ x }) => x)) ?? 0) + geometry.lineHeight / 2;
  const unlabeledRows = rows.filter((row) => !starts.some((start) => start.row === row));
  const marginRows = unlabeledRows.filter(({ lines }) => lines[0].start.x < marginX);
  if (marginRows.length >= starts.length) return [];
  return starts.map((start, index) => createNumber(start, "arabic", index + 1));
}
