import { assertSupported } from "../unsupported-problem";
import { isZero, limitMagnitude, ONE, type Rational, toRational, ZERO } from "./rational";

/** `coefficient × √radicand × variables`. The radicand is square-free, and 1 in a rational term. */
export interface Term {
  coefficient: Rational;
  radicand: bigint;
  /** The positive exponent of each variable. */
  exponents: Record<string, number>;
}

/** A sum of terms. The empty list is zero. */
export type Polynomial = Term[];

const MAX_TERM_COUNT = 32;
export const MAX_DEGREE = 40;

export function createTerm(coefficient: Rational, exponents: Term["exponents"] = {}): Term {
  return { coefficient, radicand: 1n, exponents };
}

export function getExponent(term: Term, variable: string): number {
  return term.exponents[variable] ?? 0;
}

export function listTermVariables(terms: Term[]): string[] {
  return [...new Set(terms.flatMap((term) => Object.keys(term.exponents)))].sort();
}

/** Combines, for each variable, its exponents in `terms`. */
export function combineExponents(
  terms: Term[],
  combine: (...exponents: number[]) => number,
): Term["exponents"] {
  const entries = listTermVariables(terms).map(
    (variable) => [variable, combine(...terms.map((term) => getExponent(term, variable)))] as const,
  );
  return Object.fromEntries(entries.filter(([, exponent]) => exponent !== 0));
}

export function getTermDegree(term: Term): number {
  return Object.values(term.exponents).reduce((sum, exponent) => sum + exponent, 0);
}

export function getDegree(polynomial: Polynomial): number {
  return Math.max(0, ...polynomial.map(getTermDegree));
}

export function hasSurd(polynomial: Polynomial): boolean {
  return polynomial.some((term) => term.radicand !== 1n);
}

/** Returns the coefficient of `variable^exponent` in a collected polynomial without mixed terms. */
export function getCoefficient(
  polynomial: Polynomial,
  variable: string,
  exponent: number,
): Rational {
  const isMatch = (term: Term) =>
    getExponent(term, variable) === exponent && getTermDegree(term) === exponent;
  return polynomial.find(isMatch)?.coefficient ?? ZERO;
}

/** Orders by descending degree, then alphabetically. Like terms compare equal. */
function compareTerms(first: Term, second: Term): number {
  const differences = [
    getTermDegree(second) - getTermDegree(first),
    ...listTermVariables([first, second]).map(
      (variable) => getExponent(second, variable) - getExponent(first, variable),
    ),
    Number(first.radicand - second.radicand),
  ];
  return differences.find((difference) => difference !== 0) ?? 0;
}

/** Returns the sets of like terms, in standard order. */
export function groupLikeTerms(terms: Term[]): Term[][] {
  const groups: Term[][] = [];
  for (const term of [...terms].sort(compareTerms)) {
    const lastGroup = groups.at(-1);
    if (lastGroup && compareTerms(lastGroup[0], term) === 0) lastGroup.push(term);
    else groups.push([term]);
  }
  return groups;
}

export function collectTerms(terms: Term[]): Polynomial {
  return groupLikeTerms(terms)
    .map((group) => ({
      ...group[0],
      coefficient: group.reduce((sum, term) => sum.add(term.coefficient), ZERO),
    }))
    .filter((term) => !isZero(term.coefficient));
}

export function scaleTerms(terms: Term[], factor: Rational): Term[] {
  return terms.map((term) => ({ ...term, coefficient: term.coefficient.mul(factor) }));
}

export function negateTerms(terms: Term[]): Term[] {
  return scaleTerms(terms, ONE.neg());
}

export function subtractPolynomials(minuend: Term[], subtrahend: Term[]): Polynomial {
  return collectTerms([...minuend, ...negateTerms(subtrahend)]);
}

export function arePolynomialsEqual(first: Term[], second: Term[]): boolean {
  return subtractPolynomials(first, second).length === 0;
}

function multiplyTermPair(first: Term, second: Term): Term {
  const sharedFactor = toRational(first.radicand).gcd(second.radicand).n;
  const product = {
    coefficient: limitMagnitude(first.coefficient.mul(second.coefficient).mul(sharedFactor)),
    radicand: (first.radicand * second.radicand) / sharedFactor ** 2n,
    exponents: combineExponents([first, second], (left, right) => left + right),
  };
  assertSupported(getTermDegree(product) <= MAX_DEGREE, `The degree exceeds ${MAX_DEGREE}.`);
  return product;
}

/** Multiplies every term by every term, without collecting. */
export function multiplyTerms(first: Term[], second: Term[]): Term[] {
  const termCount = first.length * second.length;
  assertSupported(termCount <= MAX_TERM_COUNT, `A product has over ${MAX_TERM_COUNT} terms.`);
  return first.flatMap((left) => second.map((right) => multiplyTermPair(left, right)));
}

export function divideTerms(dividend: Term[], divisor: Term): Term[] {
  const reciprocal = {
    coefficient: divisor.coefficient.mul(divisor.radicand).inverse(),
    radicand: divisor.radicand,
    exponents: combineExponents([divisor], (exponent) => -exponent),
  };
  const quotient = multiplyTerms(dividend, [reciprocal]);
  const exponents = quotient.flatMap((term) => Object.values(term.exponents));
  assertSupported(Math.min(...exponents) > 0, "The quotient is not a polynomial.");
  return quotient;
}
