import type { RecognizedCharacter } from "../../recognized-page";
import type { PlanarImage } from "../sample-region";
import { getText } from "../text-line";

const LEADING_DECIMAL = /^\d{1,2}\.(?=\d)/;
/** In line heights. The side bearings of a decimal point and a digit add up to less. */
const MIN_SPACE_WIDTH = 0.24;

/** Returns the last run of columns without ink between two fractions of the line's width. */
function measureLastGap({ data, width, height }: PlanarImage, start: number, end: number): number {
  const darkestLevels = [];
  for (let column = Math.floor(start * width); column < end * width; column++) {
    const levels = Array.from({ length: height }, (_, row) => data[row * width + column]);
    darkestLevels.push(Math.min(...levels));
  }
  const paperLevel = Math.max(...darkestLevels);
  const inkThreshold = paperLevel - 0.25 * (paperLevel - Math.min(...darkestLevels));
  const isPaper = darkestLevels.map((level) => level > inkThreshold);
  const gapEnd = isPaper.lastIndexOf(true);
  return gapEnd - isPaper.lastIndexOf(false, gapEnd);
}

/** The model skips the space in `3. 25+17`, which turns a question number into a decimal. */
export function separateQuestionNumber(
  characters: RecognizedCharacter[],
  lineImage: PlanarImage,
): RecognizedCharacter[] {
  const prefixLength = LEADING_DECIMAL.exec(getText(characters))?.[0].length;
  if (!prefixLength) return characters;
  const [lastDigit, point, nextDigit] = characters.slice(prefixLength - 2);
  if (
    measureLastGap(lineImage, lastDigit.position, nextDigit.position) <
    MIN_SPACE_WIDTH * lineImage.height
  )
    return characters;
  const space = { ...point, text: " ", position: (point.position + nextDigit.position) / 2 };
  return [...characters.slice(0, prefixLength), space, ...characters.slice(prefixLength)];
}
