import { getMedian } from "../statistics";
import { type Box, mergeBoxes } from "./box";
import type { Glyph } from "./glyphs";
import { type Mark, measureDigitHeight, type Structure } from "./marks";
import { classifySign, type Sign } from "./signs";

/** The ink of one character, or of several that touch. */
export interface InkSymbol extends Box {
  kind: "symbol";
  glyphs: Glyph[];
  /** The sign that the shape alone indicates. */
  sign?: Sign;
  /** The height of a digit, and the y of the baseline, where the symbol stands. */
  digitHeight: number;
  baseline: number;
}

export interface Exponent extends Box {
  kind: "exponent";
  parts: [InkSymbol[]];
}

/** An item of a formula, in reading order. */
export type Element = InkSymbol | Exponent | Structure<Element>;

/** In digit heights: how far fraction bars, signs and brackets are centered above the baseline. */
const AXIS_HEIGHT = 0.4;

function getBaseline(mark: Mark, digitHeight: number): number {
  if (mark.kind !== "glyph") return mark.axis + AXIS_HEIGHT * digitHeight;
  const isCentered =
    ["cross", "obelus", "opening", "closing"].includes(mark.shape) ||
    mark.height > 1.2 * digitHeight;
  return isCentered ? mark.centerY + AXIS_HEIGHT * digitHeight : mark.bottom;
}

/** Takes the median of the nearest full-size marks, so that one descender or exponent has no effect. */
function estimateBaseline(box: Box, marks: Mark[], digitHeight: number): number {
  const baselines = marks
    .filter((mark) => mark.height > 0.8 * digitHeight)
    .sort(
      (first, second) =>
        Math.abs(first.centerX - box.centerX) - Math.abs(second.centerX - box.centerX),
    )
    .slice(0, 3)
    .map((mark) => getBaseline(mark, digitHeight));
  return getMedian(baselines) ?? box.bottom;
}

/** `first` starts to the left of `second`. */
function areStacked(first: Glyph, second: Glyph): boolean {
  const overlap =
    (Math.min(first.right, second.right) - second.left) / Math.min(first.width, second.width);
  const isPercentRing = (ring: Glyph, slash: Glyph) =>
    Math.abs(ring.height / slash.height - 0.55) < 0.15 &&
    ring.width < 1.1 * ring.height &&
    slash.width > 0.45 * slash.height;
  if (isPercentRing(first, second) && Math.abs(first.top - second.top) < 0.12 * second.height)
    return overlap > -0.1;
  const isLowerRing =
    isPercentRing(second, first) && Math.abs(first.bottom - second.bottom) < 0.12 * first.height;
  return overlap > (isLowerRing ? 0.2 : 0.55);
}

/** Groups the glyphs that stand above one another, as those of = ÷ ≤ and % do. */
function stackGlyphs(glyphs: Glyph[]): Glyph[][] {
  const stacks: Glyph[][] = [];
  for (const glyph of glyphs) {
    const stack = stacks[stacks.length - 1];
    if (stack?.some((other) => areStacked(other, glyph))) stack.push(glyph);
    else stacks.push([glyph]);
  }
  return stacks;
}

function isOperand(element: Element): boolean {
  if (element.kind !== "symbol") return false;
  const { sign, height, digitHeight } = element;
  return (!sign || sign === "x" || sign === ")") && height > 0.4 * digitHeight;
}

function isRaised(element: Element, base: Box): element is InkSymbol {
  return (
    element.kind === "symbol" &&
    element.bottom < base.bottom - 0.38 * base.height &&
    (element.centerY < base.top + 0.3 * base.height || element.sign === "-") &&
    element.height < 1.45 * base.height
  );
}

/** Returns the raised symbols at the start of `following`, without a sign at their end. */
function takeExponent(base: Element, following: Element[], digitHeight: number): InkSymbol[] {
  if (!isOperand(base)) return [];
  const symbols: InkSymbol[] = [];
  for (const element of following) {
    const gap = element.left - (symbols[symbols.length - 1] ?? base).right;
    if (!isRaised(element, base) || gap > 0.55 * digitHeight) break;
    symbols.push(element);
  }
  while (symbols.length > 0 && !isOperand(symbols[symbols.length - 1])) symbols.pop();
  return symbols;
}

function groupExponents(elements: Element[], digitHeight: number): Element[] {
  const grouped: Element[] = [];
  for (let index = 0; index < elements.length; index++) {
    grouped.push(elements[index]);
    const symbols = takeExponent(elements[index], elements.slice(index + 1), digitHeight);
    if (symbols.length === 0) continue;
    const box = mergeBoxes(symbols);
    const metrics = { digitHeight: Math.max(box.height, 0.65 * digitHeight), baseline: box.bottom };
    grouped.push({
      ...box,
      kind: "exponent",
      parts: [symbols.map((symbol) => ({ ...symbol, ...metrics }))],
    });
    index += symbols.length;
  }
  return grouped;
}

/** Turns one row of `marks` into symbols, exponents, fractions and radicals. */
export function arrangeElements(marks: Mark[], estimatedDigitHeight: number): Element[] {
  const digitHeight = measureDigitHeight(marks, estimatedDigitHeight);
  const symbols = stackGlyphs(marks.filter((mark) => mark.kind === "glyph")).map(
    (glyphs): Element => {
      const box = mergeBoxes(glyphs);
      const baseline = estimateBaseline(box, marks, digitHeight);
      return {
        ...box,
        kind: "symbol",
        glyphs,
        digitHeight,
        baseline,
        sign: classifySign(glyphs, digitHeight, baseline),
      };
    },
  );
  const structures = marks
    .filter((mark) => mark.kind !== "glyph")
    .map((structure): Element => {
      const partDigitHeight = measureDigitHeight(structure.parts.flat(), digitHeight);
      const [first, second] = structure.parts.map((part) => arrangeElements(part, partDigitHeight));
      return { ...structure, parts: [first, second] };
    });
  const elements = [...symbols, ...structures].sort(
    (first, second) => first.centerX - second.centerX,
  );
  return groupExponents(elements, digitHeight);
}

/** Lists the runs of symbols that share a baseline, in reading order. */
export function listRuns(elements: Element[]): InkSymbol[][] {
  const runs: InkSymbol[][] = [[]];
  for (const element of elements) {
    if (element.kind === "symbol") runs[runs.length - 1].push(element);
    else runs.push(...element.parts.flatMap(listRuns), []);
  }
  return runs.filter((run) => run.length > 0);
}
