import type { PixelImage } from "../image";
import { restoreMath } from "../math-layout/restore-math";
import type { RecognizedPage } from "../recognized-page";
import { assemblePage } from "./assemble-page";
import type { OcrEngine } from "./engine";
import { locateLines } from "./locate-lines";
import { readUpright } from "./orientation";
import { FAST_PROFILE, type ReadingProfile } from "./reading-profiles";
import type { Region } from "./region";
import { readWithRetries, type TextLine } from "./text-line";

/** Reads the text and math of `regions` with PP-OCR, whichever way up they are. */
export function readWithPaddle(
  image: PixelImage,
  regions: Region[],
  engine: OcrEngine,
  profile: ReadingProfile,
): Promise<TextLine[]> {
  return readUpright(image, regions, engine.readLines, async (uprightRegions) => {
    const [lines, mathLayout] = await Promise.all([
      readWithRetries(image, uprightRegions, engine.readLines, profile.getRereadHeightFactors),
      engine.findMathLayout(image, uprightRegions),
    ]);
    return restoreMath(image, lines, mathLayout, engine.readLines);
  });
}

/** Reads the Chinese, English and math of `image`, whichever way up it is. */
export async function recognizePage(image: PixelImage, engine: OcrEngine): Promise<RecognizedPage> {
  const regions = await locateLines(image, engine.detectLines, FAST_PROFILE.detectionPixelCount);
  return assemblePage(image, await readWithPaddle(image, regions, engine, FAST_PROFILE));
}
