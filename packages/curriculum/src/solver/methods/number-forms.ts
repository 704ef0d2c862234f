import type { LocalizedText } from "@dogear/contract";
import { isInteger } from "../../fraction";
import { createNumber, type Expression, type Notation } from "../math/expression";
import { listNodes, mapChildren } from "../math/traversal";
import type { Rewrite } from "./rewrite";

interface Conversion {
  reason: LocalizedText;
  /** Returns null for a node that the conversion does not apply to. */
  convert: (node: Expression, notation: Notation) => Expression | null;
}

const CONVERSIONS: Conversion[] = [
  {
    reason: {
      en: "Percent means out of 100, so divide by 100",
      zh: "百分数表示百分之几，去掉百分号并除以 100",
    },
    convert: (node, notation) =>
      node.kind === "percent" && node.operand.kind === "number"
        ? createNumber(node.operand.value.div(100), notation)
        : null,
  },
  {
    reason: { en: "Write mixed numbers as improper fractions", zh: "把带分数化成假分数" },
    convert: (node) =>
      node.kind === "number" && node.notation === "mixed" ? createNumber(node.value) : null,
  },
  {
    reason: { en: "Write decimals as fractions", zh: "把小数化成分数" },
    convert: (node, notation) => {
      if (node.kind !== "number" || isInteger(node.value)) return null;
      return node.notation === "decimal" && notation === "fraction"
        ? createNumber(node.value)
        : null;
    },
  },
];

/** Writes every number of `expression` in `notation`, with one rewrite for each kind of number. */
export function listConversions(expression: Expression, notation: Notation): Rewrite[] {
  const rewrites: Rewrite[] = [];
  let result = expression;
  for (const { reason, convert } of CONVERSIONS) {
    if (!listNodes(result).some((node) => convert(node, notation))) continue;
    const convertAll = (node: Expression): Expression =>
      convert(node, notation) ?? mapChildren(node, convertAll);
    result = convertAll(result);
    rewrites.push({ reason, result });
  }
  return rewrites;
}

/** Turns what a student reads as one number, such as `(-3)` or `2/5`, into one node. */
export function foldLiterals(root: Expression): Expression {
  const node = mapChildren(root, foldLiterals);
  if ("operand" in node && node.operand.kind === "number") {
    const { value, notation } = node.operand;
    if (node.kind === "group" || node.kind === "plus") return node.operand;
    if (node.kind === "negate" && value.gte(0)) return createNumber(value.neg(), notation);
  }
  if (node.kind === "fraction" && node.left.kind === "number" && node.right.kind === "number") {
    const [numerator, denominator] = [node.left.value, node.right.value];
    const isInLowestTerms = denominator.gt(1) && numerator.gcd(denominator).equals(1);
    if (isInLowestTerms) return createNumber(numerator.div(denominator));
  }
  return node;
}
