import { type Language, LANGUAGES } from "@dogear/contract";

/** The name of each language's Tesseract data. PP-OCR always reads Chinese and English. */
export const TESSERACT_CODES = { ja: "jpn", th: "tha", vi: "vie", ru: "rus", fr: "fra", de: "deu" };
export type TesseractLanguage = keyof typeof TESSERACT_CODES;
export const TESSERACT_LANGUAGES = Object.keys(TESSERACT_CODES) as TesseractLanguage[];

/** Letters without which a dictionary cannot spell the language. */
const REQUIRED_CHARACTERS: Record<Language, string> = {
  zh: "的这题",
  en: "azAZ",
  ja: "あがぱっアヴー図駅",
  th: "กฮเำ",
  vi: "ăơưđạếữ",
  ru: "жщыэЯ",
  fr: "àâçéèêëîïôùûœ",
  de: "äöüßÄÖÜ",
};

/** Returns the languages that PP-OCR reads with `dictionary`. Tesseract reads the others. */
export function listPaddleLanguages(dictionary: string[]): Language[] {
  const characters = new Set(dictionary);
  return LANGUAGES.filter((language) =>
    [...REQUIRED_CHARACTERS[language]].every((character) => characters.has(character)),
  );
}

export function getTesseractFileName(language: TesseractLanguage): string {
  return `${TESSERACT_CODES[language]}.traineddata`;
}
