import type { LocalizedText } from "@dogear/contract";
import { createNumber, type Expression, type Notation, type NumberNode } from "../math/expression";
import { detectNotation, listNodes, replaceNode } from "../math/traversal";
import {
  concludeSteps,
  createExpressionStep,
  prependSteps,
  type Step,
  type Working,
} from "../working";
import { foldLiterals, listConversions } from "./number-forms";
import { explainOperation } from "./operations";
import { findNextOperation } from "./order-of-operations";
import { findRemainderStep } from "./remainder";
import { listSurdSteps } from "./surds";

const AS_DECIMAL = { en: "Write it as a decimal", zh: "化成小数" };
const AS_MIXED_NUMBER = { en: "Write it as a mixed number", zh: "化成带分数" };

/** Decimals stay decimals and fractions stay fractions. Whole numbers divide into decimals. */
function chooseNotation(expression: Expression): Notation {
  const notation = detectNotation(expression);
  if (notation) return notation === "decimal" ? "decimal" : "fraction";
  const expectsFraction = listNodes(expression).some(
    (node) =>
      node.kind === "ratio" ||
      (node.kind === "power" && listNodes(node.right).some(({ kind }) => kind === "negate")),
  );
  return expectsFraction ? "fraction" : "decimal";
}

function joinReasons(rule: LocalizedText, action: LocalizedText): LocalizedText {
  return { en: `${rule.en}. ${action.en}`, zh: `${rule.zh}。${action.zh}` };
}

/** Adds the mixed number or the remainder that a primary student may be asked for. */
function presentResult(problem: Expression, result: NumberNode): Working {
  const exact = { kind: "expression", expression: result } as const;
  const remainderStep = findRemainderStep(problem);
  if (remainderStep) return { steps: [remainderStep], answer: [exact, remainderStep.statement] };

  const { value } = result;
  const decimal = createNumber(value, "decimal");
  if (chooseNotation(problem) === "decimal" && decimal.notation === "decimal") {
    return concludeSteps([createExpressionStep(AS_DECIMAL, decimal)]);
  }
  if (result.notation === "decimal" || value.abs().lt(1)) return { steps: [], answer: [exact] };
  const step = createExpressionStep(AS_MIXED_NUMBER, createNumber(value, "mixed"));
  const prefersMixed = detectNotation(problem) === "mixed";
  return { steps: [step], answer: prefersMixed ? [step.statement] : [exact, step.statement] };
}

/** Evaluates an expression without variables, one operation at a time. */
export function workArithmetic(problem: Expression): Working {
  const notation = chooseNotation(problem);
  const conversions = listConversions(problem, notation);
  const steps: Step[] = conversions.map(({ reason, result }) =>
    createExpressionStep(reason, result),
  );
  let expression = foldLiterals(conversions.at(-1)?.result ?? problem);

  for (let next = findNextOperation(expression); next; next = findNextOperation(expression)) {
    const { node, rule } = next;
    const before = expression;
    for (const [index, { reason, result }] of explainOperation(node, notation).entries()) {
      expression = foldLiterals(replaceNode(before, node, result));
      const fullReason = rule && index === 0 ? joinReasons(rule, reason) : reason;
      steps.push(createExpressionStep(fullReason, expression));
    }
  }
  if (expression.kind !== "number") return concludeSteps([...steps, ...listSurdSteps(expression)]);
  return prependSteps(steps, presentResult(problem, expression));
}
