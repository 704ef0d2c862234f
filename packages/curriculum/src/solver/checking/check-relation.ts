import { type Relation, reverseComparator } from "../math/expression";
import { ONE, toRational } from "../math/rational";
import { hasVariable, listDivisors, listSides, listVariables } from "../math/traversal";
import type { ProblemOf } from "../problem";
import type { Outcome, Statement, Working } from "../working";
import {
  areValuesEqual,
  createSamplePoints,
  evaluateExpression,
  evaluateResidual,
  getSign,
  isRelationTrue,
} from "./evaluate";

type RelationProblem = ProblemOf<"relation">;

/** Checks that `statement` has each of `unknowns` alone on the left and numbers on the right. */
export function isSolvedForm(statement: Statement, unknowns: string[]): boolean {
  if (!("relations" in statement)) return false;
  const { relations } = statement;
  return (
    relations.every(({ left, right }) => left.kind === "variable" && !hasVariable(right)) &&
    listVariables(...listSides(...relations)).join() === unknowns.join()
  );
}

/**
 * Two polynomial relations have the same solutions if their residuals differ by a constant factor,
 * whose sign decides the comparator. For alternatives, the product of their residuals is compared,
 * which also proves that no root is missing.
 */
function hasSameSolutions(
  { relation, unknown }: RelationProblem,
  alternatives: Relation[],
): boolean {
  const samples = createSamplePoints([unknown]).map((point) => ({
    expected: evaluateResidual(relation, point),
    actual: alternatives.reduce((product, item) => product.mul(evaluateResidual(item, point)), ONE),
  }));
  const reference = samples.find(({ expected }) => getSign(expected) !== 0);
  const factor = reference ? reference.actual.div(reference.expected) : ONE;
  const comparator = factor.lt(0) ? reverseComparator(relation.comparator) : relation.comparator;
  return (
    getSign(factor) !== 0 &&
    alternatives.every((alternative) => alternative.comparator === comparator) &&
    samples.every(({ expected, actual }) => areValuesEqual(expected.mul(factor), actual))
  );
}

/** With the unknown in a divisor, residuals are not proportional, so the root is substituted. */
function holdsOnlyAtRoot(relation: Relation, unknown: string, answer: Working["answer"]): boolean {
  const solution = typeof answer === "string" ? undefined : answer.at(0);
  if (solution?.kind !== "all") return false;
  const root = { [unknown]: evaluateExpression(solution.relations[0].right) };
  const holdsElsewhere = createSamplePoints([unknown]).some((point) =>
    isRelationTrue(relation, point),
  );
  return isRelationTrue(relation, root) && !holdsElsewhere;
}

export function isRelationStatementCorrect(
  problem: RelationProblem,
  statement: Statement,
  answer: Working["answer"],
): boolean {
  if (statement.kind === "any") return hasSameSolutions(problem, statement.relations);
  if (statement.kind !== "all") return false;
  const { relation, unknown } = problem;
  if (listDivisors(...listSides(relation)).some(hasVariable)) {
    return [relation, ...statement.relations].every((item) =>
      holdsOnlyAtRoot(item, unknown, answer),
    );
  }
  return statement.relations.every((item) => hasSameSolutions(problem, [item]));
}

export function isRelationOutcomeCorrect(
  { relation, unknown }: RelationProblem,
  outcome: Outcome,
): boolean {
  const [below, c, above] = [-1, 0, 1].map((value) =>
    evaluateResidual(relation, { [unknown]: toRational(value) }),
  );
  const a = above.add(below).div(2).sub(c);
  const b = above.sub(below).div(2);
  const points = createSamplePoints([unknown]);
  const isAtMostQuadratic = points.every((point) => {
    const x = point[unknown];
    return areValuesEqual(a.mul(x).add(b).mul(x).add(c), evaluateResidual(relation, point));
  });
  if (!isAtMostQuadratic) return false;
  if (getSign(a) === 0 && getSign(b) === 0) {
    return outcome === (isRelationTrue(relation, points[0]) ? "everyValue" : "noSolution");
  }
  return (
    outcome === "noRealSolution" && relation.comparator === "=" && b.mul(b).lt(a.mul(c).mul(4))
  );
}
