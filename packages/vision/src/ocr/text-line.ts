import type { PixelImage } from "../image";
import type { RecognizedCharacter } from "../recognized-page";
import { getMean } from "../statistics";
import type { LineReader } from "./engine";
import type { Region } from "./region";
import { isSpace, removeExtraSpaces } from "./spacing";

/** A region of the input image and what was read in it. */
export interface TextLine {
  region: Region;
  characters: RecognizedCharacter[];
}

export async function readTextLines(
  image: PixelImage,
  regions: Region[],
  readLines: LineReader,
): Promise<TextLine[]> {
  const readings = await readLines(image, regions);
  return regions.map((region, index) => ({
    region,
    characters: removeExtraSpaces(readings[index]),
  }));
}

export function getText(characters: RecognizedCharacter[]): string {
  return characters.map(({ text }) => text).join("");
}

export function getMeanConfidence(characters: RecognizedCharacter[]): number {
  const visibleCharacters = characters.filter((character) => !isSpace(character));
  return getMean(visibleCharacters.map(({ confidence }) => confidence));
}

export function listCharacters(lines: TextLine[]): RecognizedCharacter[] {
  return lines.flatMap(({ characters }) => characters);
}

/** Reads `regions`, then other crops of those that `getHeightFactors` selects, and keeps the best. */
export async function readWithRetries(
  image: PixelImage,
  regions: Region[],
  readLines: LineReader,
  getHeightFactors: (line: TextLine) => number[],
): Promise<TextLine[]> {
  const lines = await readTextLines(image, regions, readLines);
  const retries = lines.flatMap((line) =>
    getHeightFactors(line).map((factor) => ({
      line,
      region: { ...line.region, height: line.region.height * factor },
    })),
  );
  const retriedLines = await readTextLines(
    image,
    retries.map(({ region }) => region),
    readLines,
  );
  retries.forEach(({ line }, index) => {
    const { characters } = retriedLines[index];
    // A reading can also gain confidence by skipping what is hard to read.
    const isComplete = characters.length >= 0.85 * line.characters.length;
    if (isComplete && getMeanConfidence(characters) > getMeanConfidence(line.characters))
      line.characters = characters;
  });
  return lines;
}
