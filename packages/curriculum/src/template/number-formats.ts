import { type Fraction, isInteger } from "../fraction";
import { countDecimalPlaces, UndefinedValueError } from "../expression/exact-numbers";

/** Prints `value`. `symbol` is what a coefficient multiplies, such as `x^2`; it may be empty. */
export type NumberFormat = (value: Fraction, symbol: string) => string;

const MAX_RADICAND = 100_000_000;

/** Throws for a repeating decimal, so that no rounded value is ever printed as exact. */
function formatDecimal(value: Fraction): string {
  return value.toString(countDecimalPlaces(value));
}

function formatMoney(value: Fraction): string {
  const placeCount = countDecimalPlaces(value);
  if (placeCount > 2) throw new UndefinedValueError(`${value.toString()} has a fraction of a cent`);
  return placeCount === 1 ? `${formatDecimal(value)}0` : formatDecimal(value);
}

function formatOperand(value: Fraction): string {
  return value.lt(0) ? `(${formatDecimal(value)})` : formatDecimal(value);
}

function formatLeadingTerm(coefficient: Fraction, symbol: string): string {
  if (coefficient.equals(0)) throw new UndefinedValueError("the leading coefficient is 0");
  const magnitude = coefficient.abs();
  const digits = symbol && magnitude.equals(1) ? "" : formatDecimal(magnitude);
  return `${coefficient.lt(0) ? "-" : ""}${digits}${symbol}`;
}

function formatFollowingTerm(coefficient: Fraction, symbol: string): string {
  if (coefficient.equals(0)) return "";
  return `${coefficient.gt(0) ? "+" : ""}${formatLeadingTerm(coefficient, symbol)}`;
}

function formatSquareRoot(value: Fraction): string {
  if (!isInteger(value) || value.lt(1) || value.gt(MAX_RADICAND)) {
    throw new UndefinedValueError(
      `radicand ${value.toFraction()} is not an integer in 1..${MAX_RADICAND}`,
    );
  }
  const radicand = value.valueOf();
  let coefficient = Math.floor(Math.sqrt(radicand));
  while (radicand % coefficient ** 2 !== 0) coefficient--;
  const squareFreePart = radicand / coefficient ** 2;
  if (squareFreePart === 1) return String(coefficient);
  return `${coefficient === 1 ? "" : coefficient}\\sqrt{${squareFreePart}}`;
}

export const NUMBER_FORMATS = new Map<string, NumberFormat>([
  ["decimal", formatDecimal],
  ["money", formatMoney],
  ["frac", (value) => value.toLatex()],
  ["paren", formatOperand],
  ["lead", formatLeadingTerm],
  ["term", formatFollowingTerm],
  ["root", formatSquareRoot],
]);
