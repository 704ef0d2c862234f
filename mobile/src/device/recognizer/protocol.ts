import type { Language, OcrResponse } from "@dogear/contract";

/** The app bundles no model for these. */
export const SERVER_ONLY_LANGUAGES: Language[] = ["th", "ru"];

/** Every engine needs these files, because PP-OCR also locates the lines that Tesseract reads. */
export const PADDLE_FILE_NAMES = [
  "model_worker",
  "onnx_runtime",
  "detection_model",
  "recognition_model",
  "dictionary",
  "manifest",
] as const;

export const TESSERACT_FILE_NAMES = ["tesseract_worker", "tesseract_core"] as const;

export type BundledFileName =
  | "page"
  | (typeof PADDLE_FILE_NAMES)[number]
  | (typeof TESSERACT_FILE_NAMES)[number]
  | `tesseract_${Language}`;

export type TransferredFileName = BundledFileName | "photo";

/** `loadEngine` and `recognizePhoto` consume the files that `appendChunk` transferred before them. */
export type RecognizerRequest =
  | { type: "appendChunk"; fileName: TransferredFileName; base64: string }
  | { type: "loadEngine"; language: Language }
  | { type: "recognizePhoto"; language: Language };

export interface RequestMessage {
  id: number;
  request: RecognizerRequest;
}

export interface ResponseMessage {
  id: number;
  /** The result of `recognizePhoto`. */
  result?: OcrResponse;
  error?: string;
}

/** The id of the message that the page sends once it accepts requests. */
export const READY_MESSAGE_ID = 0;
