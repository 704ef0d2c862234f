import type { PixelImage } from "../image";
import type { LineReader } from "../ocr/engine";
import { getMeanConfidence, type TextLine } from "../ocr/text-line";
import { addDoubt, MIN_CERTAIN_CONFIDENCE } from "./doubt";
import { listRuns } from "./elements";
import { findFormulas, type Formula, listFractions } from "./formula";
import { readAsOneLine } from "./formula-strip";
import type { MathLayout } from "./math-layout";
import { measureProseLength, placeCharacters, type PlacedCharacter } from "./prose";
import { type FormulaReading, readFormula, type RunReader } from "./read-formula";
import { findHostLine, type Replacements, rewriteLines } from "./rewrite-lines";

/** A bare problem is a formula or two, with at most an instruction. Its prose is measured in letters. */
const MAX_BARE_PROSE_LENGTH = 56;
const MAX_BARE_CHARACTER_COUNT = 90;
/** Bounds the time that second readings add to a page. */
const MAX_REREAD_SYMBOL_COUNT = 100;
const MIN_PRINT_CONFIDENCE = 0.7;

function isTwoDimensional({ elements }: Formula): boolean {
  return elements.some((element) => element.kind !== "symbol");
}

/** The detector misses short formulas, so one may have no characters. Figures and dirt have no operator. */
function isLikelyMath(formula: Formula): boolean {
  const hasOperator = formula.elements
    .slice(0, -1)
    .some((element) => element.kind === "symbol" && /[+=÷]/.test(element.sign ?? ""));
  return formula.characters.length > 0 || hasOperator || listFractions(formula).length > 0;
}

function isWithinOneLine(formula: Formula, angle: number): boolean {
  const host = findHostLine(formula, angle);
  // The detector may give an exponent a line of its own.
  return (
    host !== undefined &&
    formula.characters.every(({ line }) => line === host || line.characters.length <= 2)
  );
}

/** Raised strokes in handwriting, which the reader is unsure of, are seldom exponents. */
function isWorthRereading(formula: Formula, angle: number): boolean {
  if (listFractions(formula).length > 0) return true;
  const confidence = getMeanConfidence(formula.characters.map(({ character }) => character));
  return (
    isTwoDimensional(formula) &&
    confidence >= MIN_PRINT_CONFIDENCE &&
    isWithinOneLine(formula, angle)
  );
}

/** Among prose, figures and handwriting, ink is often not a formula, so only clear gains are kept. */
function isClearGain({ formula, characters }: FormulaReading, angle: number): boolean {
  // A row of dashes is a faint table rule.
  if (characters.some(({ text }, index) => text === "-" && characters[index + 1]?.text === "-"))
    return false;
  if (listFractions(formula).length > 0) return true;
  if (!isWithinOneLine(formula, angle)) return false;
  if (isTwoDimensional(formula)) return true;
  if (!characters.some(({ text }) => /[\dx]/.test(text))) return false;
  const isDecimalPoint = (index: number) =>
    /^\d\.[\d ]/.test(
      characters
        .slice(index - 1, index + 2)
        .map(({ text }) => text)
        .join(""),
    );
  const addedCount =
    characters.filter(({ text }) => text !== " ").length - formula.characters.length;
  return (
    addedCount <= 2 &&
    characters.every(
      ({ confidence }, index) => confidence >= MIN_CERTAIN_CONFIDENCE || isDecimalPoint(index),
    )
  );
}

/** Reads `formulas` concurrently. The first of those that `shouldReread` accepts get `readRuns`. */
async function readFormulas(
  formulas: Formula[],
  shouldReread: (formula: Formula) => boolean,
  readRuns: RunReader,
): Promise<FormulaReading[]> {
  let symbolCount = 0;
  const readings = formulas.map((formula) => {
    if (!shouldReread(formula)) return readFormula(formula);
    symbolCount += listRuns(formula.elements).flat().length;
    return readFormula(formula, symbolCount <= MAX_REREAD_SYMBOL_COUNT ? readRuns : undefined);
  });
  return (await Promise.all(readings)).flat();
}

/** On a bare problem, every character of the math must be verified by the reading of a whole formula. */
function doubtUnverified(placed: PlacedCharacter[], spurious: PlacedCharacter[]): Replacements {
  return new Map(
    placed
      .filter((item) => !item.isProse || spurious.includes(item))
      .map((item) => [item.character, spurious.includes(item) ? [] : [addDoubt(item.character)]]),
  );
}

function isBareProblem(placed: PlacedCharacter[]): boolean {
  return (
    placed.length <= MAX_BARE_CHARACTER_COUNT && measureProseLength(placed) <= MAX_BARE_PROSE_LENGTH
  );
}

/**
 * Rewrites the formulas of `lines` from the ink in `layout`. It restores stacked fractions,
 * exponents, roots and skipped signs, and lowers the confidence where ink remains unaccounted for.
 */
export async function restoreMath(
  image: PixelImage,
  lines: TextLine[],
  layout: MathLayout,
  readLines: LineReader,
): Promise<TextLine[]> {
  const { angle } = layout;
  const placed = placeCharacters(lines, angle);
  const { formulas, spuriousCharacters } = findFormulas(layout, placed);
  const candidates = formulas.filter(isLikelyMath);
  const readRuns: RunReader = (runs) => readAsOneLine(image, angle, runs, readLines);

  if (!isBareProblem(placed)) {
    const shouldReread = (formula: Formula) => isWorthRereading(formula, angle);
    const readings = await readFormulas(candidates, shouldReread, readRuns);
    const gains = readings.filter((reading) => isClearGain(reading, angle));
    return rewriteLines(lines, gains, new Map(), angle);
  }

  const hasSeveralSymbols = (formula: Formula) => listRuns(formula.elements).flat().length > 1;
  const readings = (await readFormulas(candidates, hasSeveralSymbols, readRuns)).map(
    ({ formula, characters }) => ({
      formula,
      characters: candidates.includes(formula) ? characters : characters.map(addDoubt),
    }),
  );
  return rewriteLines(lines, readings, doubtUnverified(placed, spuriousCharacters), angle);
}
