import type { Corners, Rotation } from "@dogear/contract";
import type { PixelImage } from "../image";
import type { RecognizedCharacter, RecognizedLine, RecognizedPage } from "../recognized-page";
import { sortInReadingOrder } from "./layout/reading-order";
import { countQuarterTurns, getImageRegion } from "./locate-lines";
import { type Region, rotatePoint } from "./region";
import { isSpace, removeExtraSpaces } from "./spacing";
import { getMean } from "./statistics";

/** The rotation that undoes each count of clockwise quarter turns. */
const CORRECTING_ROTATIONS: Rotation[] = [0, 270, 180, 90];
/** A less confident line is a texture, a figure or print that shows through the paper. */
const MIN_LINE_CONFIDENCE = 0.5;

export function getMeanConfidence(characters: RecognizedCharacter[]): number {
  const visibleCharacters = characters.filter((character) => !isSpace(character));
  return getMean(visibleCharacters.map(({ confidence }) => confidence));
}

function getUprightCorners(line: Region, page: Region): Corners {
  const center = rotatePoint(
    { x: line.center.x - page.center.x, y: line.center.y - page.center.y },
    -page.angle,
  );
  const getCorner = (xSign: number, ySign: number): [number, number] => {
    const offset = rotatePoint(
      { x: (xSign * line.width) / 2, y: (ySign * line.height + line.bend) / 2 },
      line.angle - page.angle,
    );
    return [page.width / 2 + center.x + offset.x, page.height / 2 + center.y + offset.y];
  };
  return [...getCorner(-1, -1), ...getCorner(1, -1), ...getCorner(1, 1), ...getCorner(-1, 1)];
}

/** Builds the upright page from `regions` and the characters that were read in each. */
export function assemblePage(
  image: PixelImage,
  regions: Region[],
  readings: RecognizedCharacter[][],
): RecognizedPage {
  const readableLines = regions
    .map((region, index) => ({ region, characters: removeExtraSpaces(readings[index]) }))
    .filter(({ characters }) => getMeanConfidence(characters) >= MIN_LINE_CONFIDENCE);
  const quarterTurnCount = countQuarterTurns(readableLines.map(({ region }) => region));
  const page = getImageRegion(image, quarterTurnCount);
  const lines = readableLines.map(({ region, characters }): RecognizedLine => ({
    text: characters.map(({ text }) => text).join(""),
    confidence: getMeanConfidence(characters),
    corners: getUprightCorners(region, page),
    characters,
  }));
  return {
    width: page.width,
    height: page.height,
    rotation: CORRECTING_ROTATIONS[quarterTurnCount],
    lines: sortInReadingOrder(lines),
  };
}
