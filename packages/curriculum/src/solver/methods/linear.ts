import type { LocalizedText } from "@dogear/contract";
import { isInteger } from "../../fraction";
import { formatInline } from "../formatting/format-tex";
import { listTerms } from "../math/expand-expression";
import {
  type Comparator,
  createNumber,
  createVariable,
  type Notation,
  type Relation,
  reverseComparator,
} from "../math/expression";
import {
  collectTerms,
  getCoefficient,
  getTermDegree,
  negateTerms,
  type Term,
} from "../math/polynomial";
import { isZero, type Rational } from "../math/rational";
import { getAlgebraNotation, hasVariable, listSides } from "../math/traversal";
import { writeTerms } from "../math/write-terms";
import {
  concludeSteps,
  createRelationStep,
  type Outcome,
  prependSteps,
  type Step,
  type Working,
} from "../working";
import { clearDenominators } from "./clear-denominators";
import { COLLECT_LIKE_TERMS, expandRelation } from "./expansion";

const SWAP_SIDES = {
  en: "Swap the sides to put the unknown on the left",
  zh: "左右两边交换，把未知数写在左边",
};
const MOVE_TERMS = {
  en: "Move the unknowns to the left and the numbers to the right, changing the sign of each term that moves",
  zh: "移项，含未知数的项移到左边，常数项移到右边，移项要变号",
};

/** Swaps the sides if only the right one has the unknown. */
export function moveUnknownLeft(relation: Relation): { step: Step; oriented: Relation } {
  const { left, comparator, right } = relation;
  const swapped = { left: right, comparator: reverseComparator(comparator), right: left };
  const oriented = hasVariable(right) && !hasVariable(left) ? swapped : relation;
  return { step: createRelationStep(SWAP_SIDES, oriented), oriented };
}

/** Decides `0 comparator constant`. */
function decideOutcome(comparator: Comparator, constant: Rational): Outcome {
  const trueComparators = isZero(constant) ? "=≤≥" : constant.gt(0) ? "<≤" : ">≥";
  return trueComparators.includes(comparator) ? "everyValue" : "noSolution";
}

function explainDivision(
  coefficient: Rational,
  notation: Notation,
  isReversed: boolean,
): LocalizedText {
  const divisor = formatInline(createNumber(coefficient, notation));
  const reciprocal = formatInline(createNumber(coefficient.inverse()));
  const { en, zh } =
    notation === "decimal" || isInteger(coefficient)
      ? { en: `Divide both sides by ${divisor}`, zh: `系数化为 1，两边同时除以 ${divisor}` }
      : { en: `Multiply both sides by ${reciprocal}`, zh: `系数化为 1，两边同时乘 ${reciprocal}` };
  if (!isReversed) return { en, zh };
  return {
    en: `${en}. It is negative, so the inequality sign turns around`,
    zh: `${zh}，它是负数，不等号的方向改变`,
  };
}

/** Solves a relation whose sides are sums of terms. */
function isolateUnknown(relation: Relation, unknown: string, notation: Notation): Working {
  const isConstant = (term: Term) => getTermDegree(term) === 0;
  const [leftTerms, rightTerms] = listSides(relation).map(listTerms);
  const unknownTerms = [...leftTerms, ...negateTerms(rightTerms)].filter(
    (term) => !isConstant(term),
  );
  const constantTerms = [...rightTerms, ...negateTerms(leftTerms)].filter(isConstant);
  const writeRelation = (left: Term[], right: Term[]) => ({
    ...relation,
    left: writeTerms(left, notation),
    right: writeTerms(right, notation),
  });
  const [left, right] = [unknownTerms, constantTerms].map(collectTerms);
  const steps = [
    createRelationStep(MOVE_TERMS, writeRelation(unknownTerms, constantTerms)),
    createRelationStep(COLLECT_LIKE_TERMS, writeRelation(left, right)),
  ];

  const coefficient = getCoefficient(left, unknown, 1);
  const constant = getCoefficient(right, unknown, 0);
  if (isZero(coefficient)) return { steps, answer: decideOutcome(relation.comparator, constant) };
  const comparator = coefficient.lt(0)
    ? reverseComparator(relation.comparator)
    : relation.comparator;
  const reason = explainDivision(coefficient, notation, comparator !== relation.comparator);
  const value = createNumber(constant.div(coefficient), notation);
  const solution = { left: createVariable(unknown), comparator, right: value };
  return concludeSteps([...steps, createRelationStep(reason, solution)]);
}

/** Solves a linear equation or inequality. */
export function workLinear(
  relation: Relation,
  unknown: string,
  notation = getAlgebraNotation(...listSides(relation)),
): Working {
  const { step: swapStep, oriented } = moveUnknownLeft(relation);
  const { steps: clearingSteps, cleared } = clearDenominators(oriented);
  const { steps: expansionSteps, expanded } = expandRelation(cleared, notation);
  const steps = [swapStep, ...clearingSteps, ...expansionSteps];
  return prependSteps(steps, isolateUnknown(expanded, unknown, notation));
}
