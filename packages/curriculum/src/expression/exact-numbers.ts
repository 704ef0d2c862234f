import { findDecimalPlaceCount, Fraction, isInteger } from "../fraction";

/** Values of a family's names for one question. */
export type Scope = Readonly<Record<string, Fraction>>;

/** A value that has no exact or printable form for the given numbers, such as `1 / 0`. */
export class UndefinedValueError extends Error {}

const MAX_DECIMAL_PLACES = 6;
const MAX_EXPONENT = 64;

/** Returns null where `compute` throws `UndefinedValueError`. */
export function computeIfDefined<Result>(compute: () => Result): Result | null {
  try {
    return compute();
  } catch (error) {
    if (error instanceof UndefinedValueError) return null;
    throw error;
  }
}

export function requireNonZero(divisor: Fraction): Fraction {
  if (divisor.n === 0n) throw new UndefinedValueError("division by zero");
  return divisor;
}

export function countDecimalPlaces(value: Fraction): number {
  const placeCount = findDecimalPlaceCount(value, MAX_DECIMAL_PLACES);
  if (placeCount !== null) return placeCount;
  throw new UndefinedValueError(
    `${value.toFraction()} has more than ${MAX_DECIMAL_PLACES} decimal places`,
  );
}

export function raiseToPower(base: Fraction, exponent: Fraction): Fraction {
  if (!isInteger(exponent) || exponent.abs().gt(MAX_EXPONENT)) {
    throw new UndefinedValueError(
      `exponent ${exponent.toFraction()} is not an integer within ±${MAX_EXPONENT}`,
    );
  }
  return (exponent.gt(0) ? base : requireNonZero(base)).pow(exponent);
}

export function takeSquareRoot(value: Fraction): Fraction {
  const estimateRoot = (integer: bigint) => BigInt(Math.round(Math.sqrt(Number(integer))));
  const root = new Fraction(estimateRoot(value.n), estimateRoot(value.d));
  if (!root.mul(root).equals(value)) {
    throw new UndefinedValueError(`${value.toFraction()} has no rational square root`);
  }
  return root;
}
