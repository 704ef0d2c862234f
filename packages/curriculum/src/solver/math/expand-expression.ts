import { isInteger } from "../../fraction";
import { assertSupported } from "../unsupported-problem";
import type { BinaryNode, Expression, Relation } from "./expression";
import {
  collectTerms,
  createTerm,
  divideTerms,
  getDegree,
  hasSurd,
  MAX_DEGREE,
  multiplyTerms,
  negateTerms,
  type Polynomial,
  scaleTerms,
  subtractPolynomials,
  type Term,
} from "./polynomial";
import {
  extractSquareFactors,
  findExactRoot,
  ONE,
  raiseToPower,
  type Rational,
  toRational,
  ZERO,
} from "./rational";

function findRationalValue(polynomial: Polynomial): Rational | null {
  if (getDegree(polynomial) > 0 || hasSurd(polynomial)) return null;
  return polynomial.at(0)?.coefficient ?? ZERO;
}

export function getRationalValue(expression: Expression): Rational {
  const value = findRationalValue(toPolynomial(expression));
  assertSupported(value, "The expression is not a rational number.");
  return value;
}

export function simplifySquareRoot(value: Rational): Term {
  const exactRoot = findExactRoot(value, 2n);
  if (exactRoot) return createTerm(exactRoot);
  assertSupported(value.gt(0), "The radicand is negative.");
  const { coefficient, radicand } = extractSquareFactors(value.n * value.d);
  return { coefficient: toRational(coefficient, value.d), radicand, exponents: {} };
}

function expandPower({ left, right }: BinaryNode): Term[] {
  const base = toPolynomial(left);
  const exponent = getRationalValue(right);
  const baseValue = findRationalValue(base);
  if (baseValue) return [createTerm(raiseToPower(baseValue, exponent))];

  const isInRange = isInteger(exponent) && exponent.gte(1) && exponent.lte(MAX_DEGREE);
  assertSupported(isInRange, `The exponent is not an integer from 1 to ${MAX_DEGREE}.`);
  let power = base;
  for (let count = 1; count < exponent.n; count++) power = collectTerms(multiplyTerms(power, base));
  return power;
}

function expandQuotient({ left, right }: BinaryNode): Term[] {
  const divisor = toPolynomial(right);
  assertSupported(divisor.length === 1, "The divisor is not a single non-zero term.");
  return divideTerms(listTerms(left), divisor[0]);
}

function expandCubeRoot(radicand: Expression): Term[] {
  const root = findExactRoot(getRationalValue(radicand), 3n);
  assertSupported(root, "The cube root is irrational.");
  return [createTerm(root)];
}

/** Multiplies out `node`, keeping its terms in their written order and uncollected. */
export function listTerms(node: Expression): Term[] {
  switch (node.kind) {
    case "number":
      return [createTerm(node.value)];
    case "variable":
      return [createTerm(ONE, { [node.name]: 1 })];
    case "group":
    case "plus":
      return listTerms(node.operand);
    case "negate":
      return negateTerms(listTerms(node.operand));
    case "percent":
      return scaleTerms(listTerms(node.operand), toRational(1, 100));
    case "absolute":
      return [createTerm(getRationalValue(node.operand).abs())];
    case "squareRoot":
      return [simplifySquareRoot(getRationalValue(node.operand))];
    case "cubeRoot":
      return expandCubeRoot(node.operand);
    case "add":
      return [...listTerms(node.left), ...listTerms(node.right)];
    case "subtract":
      return [...listTerms(node.left), ...negateTerms(listTerms(node.right))];
    case "multiply":
    case "juxtapose":
      return multiplyTerms(listTerms(node.left), listTerms(node.right));
    case "divide":
    case "fraction":
    case "ratio":
      return expandQuotient(node);
    case "power":
      return expandPower(node);
  }
}

export function toPolynomial(expression: Expression): Polynomial {
  return collectTerms(listTerms(expression));
}

/** Returns the left side minus the right side. */
export function subtractSides({ left, right }: Relation): Polynomial {
  return subtractPolynomials(listTerms(left), listTerms(right));
}
