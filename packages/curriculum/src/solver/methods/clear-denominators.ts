import { isInteger } from "../../fraction";
import { getRationalValue } from "../math/expand-expression";
import {
  createNumber,
  createProduct,
  createUnary,
  type Expression,
  isProduct,
  isQuotient,
  isSum,
  type Relation,
} from "../math/expression";
import { divideRationals, getCommonDenominator, ONE, type Rational } from "../math/rational";
import { hasVariable, listNodes, listSides, mapSides, removeGroup } from "../math/traversal";
import { writeSum } from "../math/write-terms";
import { createRelationStep, type Step } from "../working";

/** A summand as `scale × content`. A constant has no content. */
interface ScaledSummand {
  scale: Rational;
  content?: Expression;
}

function splitScale(node: Expression, scale: Rational): ScaledSummand {
  if (!hasVariable(node)) return { scale: scale.mul(getRationalValue(node)) };
  if (node.kind === "negate") return splitScale(node.operand, scale.neg());
  if (isQuotient(node))
    return splitScale(node.left, divideRationals(scale, getRationalValue(node.right)));
  if (isProduct(node) && !hasVariable(node.left)) {
    return splitScale(node.right, scale.mul(getRationalValue(node.left)));
  }
  if (node.kind === "group") return splitScale(node.operand, scale);
  return { scale, content: isSum(node) ? createUnary("group", node) : node };
}

function listSummands(node: Expression): ScaledSummand[] {
  if (!isSum(node)) return [splitScale(node, ONE)];
  return [
    ...listSummands(node.left),
    splitScale(node.right, node.kind === "add" ? ONE : ONE.neg()),
  ];
}

function multiplySide(side: Expression, multiplier: Rational): Expression {
  const summands = listSummands(side).map(({ scale, content }) => {
    const factor = createNumber(scale.mul(multiplier).abs());
    const isNegative = scale.lt(0);
    if (!content) return { isNegative, magnitude: factor };
    return {
      isNegative,
      magnitude: factor.value.equals(1) ? content : createProduct([factor, content]),
    };
  });
  return removeGroup(writeSum(summands));
}

/**
 * Multiplies both sides by the common denominator if an unknown is above a fraction bar, or in a
 * bracket that a fraction multiplies. Simpler fractions, as in `x + 1/3 = 5/6`, are kept.
 */
export function clearDenominators(relation: Relation): { steps: Step[]; cleared: Relation } {
  const sides = listSides(relation);
  const fractions = listNodes(...sides).filter((node) => node.kind === "fraction");
  const summands = sides.flatMap(listSummands);
  const multiplier = getCommonDenominator(summands.map(({ scale }) => scale));
  const scalesBracket = summands.some(
    ({ scale, content }) => content?.kind === "group" && !isInteger(scale),
  );
  const isUseful = fractions.some(hasVariable) || (fractions.length > 0 && scalesBracket);
  if (!isUseful || multiplier.equals(1)) return { steps: [], cleared: relation };

  const cleared = mapSides(relation, (side) => multiplySide(side, multiplier));
  const reason = {
    en: `Multiply both sides by $${multiplier.n}$ to clear the fractions`,
    zh: `去分母，两边同时乘 $${multiplier.n}$`,
  };
  return { steps: [createRelationStep(reason, cleared)], cleared };
}
