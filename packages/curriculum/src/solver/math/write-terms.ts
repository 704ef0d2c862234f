import { isInteger } from "../../fraction";
import {
  createBinary,
  createNumber,
  createProduct,
  createUnary,
  createVariable,
  type Expression,
  type Notation,
} from "./expression";
import { listTermVariables, type Term } from "./polynomial";
import { isZero, toRational, ZERO } from "./rational";

export interface Summand {
  isNegative: boolean;
  magnitude: Expression;
}

export function writeInteger(value: bigint | number): Expression {
  return createNumber(toRational(value));
}

/** Writes the root and the variables of `term`. */
export function writeSymbols(term: Term): Expression[] {
  const powers = listTermVariables([term]).map((name) =>
    term.exponents[name] === 1
      ? createVariable(name)
      : createBinary("power", createVariable(name), writeInteger(term.exponents[name])),
  );
  if (term.radicand === 1n) return powers;
  return [createUnary("squareRoot", writeInteger(term.radicand)), ...powers];
}

function writeMagnitude(term: Term, notation: Notation): Expression {
  const magnitude = term.coefficient.abs();
  if (term.radicand !== 1n && !isInteger(magnitude)) {
    const numerator = writeMagnitude({ ...term, coefficient: toRational(magnitude.n) }, notation);
    return createBinary("fraction", numerator, writeInteger(magnitude.d));
  }
  const symbols = writeSymbols(term);
  const omitsCoefficient = magnitude.equals(1) && symbols.length > 0;
  return createProduct(
    omitsCoefficient ? symbols : [createNumber(magnitude, notation), ...symbols],
  );
}

export function writeSum(summands: Summand[]): Expression {
  if (summands.length === 0) return createNumber(ZERO);
  const [first, ...others] = summands;
  return others.reduce(
    (sum, { isNegative, magnitude }) =>
      createBinary(isNegative ? "subtract" : "add", sum, magnitude),
    first.isNegative ? createUnary("negate", first.magnitude) : first.magnitude,
  );
}

/** Writes the non-zero `terms` as a sum, in their order. */
export function writeTerms(terms: Term[], notation: Notation = "fraction"): Expression {
  return writeSum(
    terms
      .filter((term) => !isZero(term.coefficient))
      .map((term) => ({
        isNegative: term.coefficient.lt(0),
        magnitude: writeMagnitude(term, notation),
      })),
  );
}
