import type { PixelImage } from "../image";
import type { RecognizedCharacter } from "../recognized-page";
import { getSum } from "../statistics";
import type { LineReader } from "./engine";
import { countQuarterTurns } from "./locate-lines";
import { flipRegion, getAspectRatio, type Region, sliceRegion } from "./region";
import { getMeanConfidence, type TextLine } from "./text-line";

/** An upside-down line reads with less confidence, or as a few spurious characters. */
const MIN_UPRIGHT_CONFIDENCE = 0.88;
const MIN_UPRIGHT_WIDTH_RATIO = 0.4;
const SAMPLE_COUNT = 3;
const SAMPLE_ASPECT_RATIO = 6;
/** Digits such as 6, 8 and 9 read well both ways up, so an upright photo needs clear evidence. */
const UPRIGHT_PREFERENCE = 1.2;

/** Returns the middle parts, at most `maxAspectRatio` long, of the `count` longest regions. */
export function selectSampleRegions(
  regions: Region[],
  count: number,
  maxAspectRatio: number,
): Region[] {
  return [...regions]
    .sort((first, second) => second.width - first.width)
    .slice(0, count)
    .map((region) => {
      const widthRatio = Math.min(1, maxAspectRatio / getAspectRatio(region));
      return sliceRegion(region, (1 - widthRatio) / 2, (1 + widthRatio) / 2);
    });
}

/** Approximates the number of characters that were read with confidence. */
function scoreReadings(readings: RecognizedCharacter[][]): number {
  return getSum(readings.flat().map(({ confidence }) => confidence ** 4));
}

/** Reads a few samples both ways up, and compares the confidence. */
async function isUpsideDown(
  image: PixelImage,
  regions: Region[],
  readLines: LineReader,
): Promise<boolean> {
  const samples = selectSampleRegions(regions, SAMPLE_COUNT, SAMPLE_ASPECT_RATIO);
  const readings = await readLines(image, [...samples, ...samples.map(flipRegion)]);
  const score = scoreReadings(readings.slice(0, samples.length));
  const flippedScore = scoreReadings(readings.slice(samples.length));
  return flippedScore > score * (countQuarterTurns(regions) === 0 ? UPRIGHT_PREFERENCE : 1);
}

/** Whether much of the text was read, which needs the right script and the right way up. */
export function isLegible(
  lines: TextLine[],
  detectedRegions = lines.map(({ region }) => region),
): boolean {
  const getTotalWidth = (regions: Region[]) => getSum(regions.map(({ width }) => width));
  const uprightLines = lines.filter(
    ({ region, characters }) =>
      getMeanConfidence(characters) >= MIN_UPRIGHT_CONFIDENCE &&
      characters.length >= 0.7 * getAspectRatio(region),
  );
  const legibleWidth = getTotalWidth(uprightLines.map(({ region }) => region));
  return legibleWidth >= MIN_UPRIGHT_WIDTH_RATIO * getTotalWidth(detectedRegions);
}

/** Calls `readPage` with `regions` the right way up. `readSamples` tells which way that is. */
export async function readUpright(
  image: PixelImage,
  regions: Region[],
  readSamples: LineReader,
  readPage: (regions: Region[]) => Promise<TextLine[]>,
): Promise<TextLine[]> {
  // Horizontal text is nearly always upright, so reading it first usually saves the samples.
  const lines = countQuarterTurns(regions) === 0 ? await readPage(regions) : null;
  // `readPage` may omit the regions in which it read nothing, and those count as illegible.
  if (lines && isLegible(lines, regions)) return lines;
  if (await isUpsideDown(image, regions, readSamples)) return readPage(regions.map(flipRegion));
  return lines ?? readPage(regions);
}
