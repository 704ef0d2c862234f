import type { Corners, Rotation } from "@dogear/contract";
import type { PixelImage } from "../image";
import type { RecognizedLine, RecognizedPage } from "../recognized-page";
import { sortInReadingOrder } from "./layout/reading-order";
import { countQuarterTurns, getImageRegion } from "./locate-lines";
import { type Region, rotatePoint } from "./region";
import { getMeanConfidence, getText, type TextLine } from "./text-line";

/** The rotation that undoes each count of clockwise quarter turns. */
const CORRECTING_ROTATIONS: Rotation[] = [0, 270, 180, 90];
/** A less confident line is a texture, a figure or print that shows through the paper. */
const MIN_LINE_CONFIDENCE = 0.5;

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

/** Turns the readable `textLines` of `image` upright, and sorts them in reading order. */
export function assemblePage(image: PixelImage, textLines: TextLine[]): RecognizedPage {
  const readableLines = textLines.filter(
    ({ characters }) => getMeanConfidence(characters) >= MIN_LINE_CONFIDENCE,
  );
  const quarterTurnCount = countQuarterTurns(readableLines.map(({ region }) => region));
  const page = getImageRegion(image, quarterTurnCount);
  const lines = readableLines.map(({ region, characters }): RecognizedLine => ({
    text: getText(characters),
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
