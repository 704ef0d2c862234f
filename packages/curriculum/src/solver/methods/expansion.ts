import type { LocalizedText } from "@dogear/contract";
import { listTerms, toPolynomial } from "../math/expand-expression";
import {
  createProduct,
  createUnary,
  type Expression,
  isProduct,
  isSum,
  type Notation,
  type Relation,
} from "../math/expression";
import {
  collectTerms,
  createTerm,
  groupLikeTerms,
  multiplyTerms,
  type Term,
} from "../math/polynomial";
import {
  getAlgebraNotation,
  listChildren,
  listFactors,
  listNodes,
  listSides,
  mapChildren,
  mapSides,
  removeGroup,
} from "../math/traversal";
import { type Summand, writeSum, writeSymbols, writeTerms } from "../math/write-terms";
import { createExpressionStep, createRelationStep, type Step } from "../working";

type Transform = (node: Expression, notation: Notation) => Expression;

export const COLLECT_LIKE_TERMS = { en: "Collect like terms", zh: "合并同类项" };

const REASONS = {
  innerBrackets: { en: "Multiply out the inner brackets first", zh: "先去里层的括号" },
  collectInside: { en: "Collect like terms inside the brackets", zh: "合并括号里的同类项" },
  square: {
    en: "Square the bracket, using $(a \\pm b)^2 = a^2 \\pm 2ab + b^2$",
    zh: "用完全平方公式 $(a \\pm b)^2 = a^2 \\pm 2ab + b^2$ 展开",
  },
  power: {
    en: "Expand the power by multiplying the bracket by itself",
    zh: "按乘方的意义把括号连乘展开",
  },
  product: {
    en: "Multiply each term of one bracket by each term of the other",
    zh: "用一个括号里的每一项去乘另一个括号里的每一项",
  },
  distribute: {
    en: "Remove the brackets, applying the factor or sign outside to every term inside",
    zh: "去括号，括号外的因数和符号要作用于括号里的每一项",
  },
  splitFraction: {
    en: "Divide each term of the numerator by the denominator",
    zh: "用分子的每一项除以分母",
  },
  simplifyTerms: {
    en: "Work out the products and powers in each term",
    zh: "算出每一项中的乘除和乘方",
  },
  groupLikeTerms: {
    en: "Put like terms together and add their coefficients",
    zh: "把同类项放在一起，系数相加",
  },
};

function isBracketedSum(node: Expression): boolean {
  return isSum(removeGroup(node));
}

/** Lists the operations that apply to a whole sum, such as the product in `2(x + 1)`. */
function listOperationsOnSums(...roots: Expression[]): Expression[] {
  return listNodes(...roots).filter((node) => {
    if (node.kind === "group") return false;
    if (!isSum(node)) return listChildren(node).some(isBracketedSum);
    return isBracketedSum(node.right) || (node.left.kind === "group" && isBracketedSum(node.left));
  });
}

function writeGroup(terms: Term[], notation: Notation): Expression {
  return createUnary("group", writeTerms(terms, notation));
}

const expandInnerBrackets: Transform = (node, notation) => {
  if (node.kind !== "group")
    return mapChildren(node, (child) => expandInnerBrackets(child, notation));
  return listOperationsOnSums(node).length > 0 ? writeGroup(listTerms(node), notation) : node;
};

const collectInsideBrackets: Transform = (node, notation) => {
  if (node.kind !== "group")
    return mapChildren(node, (child) => collectInsideBrackets(child, notation));
  const terms = listTerms(node);
  const collected = collectTerms(terms);
  return collected.length < terms.length ? writeGroup(collected, notation) : node;
};

const expandPowers: Transform = (node, notation) => {
  if (node.kind === "power" && isBracketedSum(node.left))
    return writeGroup(toPolynomial(node), notation);
  return mapChildren(node, (child) => expandPowers(child, notation));
};

const multiplyBrackets: Transform = (node, notation) => {
  const factors = isProduct(node) ? listFactors(node) : [];
  const sums = factors.filter(isBracketedSum);
  if (sums.length < 2) return mapChildren(node, (child) => multiplyBrackets(child, notation));
  const terms = sums
    .map(listTerms)
    .reduce((first, second, index) =>
      multiplyTerms(index > 1 ? collectTerms(first) : first, second),
    );
  const otherFactors = factors.filter((factor) => !isBracketedSum(factor));
  return createProduct([...otherFactors, writeGroup(terms, notation)]);
};

const removeBrackets: Transform = (node, notation) => writeTerms(listTerms(node), notation);

function getPowerReason(sides: Expression[]): LocalizedText {
  const exponents = listOperationsOnSums(...sides).flatMap((node) =>
    node.kind === "power" ? [removeGroup(node.right)] : [],
  );
  const areSquares = exponents.every((node) => node.kind === "number" && node.value.equals(2));
  return areSquares ? REASONS.square : REASONS.power;
}

function getRemovalReason(sides: Expression[]): LocalizedText {
  const operations = listOperationsOnSums(...sides);
  if (operations.length === 0) return REASONS.simplifyTerms;
  return operations.every(({ kind }) => kind === "fraction")
    ? REASONS.splitFraction
    : REASONS.distribute;
}

const STAGES: { transform: Transform; getReason: (sides: Expression[]) => LocalizedText }[] = [
  { transform: expandInnerBrackets, getReason: () => REASONS.innerBrackets },
  { transform: collectInsideBrackets, getReason: () => REASONS.collectInside },
  { transform: expandPowers, getReason: getPowerReason },
  { transform: multiplyBrackets, getReason: () => REASONS.product },
  { transform: removeBrackets, getReason: getRemovalReason },
];

/** Multiplies out both sides of `relation`, without collecting their terms. */
export function expandRelation(
  relation: Relation,
  notation: Notation,
): { steps: Step[]; expanded: Relation } {
  const steps: Step[] = [];
  let expanded = relation;
  for (const { transform, getReason } of STAGES) {
    const reason = getReason(listSides(expanded));
    expanded = mapSides(expanded, (side) => removeGroup(transform(side, notation)));
    steps.push(createRelationStep(reason, expanded));
  }
  return { steps, expanded };
}

/** Writes like terms as one summand: `3x` and `2x` become `(3 + 2)x`. */
function writeLikeTerms(terms: Term[], notation: Notation): Summand {
  const [first] = terms;
  if (terms.length === 1) {
    const magnitude = writeTerms([{ ...first, coefficient: first.coefficient.abs() }], notation);
    return { isNegative: first.coefficient.lt(0), magnitude };
  }
  const coefficients = writeGroup(
    terms.map((term) => createTerm(term.coefficient)),
    notation,
  );
  return { isNegative: false, magnitude: createProduct([coefficients, ...writeSymbols(first)]) };
}

/** Multiplies out `expression` and collects its like terms. */
export function listExpansionSteps(expression: Expression): Step[] {
  const notation = getAlgebraNotation(expression);
  const steps: Step[] = [];
  let expanded = expression;
  for (const { transform, getReason } of STAGES) {
    const reason = getReason([expanded]);
    expanded = removeGroup(transform(expanded, notation));
    steps.push(createExpressionStep(reason, expanded));
  }

  const terms = listTerms(expanded);
  const groups = groupLikeTerms(terms);
  if (groups.length === terms.length) return steps;
  const grouped = removeGroup(writeSum(groups.map((group) => writeLikeTerms(group, notation))));
  return [
    ...steps,
    createExpressionStep(REASONS.groupLikeTerms, grouped),
    createExpressionStep(COLLECT_LIKE_TERMS, writeTerms(collectTerms(terms), notation)),
  ];
}
