import type { Comparison } from "./comparison";
import { MIN_LEGIBLE_CONFIDENCE } from "./confidence";
import { hasDecidingWord } from "./deciding-words";
import { type Edit, getEditedWords } from "./edits";
import { getWord, type Token } from "./tokens";

/** An English word rather than a product of variables or a function's name. */
const PROSE_WORD = /^(?!sin|cos|tan|log)(?:[A-Za-z][a-z]{2,}|I[fnt])$/;

function isInsideProse({ stemRange }: Edit, { stem }: Comparison): boolean {
  const isProse = (token?: Token) =>
    token !== undefined && (token.kind === "ideograph" || PROSE_WORD.test(getWord(stem, token)));
  return isProse(stem.tokens[stemRange.start - 1]) && isProse(stem.tokens[stemRange.end]);
}

/** A pen mark or a speck, read as one illegible character where it cannot be part of a formula. */
export function isSpeck(edit: Edit, comparison: Comparison): boolean {
  if (edit.stemTokens.length > 0 || edit.queryTokens.length !== 1) return false;
  const [{ character, kind, confidence }] = edit.queryTokens;
  if (confidence >= MIN_LEGIBLE_CONFIDENCE) return false;
  // On a line of its own, anything but an ideograph or a pen's circle may be part of a fraction.
  if (edit.kind === "detached") {
    return (kind === "ideograph" && !hasDecidingWord(character)) || character === "O";
  }
  if (kind === "separator") return edit.tokensAfter[0]?.kind === "sign";
  if (kind === "digit" || kind === "ideograph") return false;
  return isInsideProse(edit, comparison) && !getEditedWords(edit, comparison).some(hasDecidingWord);
}
