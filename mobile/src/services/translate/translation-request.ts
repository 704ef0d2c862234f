import type { Language, TranslateRequest } from "@dogear/contract";
import { shallow } from "zustand/vanilla/shallow";
import type { LocalRecord } from "../../offline/records/local-record";

export type TranslationRecord = LocalRecord<"translation">;

export function getRequest(translation: TranslationRecord): TranslateRequest {
  const { sourceLang, targetLang, sourceText } = translation;
  return { sourceLang, targetLang, text: sourceText };
}

export function matchesRequest(translation: TranslationRecord, request: TranslateRequest): boolean {
  return shallow(getRequest(translation), request);
}

/** Reverses `request`. If `translation` answers it, its result becomes the text to translate. */
export function swapLanguages(
  { sourceLang, targetLang, text }: TranslateRequest,
  translation: TranslationRecord | null,
): TranslateRequest {
  const fallbackLang: Language = targetLang === "en" ? "zh" : "en";
  return {
    sourceLang: targetLang,
    targetLang: sourceLang === "auto" ? (translation?.detectedLang ?? fallbackLang) : sourceLang,
    text: translation?.resultText || text,
  };
}
