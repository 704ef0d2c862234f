import type { PixelImage } from "../image";
import type { RecognizedCharacter } from "../recognized-page";
import type { LineReader } from "../ocr/engine";
import { containsPoint, getRegionFractions, getRegionPoint, padRegion } from "../ocr/region";
import { isSpace, isUnspacedCharacter } from "../ocr/spacing";
import { getMeanConfidence, getText, type TextLine } from "../ocr/text-line";
import { getSpan } from "./line-spans";
import type { ExponentShape } from "./math-layout";

const PLAIN_CHARACTERS = "0123456789+-nx";
const SUPERSCRIPT_CHARACTERS = "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻ⁿˣ";
const BASE = /^[\dA-Za-z)）\]]$/;
const EXPONENT = /^-?[\dnx]+(?:[+-][\dnx]+)?$/;
/** A degree sign and a prime read as 0 and 1 on their own. */
const STANDALONE_EXPONENT = /^(?:[2-9]|-\d|[1-9]\d+)$/;
const MIN_STANDALONE_CONFIDENCE = 0.8;
/** As a fraction of the line's height from its top. Symbols on the baseline end near 0.8. */
const MAX_EXPONENT_BOTTOM = 0.62;

function raiseCharacter(character: RecognizedCharacter): RecognizedCharacter {
  return { ...character, text: SUPERSCRIPT_CHARACTERS[PLAIN_CHARACTERS.indexOf(character.text)] };
}

/** Returns the characters that were read at `shape`, or null if it is not a power in `line`. */
function locatePower(line: TextLine, shape: ExponentShape) {
  const { region } = line;
  if (!containsPoint(region, shape.base.center)) return null;
  if (getRegionFractions(region, getRegionPoint(shape.exponent, 0.5, 1)).y > MAX_EXPONENT_BOTTOM)
    return null;

  const baseSpan = getSpan(line, shape.base);
  const { end } = getSpan(line, shape.exponent);
  const lineHeight = region.height / region.width;
  const characters = line.characters.filter((character) => !isSpace(character));
  const isInChineseCharacter = characters.some(
    ({ text, position }) =>
      /\p{L}/u.test(text) &&
      isUnspacedCharacter(text) &&
      position > baseSpan.start &&
      position < end + 0.2 * lineHeight,
  );
  const getDistance = ({ position }: RecognizedCharacter) =>
    Math.abs(position - (baseSpan.start + baseSpan.end) / 2);
  const [base] = [...characters].sort((first, second) => getDistance(first) - getDistance(second));
  if (
    isInChineseCharacter ||
    !base ||
    !BASE.test(base.text) ||
    getDistance(base) > 0.3 * lineHeight
  )
    return null;

  const exponent = characters.filter(
    ({ position }) => position > base.position && position < end + 0.08 * lineHeight,
  );
  return { base, exponent, end };
}

/** Writes the exponents of `line` as superscripts, and reads on their own those that it skipped. */
export async function restoreExponents(
  image: PixelImage,
  line: TextLine,
  shapes: ExponentShape[],
  readLines: LineReader,
): Promise<TextLine> {
  const replacements = new Map<RecognizedCharacter, RecognizedCharacter[]>();
  for (const shape of shapes) {
    const power = locatePower(line, shape);
    if (!power) continue;
    const { base, exponent, end } = power;
    if (EXPONENT.test(getText(exponent))) {
      for (const character of exponent) replacements.set(character, [raiseCharacter(character)]);
    } else if (exponent.length === 0) {
      const [skipped] = await readLines(image, [padRegion(shape.exponent, 0.15, 0.2)]);
      if (
        STANDALONE_EXPONENT.test(getText(skipped)) &&
        getMeanConfidence(skipped) >= MIN_STANDALONE_CONFIDENCE
      )
        replacements.set(base, [
          base,
          ...skipped.map((digit) => raiseCharacter({ ...digit, position: end })),
        ]);
    }
  }
  return {
    ...line,
    characters: line.characters.flatMap((character) => replacements.get(character) ?? [character]),
  };
}
