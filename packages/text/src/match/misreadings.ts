import type { Comparison } from "./comparison";
import type { Edit } from "./edits";
import { isLookalike } from "./lookalikes";
import { isMisspelledWord } from "./misspellings";
import { isSpeck } from "./specks";
import { joinTokens, type Token } from "./tokens";

/** Recognition often drops the sign of `£5` or `△ABC`, which is redundant. That of `3△4` is not. */
const REDUNDANT_SIGN = /^(?:[£€¥∠]\d|[∠⊙△][A-Z])$/;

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
  const isRedundant =
    stemTokens.length === 1 && REDUNDANT_SIGN.test(sign + joinTokens(tokensAfter.slice(0, 1)));
  return isRedundant || (sign === "…" && isBetweenSigns);
}

/** A period read as a raised dot, or one bracket of a blank. */
function isSpuriousPunctuation(
  { stemTokens, queryTokens, stemText }: Edit,
  { block }: Comparison,
): boolean {
  const reading = joinTokens(queryTokens);
  if (stemTokens.length > 0) return false;
  if (/^×+$/.test(reading)) return /[.。]/.test(stemText);
  if (!/^[()]$/.test(reading) || !/[(_]/.test(stemText)) return false;
  const blockText = joinTokens(block.tokens);
  // Two extra brackets that pair up are a group, as in `5×(__+__)`.
  return blockText.split("(").length !== blockText.split(")").length;
}

/** An ellipsis read as loose dots, or a system of equations read with its brace or on one line. */
function isLayoutMark(
  { stemTokens, queryTokens, stemRange }: Edit,
  { stem, stemSource }: Comparison,
): boolean {
  const reading = joinTokens(queryTokens);
  const printed = joinTokens(stemTokens);
  if (printed === "…") return /^[×.]{2,}$/.test(reading);
  const source = stemSource.slice(
    stem.tokens[stemRange.start - 1]?.end,
    stem.tokens[stemRange.end]?.start,
  );
  if (printed === " ")
    return (
      reading === "" && source.includes("\\\\") && stem.tokens[stemRange.end].kind === "letter"
    );
  return printed === "" && /^[({]$/.test(reading) && source.includes("\\begin");
}

/** `②③` read as `2③`, where only the query separates the two. */
function isBetweenCircledNumbers(
  { stemTokens, queryTokens, stemRange }: Edit,
  { stem, stemSource }: Comparison,
): boolean {
  if (stemTokens.length > 0 || joinTokens(queryTokens) !== " ") return false;
  return /^[①-⑳]{2}/.test(stemSource.slice(stem.tokens[stemRange.start - 1]?.start));
}

/** A question number whose period was lost or smeared. No stem begins with the unit of a missing number. */
function isBareQuestionNumber({ stemRange, queryTokens, tokensAfter }: Edit): boolean {
  return (
    stemRange.end === 0 &&
    /^\d{1,2}-?$/.test(joinTokens(queryTokens)) &&
    tokensAfter[0].kind === "ideograph" &&
    queryTokens[0].lineIndex === tokensAfter[0].lineIndex
  );
}

/** True when `edit` is a known fault of recognition, and not a way to write a different question. */
export function isIgnorableMisreading(edit: Edit, comparison: Comparison): boolean {
  if (!comparison.query.isPhoto || edit.kind === "variant") return false;
  return (
    hasOnlyLookalikes(edit, comparison) ||
    isDroppedRedundantSign(edit) ||
    isSpuriousPunctuation(edit, comparison) ||
    isLayoutMark(edit, comparison) ||
    isBetweenCircledNumbers(edit, comparison) ||
    isSpeck(edit, comparison) ||
    isBareQuestionNumber(edit) ||
    isMisspelledWord(edit, comparison)
  );
}
