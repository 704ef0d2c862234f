import type { Comparison } from "./comparison";
import { MIN_LEGIBLE_CONFIDENCE } from "./confidence";
import { hasDecidingWord } from "./deciding-words";
import { type Edit, getEditedWords } from "./edits";
import { findWordEnd, findWordStart } from "./operands";
import { isGenotype, joinTokens } from "./tokens";

const ORDINARY_WORD = /^(?:[A-Za-z][a-z]{3,}|I[fnt])$/;
/** A printed letter followed by what a pen stroke or a blur turns it into. */
const LETTER_CONFUSIONS = ["ce", "ec", "nh", "hn", "lt", "il"];
/** These can be a whole prefix, as in asexual, methane and kcal. */
const PREFIX_LETTER = /^[amk]/;
/** Another vowel often makes another word, as in ethane and ethene, or sang and sung. */
const VOWEL_SUBSTITUTION = /^[aeiou]{2}$/i;

function isPlausibleMisreading({ stemTokens, queryTokens }: Edit): boolean {
  const [printed, reading] = [joinTokens(stemTokens), joinTokens(queryTokens)];
  if (!/^[a-z]{1,2}$/i.test(printed) || !/^[a-z]{0,2}$/i.test(reading)) return false;
  if (reading === "") return printed.length === 1;
  if (VOWEL_SUBSTITUTION.test(printed + reading)) return false;
  return (
    LETTER_CONFUSIONS.includes(printed + reading) ||
    queryTokens.every((token) => token.confidence < MIN_LEGIBLE_CONFIDENCE)
  );
}

/** A letter lost or misread in a word that decides nothing. Endings, which inflect, must agree. */
export function isMisspelledWord(edit: Edit, comparison: Comparison): boolean {
  // Options often differ by one letter: where and were, bought and brought.
  const isInOption = edit.stemRange.start >= comparison.bodyTokenCount;
  if (isInOption || !isPlausibleMisreading(edit)) return false;
  const { foldedText } = comparison.stem;
  const [{ offset }] = edit.stemTokens;
  const [wordStart, wordEnd] = [findWordStart(foldedText, offset), findWordEnd(foldedText, offset)];
  const word = foldedText.slice(wordStart, wordEnd);
  const readWord =
    foldedText.slice(wordStart, offset) +
    joinTokens(edit.queryTokens) +
    foldedText.slice(offset + edit.stemTokens.length, wordEnd);
  const isDoubledLetter = foldedText[offset] === foldedText[offset - 1];
  const changesEnding = offset + edit.stemTokens.length >= wordEnd && !isDoubledLetter;
  const changesPrefix = offset === wordStart && PREFIX_LETTER.test(word);
  return (
    ORDINARY_WORD.test(word) &&
    !isGenotype(word) &&
    !changesEnding &&
    !changesPrefix &&
    ![...getEditedWords(edit, comparison), readWord].some(hasDecidingWord)
  );
}
