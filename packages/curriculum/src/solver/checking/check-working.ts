import { isInteger } from "../../fraction";
import { createBinary, createEquation, type Expression, isBlank } from "../math/expression";
import { listSides, listVariables } from "../math/traversal";
import type { Division, Problem } from "../problem";
import type { Outcome, Statement, Working } from "../working";
import {
  isRelationOutcomeCorrect,
  isRelationStatementCorrect,
  isSolvedForm,
} from "./check-relation";
import { isSystemOutcomeCorrect, isSystemStatementCorrect } from "./check-system";
import {
  createSamplePoints,
  evaluateExpression,
  isRelationTrue,
  UndefinedValueError,
} from "./evaluate";

const DIVISION_PARTS = ["dividend", "divisor", "quotient", "remainder"] as const;

function areExpressionsEquivalent(first: Expression, second: Expression): boolean {
  const variables = listVariables(first, second);
  const points = variables.length > 0 ? createSamplePoints(variables) : [{}];
  return points.every((point) => isRelationTrue(createEquation(first, second), point));
}

function areRatiosEquivalent(first: Expression[], second: Expression[]): boolean {
  if (first.length !== second.length) return false;
  const scales = first.map((term, index) => createBinary("divide", term, second[index]));
  return scales.every((scale) => areExpressionsEquivalent(scale, scales[0]));
}

/** Checks that `division` is true and has the parts that `given` states. */
function isDivisionCorrect(given: Partial<Division>, division: Division): boolean {
  const values = DIVISION_PARTS.map((part) => evaluateExpression(division[part]));
  const [dividend, divisor, quotient, remainder] = values;
  const keepsGivenParts = DIVISION_PARTS.every((part) => {
    const expected = given[part];
    return !expected || isBlank(expected) || areExpressionsEquivalent(expected, division[part]);
  });
  return (
    keepsGivenParts &&
    values.every((value) => isInteger(value) && value.gte(0)) &&
    remainder.lt(divisor) &&
    divisor.mul(quotient).add(remainder).equals(dividend)
  );
}

function isExpressionStatementCorrect(expression: Expression, statement: Statement): boolean {
  if (statement.kind === "division" && expression.kind === "divide") {
    const given = { dividend: expression.left, divisor: expression.right };
    return isDivisionCorrect(given, statement.division);
  }
  return (
    statement.kind === "expression" && areExpressionsEquivalent(expression, statement.expression)
  );
}

function isStatementCorrect(
  problem: Problem,
  statement: Statement,
  answer: Working["answer"],
): boolean {
  if (statement.kind === "fact") return isRelationTrue(statement.relation);
  switch (problem.kind) {
    case "expression":
      return isExpressionStatementCorrect(problem.expression, statement);
    case "ratio":
      return statement.kind === "ratio" && areRatiosEquivalent(problem.terms, statement.terms);
    case "division":
      return (
        statement.kind === "division" && isDivisionCorrect(problem.division, statement.division)
      );
    case "relation":
      return isRelationStatementCorrect(problem, statement, answer);
    case "system":
      return isSystemStatementCorrect(problem, statement);
  }
}

/** Returns why one of `expressions` has no value, or undefined if all have one. */
function findUndefinedOutcome(expressions: Expression[]): Outcome | undefined {
  const [point] = createSamplePoints(listVariables(...expressions));
  try {
    for (const expression of expressions) evaluateExpression(expression, point);
    return undefined;
  } catch (error) {
    if (error instanceof UndefinedValueError) return error.outcome;
    throw error;
  }
}

function isOutcomeCorrect(problem: Problem, outcome: Outcome): boolean {
  if (problem.kind === "expression") return findUndefinedOutcome([problem.expression]) === outcome;
  if (problem.kind === "system") return isSystemOutcomeCorrect(problem, outcome);
  if (problem.kind !== "relation") return false;
  const undefinedOutcome = findUndefinedOutcome(listSides(problem.relation));
  return undefinedOutcome
    ? undefinedOutcome === outcome
    : isRelationOutcomeCorrect(problem, outcome);
}

function isFinalForm(problem: Problem, form: Statement): boolean {
  if (problem.kind === "relation") return isSolvedForm(form, [problem.unknown]);
  return problem.kind === "system" ? isSolvedForm(form, problem.unknowns) : form.kind !== "fact";
}

/** Checks every step and the answer against the problem as it was read, by evaluation alone. */
export function isWorkingCorrect(problem: Problem, { steps, answer }: Working): boolean {
  const isCorrect = (statement: Statement) => isStatementCorrect(problem, statement, answer);
  if (!steps.every((step) => isCorrect(step.statement))) return false;
  if (typeof answer === "string") return isOutcomeCorrect(problem, answer);
  return answer.length > 0 && answer.every((form) => isFinalForm(problem, form) && isCorrect(form));
}
