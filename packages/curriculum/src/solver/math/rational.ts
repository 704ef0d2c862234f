import { findDecimalPlaceCount, Fraction, isInteger } from "../../fraction";
import { assertSupported } from "../unsupported-problem";

/** Named apart from `Fraction`, because here a fraction is a way to write a number. */
export type Rational = Fraction;

export const ZERO: Rational = new Fraction(0);
export const ONE: Rational = new Fraction(1);

/** Bounds every numerator and denominator, and with them the time that a problem can take. */
const MAX_MAGNITUDE = 10n ** 30n;
const MAX_EXPONENT = 100;
/** Powers of 0, 1 and -1 do not grow, and `(-1)^2025` is a common exercise. */
const MAX_UNIT_EXPONENT = 9999;
const MAX_ROOT_INDEX = 6n;
const MAX_RADICAND = 10n ** 9n;
export const MAX_DECIMAL_PLACES = 15;

export function toRational(numerator: bigint | number, denominator: bigint | number = 1): Rational {
  return new Fraction(numerator, denominator);
}

export function parseDecimal(digits: string): Rational {
  return new Fraction(digits);
}

export const isZero = (value: Rational): boolean => value.n === 0n;

export function limitMagnitude(value: Rational): Rational {
  assertSupported(value.n < MAX_MAGNITUDE && value.d < MAX_MAGNITUDE, "A value is too large.");
  return value;
}

export function divideRationals(dividend: Rational, divisor: Rational): Rational {
  assertSupported(!isZero(divisor), "The divisor is zero.");
  return dividend.div(divisor);
}

/** Returns Infinity if the decimal does not terminate within MAX_DECIMAL_PLACES. */
export function countDecimalPlaces(value: Rational): number {
  return findDecimalPlaceCount(value, MAX_DECIMAL_PLACES) ?? Infinity;
}

export function getCommonDenominator(values: Rational[]): Rational {
  return values.reduce((multiple, value) => multiple.lcm(value.d), ONE);
}

/** Returns the positive number that divides `values` into coprime integers. */
export function getCommonFactor(values: Rational[]): Rational {
  return values.reduce((factor, value) => factor.gcd(value), ZERO);
}

/** Returns the floor of the root, by Newton's method. */
export function getIntegerRoot(radicand: bigint, index: bigint): bigint {
  if (radicand < 2n) return radicand;
  let root = 1n << (BigInt(radicand.toString(2).length) / index + 1n);
  for (;;) {
    const nextRoot = ((index - 1n) * root + radicand / root ** (index - 1n)) / index;
    if (nextRoot >= root) return root;
    root = nextRoot;
  }
}

/** Returns null if the root is irrational or not real. */
export function findExactRoot(radicand: Rational, index: bigint): Rational | null {
  const numerator = radicand.s * getIntegerRoot(radicand.n, index);
  const root = toRational(numerator, getIntegerRoot(radicand.d, index));
  return root.pow(index).equals(radicand) ? root : null;
}

export function assertPowerSupported(base: Rational, exponent: Rational): void {
  const isUnit = isInteger(base) && base.n <= 1n;
  const maxExponent = isUnit ? MAX_UNIT_EXPONENT : MAX_EXPONENT;
  assertSupported(exponent.abs().lte(maxExponent), `The exponent exceeds ${maxExponent}.`);
  assertSupported(exponent.d <= MAX_ROOT_INDEX, `The root index exceeds ${MAX_ROOT_INDEX}.`);
  assertSupported(!isZero(base) || exponent.gt(0), "Zero has a non-positive exponent.");
  assertSupported(base.gte(0) || isInteger(exponent), "A negative base has a fractional exponent.");
}

export function raiseToPower(base: Rational, exponent: Rational): Rational {
  assertPowerSupported(base, exponent);
  const root = isInteger(exponent) ? base : findExactRoot(base, exponent.d);
  assertSupported(root, "The power is irrational.");
  return limitMagnitude(root.pow(exponent.s * exponent.n));
}

/** Writes √radicand as coefficient × √radicand with a square-free radicand. */
export function extractSquareFactors(radicand: bigint): { coefficient: bigint; radicand: bigint } {
  assertSupported(radicand <= MAX_RADICAND, `The radicand exceeds ${MAX_RADICAND}.`);
  let coefficient = 1;
  let remaining = Number(radicand);
  for (let factor = 2; factor * factor <= remaining; factor++) {
    while (remaining % (factor * factor) === 0) {
      remaining /= factor * factor;
      coefficient *= factor;
    }
  }
  return { coefficient: BigInt(coefficient), radicand: BigInt(remaining) };
}
