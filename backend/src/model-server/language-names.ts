import type { Language } from "@dogear/contract";

/** The names by which prompts refer to languages. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  zh: "Simplified Chinese",
  en: "English",
  ja: "Japanese",
  th: "Thai",
  vi: "Vietnamese",
  ru: "Russian",
  fr: "French",
  de: "German",
};
