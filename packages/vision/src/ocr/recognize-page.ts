import type { PixelImage } from "../image";
import type { RecognizedPage } from "../recognized-page";
import { assemblePage } from "./assemble-page";
import type { OcrEngine } from "./engine";
import { locateLines } from "./locate-lines";
import { restoreMath } from "../math-layout/restore-math";
import { readUpright } from "./orientation";
import type { Region } from "./region";
import { readTextLines, type TextLine } from "./text-line";

async function readTextAndMath(
  image: PixelImage,
  regions: Region[],
  engine: OcrEngine,
): Promise<TextLine[]> {
  const [lines, mathLayout] = await Promise.all([
    readTextLines(image, regions, engine.readLines),
    engine.findMathLayout(image, regions),
  ]);
  return restoreMath(image, lines, mathLayout, engine.readLines);
}

/** Reads `regions` with PP-OCR, whichever way up they are. */
export function readWithPaddle(
  image: PixelImage,
  regions: Region[],
  engine: OcrEngine,
): Promise<TextLine[]> {
  return readUpright(image, regions, engine.readLines, (uprightRegions) =>
    readTextAndMath(image, uprightRegions, engine),
  );
}

/** Reads the Chinese, English and math of `image`, whichever way up it is. */
export async function recognizePage(image: PixelImage, engine: OcrEngine): Promise<RecognizedPage> {
  const regions = await locateLines(image, engine.detectLines);
  return assemblePage(image, await readWithPaddle(image, regions, engine));
}
