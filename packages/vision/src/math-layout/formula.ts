import { getMedian } from "../statistics";
import { type Box, getHorizontalDistance, mergeBoxes } from "./box";
import { arrangeElements, type Element } from "./elements";
import { type Mark, measureDigitHeight } from "./marks";
import type { MathLayout } from "./math-layout";
import { type PlacedCharacter, removeProseMarks } from "./prose";
import { chainRows, findBraces } from "./rows";

/** A row of ink that is not prose. */
export interface Formula extends Box {
  elements: Element[];
  digitHeight: number;
  /** The y of the middle of the row. */
  axis: number;
  /** What the line reader returned for the formula's area, from left to right. */
  characters: PlacedCharacter[];
}

/** A longer row is a dotted line or a texture. */
const MAX_MARK_COUNT = 80;
const DIGIT_LINE_HEIGHTS = 0.5;
/** In digit heights. */
const MAX_SYMBOL_SIZE = 2;

function createFormula(elements: Element[], digitHeight: number): Formula {
  const box = mergeBoxes(elements);
  const axes = elements
    .filter((element) => element.kind !== "exponent" && element.height > digitHeight / 2)
    .map((element) => ("axis" in element ? element.axis : element.centerY));
  return { ...box, elements, digitHeight, axis: getMedian(axes) ?? box.centerY, characters: [] };
}

/** Returns each fraction of `formula` as a formula of its own. */
export function listFractions({ elements, digitHeight, characters }: Formula): Formula[] {
  return elements
    .filter((element) => element.kind === "fraction")
    .map((fraction) => ({
      ...createFormula([fraction], digitHeight),
      characters: characters.filter(
        ({ x }) => getHorizontalDistance(fraction, x) < 0.15 * digitHeight,
      ),
    }));
}

/** Returns the formula with the nearest element to `placed`, unless that is too far to be its ink. */
function findOwner(placed: PlacedCharacter, formulas: Formula[]): Formula | undefined {
  const { x, y, line, isProse } = placed;
  const getVerticalDistance = (box: Box) => Math.max(0, box.top - y, y - box.bottom);
  const candidates = formulas
    .filter(
      (formula) =>
        getHorizontalDistance(formula, x) < 0.5 * formula.digitHeight &&
        getVerticalDistance(formula) < line.region.height / 3,
    )
    .flatMap((formula) => formula.elements.map((element) => ({ formula, element })))
    .filter(
      ({ element }) =>
        !isProse || (element.kind === "fraction" && getHorizontalDistance(element, x) === 0),
    )
    .map(({ formula, element }) => ({
      formula,
      distance: getHorizontalDistance(element, x) + 2 * getVerticalDistance(element),
    }));
  return candidates.sort((first, second) => first.distance - second.distance)[0]?.formula;
}

function isOnBrace({ x, y, isProse }: PlacedCharacter, braces: Mark[]): boolean {
  return (
    !isProse &&
    braces.some(
      (brace) =>
        x > brace.left - brace.width && x < brace.right && y > brace.top && y < brace.bottom,
    )
  );
}

/** The detector sometimes finds a line in noise, which the reader then reads as one character. */
function isOnBlankPaper(
  { x, y, line }: PlacedCharacter,
  { marks, lineHeight }: MathLayout,
): boolean {
  const isNear = (mark: Mark) =>
    getHorizontalDistance(mark, x) < lineHeight / 3 &&
    y > mark.top - lineHeight / 3 &&
    y < mark.bottom + lineHeight / 3;
  return (
    line.characters.length === 1 &&
    !marks.some((mark) => Math.max(mark.width, mark.height) > lineHeight / 4 && isNear(mark))
  );
}

/** Returns the formulas of a page, and the characters that were read from a brace or from blank paper. */
export function findFormulas(
  layout: MathLayout,
  characters: PlacedCharacter[],
): { formulas: Formula[]; spuriousCharacters: PlacedCharacter[] } {
  const marks = removeProseMarks(layout, characters);
  const digitHeight = measureDigitHeight(marks, DIGIT_LINE_HEIGHTS * layout.lineHeight);
  const braces = findBraces(marks, digitHeight);
  const prose = characters.filter((placed) => placed.isProse);
  const isPenStroke = (mark: Mark) =>
    mark.kind === "glyph" && Math.min(mark.width, mark.height) > MAX_SYMBOL_SIZE * digitHeight;
  const formulas = chainRows(
    marks.filter((mark) => !braces.includes(mark) && !isPenStroke(mark)),
    prose,
    digitHeight,
  )
    .filter((row) => row.length <= MAX_MARK_COUNT)
    .map((row) =>
      createFormula(arrangeElements(row, digitHeight), measureDigitHeight(row, digitHeight)),
    );

  const spuriousCharacters: PlacedCharacter[] = [];
  for (const placed of [...characters].sort((first, second) => first.x - second.x)) {
    if (isOnBrace(placed, braces) || isOnBlankPaper(placed, layout))
      spuriousCharacters.push(placed);
    else findOwner(placed, formulas)?.characters.push(placed);
  }
  return { formulas, spuriousCharacters };
}
