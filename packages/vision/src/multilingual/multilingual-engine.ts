import type { Language } from "@dogear/contract";
import type { LineReader, OcrEngine } from "../ocr/engine";

export interface MultilingualEngine extends OcrEngine {
  /** The languages that `readLines` can spell: see `listPaddleLanguages`. */
  paddleLanguages: Language[];
  /** A reader for each language whose Tesseract data is installed. */
  tesseractReaders: Partial<Record<Language, LineReader>>;
}

export class LanguageUnavailableError extends Error {
  constructor(readonly language: Language) {
    super(`No recognition model is installed for language "${language}".`);
  }
}
