import type { BinaryOperator, Expression, Relation, UnaryOperator } from "../math/expression";
import {
  assertPowerSupported,
  divideRationals,
  getIntegerRoot,
  type Rational,
  toRational,
} from "../math/rational";
import { assertSupported, UnsupportedProblemError } from "../unsupported-problem";

/** The value of each variable. */
export type Point = Record<string, Rational>;

/** Values are exact up to this denominator. Irrational roots and their products are rounded to it. */
const MAX_DENOMINATOR = 10n ** 80n;
const TOLERANCE = toRational(1n, 10n ** 40n);
const MAX_POWER_DIGITS = 2000;

export class UndefinedValueError extends UnsupportedProblemError {
  constructor(readonly outcome: "divisionByZero" | "noRealValue") {
    super(`The expression is undefined: ${outcome}.`);
  }
}

function evaluateRoot(radicand: Rational, index: bigint): Rational {
  if (index === 1n) return radicand;
  if (radicand.lt(0) && index % 2n === 0n) throw new UndefinedValueError("noRealValue");
  const scaledRadicand = radicand.n * radicand.d ** (index - 1n) * MAX_DENOMINATOR ** index;
  return toRational(
    radicand.s * getIntegerRoot(scaledRadicand, index),
    radicand.d * MAX_DENOMINATOR,
  );
}

function evaluatePower(base: Rational, exponent: Rational): Rational {
  assertPowerSupported(base, exponent);
  const root = evaluateRoot(base, exponent.d);
  const digitCount = (String(root.n * root.d).length - 1) * Number(exponent.n);
  assertSupported(digitCount <= MAX_POWER_DIGITS, `A power has over ${MAX_POWER_DIGITS} digits.`);
  return root.pow(exponent.s * exponent.n);
}

function evaluateQuotient(dividend: Rational, divisor: Rational): Rational {
  if (getSign(divisor) === 0) throw new UndefinedValueError("divisionByZero");
  return divideRationals(dividend, divisor);
}

const UNARY_OPERATIONS: Record<UnaryOperator, (operand: Rational) => Rational> = {
  group: (operand) => operand,
  plus: (operand) => operand,
  negate: (operand) => operand.neg(),
  percent: (operand) => operand.div(100),
  absolute: (operand) => operand.abs(),
  squareRoot: (operand) => evaluateRoot(operand, 2n),
  cubeRoot: (operand) => evaluateRoot(operand, 3n),
};

const BINARY_OPERATIONS: Record<BinaryOperator, (left: Rational, right: Rational) => Rational> = {
  add: (left, right) => left.add(right),
  subtract: (left, right) => left.sub(right),
  multiply: (left, right) => left.mul(right),
  juxtapose: (left, right) => left.mul(right),
  divide: evaluateQuotient,
  fraction: evaluateQuotient,
  ratio: evaluateQuotient,
  power: evaluatePower,
};

/** Evaluates `node` directly. It shares no algebra with the methods whose steps it checks. */
export function evaluateExpression(node: Expression, point: Point = {}): Rational {
  if (node.kind === "number") return node.value;
  if (node.kind === "variable") {
    assertSupported(node.name in point, `The variable ${node.name} has no value.`);
    return point[node.name];
  }
  if ("operand" in node)
    return UNARY_OPERATIONS[node.kind](evaluateExpression(node.operand, point));
  const [left, right] = [node.left, node.right].map((side) => evaluateExpression(side, point));
  const value = BINARY_OPERATIONS[node.kind](left, right);
  if (value.d <= MAX_DENOMINATOR) return value;
  return toRational((value.s * value.n * MAX_DENOMINATOR) / value.d, MAX_DENOMINATOR);
}

/** Returns the left side minus the right side. */
export function evaluateResidual({ left, right }: Relation, point: Point = {}): Rational {
  return evaluateExpression(left, point).sub(evaluateExpression(right, point));
}

export function getSign(value: Rational): number {
  return value.abs().lt(TOLERANCE) ? 0 : Number(value.s);
}

export function areValuesEqual(first: Rational, second: Rational): boolean {
  return getSign(first.sub(second)) === 0;
}

export function isRelationTrue(relation: Relation, point: Point = {}): boolean {
  const sign = getSign(evaluateResidual(relation, point));
  const results = { "=": sign === 0, "<": sign < 0, ">": sign > 0, "≤": sign <= 0, "≥": sign >= 0 };
  return results[relation.comparator];
}

/** Returns four points whose coordinates are unrelated fractions that no exercise uses. */
export function createSamplePoints(variables: string[]): Point[] {
  return [1009, -2003, 3001, -4007].map((seed) =>
    Object.fromEntries(
      variables.map((name, index) => [name, toRational(seed + 37 * index ** 2, 211 + 12 * index)]),
    ),
  );
}
