import FractionClass from "fraction.js";

export const Fraction = FractionClass;
/** The CommonJS typings of fraction.js export the class as a value only. */
export type Fraction = InstanceType<typeof FractionClass>;

export function isInteger(value: Fraction): boolean {
  return value.d === 1n;
}

/** Returns null if the decimal does not terminate within `maxPlaceCount` places. */
export function findDecimalPlaceCount(value: Fraction, maxPlaceCount: number): number | null {
  for (let placeCount = 0; placeCount <= maxPlaceCount; placeCount++) {
    if (10n ** BigInt(placeCount) % value.d === 0n) return placeCount;
  }
  return null;
}
