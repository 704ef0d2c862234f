import type { Relation } from "../math/expression";
import { isZero, ONE, type Rational, ZERO } from "../math/rational";
import type { ProblemOf } from "../problem";
import { assertSupported } from "../unsupported-problem";
import type { Outcome, Statement } from "../working";
import { createSamplePoints, evaluateResidual } from "./evaluate";

/** The a, b and c of `ax + by + c = 0`. */
type Coefficients = Rational[];

function getDotProduct(first: Coefficients, second: Coefficients): Rational {
  return first.reduce((sum, value, index) => sum.add(value.mul(second[index])), ZERO);
}

function getCrossProduct(first: Coefficients, second: Coefficients): Coefficients {
  const getMinor = (i: number, j: number) => first[i].mul(second[j]).sub(first[j].mul(second[i]));
  return [getMinor(1, 2), getMinor(2, 0), getMinor(0, 1)];
}

/** Measures the coefficients by evaluation, and verifies that the equation is linear. */
function sampleCoefficients(equation: Relation, unknowns: string[]): Coefficients {
  const [x, y] = unknowns;
  const constant = evaluateResidual(equation, { [x]: ZERO, [y]: ZERO });
  const coefficients = [
    evaluateResidual(equation, { [x]: ONE, [y]: ZERO }).sub(constant),
    evaluateResidual(equation, { [x]: ZERO, [y]: ONE }).sub(constant),
    constant,
  ];
  const isLinear = createSamplePoints(unknowns).every((point) =>
    getDotProduct(coefficients, [point[x], point[y], ONE]).equals(
      evaluateResidual(equation, point),
    ),
  );
  assertSupported(
    isLinear && equation.comparator === "=",
    "The relation is not a linear equation.",
  );
  return coefficients;
}

/** An equation follows from the system if it is a linear combination of the two equations. */
export function isSystemStatementCorrect(
  { relations, unknowns }: ProblemOf<"system">,
  statement: Statement,
): boolean {
  if (statement.kind !== "all") return false;
  const [first, second] = relations.map((relation) => sampleCoefficients(relation, unknowns));
  const normal = getCrossProduct(first, second);
  return statement.relations.every((relation) => {
    const derived = sampleCoefficients(relation, unknowns);
    if (normal.every(isZero)) return getCrossProduct(first, derived).every(isZero);
    return isZero(getDotProduct(normal, derived));
  });
}

export function isSystemOutcomeCorrect(
  { relations, unknowns }: ProblemOf<"system">,
  outcome: Outcome,
): boolean {
  const [first, second] = relations.map((relation) => sampleCoefficients(relation, unknowns));
  const normal = getCrossProduct(first, second);
  const determinant = normal[2];
  return (
    isZero(determinant) && outcome === (normal.every(isZero) ? "infinitelyMany" : "noSolution")
  );
}
