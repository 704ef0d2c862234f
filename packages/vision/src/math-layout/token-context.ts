import type { ReadCharacter } from "./alignment";
import { addDoubt } from "./doubt";
import { type Element, listRuns } from "./elements";
import { createToken, type Token } from "./token";

// Distances are in digit heights.
const MIN_SPACE_WIDTH = 0.42;
const MIN_DIGIT_WIDTH = 0.62;
/** How much wider the gap after a point is than the gap before it. */
const MAX_DECIMAL_ASYMMETRY = 0.17;
const MIN_NUMBERING_ASYMMETRY = 0.7;

const OPERAND_END = /[\da-z)\]%□_⁰¹²³⁴-⁹]$/;

function getDigitHeight(element: Element): number {
  return listRuns([element])[0][0].digitHeight;
}

/** Measures between the cells of two tokens. A 1 is narrow, but its cell is as wide as any digit's. */
function getGap(previous: Token, next: Token): number {
  const digitHeight = Math.max(getDigitHeight(previous.element), getDigitHeight(next.element));
  const getBearing = ({ text, element }: Token) =>
    text === "1" ? Math.max(0, MIN_DIGIT_WIDTH - element.width / digitHeight) / 2 : 0;
  return (
    (next.element.left - previous.element.right) / digitHeight -
    getBearing(previous) -
    getBearing(next)
  );
}

/** A times sign stands between operands, and floats above the baseline or has space around it. */
function isTimesSign(previous: Token | undefined, token: Token, next: Token | undefined): boolean {
  if (!previous || !next || !OPERAND_END.test(previous.text)) return false;
  if (next.element.kind === "fraction" || next.element.kind === "exponent")
    return next.element.kind === "fraction";
  if (token.element.kind !== "symbol" || !/^[\da-z([√□_]/.test(next.text)) return false;
  const { baseline, bottom, digitHeight } = token.element;
  if (/^[\d□_]/.test(next.text)) return next.element.top < token.element.top || next.text === "_";
  return baseline - bottom > 0.12 * digitHeight || getGap(previous, token) > 0.33;
}

/** Decides for each x-shaped symbol whether it is the letter or the times sign. */
export function resolveDiagonalCrosses(tokens: Token[]): Token[] {
  const resolved = [...tokens];
  for (const [index, token] of tokens.entries()) {
    if (!/^[x×]$/.test(token.text)) continue;
    const text = isTimesSign(resolved[index - 1], token, tokens[index + 1]) ? "×" : "x";
    resolved[index] = createToken(token.element, [{ ...token.characters[0], text }]);
  }
  return resolved;
}

/**
 * Returns the point of a leading question number, as in `3. 25×4` but not `3.25×4`. Some fonts
 * leave a gap after every point, so a moderate gap is not certain.
 */
function findNumberingPoint(tokens: Token[]): { index: number; isCertain: boolean } | undefined {
  const texts = tokens.map((token) => token.text);
  if (!/^[1-9]\d?\.\d/.test(texts.join(""))) return undefined;
  const index = texts.indexOf(".");
  if (index < 1 || !/^\d+$/.test(texts.slice(0, index).join(""))) return undefined;
  const [previous, point, next] = tokens.slice(index - 1);
  const asymmetry = getGap(point, next) - getGap(previous, point);
  if (asymmetry <= MAX_DECIMAL_ASYMMETRY) return undefined;
  return {
    index,
    isCertain: asymmetry >= MIN_NUMBERING_ASYMMETRY || next.element.kind !== "symbol",
  };
}

function hasSpaceAfter(tokens: Token[], index: number): boolean {
  const [token, next, afterNext] = tokens.slice(index);
  if (token.text === ".")
    return next.element.kind !== "symbol" || /^[^\d.·]/.test(next.text) || getGap(token, next) > 1;
  if (next.element.kind === "exponent" || next.text.startsWith("^")) return false;
  // In `(3) -2+5`, the minus sign is nearer to its number than to the question number.
  if (token.text === ")" && next.text === "-" && afterNext) {
    return getGap(token, next) > getGap(next, afterNext) + MAX_DECIMAL_ASYMMETRY;
  }
  const joinsDigits = /\d$/.test(token.text) && /^\d/.test(next.text);
  if (joinsDigits && [token, next].some(({ element }) => element.kind !== "symbol")) return true;
  const isAtOperator = /[-+×÷=<>≤≥:·.，。]/.test(token.text.slice(-1) + next.text.slice(0, 1));
  return !isAtOperator && getGap(token, next) > MIN_SPACE_WIDTH;
}

/** Joins `tokens`, with a space wherever the page has one that affects the meaning. */
export function insertSpaces(tokens: Token[], startsLine: boolean): ReadCharacter[] {
  const numberingPoint = startsLine ? findNumberingPoint(tokens) : undefined;
  return tokens.flatMap(({ characters, element }, index) => {
    const space = { text: " ", confidence: 1, x: element.right };
    if (index === numberingPoint?.index)
      return [...(numberingPoint.isCertain ? characters : characters.map(addDoubt)), space];
    return index < tokens.length - 1 && hasSpaceAfter(tokens, index)
      ? [...characters, space]
      : characters;
  });
}
