import { toPolynomial } from "../math/expand-expression";
import { createBinary, type Expression, isQuotient } from "../math/expression";
import { collectTerms, hasSurd, multiplyTerms, negateTerms, scaleTerms } from "../math/polynomial";
import { ONE, toRational } from "../math/rational";
import { mapChildren } from "../math/traversal";
import { writeTerms } from "../math/write-terms";
import { assertSupported } from "../unsupported-problem";
import { createExpressionStep, type Step } from "../working";
import { listExpansionSteps } from "./expansion";

const SIMPLIFY_ROOTS = {
  en: "Take the square factors out of each root",
  zh: "把每个根式化成最简二次根式",
};
const RATIONALIZE = {
  en: "Multiply the top and the bottom by the same number to clear the root from the denominator",
  zh: "分母有理化，分子和分母同乘一个式子，去掉分母中的根号",
};

function simplifyRoots(node: Expression): Expression {
  return node.kind === "squareRoot"
    ? writeTerms(toPolynomial(node))
    : mapChildren(node, simplifyRoots);
}

function rationalizeDenominators(root: Expression): Expression {
  const node = mapChildren(root, rationalizeDenominators);
  if (!isQuotient(node)) return node;
  const divisor = toPolynomial(node.right);
  if (!hasSurd(divisor)) return node;
  assertSupported(divisor.length <= 2, "The denominator has more than two terms.");

  const [first, ...others] = divisor;
  const multiplier =
    others.length === 0 ? [{ ...first, coefficient: ONE }] : [first, ...negateTerms(others)];
  const [numerator, denominator] = [toPolynomial(node.left), divisor].map((terms) =>
    collectTerms(multiplyTerms(terms, multiplier)),
  );
  const sign = toRational(denominator[0].coefficient.s);
  const [top, bottom] = [numerator, denominator].map((terms) =>
    writeTerms(scaleTerms(terms, sign)),
  );
  return createBinary("fraction", top, bottom);
}

/** Simplifies an expression whose remaining square roots are irrational. */
export function listSurdSteps(expression: Expression): Step[] {
  const simplified = simplifyRoots(expression);
  const rationalized = rationalizeDenominators(simplified);
  return [
    createExpressionStep(SIMPLIFY_ROOTS, simplified),
    createExpressionStep(RATIONALIZE, rationalized),
    ...listExpansionSteps(rationalized),
  ];
}
