import type { Point } from "@dogear/contract";
import type { Box } from "../math-layout/box";
import type { LineBox } from "../ocr/layout/line-boxes";
import {
  type Certainty,
  type NumberStyle,
  parseNumbers,
  type QuestionNumber,
} from "./parse-number";
import type { Row } from "./rows";

/** One clear number or three doubtful ones make a sequence. A spurious one adds no score. */
const REWARDS: Record<Certainty, number> = { clear: 1, doubtful: 0.3, unlikely: -0.05 };
const PENALTIES = { start: 0.7, jump: 0.7, skip: 0.45, misalignment: 0.4, continuation: 0.35 };
/** The score of two clear numbers in a row. */
const MIN_RELIABLE_SCORE = 1.25;
// These lengths are in line heights.
const MAX_INDENT = 3;
const MAX_MISALIGNMENT = 1;
/** Perspective moves a margin sideways by up to this proportion of the distance down the page. */
const MAX_MARGIN_DRIFT = 0.04;

/** A line that starts with a question number. */
export interface NumberedLine extends QuestionNumber {
  box: LineBox;
  row: Row;
  /** The ink of a number that recognition skipped. */
  mark?: Box;
}

export interface NumberSequence {
  numbers: NumberedLine[];
  isReliable: boolean;
}

function listCandidates(rows: Row[], style: NumberStyle): NumberedLine[] {
  return rows.flatMap((row) =>
    row.lines.flatMap((box) =>
      parseNumbers(box.line.text)
        .filter((number) => number.style === style)
        // Values in a table or on an axis have no words or operators beside them.
        .filter(({ certainty }) => certainty === "clear" || /\p{L}.*\p{L}|[+×÷=]/u.test(row.text))
        .map((number) => ({ ...number, box, row })),
    ),
  );
}

export function areAligned(first: Point, second: Point, lineHeight: number): boolean {
  const drift = MAX_MARGIN_DRIFT * Math.abs(second.y - first.y);
  return Math.abs(second.x - first.x) < MAX_MISALIGNMENT * lineHeight + drift;
}

function isAtMargin({ box, row }: NumberedLine, lineHeight: number): boolean {
  return box.start.x < row.marginX + MAX_INDENT * lineHeight;
}

function getStepPenalty(
  previous: NumberedLine,
  next: NumberedLine,
  outerNumbers: NumberedLine[],
  lineHeight: number,
): number {
  const step = next.value - previous.value;
  // Short questions stand side by side, and only those may start away from the margin.
  if (previous.row === next.row) return step === 1 && !isAtMargin(next, lineHeight) ? 0 : Infinity;
  if (!isAtMargin(next, lineHeight)) return Infinity;

  const startsSection = outerNumbers.some(
    ({ row }) => row.index > previous.row.index && row.index <= next.row.index,
  );
  if (startsSection && (step === 1 || next.value === 1)) return 0;
  const sharesMargin = previous.row.column === next.row.column && isAtMargin(previous, lineHeight);
  if (step === 1 && !sharesMargin) return 0;
  const valuePenalty = step === 1 ? 0 : step === 2 ? PENALTIES.skip : PENALTIES.jump;
  const isMisaligned =
    previous.row.column === next.row.column &&
    !areAligned(previous.box.start, next.box.start, lineHeight);
  return valuePenalty + (isMisaligned ? PENALTIES.misalignment : 0);
}

/**
 * Chooses the numbers of one style that best count up along a margin, which leaves out decimals,
 * options and working that look like numbers. Counting may restart after each of `outerNumbers`.
 */
export function findNumberSequence(
  rows: Row[],
  style: NumberStyle,
  outerNumbers: NumberedLine[],
  lineHeight: number,
): NumberSequence {
  // Each entry after the first is the best sequence that ends at one candidate.
  const sequences: { numbers: NumberedLine[]; score: number }[] = [{ numbers: [], score: 0 }];
  for (const candidate of listCandidates(rows, style)) {
    const startPenalty = isAtMargin(candidate, lineHeight) ? PENALTIES.start : Infinity;
    const scores = sequences.map(({ numbers, score }) => {
      const previous = numbers.at(-1);
      return (
        score -
        (previous ? getStepPenalty(previous, candidate, outerNumbers, lineHeight) : startPenalty)
      );
    });
    const bestScore = Math.max(...scores);
    const reward =
      REWARDS[candidate.certainty] - (candidate.row.isContinuation ? PENALTIES.continuation : 0);
    sequences.push({
      numbers: [...sequences[scores.indexOf(bestScore)].numbers, candidate],
      score: bestScore + reward,
    });
  }
  const [{ numbers, score }] = sequences.sort((first, second) => second.score - first.score);
  return { numbers, isReliable: score >= MIN_RELIABLE_SCORE };
}
