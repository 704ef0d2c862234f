import type { Language } from "@dogear/contract";
import { type MultilingualEngine, recognizeTextInLanguage } from "@dogear/vision/multilingual";
import { FAST_PROFILE } from "@dogear/vision/ocr";
import { decodeImage } from "./decode-image";
import knownLineBase64 from "./known-line.png";
import { decodeBase64 } from "./received-files";

/** Digits, because every language's model reads them. */
const EXPECTED_TEXT = "24683579";

/** Throws unless `engine` reads a known line. iOS 16.4, for one, miscomputes WebAssembly SIMD. */
export async function verifyEngine(engine: MultilingualEngine, language: Language): Promise<void> {
  const image = await decodeImage(decodeBase64(knownLineBase64));
  const { text } = await recognizeTextInLanguage(image, language, engine, FAST_PROFILE);
  // Tesseract's Japanese model writes some digits in their circled form.
  if (text.normalize("NFKC").replace(/\D/g, "") !== EXPECTED_TEXT)
    throw new Error(`The engine for "${language}" read "${EXPECTED_TEXT}" as "${text}".`);
}
