import type { Boundary, BoundarySide, TokenPair } from "./boundaries";
import type { Comparison } from "./comparison";
import { isThousandsSeparator } from "./equivalences";
import { isOperandEnd, isOperandStart } from "./operands";
import type { Token } from "./tokens";

/** Nothing, or only the marker of a subscript and redundant parentheses. */
const JOINING_TEXT = /^\)?_?\(?$/;
/** Printed between the equations of a system, which recognition may put on one line. */
const ROW_SEPARATOR = "; ";
const SEPARATING_MARK = /[,;:!"\\-]/;
/** Each matches the text on both sides of a mark, which `|` stands for, that joins into one value. */
const CHINESE_OPERANDS = [
  /[十百千万]\|[一二三四五六七八九]|[一二两三四五六七八九]\|[十百千万]/,
  /\d ?[千分厘小]?[米元角时分吨克升] ?\| ?\d+ ?[千厘毫]?[米角分秒克升]/,
  /[甲乙丙]\|[甲乙丙] ?=/,
];
/** As it follows `log` in `log_2 x`, `log2(x)` and `log2 8`. */
const LOGARITHM_BASE = /^(?: ?_|(?:\d+|[a-z])(?:\(| \d| [a-z]\b))/;
const VECTOR_TOPIC = /vector|向量|\u20d7/i;
const OPERATOR_DEFINITION = /\b[a-z] ?× ?[a-z] ?=|defin|定义|规定/i;

function isBetweenOperands(side: BoundarySide, isPhoto: boolean): boolean {
  const { foldedText, start, end, text, textBefore, textAfter } = side;
  if (CHINESE_OPERANDS.some((pattern) => pattern.test(`${textBefore}|${textAfter}`))) return true;
  const adjacentCharacters = textBefore.slice(-1) + textAfter.charAt(0);
  // Typed directly after a digit, even `by` is a product.
  if (!isPhoto && /^\d[a-z]$/i.test(adjacentCharacters) && text !== "-") return true;
  if (!isOperandEnd(foldedText, start) || isThousandsSeparator(foldedText, start)) return false;
  return isOperandStart(foldedText, end) || /^[a-z]\b/i.test(textAfter);
}

/** True when one text has a single operand, such as `2A`, where the other has two: `2, A`. */
function splitsOperand({ stem, query }: Boundary, isPhoto: boolean): boolean {
  if (isPhoto && stem.text === ROW_SEPARATOR && /^[a-z]/.test(stem.textAfter)) return false;
  // In `a-bcde`, the product passes for a word and the minus for its hyphen.
  if (stem.text + query.text === "-") return true;
  const isSplit = (side: BoundarySide, otherSide: BoundarySide) =>
    JOINING_TEXT.test(otherSide.text) &&
    SEPARATING_MARK.test(side.text) &&
    isBetweenOperands(side, isPhoto);
  return isSplit(stem, query) || isSplit(query, stem);
}

/** A subscript may be typed on the baseline, as in `H2O`, unless that has another reading. */
function changesSubscript({ stem, query }: Boundary): boolean {
  const hasBase = ({ text, textAfter }: BoundarySide) => LOGARITHM_BASE.test(text + textAfter);
  if (stem.textBefore.endsWith("log")) return hasBase(stem) !== hasBase(query);
  if (stem.text === "") return query.text.startsWith("_") && /^[a-z]/.test(query.textAfter);
  // `an+1` may be the term after `an`.
  return stem.text === "_" && query.text === "" && /^[a-z][+-]\d/.test(query.textAfter);
}

/** True for `.5` against `5`, and for `5.( )>4` against `5( )>4`. */
function changesDecimalPoint({ stem, query }: Boundary): boolean {
  const hasPointBeforeBlank = ({ text, textBefore, textAfter }: BoundarySide) =>
    /^\d\.(?:\(\s*\)|_+) ?[\d<>=≈+×÷-]/.test(textBefore.slice(-1) + text + textAfter);
  const addsPoint = stem.textBefore !== "" && stem.text === "" && query.text === ".";
  return (
    (addsPoint && /^\d/.test(query.textAfter)) ||
    hasPointBeforeBlank(stem) !== hasPointBeforeBlank(query)
  );
}

/** True for the number `1,200` against the list `1, 200`. A photo's spacing is not reliable. */
function changesDigitGrouping(
  { before, after, stem, query }: Boundary,
  { stemSource, query: { isPhoto } }: Comparison,
): boolean {
  if (isPhoto || stem.text.trim() !== "," || query.text.trim() !== ",") return false;
  const isCoordinatePair = /[([]-?\d+$/.test(stem.textBefore) && /^\d+[)\]]/.test(stem.textAfter);
  // A formula prints without its spaces, so the stem's source is compared.
  const isStemSpaced = /\s/.test(stemSource.slice(before?.stemToken.end, after?.stemToken.start));
  if (isCoordinatePair || isStemSpaced === (query.text !== ",")) return false;
  const { foldedText, start } = isStemSpaced ? query : stem;
  return isThousandsSeparator(foldedText, start);
}

/** True for the number `12 500` against the list `12, 500`. */
function splitsSpacedNumber({ stem, query }: Boundary): boolean {
  const isSplit = ({ foldedText, start, text }: BoundarySide, otherSide: BoundarySide) =>
    text === " " && otherSide.text === ", " && isThousandsSeparator(foldedText, start);
  return isSplit(stem, query) || isSplit(query, stem);
}

/** True when the formatting at `boundary` may give equal tokens another value. */
export function changesFormula(boundary: Boundary, comparison: Comparison): boolean {
  return (
    splitsOperand(boundary, comparison.query.isPhoto) ||
    changesSubscript(boundary) ||
    changesDecimalPoint(boundary) ||
    splitsSpacedNumber(boundary) ||
    changesDigitGrouping(boundary, comparison)
  );
}

function getProductSign(source: string, { start, end }: Token): "*" | "·" | "×" {
  const text = source.slice(start, end);
  if (/[*∗＊]|ast/.test(text)) return "*";
  return /[·⋅•∙]|dot|bullet/.test(text) ? "·" : "×";
}

/** `*`, `·` and `×` are one token, but differ between vectors and where a question defines `*`. */
export function listChangedProducts(
  pairs: TokenPair[],
  { stem, stemSource, query }: Comparison,
): TokenPair[] {
  const products = pairs.filter(({ stemToken }) => stemToken.character === "×");
  const stemSigns = products.map(({ stemToken }) => getProductSign(stemSource, stemToken));
  const definesAsterisk = stemSigns.includes("*") && OPERATOR_DEFINITION.test(stem.foldedText);
  return products.filter(({ queryToken }, index) => {
    const querySign = getProductSign(query.source, queryToken);
    if (querySign === stemSigns[index]) return false;
    return definesAsterisk || (querySign !== "*" && VECTOR_TOPIC.test(stem.foldedText));
  });
}
