import type { Point } from "@dogear/contract";
import { getRegionPoint, rotatePoint } from "../ocr/region";
import { isSpace } from "../ocr/spacing";
import { getMeanConfidence, type TextLine } from "../ocr/text-line";
import type { RecognizedCharacter } from "../recognized-page";
import { getMedian, getSum } from "../statistics";
import { getHorizontalDistance } from "./box";
import type { Mark } from "./marks";
import type { MathLayout } from "./math-layout";

/** A character that was read, at its position in the frame of the layout. */
export interface PlacedCharacter extends Point {
  character: RecognizedCharacter;
  line: TextLine;
  isProse: boolean;
  isHan: boolean;
}

const HAN = /\p{Script=Han}/u;
/** A word with the punctuation that follows it. Few products of variables have these vowels. */
const WORD =
  /(?:[\p{Script=Han}《》“”]+|[a-z]{4,}|and|[a-z]+[eiou][a-z]*|[eiou][a-z]+)[:：,，.。;；?？、]?/giu;
const FUNCTION_NAME = /^(?:sin|cos)$/;
/** What the reader makes of a minus sign, an equals sign, a plus sign and a box. */
const SIGN_LOOKALIKE = /^[一二十口]$/;
const SHORT_WORD = /^(?:.|[a-z]{2,3})$/i;
const MIN_SHORT_WORD_CONFIDENCE = 0.8;

/** Tells for each character whether it belongs to words rather than to a formula. */
export function findProse(characters: RecognizedCharacter[]): boolean[] {
  const isProse = characters.map(() => false);
  const text = characters.map((character) => character.text[0]).join("");
  for (const { 0: word, index } of text.matchAll(WORD)) {
    const confidence = getMeanConfidence(characters.slice(index, index + word.length));
    const isMisreading =
      SIGN_LOOKALIKE.test(word) ||
      (SHORT_WORD.test(word) && confidence < MIN_SHORT_WORD_CONFIDENCE);
    if (!isMisreading && !FUNCTION_NAME.test(word)) isProse.fill(true, index, index + word.length);
  }
  return isProse;
}

export function placeCharacters(lines: TextLine[], angle: number): PlacedCharacter[] {
  return lines.flatMap((line) => {
    const isProse = findProse(line.characters);
    return line.characters
      .map((character, index) => {
        const { x, y } = rotatePoint(getRegionPoint(line.region, character.position, 0.5), -angle);
        return { x, y, character, line, isProse: isProse[index], isHan: HAN.test(character.text) };
      })
      .filter(({ character }) => !isSpace(character));
  });
}

/** Measures the font size by the pitch of the prose, since a line with a fraction is taller than its text. */
function measureEm(characters: PlacedCharacter[], lineHeight: number): number {
  const pitches = characters.slice(1).flatMap((next, index) => {
    const previous = characters[index];
    if (!previous.isProse || !next.isProse || previous.line !== next.line) return [];
    return (next.x - previous.x) * (next.isHan ? 1 : 2);
  });
  return getMedian(pitches) ?? 0.75 * lineHeight;
}

/** Counts a Chinese character as three letters. */
export function measureProseLength(characters: PlacedCharacter[]): number {
  return getSum(characters.filter(({ isProse }) => isProse).map(({ isHan }) => (isHan ? 3 : 1)));
}

function isProseMark(mark: Mark, nearby: PlacedCharacter[], em: number): boolean {
  if (mark.kind !== "glyph") {
    // A fraction is taller than a Chinese character, for which the reader sometimes takes it.
    const proseCount = nearby.filter(
      ({ isProse, x }) => isProse && getHorizontalDistance(mark, x) < 0.1 * em,
    ).length;
    return proseCount >= (mark.height > 1.15 * em ? 2 : 1);
  }
  const getReach = ({ isHan }: PlacedCharacter) => (isHan ? 0.42 : 0.25) * em;
  const getCost = (placed: PlacedCharacter) => Math.abs(placed.x - mark.centerX) / getReach(placed);
  const [nearest] = nearby
    .filter((placed) => getHorizontalDistance(mark, placed.x) < getReach(placed))
    .sort((first, second) => getCost(first) - getCost(second));
  return nearest?.isProse ?? false;
}

/** Returns the marks of `layout` that are not the ink of words. */
export function removeProseMarks(
  { marks, lineHeight }: MathLayout,
  characters: PlacedCharacter[],
): Mark[] {
  const em = measureEm(characters, lineHeight);
  const sorted = [...characters].sort((first, second) => first.x - second.x);
  let startIndex = 0;
  return marks.filter((mark) => {
    while (startIndex < sorted.length && sorted[startIndex].x < mark.left - em / 2) startIndex++;
    const nearby: PlacedCharacter[] = [];
    for (
      let index = startIndex;
      index < sorted.length && sorted[index].x < mark.right + em / 2;
      index++
    ) {
      const { y, line } = sorted[index];
      if (Math.abs(y - mark.centerY) < line.region.height / 2) nearby.push(sorted[index]);
    }
    return !isProseMark(mark, nearby, em);
  });
}
