import type { LocalizedText } from "@dogear/contract";
import { simplifySquareRoot } from "../math/expand-expression";
import {
  createBinary,
  createEquation,
  createNumber,
  createVariable,
  type Expression,
  type Notation,
  type Relation,
} from "../math/expression";
import {
  collectTerms,
  createTerm,
  getCoefficient,
  hasSurd,
  type Polynomial,
  scaleTerms,
} from "../math/polynomial";
import { getCommonDenominator, type Rational } from "../math/rational";
import { writeTerms } from "../math/write-terms";
import type { Step } from "../working";

/** `a·unknown² + b·unknown + c = 0`. */
export interface Quadratic {
  polynomial: Polynomial;
  unknown: string;
  notation: Notation;
  a: Rational;
  b: Rational;
  c: Rational;
  discriminant: Rational;
}

export function createQuadratic(
  polynomial: Polynomial,
  unknown: string,
  notation: Notation,
): Quadratic {
  const [a, b, c] = [2, 1, 0].map((exponent) => getCoefficient(polynomial, unknown, exponent));
  return { polynomial, unknown, notation, a, b, c, discriminant: b.mul(b).sub(a.mul(c).mul(4)) };
}

export function createAlternativesStep(reason: LocalizedText, relations: Relation[]): Step {
  return { reason, statement: { kind: "any", relations } };
}

/** Writes an irrational root over one denominator. */
function writeRoot(root: Polynomial, notation: Notation): Expression {
  const denominator = getCommonDenominator(root.map((term) => term.coefficient));
  if (!hasSurd(root) || denominator.equals(1)) return writeTerms(root, notation);
  return createBinary(
    "fraction",
    writeTerms(scaleTerms(root, denominator)),
    createNumber(denominator),
  );
}

/** States both real roots in simplest form, the smaller first. */
export function createRootsStep(reason: LocalizedText, quadratic: Quadratic): Step {
  const { a, b, discriminant, unknown, notation } = quadratic;
  const midpoint = createTerm(b.neg().div(a.mul(2)));
  const scale = a.mul(2).abs().inverse();
  const roots = [scale.neg(), scale].map((signedScale) =>
    collectTerms([midpoint, ...scaleTerms([simplifySquareRoot(discriminant)], signedScale)]),
  );
  const variable = createVariable(unknown);
  return createAlternativesStep(
    reason,
    roots.map((root) => createEquation(variable, writeRoot(root, notation))),
  );
}
