import { decodeImage } from "@dogear/backend/images/decode-image";
import { loadLineDetector, loadLineReader } from "@dogear/backend/recognition/models/load-models";
import { findMathLayout, formatPageText, recognizePage } from "@dogear/vision/ocr";
import { renderPhoto } from "../sample-photos/render-photo";

const EXPECTED_TEXT = "一年有365天";

/** Throws unless the installed PP-OCR models read a known line. */
export async function verifyModels(modelsDirectory: string): Promise<void> {
  const image = await decodeImage(await renderPhoto(EXPECTED_TEXT, { width: 400 }));
  const page = await recognizePage(image, {
    detectLines: await loadLineDetector(modelsDirectory, 1),
    readLines: await loadLineReader(modelsDirectory),
    findMathLayout,
  });
  const actualText = formatPageText(page.lines).replaceAll(" ", "");
  if (actualText !== EXPECTED_TEXT)
    throw new Error(`The models read "${EXPECTED_TEXT}" as "${actualText}".`);
}
