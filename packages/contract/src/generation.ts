import type { Language, SourceLanguage } from "./languages";
import { MAX_SEARCH_TEXT_LENGTH, MAX_TRANSLATION_LENGTH } from "./limits";

/** Covers queueing and every piece of one text. */
export const TRANSLATION_TIMEOUT_MS = 180_000;

export interface TranslateRequest {
  sourceLang: SourceLanguage;
  targetLang: Language;
  text: string;
}

/** The grade is the account's, and the language is that of the Accept-Language header. */
export interface ExplainRequest {
  text: string;
}

/** False for numbers and formulas: a lone Latin or Greek letter is a variable. */
export function hasWords(text: string): boolean {
  return /\p{L}[\p{L}\p{M}]|(?![\p{Script=Latin}\p{Script=Greek}])\p{L}/u.test(text);
}

/** Returns the code with which `POST /translate` refuses `request`, or null for a valid one. */
export function findTranslateError({
  sourceLang,
  targetLang,
  text,
}: TranslateRequest): "SAME_LANGUAGE" | "TEXT_TOO_LONG" | "NO_TEXT_FOUND" | null {
  if (sourceLang === targetLang) return "SAME_LANGUAGE";
  if ([...text].length > MAX_TRANSLATION_LENGTH) return "TEXT_TOO_LONG";
  return hasWords(text) ? null : "NO_TEXT_FOUND";
}

/** Returns the code with which `POST /explain` refuses `request`, or null for a valid one. */
export function findExplainError({
  text,
}: ExplainRequest): "TEXT_TOO_LONG" | "NO_QUESTION_FOUND" | null {
  if ([...text].length > MAX_SEARCH_TEXT_LENGTH) return "TEXT_TOO_LONG";
  return /[\p{L}\p{N}]/u.test(text) ? null : "NO_QUESTION_FOUND";
}
