import { getRegionFractions, rotatePoint, sliceRegion } from "../ocr/region";
import { isSpace, removeExtraSpaces } from "../ocr/spacing";
import type { TextLine } from "../ocr/text-line";
import type { RecognizedCharacter } from "../recognized-page";
import { clampValue } from "../statistics";
import { padBox, toRegion } from "./box";
import type { Formula } from "./formula";
import type { FormulaReading } from "./read-formula";

/** What each character of the first reading becomes. A character that is absent stays. */
export type Replacements = Map<RecognizedCharacter, RecognizedCharacter[]>;

function getPosition(
  { region }: Pick<TextLine, "region">,
  x: number,
  y: number,
  angle: number,
): number {
  return getRegionFractions(region, rotatePoint({ x, y }, angle)).x;
}

/** Positions never decrease, although a denominator starts left of the end of its numerator. */
function positionCharacters(
  { formula, characters }: FormulaReading,
  line: Pick<TextLine, "region">,
  angle: number,
): RecognizedCharacter[] {
  const xs = characters.map(({ x }) => x).sort((first, second) => first - second);
  return characters.map(({ text, confidence }, index) => {
    const position = clampValue(getPosition(line, xs[index], formula.axis, angle), 0, 1);
    return { text, confidence, position };
  });
}

/** Returns the line that spans the whole of `formula` and is level with it. */
export function findHostLine(formula: Formula, angle: number): TextLine | undefined {
  const { left, right, axis, digitHeight } = formula;
  return formula.characters.find(
    ({ line, y }) =>
      Math.abs(y - axis) < digitHeight / 2 &&
      getPosition(line, left + digitHeight, axis, angle) > 0 &&
      getPosition(line, right - digitHeight, axis, angle) < 1,
  )?.line;
}

/** Shortens the region of `line` to `characters`, so that it no longer overlaps a formula. */
function cropLine({ region }: TextLine, characters: RecognizedCharacter[]): TextLine {
  const margin = region.height / region.width / 3;
  const start = Math.max(0, characters[0].position - margin);
  const end = Math.min(1, characters[characters.length - 1].position + margin);
  return {
    region: sliceRegion(region, start, end),
    characters: characters.map((character) => ({
      ...character,
      position: (character.position - start) / (end - start),
    })),
  };
}

/** Splits `line` where one of `formulaLines` lies on it. */
function splitAround(line: TextLine, formulaLines: TextLine[]): TextLine[] {
  const cuts = formulaLines
    .map(({ region }) => ({
      ...getRegionFractions(line.region, region.center),
      reach: region.width / line.region.width / 2,
    }))
    .filter(({ x, y, reach }) => y > 0 && y < 1 && x + reach > 0 && x - reach < 1)
    .map(({ x }) => x)
    .sort((first, second) => first - second);
  if (cuts.length === 0) return [line];
  return [-Infinity, ...cuts]
    .map((start, index) =>
      line.characters.filter(
        ({ position }) => position >= start && position < (cuts[index] ?? Infinity),
      ),
    )
    .map(removeExtraSpaces)
    .filter((characters) => characters.length > 0)
    .map((characters) => cropLine(line, characters));
}

function replaceCharacters({ region, characters }: TextLine, replacements: Replacements): TextLine {
  return {
    region,
    characters: removeExtraSpaces(
      characters.flatMap((character) => replacements.get(character) ?? character),
    ),
  };
}

/** Lists the characters of `formula` in `line`, with the spaces between them. */
function listOwnCharacters(formula: Formula, line: TextLine): RecognizedCharacter[] {
  const own = new Set(formula.characters.map(({ character }) => character));
  return line.characters.filter(
    (character, index, all) =>
      own.has(character) ||
      (isSpace(character) && own.has(all[index - 1]) && own.has(all[index + 1])),
  );
}

/** Writes each reading into the line that holds its formula, or else into a line of its own. */
export function rewriteLines(
  lines: TextLine[],
  readings: FormulaReading[],
  otherReplacements: Replacements,
  angle: number,
): TextLine[] {
  const replacements = new Map(otherReplacements);
  const formulaLines: TextLine[] = [];
  for (const reading of readings) {
    const { formula } = reading;
    const host = findHostLine(formula, angle);
    for (const line of new Set(formula.characters.map((placed) => placed.line))) {
      listOwnCharacters(formula, line).forEach((character, index) =>
        replacements.set(
          character,
          line === host && index === 0 ? positionCharacters(reading, line, angle) : [],
        ),
      );
    }
    if (host) continue;
    const region = toRegion(
      {
        ...padBox(formula, formula.digitHeight / 4, formula.digitHeight / 4),
        centerY: formula.axis,
      },
      angle,
    );
    formulaLines.push({ region, characters: positionCharacters(reading, { region }, angle) });
  }
  const remainingLines = lines
    .map((line) => replaceCharacters(line, replacements))
    .filter((line) => line.characters.length > 0)
    .flatMap((line) => splitAround(line, formulaLines));
  return [...remainingLines, ...formulaLines];
}
