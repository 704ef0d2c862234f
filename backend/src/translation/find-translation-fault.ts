import type { Language } from "@dogear/contract";
import { countWords, hasForeignScript, mayBeInLanguage } from "./text-language";

const CAPITALIZED_LATIN_WORD = /(?<!\p{sc=Latin})(?=\p{Lu})\p{sc=Latin}+/gu;
/** Units and functions, which are the same in every language. */
const NOTATION = /(?<!\p{sc=Latin})(?:[cdkm][mgl]|mol|sin|cos|tan|log|lg|ln)(?!\p{sc=Latin})/gu;
/** No two of the languages differ this much in word count, except in a short phrase. */
const MIN_WORD_COUNT_RATIO = 1 / 3;
const MAX_PHRASE_WORD_COUNT = 15;

/** Removes the names, acronyms and point labels that a translation copies from its source. */
function removeCopiedNames(translation: string, sourceText: string): string {
  const names = new Set(sourceText.match(CAPITALIZED_LATIN_WORD));
  return translation.replace(CAPITALIZED_LATIN_WORD, (word) => (names.has(word) ? "" : word));
}

async function isInTargetLanguage(translation: string, sourceText: string, targetLang: Language) {
  if (hasForeignScript(translation, targetLang, sourceText)) return false;
  const prose = translation.replace(NOTATION, "");
  // Only notation or one word can translate to no word: "5 cm", or "我" to "I".
  if (countWords(prose) === 0) return countWords(sourceText.replace(NOTATION, "")) <= 1;
  const ownProse = removeCopiedNames(prose, sourceText);
  return mayBeInLanguage(countWords(ownProse) > 0 ? ownProse : prose, targetLang);
}

/** Returns why `translation` must not be shown, or null. It cannot judge the meaning. */
export async function findTranslationFault(
  translation: string,
  sourceText: string,
  targetLang: Language,
): Promise<"truncated" | "wrong language" | null> {
  const sourceWordCount = countWords(sourceText);
  const isTruncated =
    sourceWordCount > MAX_PHRASE_WORD_COUNT &&
    countWords(translation) < MIN_WORD_COUNT_RATIO * sourceWordCount;
  if (isTruncated) return "truncated";
  return (await isInTargetLanguage(translation, sourceText, targetLang)) ? null : "wrong language";
}
