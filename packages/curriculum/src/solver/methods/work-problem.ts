import { subtractSides } from "../math/expand-expression";
import { BLANK, type Relation } from "../math/expression";
import { getDegree, hasSurd } from "../math/polynomial";
import {
  hasVariable,
  listDivisors,
  listNodes,
  listSides,
  listVariableUses,
} from "../math/traversal";
import type { Problem, ProblemOf } from "../problem";
import { assertSupported } from "../unsupported-problem";
import { concludeSteps, type Working } from "../working";
import { workArithmetic } from "./arithmetic";
import { finishEquation } from "./equation-answer";
import { listExpansionSteps } from "./expansion";
import { workFactoring } from "./factoring";
import { workInverseOperations } from "./inverse-operations";
import { workLinear } from "./linear";
import { workQuadratic } from "./quadratic";
import { isProportion, workProportion, workRatio } from "./ratio";
import { workDivision } from "./remainder";
import { workSystem } from "./system";
import { findUndefinedValue } from "./undefined-values";

function workExpression({ task, expression }: ProblemOf<"expression">): Working {
  if (task === "factor") return workFactoring(expression);
  return hasVariable(expression)
    ? concludeSteps(listExpansionSteps(expression))
    : workArithmetic(expression);
}

/** Moving a subtracted unknown, as in `20 - x = 9`, needs negative numbers, a later topic. */
function subtractsUnknownFromNumber(relation: Relation): boolean {
  return listNodes(...listSides(relation)).some(
    (node) => node.kind === "subtract" && hasVariable(node.right),
  );
}

function workRelation(problem: ProblemOf<"relation">): Working {
  const { relation, unknown } = problem;
  const sides = listSides(relation);
  const canInvert = relation.comparator === "=" && listVariableUses(...sides).length === 1;
  if (unknown !== BLANK && isProportion(relation)) return workProportion(relation, unknown);
  if (listDivisors(...sides).some(hasVariable)) {
    assertSupported(canInvert, "The unknown is in a divisor.");
    return workInverseOperations(relation);
  }

  const polynomial = subtractSides(relation);
  const degree = getDegree(polynomial);
  assertSupported(degree <= 2 && !hasSurd(polynomial), "The equation is not linear or quadratic.");
  if (degree === 2) return workQuadratic(problem);
  const prefersInverse = unknown === BLANK || subtractsUnknownFromNumber(relation);
  if (degree === 1 && canInvert && prefersInverse) return workInverseOperations(relation);
  return workLinear(relation, unknown);
}

/** Chooses the method that a teacher would use. The result is not yet checked. */
export function workProblem(problem: Problem): Working {
  switch (problem.kind) {
    case "expression":
      return findUndefinedValue(problem.expression) ?? workExpression(problem);
    case "ratio":
      return workRatio(problem.terms);
    case "division":
      return workDivision(problem.division);
    case "relation":
      return (
        findUndefinedValue(...listSides(problem.relation)) ??
        finishEquation(problem, workRelation(problem))
      );
    case "system":
      return workSystem(problem);
  }
}
