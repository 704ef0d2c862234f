import type { Language } from "./languages";
import type { Rectangle } from "./geometry";

export interface OcrLine {
  text: string;
  confidence: number;
  /** The confidence of the least certain letter or digit. */
  minConfidence?: number;
  /** In fractions of the photo's width and height. */
  box: Rectangle;
}

/** Response of `POST /ocr`. */
export interface OcrResponse {
  text: string;
  lang: Language;
  lines: OcrLine[];
}
