import type { PixelImage } from "../image";
import type { RecognizedPage } from "../recognized-page";
import { assemblePage, getMeanConfidence } from "./assemble-page";
import type { OcrEngine } from "./engine";
import { countQuarterTurns, locateLines } from "./locate-lines";
import { isUpsideDown } from "./orientation";
import { flipRegion } from "./region";

/** Upside-down text does not read with this mean confidence. */
const MIN_UPRIGHT_CONFIDENCE = 0.9;

/** Reads the text of `image`, whichever way up it is. */
export async function recognizePage(
  image: PixelImage,
  { detectLines, readLines }: OcrEngine,
): Promise<RecognizedPage> {
  const regions = await locateLines(image, detectLines);
  // Horizontal text is nearly always upright, so reading it first usually saves the check.
  const readings = countQuarterTurns(regions) === 0 ? await readLines(image, regions) : null;
  const isConfident = readings && getMeanConfidence(readings.flat()) >= MIN_UPRIGHT_CONFIDENCE;
  if (!isConfident && (await isUpsideDown(image, regions, readLines))) {
    const flippedRegions = regions.map(flipRegion);
    return assemblePage(image, flippedRegions, await readLines(image, flippedRegions));
  }
  return assemblePage(image, regions, readings ?? (await readLines(image, regions)));
}
