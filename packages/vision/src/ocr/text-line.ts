import type { PixelImage } from "../image";
import type { RecognizedCharacter } from "../recognized-page";
import type { LineReader } from "./engine";
import type { Region } from "./region";
import { isSpace, removeExtraSpaces } from "./spacing";
import { getMean } from "./statistics";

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
