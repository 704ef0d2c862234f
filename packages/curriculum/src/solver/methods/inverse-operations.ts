import { getRationalValue } from "../math/expand-expression";
import {
  type BinaryNode,
  createBinary,
  createEquation,
  createNumber,
  createUnary,
  type Expression,
  isProduct,
  isQuotient,
  type Notation,
  type Relation,
} from "../math/expression";
import {
  detectNotation,
  hasVariable,
  listChildren,
  listSides,
  mapChildren,
  mapSides,
  removeGroup,
} from "../math/traversal";
import { writeInteger } from "../math/write-terms";
import { assertSupported } from "../unsupported-problem";
import { concludeSteps, createRelationStep, type Working } from "../working";
import { moveUnknownLeft } from "./linear";
import type { Rewrite } from "./rewrite";

const REASONS = {
  knownParts: { en: "Work out the parts that are known", zh: "先算出已知的部分" },
  calculate: { en: "Work it out", zh: "算出结果" },
  addend: { en: "Undo the addition by subtracting", zh: "一个加数 = 和 − 另一个加数" },
  minuend: { en: "Undo the subtraction by adding", zh: "被减数 = 差 + 减数" },
  subtrahend: {
    en: "What was taken away is the start minus what is left",
    zh: "减数 = 被减数 − 差",
  },
  factor: { en: "Undo the multiplication by dividing", zh: "一个因数 = 积 ÷ 另一个因数" },
  dividend: { en: "Undo the division by multiplying", zh: "被除数 = 商 × 除数" },
  divisor: { en: "The divisor is the dividend divided by the quotient", zh: "除数 = 被除数 ÷ 商" },
  percent: { en: "Multiply by 100 to get the percentage", zh: "化成百分数，把这个数乘 100" },
  negate: { en: "Take the opposite of both sides", zh: "两边同时取相反数" },
};

function invertBinary(node: BinaryNode, value: Expression): Rewrite {
  const isLeftUnknown = hasVariable(node.left);
  const known = isLeftUnknown ? node.right : node.left;
  if (node.kind === "add")
    return { reason: REASONS.addend, result: createBinary("subtract", value, known) };
  if (isProduct(node))
    return { reason: REASONS.factor, result: createBinary("divide", value, known) };
  if (node.kind === "subtract") {
    return isLeftUnknown
      ? { reason: REASONS.minuend, result: createBinary("add", value, known) }
      : { reason: REASONS.subtrahend, result: createBinary("subtract", known, value) };
  }
  assertSupported(isQuotient(node), `The operation ${node.kind} has no unique inverse.`);
  return isLeftUnknown
    ? { reason: REASONS.dividend, result: createBinary("multiply", value, known) }
    : { reason: REASONS.divisor, result: createBinary("divide", known, value) };
}

/** Given that `node` equals `value`, returns what its unknown operand equals. */
function invertOperation(node: Expression, value: Expression): Rewrite {
  if ("left" in node) return invertBinary(node, value);
  if (node.kind === "negate")
    return { reason: REASONS.negate, result: createUnary("negate", value) };
  assertSupported(node.kind === "percent", `The operation ${node.kind} has no unique inverse.`);
  return { reason: REASONS.percent, result: createBinary("multiply", value, writeInteger(100)) };
}

function evaluateKnownParts(node: Expression, notation: Notation): Expression {
  if (!hasVariable(node)) return createNumber(getRationalValue(node), notation);
  return mapChildren(node, (child) => evaluateKnownParts(child, notation));
}

/** Solves an equation whose unknown occurs once by undoing each operation, as in primary school. */
export function workInverseOperations(relation: Relation): Working {
  const writtenNotation = detectNotation(...listSides(relation)) ?? "decimal";
  const notation = writtenNotation === "decimal" ? "decimal" : "fraction";
  const { step: swapStep, oriented } = moveUnknownLeft(relation);
  let equation = mapSides(oriented, (side) => evaluateKnownParts(removeGroup(side), notation));
  const steps = [swapStep, createRelationStep(REASONS.knownParts, equation)];

  while (equation.left.kind !== "variable") {
    const { reason, result } = invertOperation(equation.left, equation.right);
    const [operand] = listChildren(equation.left).filter(hasVariable).map(removeGroup);
    equation = createEquation(operand, evaluateKnownParts(result, notation));
    steps.push(
      createRelationStep(reason, createEquation(operand, result)),
      createRelationStep(REASONS.calculate, equation),
    );
  }
  return concludeSteps(steps);
}
