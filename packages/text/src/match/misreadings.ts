import type { Comparison } from "./comparison";
import { MIN_LEGIBLE_CONFIDENCE } from "./confidence";
import { hasDecidingWord } from "./deciding-words";
import type { Edit } from "./edits";
import { isLookalike } from "./lookalikes";
import { isMisspelledWord } from "./misspellings";
import { joinTokens, type Token } from "./tokens";

/** Recognition often drops these, and the text around them means the same without them. */
const REDUNDANT_SIGN = /^[£€¥∠⊙△]$/;

function removeSeparators<T extends Token>(tokens: T[]): T[] {
  return tokens.filter((token) => token.kind !== "separator");
}

function hasOnlyLookalikes(edit: Edit, comparison: Comparison): boolean {
  const [stemTokens, readings] = [
    removeSeparators(edit.stemTokens),
    removeSeparators(edit.queryTokens),
  ];
  return (
    stemTokens.length > 0 &&
    stemTokens.length === readings.length &&
    stemTokens.every((token, index) => isLookalike(comparison, token, readings[index]))
  );
}

function isDroppedRedundantSign({
  stemTokens,
  queryTokens,
  tokensBefore,
  tokensAfter,
}: Edit): boolean {
  if (queryTokens.length > 0) return false;
  const sign = joinTokens(stemTokens);
  // In `1+2++9`, the adjacent operators show where the ellipsis was.
  const isBetweenSigns = tokensBefore.at(-1)?.kind === "sign" && tokensAfter[0]?.kind === "sign";
  return REDUNDANT_SIGN.test(sign) || (sign === "…" && isBetweenSigns);
}

/** A period read as a raised dot, or one bracket of a blank. */
function isStrayPunctuation({ stemTokens, queryTokens, stemText }: Edit): boolean {
  if (stemTokens.length > 0) return false;
  return queryTokens.every(({ character }) =>
    character === "×" ? /[.。]/.test(stemText) : "()".includes(character) && /[(_]/.test(stemText),
  );
}

/** A pen mark or a speck, read as one illegible character away from any number or formula. */
function isSpeck({ kind, stemTokens, queryTokens, tokensBefore, tokensAfter }: Edit): boolean {
  if (stemTokens.length > 0 || queryTokens.length !== 1) return false;
  const [speck] = queryTokens;
  const context = joinTokens([...tokensBefore.slice(-2), ...tokensAfter.slice(0, 2)]);
  return (
    speck.confidence < MIN_LEGIBLE_CONFIDENCE &&
    (kind === "detached"
      ? speck.kind === "ideograph"
      : speck.kind === "sign" && /^\p{Lo}{4}$/u.test(context)) &&
    !hasDecidingWord(speck.character)
  );
}

/** A question number whose period was lost. No stem begins with the unit of a missing number. */
function isBareQuestionNumber({ stemRange, queryTokens, tokensAfter }: Edit): boolean {
  return (
    stemRange.end === 0 &&
    /^\d{1,2}$/.test(joinTokens(queryTokens)) &&
    tokensAfter[0].kind === "ideograph" &&
    queryTokens[0].lineIndex === tokensAfter[0].lineIndex
  );
}

/** True when `edit` is a known fault of recognition, and not a way to write a different question. */
export function isHarmlessMisreading(edit: Edit, comparison: Comparison): boolean {
  if (!comparison.query.isPhoto || edit.kind === "variant") return false;
  return (
    hasOnlyLookalikes(edit, comparison) ||
    isDroppedRedundantSign(edit) ||
    isStrayPunctuation(edit) ||
    isSpeck(edit) ||
    isBareQuestionNumber(edit) ||
    isMisspelledWord(edit, comparison)
  );
}
