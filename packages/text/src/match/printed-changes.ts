import type { Comparison } from "./comparison";
import { MIN_CLEAR_CONFIDENCE } from "./confidence";
import { hasDecidingWord } from "./deciding-words";
import { type Edit, getEditedWords } from "./edits";
import { joinTokens, sumWordWeights } from "./tokens";

/** Words this heavy on both sides are more than one misread character. */
const MIN_REWORDING_WEIGHT = 4;
/** With a greater imbalance, a stretch of the stem is hidden and something else stands near it. */
const MAX_REWORDING_RATIO = 4;
/** With more edits, the photo is too poor for a missing or extra character to mean anything. */
const MAX_CLEAN_EDIT_COUNT = 2;
const MIN_CONTEXT_LENGTH = 3;

const NUMBER = /^\.?\d[\d.]*$/;
const NUMBER_AMONG_LETTERS = /^\p{L}{0,4}(\.?\d[\d.]*)\p{L}{0,4}$/u;
const OPERATOR_SWAP = /^(?:[+\-×][+\-×÷]|÷×|[<≤][>≥]|[>≥][<≤])$/;
const NEGATION = /^(?:不|没有?|not|never)$/i;

function isClearlyRead({ queryTokens, tokensBefore, tokensAfter }: Edit): boolean {
  const tokens =
    queryTokens.length > 0 ? queryTokens : [...tokensBefore.slice(-2), ...tokensAfter.slice(0, 2)];
  const meanConfidence = tokens.reduce((sum, token) => sum + token.confidence, 0) / tokens.length;
  const contextLength = tokensBefore.length + tokensAfter.length;
  return meanConfidence >= MIN_CLEAR_CONFIDENCE && contextLength >= MIN_CONTEXT_LENGTH;
}

/** A negation or a number's digit on one side only. Digits in a blank are the student's answer. */
function isPrintedInsertionOrDeletion(edit: Edit, { edits }: Comparison): boolean {
  const innerEditCount = edits.filter(({ kind }) => kind === "inner").length;
  if (edit.kind !== "inner" || innerEditCount > MAX_CLEAN_EDIT_COUNT) return false;
  const text = joinTokens([...edit.stemTokens, ...edit.queryTokens]);
  const adjoinsDigit = [edit.tokensBefore.at(-1), edit.tokensAfter[0]].some(
    (token) => token?.kind === "digit",
  );
  return NEGATION.test(text) || (NUMBER.test(text) && adjoinsDigit);
}

/** Both sides have digits, and they disagree, away from any fraction, power or table. */
function hasOtherDigits({ stemTokens, queryTokens }: Edit): boolean {
  const texts = [joinTokens(stemTokens), joinTokens(queryTokens)];
  const [stemDigits, queryDigits] = texts.map((text) => NUMBER_AMONG_LETTERS.exec(text)?.[1]);
  return stemDigits !== undefined && queryDigits !== undefined && stemDigits !== queryDigits;
}

function isPrintedSubstitution(edit: Edit, comparison: Comparison): boolean {
  const text = joinTokens([...edit.stemTokens, ...edit.queryTokens]);
  if (hasOtherDigits(edit) || OPERATOR_SWAP.test(text)) return true;

  const wordWeights = [edit.stemTokens, edit.queryTokens].map(sumWordWeights);
  const [minWeight, maxWeight] = [Math.min(...wordWeights), Math.max(...wordWeights)];
  if (maxWeight > MAX_REWORDING_RATIO * Math.max(minWeight, MIN_REWORDING_WEIGHT)) return false;
  return (
    minWeight >= MIN_REWORDING_WEIGHT || getEditedWords(edit, comparison).every(hasDecidingWord)
  );
}

/** True when a photo's edit is of a kind that neither recognition nor a student's pen produces. */
export function isPrintedChange(edit: Edit, comparison: Comparison): boolean {
  if (edit.kind === "variant" || !isClearlyRead(edit)) return false;
  return edit.stemTokens.length > 0 && edit.queryTokens.length > 0
    ? isPrintedSubstitution(edit, comparison)
    : isPrintedInsertionOrDeletion(edit, comparison);
}
