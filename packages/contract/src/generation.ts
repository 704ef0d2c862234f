import type { Grade } from "./grades";
import type { InterfaceLanguage, Language, SourceLanguage } from "./languages";

export interface TranslateRequest {
  sourceLang: SourceLanguage;
  targetLang: Language;
  text: string;
}

export interface TranslateResponse {
  sourceLang: Language;
  resultText: string;
}

export interface ExplainRequest {
  text: string;
  grade?: Grade;
  language?: InterfaceLanguage;
}

export interface ExplainResponse {
  explanation: string;
}
