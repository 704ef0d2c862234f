import type { RecognizedLine } from "../recognized-page";
import { findProse } from "./prose";

/** The confidence of a character that the ink contradicts, or that stands beside unread ink. */
export const DOUBTFUL_CONFIDENCE = 0.6;
export const MIN_CERTAIN_CONFIDENCE = 0.8;

const SENTENCE_PUNCTUATION = /[\s,，。;；:：?？、]/;
const CALCULATION = /[\da-z)][-+×÷/][\da-z(]/;

/** A broken stroke reads as two signs. */
const ADJACENT_SIGNS = /[-+]{2}/;

export function addDoubt<T extends { confidence: number }>(character: T): T {
  return { ...character, confidence: Math.min(character.confidence, DOUBTFUL_CONFIDENCE) };
}

function hasDoubtfulCharacter({ characters }: RecognizedLine): boolean {
  const isProse = findProse(characters);
  return characters.some(
    ({ text, confidence }, index) =>
      confidence < MIN_CERTAIN_CONFIDENCE && !isProse[index] && !SENTENCE_PUNCTUATION.test(text),
  );
}

/** Tells whether the user should confirm `lines` before an answer that was computed from them is shown. */
export function isReadingDoubtful(lines: RecognizedLine[]): boolean {
  // `3+4` and `-5+6`, printed far apart in one row, read like one calculation.
  const looseCalculations = lines.filter(
    ({ text, characters }) =>
      CALCULATION.test(text) && !text.includes("=") && !findProse(characters).includes(true),
  );
  return (
    looseCalculations.length > 1 ||
    lines.some((line) => ADJACENT_SIGNS.test(line.text) || hasDoubtfulCharacter(line))
  );
}
