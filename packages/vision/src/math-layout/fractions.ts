import type { RecognizedCharacter } from "../recognized-page";
import { containsPoint, getRegionPoint, padRegion, type Region } from "../ocr/region";
import { isSpace } from "../ocr/spacing";
import { clamp } from "../ocr/statistics";
import { getMeanConfidence, getText, type TextLine } from "../ocr/text-line";
import { getSpan, groupOperand } from "./line-spans";
import type { FractionShape } from "./math-layout";

const OPERAND = /^(?=.*[\dA-Za-zα-ω])[\dA-Za-zα-ω⁰¹²³⁴-⁹⁺⁻ⁿˣ√+×÷·.()（）|!%-]+$/u;
const MIN_OPERAND_CONFIDENCE = 0.6;
const MIN_HAN_CONFIDENCE = 0.9;
const TERM_CHARACTER = /[\dA-Za-zα-ω√(]/u;

function isInside(area: Region, line: TextLine, { position }: RecognizedCharacter): boolean {
  return containsPoint(area, getRegionPoint(line.region, position, 0.5));
}

/** Rules out shapes that are far from all text, or that are the strokes of a character such as 量. */
export function isPossibleFraction({ whole }: FractionShape, lines: TextLine[]): boolean {
  const nearbyLines = lines.filter(({ region }) =>
    containsPoint(padRegion(region, 2, 0.5), whole.center),
  );
  const isHan = ({ text, confidence }: RecognizedCharacter) =>
    /\p{Script=Han}/u.test(text) && confidence >= MIN_HAN_CONFIDENCE;
  return (
    nearbyLines.length > 0 &&
    !nearbyLines.some((line) =>
      line.characters.some((character) => isHan(character) && isInside(whole, line, character)),
    )
  );
}

/** Returns the fraction as one line, `1/2` or `(x+1)/2`, or null if a part does not read as math. */
export function composeFraction(whole: Region, parts: TextLine[]): TextLine | null {
  const operands = parts.map(({ characters }) =>
    characters.filter((character) => !isSpace(character)),
  );
  const isMath = (operand: RecognizedCharacter[]) =>
    OPERAND.test(getText(operand)) && getMeanConfidence(operand) >= MIN_OPERAND_CONFIDENCE;
  if (!operands.every(isMath)) return null;

  const [numerator, denominator] = operands.map(groupOperand);
  const characters = [...numerator, { text: "/", confidence: 1 }, ...denominator].map(
    (character, index, { length }) => ({ ...character, position: (index + 0.5) / length }),
  );
  return { region: whole, characters };
}

function insertIntoLine(line: TextLine, fraction: TextLine): TextLine {
  const { start, end } = getSpan(line, fraction.region);
  const before = line.characters.filter(({ position }) => position < (start + end) / 2);
  const after = line.characters.slice(before.length);
  // A space keeps the mixed number 3 1/2 apart from 31/2.
  const separateFrom = (neighbor: RecognizedCharacter | undefined, position: number) =>
    neighbor && TERM_CHARACTER.test(neighbor.text) ? [{ text: " ", confidence: 1, position }] : [];
  const inserted = [
    ...separateFrom(before[before.length - 1], 0),
    ...fraction.characters,
    ...separateFrom(after[0], 1),
  ].map((character) => ({
    ...character,
    position: clamp(start + character.position * (end - start), 0, 1),
  }));
  return { ...line, characters: [...before, ...inserted, ...after] };
}

/** Replaces whatever `lines` read in the area of `fraction` with its characters. */
export function insertFraction(lines: TextLine[], fraction: TextLine): TextLine[] {
  const remainingLines = lines
    .map((line) => ({
      ...line,
      characters: line.characters.filter(
        (character) => !isInside(fraction.region, line, character),
      ),
    }))
    .filter(({ characters }) => characters.length > 0);
  const hostLine = remainingLines.find(({ region }) =>
    containsPoint(region, fraction.region.center),
  );
  if (!hostLine) return [...remainingLines, fraction];
  return remainingLines.map((line) => (line === hostLine ? insertIntoLine(line, fraction) : line));
}
