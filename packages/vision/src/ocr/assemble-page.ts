import type { Corners, Rectangle, Rotation } from "@dogear/contract";
import type { PixelImage } from "../image";
import type { RecognizedLine, RecognizedPage } from "../recognized-page";
import { clampValue } from "../statistics";
import { sortInReadingOrder } from "./layout/reading-order";
import { countQuarterTurns, getImageRegion } from "./locate-lines";
import { type Region, rotatePoint } from "./region";
import { getMeanConfidence, getText, type TextLine } from "./text-line";

/** The rotation that undoes each count of clockwise quarter turns. */
const CORRECTING_ROTATIONS: Rotation[] = [0, 270, 180, 90];
const MIN_CONFIDENCE = 0.5;
const MIN_LONG_LINE_CONFIDENCE = 0.25;
const MIN_LONG_LINE_LENGTH = 8;

/** A short, doubtful reading is a texture or part of a figure. A long one is poorly read text. */
function isText({ characters }: TextLine): boolean {
  const isLong = characters.length >= MIN_LONG_LINE_LENGTH;
  return getMeanConfidence(characters) >= (isLong ? MIN_LONG_LINE_CONFIDENCE : MIN_CONFIDENCE);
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

/** Turns the readable `textLines` of `image` upright, and sorts them in reading order. */
export function assemblePage(image: PixelImage, textLines: TextLine[]): RecognizedPage {
  const readableLines = textLines.filter(isText);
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

/** Returns the bounds of `lines`, in fractions of the photo as it was before `page.rotation`. */
export function getPhotoBox(page: RecognizedPage, lines: { corners: Corners }[]): Rectangle {
  const offsetsFromCenter = lines.flatMap(({ corners }) =>
    [0, 2, 4, 6].map((index) => {
      const offset = {
        x: corners[index] / page.width - 0.5,
        y: corners[index + 1] / page.height - 0.5,
      };
      return rotatePoint(offset, (-page.rotation * Math.PI) / 180);
    }),
  );
  const xValues = offsetsFromCenter.map(({ x }) => clampValue(x + 0.5, 0, 1));
  const yValues = offsetsFromCenter.map(({ y }) => clampValue(y + 0.5, 0, 1));
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}
