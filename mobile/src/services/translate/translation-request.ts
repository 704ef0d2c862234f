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

/** Returns the changes that reverse a request. The result of its `translation` becomes the text. */
export function swapLanguages(
  { sourceLang, targetLang }: TranslateRequest,
  translation: TranslationRecord | null,
): Partial<TranslateRequest> {
  const fallbackLang: Language = targetLang === "en" ? "zh" : "en";
  return {
    sourceLang: targetLang,
    targetLang: sourceLang === "auto" ? (translation?.detectedLang ?? fallbackLang) : sourceLang,
    ...(translation?.resultText ? { text: translation.resultText } : {}),
  };
}
