import type { LocalizedText } from "@dogear/contract";
import { type Expression, isProduct, isSum } from "../math/expression";
import { findExactRoot } from "../math/rational";
import { listChildren } from "../math/traversal";

const PRECEDENCE = { sum: 0, product: 1, power: 2, other: 3 };

const RULES = {
  brackets: { en: "Brackets come first", zh: "先算括号里面的" },
  fraction: {
    en: "Work out the top and the bottom of a fraction first",
    zh: "先分别算出分子和分母",
  },
  inside: { en: "Work out the inside first", zh: "先算符号里面的" },
  powers: { en: "Powers and roots come first", zh: "先算乘方和开方" },
  products: { en: "× and ÷ come before + and −", zh: "先乘除，后加减" },
  leftToRight: { en: "Work from left to right", zh: "同级运算，从左往右算" },
};

interface Operation {
  node: Expression;
  precedence: number;
  /** The rule of each bracket, fraction bar or sign that encloses the node, outermost first. */
  enclosures: LocalizedText[];
}

function getPrecedence(node: Expression): number {
  if (isSum(node)) return PRECEDENCE.sum;
  if (isProduct(node) || node.kind === "divide" || node.kind === "ratio") return PRECEDENCE.product;
  const isPower = node.kind === "power" || node.kind === "squareRoot" || node.kind === "cubeRoot";
  return isPower ? PRECEDENCE.power : PRECEDENCE.other;
}

function findEnclosureRule(node: Expression, parent?: Expression): LocalizedText | undefined {
  if (node.kind === "fraction") return RULES.fraction;
  if (["squareRoot", "cubeRoot", "absolute"].includes(node.kind)) return RULES.inside;
  if (node.kind !== "group") return undefined;
  // The brackets of `(1+2)/3` and `√(9+16)` are not printed.
  return (parent && findEnclosureRule(parent)) ?? RULES.brackets;
}

function listOperations(
  node: Expression,
  enclosures: LocalizedText[],
  parent?: Expression,
): Operation[] {
  if (node.kind === "number") return [];
  const rule = findEnclosureRule(node, parent);
  const innerEnclosures = rule ? [...enclosures, rule] : enclosures;
  const inner = listChildren(node).flatMap((child) => listOperations(child, innerEnclosures, node));
  if (node.kind === "group") return inner;
  return [...inner, { node, precedence: getPrecedence(node), enclosures }];
}

function isReady(node: Expression): boolean {
  if (node.kind === "squareRoot" && node.operand.kind === "number") {
    const { value } = node.operand;
    return value.lt(0) || findExactRoot(value, 2n) !== null;
  }
  return listChildren(node).every((child) => child.kind === "number");
}

function findOrderRule(next: Operation, others: Operation[]): LocalizedText | undefined {
  if (others.length === 0) return undefined;
  if (next.enclosures.length > 0) return next.enclosures.at(-1);
  if (next.precedence === PRECEDENCE.other) return undefined;
  if (next.precedence === PRECEDENCE.power) return RULES.powers;
  const precedesSum = others.some(({ precedence }) => precedence < next.precedence);
  return precedesSum ? RULES.products : RULES.leftToRight;
}

/**
 * Returns the operation to do next and, if there was a choice, the rule that chose it. Returns
 * undefined when only a number or irrational roots remain.
 */
export function findNextOperation(
  root: Expression,
): { node: Expression; rule?: LocalizedText } | undefined {
  const operations = listOperations(root, []);
  const next = operations
    .filter(({ node }) => isReady(node))
    .sort(
      (first, second) =>
        second.enclosures.length - first.enclosures.length || second.precedence - first.precedence,
    )
    .at(0);
  if (!next) return undefined;
  const others = operations.filter((operation) => operation !== next);
  return { node: next.node, rule: findOrderRule(next, others) };
}
