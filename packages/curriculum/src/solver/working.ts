import type { LocalizedText } from "@dogear/contract";
import type { Expression, Relation } from "./math/expression";
import type { Division } from "./problem";

/** What a step or an answer claims. It is checked in this form and only then formatted. */
export type Statement =
  /** Has the value of the problem's expression. */
  | { kind: "expression"; expression: Expression }
  /** Is proportional to the problem's ratio. */
  | { kind: "ratio"; terms: Expression[] }
  /** The problem's division, with every part known. */
  | { kind: "division"; division: Division }
  /** All of the relations follow from the problem, or its solutions are those of any of them. */
  | { kind: "all" | "any"; relations: Relation[] }
  /** A true relation between numbers, such as a discriminant or a check. */
  | { kind: "fact"; relation: Relation };

/** An answer that is said in words. */
export type Outcome =
  | "divisionByZero"
  | "noRealValue"
  | "noSolution"
  | "noRealSolution"
  | "everyValue"
  | "infinitelyMany";

export interface Step {
  reason: LocalizedText;
  statement: Statement;
}

export interface Working {
  steps: Step[];
  /** The answer followed by its alternative forms, or an outcome. */
  answer: Statement[] | Outcome;
}

export function createExpressionStep(reason: LocalizedText, expression: Expression): Step {
  return { reason, statement: { kind: "expression", expression } };
}

export function createRelationStep(reason: LocalizedText, ...relations: Relation[]): Step {
  return { reason, statement: { kind: "all", relations } };
}

export function createFactStep(reason: LocalizedText, left: Expression, right: Expression): Step {
  return { reason, statement: { kind: "fact", relation: { left, comparator: "=", right } } };
}

/** Returns a working whose answer is the statement of its last step. */
export function concludeSteps(steps: Step[]): Working {
  return { steps, answer: steps.slice(-1).map((step) => step.statement) };
}

export function prependSteps(steps: Step[], working: Working): Working {
  return { ...working, steps: [...steps, ...working.steps] };
}
