import { getMean } from "../statistics";
import { alignCharacters, type Alignment, type ReadCharacter } from "./alignment";
import { addDoubt, MIN_CERTAIN_CONFIDENCE } from "./doubt";
import { type InkSymbol, listRuns } from "./elements";
import { type Formula, listFractions } from "./formula";
import { writeLinearText } from "./linear-text";
import { labelSymbols } from "./symbol-labels";

export type RunReader = (runs: InkSymbol[][]) => Promise<Alignment | null>;

export interface FormulaReading {
  formula: Formula;
  characters: ReadCharacter[];
}

const MATH_CHARACTER = /^[\dA-Za-z⁰¹²³⁴-⁹⁺⁻√∛^/+×÷=<>≤≥,，。:()[\]|%°□_? -]$/;
/** A reading with a lower mean confidence is of a drawing, of handwriting or of dirt. */
const MIN_MEAN_CONFIDENCE = 0.7;

function scoreReading(reading: ReadCharacter[]): number {
  return getMean(reading.filter(({ text }) => text !== " ").map(({ confidence }) => confidence));
}

/** A second reading cannot settle a doubtful point, since the doubt is about the space after it. */
function isSettled({ text, confidence }: ReadCharacter): boolean {
  return text === "." || (confidence >= MIN_CERTAIN_CONFIDENCE && MATH_CHARACTER.test(text));
}

/** Returns no characters if `alignment` does not read as the formula. */
function writeFormula(
  { elements, characters }: Formula,
  alignment: Alignment | null,
): ReadCharacter[] {
  const startsLine = characters
    .slice(0, 1)
    .every(({ line, character }) => line.characters[0] === character);
  return (alignment && writeLinearText(elements, labelSymbols(alignment), startsLine)) ?? [];
}

/** Matches the characters of the formula's lines to its symbols. Stacked symbols have no order along a line. */
function alignLineCharacters(formula: Formula): Alignment | null {
  const { elements, digitHeight } = formula;
  const symbols = listRuns(elements).flat();
  const isInOrder = symbols
    .slice(1)
    .every((symbol, index) => symbol.centerX > symbols[index].centerX);
  if (!isInOrder || listFractions(formula).length > 0) return null;

  const radicals = elements.filter((element) => element.kind === "radical");
  const isOnRadicalSign = (x: number) =>
    radicals.some(
      (radical) => x > radical.left && x < listRuns([radical])[0][0].left - 0.2 * digitHeight,
    );
  const characters = formula.characters
    .filter(
      ({ x, character }) => !isOnRadicalSign(x) && !(character.text === "√" && radicals.length > 0),
    )
    .map(({ character: { text, confidence }, x }) => ({ text, confidence, x }));
  const slots = symbols.map((symbol) => ({ symbol, left: symbol.left, right: symbol.right }));
  return alignCharacters(slots, characters, digitHeight);
}

/** Tells whether `reading` has, in order, each digit and easily lost sign that the lines were sure of. */
function keepsCertainCharacters(formula: Formula, reading: ReadCharacter[]): boolean {
  if (listFractions(formula).length > 0) return true;
  const texts = reading.map(({ text }) => text.normalize("NFKC").replace(/[−÷_]/, "-"));
  let nextIndex = 0;
  return formula.characters
    .filter(
      ({ character: { text, confidence } }) =>
        /[\d.≤≥-]/.test(text) && confidence >= MIN_CERTAIN_CONFIDENCE,
    )
    .every(({ character }) => {
      nextIndex = texts.indexOf(character.text, nextIndex) + 1;
      return nextIndex > 0;
    });
}

/** Removes the placeholders of unread ink, and casts doubt on the characters around them. */
function finishReading(formula: Formula, reading: ReadCharacter[]): FormulaReading[] {
  if (scoreReading(reading) < MIN_MEAN_CONFIDENCE) return [];
  const isConsistent = keepsCertainCharacters(formula, reading);
  const isNearUnreadInk = (index: number) =>
    reading.slice(Math.max(0, index - 2), index + 3).some(({ text }) => text === "");
  const characters = reading
    .map((character, index) =>
      isConsistent && !isNearUnreadInk(index) ? character : addDoubt(character),
    )
    .filter(({ text }) => text !== "");
  return [{ formula, characters }];
}

/**
 * Reads the whole of `formula`, or else those of its fractions that are legible. `readRuns`, if
 * given, reads it a second time when the characters of its lines leave any doubt.
 */
export async function readFormula(
  formula: Formula,
  readRuns?: RunReader,
): Promise<FormulaReading[]> {
  const first = writeFormula(formula, alignLineCharacters(formula));
  const needsSecond = readRuns && (first.length === 0 || !first.every(isSettled));
  const secondAlignment = needsSecond ? await readRuns(listRuns(formula.elements)) : null;
  const second = writeFormula(formula, secondAlignment);
  const readings = finishReading(
    formula,
    scoreReading(second) > scoreReading(first) ? second : first,
  );
  if (readings.length > 0) return readings;
  return listFractions(formula).flatMap((fraction) =>
    finishReading(fraction, writeFormula(fraction, secondAlignment)),
  );
}
