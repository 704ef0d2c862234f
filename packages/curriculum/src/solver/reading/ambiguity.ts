import { type Expression, isBlank } from "../math/expression";
import { hasVariable, listFactors, listNodes, removeGroup } from "../math/traversal";
import { assertSupported } from "../unsupported-problem";

/** e and i are constants, f and g name functions, and l and o are misread digits. */
const NON_VARIABLE_LETTER = /[eilo]|[fg] ?\(/;
const VARIABLE_PRODUCT = /^(?:[abcdmnpqxyz]{2,4}|rs|st|uv|k[xy])$/;
const UNITS = new Set(["cm", "dm", "mm", "nm", "pm", "yd"]);
/** `2^2x` may be `2^(2x)`, and `8^2/3` may be `8^(2/3)`. */
const UNDELIMITED_EXPONENT = /\d\)? ?\^ ?-?\d+(?:[a-z]|\/\d)/;
/** `200-15%` is 170 on a calculator. */
const AMOUNT_AND_PERCENTAGE = /^\d{2,}(?:\.\d+)? ?[-+] ?[\d.]+ ?%[ =□]*$/;
/** Textbooks put square brackets only around round ones, so `[1-5]` is probably `|1-5|`. */
const BRACKETS_OR_BARS = /\[[^()[\]]*-[^()[\]]*\]/;
const CUBE_ROOT_BEFORE_BAR = /∛ ?-?\d+ ?\//;
const RADICAND_BEFORE_BAR = /(?<=√ ?)\d+(?= ?\/ ?\d)/g;

/** Rejects words and units, which the grammar would read as products of variables. */
export function assertLettersAreVariables(math: string): void {
  assertSupported(!NON_VARIABLE_LETTER.test(math), "A letter is not a variable.");
  for (const [letters] of math.replaceAll(" ", "").matchAll(/[a-z]{2,}/g)) {
    const hasRepeatedLetter = new Set(letters).size < letters.length;
    const isProduct = VARIABLE_PRODUCT.test(letters) && !UNITS.has(letters) && !hasRepeatedLetter;
    assertSupported(isProduct, `"${letters}" is a word or a unit.`);
  }
}

/** Rejects notation that has a conventional reading, but that students often type for another. */
export function assertClearNotation(math: string): void {
  assertSupported(!UNDELIMITED_EXPONENT.test(math), "An exponent may include what follows it.");
  assertSupported(
    !AMOUNT_AND_PERCENTAGE.test(math),
    "A percentage may be a proportion of the amount.",
  );
  assertSupported(!BRACKETS_OR_BARS.test(math), "Square brackets may be misread bars.");
  // A printed problem has no `√9` over 16, so `√9/16` probably means `√(9/16)`.
  const hasSquareNumerator = Array.from(math.matchAll(RADICAND_BEFORE_BAR)).some(([radicand]) =>
    Number.isInteger(Math.sqrt(Number(radicand))),
  );
  assertSupported(
    !hasSquareNumerator && !CUBE_ROOT_BEFORE_BAR.test(math),
    "A root may include the denominator.",
  );
}

/** `6÷2(1+2)` has two readings. Textbooks agree only on monomials, as in `6x²÷2x`. */
export function assertClearDivisor(dividend: Expression, divisor: Expression): void {
  const unsigned = divisor.kind === "negate" || divisor.kind === "plus" ? divisor.operand : divisor;
  if (unsigned.kind !== "juxtapose") return;
  const hasBrackets = listFactors(unsigned).some(
    (factor) => (factor.kind === "power" ? factor.left : factor).kind === "group",
  );
  const isMonomialDivision = hasVariable(dividend) && hasVariable(unsigned) && !hasBrackets;
  assertSupported(isMonomialDivision, "Implied multiplication follows a division sign.");
}

export function assertClearJuxtaposition(left: Expression, right: Expression): void {
  const isBlankDigit = [left, right].some(
    (operand) => operand.kind !== "group" && listNodes(operand).some(isBlank),
  );
  assertSupported(!isBlankDigit, "A blank could stand for a digit or an operator.");
  const content = removeGroup(right);
  // `(2)` after an expression may be the question's marks, and `0.1(6)` a recurring decimal.
  assertSupported(content.kind !== "number", "A bracketed number may not be a factor.");
  const mayBeLabel = left.kind === "group" && removeGroup(left).kind === "number";
  assertSupported(!mayBeLabel, "A bracketed number may be the label of an equation.");
  const mayBeMixedNumber =
    left.kind === "number" && content.kind === "fraction" && !hasVariable(content);
  assertSupported(!mayBeMixedNumber, "A bracketed fraction may be part of a mixed number.");
}
