import { getRationalValue, toPolynomial } from "../math/expand-expression";
import { createNumber, type Expression, isQuotient } from "../math/expression";
import { hasVariable, listNodes } from "../math/traversal";
import { createFactStep, type Outcome, type Working } from "../working";
import { foldLiterals } from "./number-forms";

const EVALUATE_OPERAND = { en: "Work out this part first", zh: "先算出这一部分" };

function explainOutcome(operand: Expression, answer: Outcome): Working {
  if (foldLiterals(operand).kind === "number") return { steps: [], answer };
  const value = createNumber(getRationalValue(operand));
  return { steps: [createFactStep(EVALUATE_OPERAND, operand, value)], answer };
}

/** Returns a working if `roots` divide by zero or take the square root of a negative number. */
export function findUndefinedValue(...roots: Expression[]): Working | undefined {
  const innermostFirst = listNodes(...roots).reverse();
  for (const node of innermostFirst) {
    if (isQuotient(node) && !hasVariable(node.right) && toPolynomial(node.right).length === 0) {
      return explainOutcome(node.right, "divisionByZero");
    }
    if (node.kind === "squareRoot" && getRationalValue(node.operand).lt(0)) {
      return explainOutcome(node.operand, "noRealValue");
    }
  }
  return undefined;
}
