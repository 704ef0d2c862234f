import { countGraphemes } from "unicode-segmenter/grapheme";
import { MAX_FEEDBACK_LENGTH } from "../limits";

/** Bounds the stored size, since one grapheme can have any number of combining marks. */
const MAX_CODE_UNIT_COUNT = 32 * MAX_FEEDBACK_LENGTH;

/** Counts graphemes, so an emoji is one character. Hermes has no Intl.Segmenter. */
export function getFeedbackLength(text: string): number {
  return countGraphemes(text);
}

export function isFeedbackTooLong(text: string): boolean {
  return text.length > MAX_CODE_UNIT_COUNT || getFeedbackLength(text) > MAX_FEEDBACK_LENGTH;
}
