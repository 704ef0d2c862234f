import { isInteger } from "../../fraction";
import { type Expression, isProduct, isQuotient, type Notation, type Relation } from "./expression";

export function listChildren(node: Expression): Expression[] {
  if ("operand" in node) return [node.operand];
  return "left" in node ? [node.left, node.right] : [];
}

export function mapChildren(
  node: Expression,
  transform: (child: Expression) => Expression,
): Expression {
  if ("operand" in node) return { ...node, operand: transform(node.operand) };
  if ("left" in node) return { ...node, left: transform(node.left), right: transform(node.right) };
  return node;
}

export function mapSides(
  relation: Relation,
  transform: (side: Expression) => Expression,
): Relation {
  return { ...relation, left: transform(relation.left), right: transform(relation.right) };
}

export function listSides(...relations: Relation[]): Expression[] {
  return relations.flatMap(({ left, right }) => [left, right]);
}

/** Lists the nodes of `roots` in pre-order. */
export function listNodes(...roots: Expression[]): Expression[] {
  return roots.flatMap((root) => [root, ...listNodes(...listChildren(root))]);
}

/** Replaces the node `target`, which is compared by identity. */
export function replaceNode(
  root: Expression,
  target: Expression,
  replacement: Expression,
): Expression {
  if (root === target) return replacement;
  return mapChildren(root, (child) => replaceNode(child, target, replacement));
}

export function substituteVariable(root: Expression, name: string, value: Expression): Expression {
  if (root.kind === "variable" && root.name === name) return value;
  return mapChildren(root, (child) => substituteVariable(child, name, value));
}

/** Lists one name for each occurrence of a variable. */
export function listVariableUses(...roots: Expression[]): string[] {
  return listNodes(...roots).flatMap((node) => (node.kind === "variable" ? [node.name] : []));
}

export function listVariables(...roots: Expression[]): string[] {
  return [...new Set(listVariableUses(...roots))].sort();
}

export function hasVariable(root: Expression): boolean {
  return root.kind === "variable" || listChildren(root).some(hasVariable);
}

export function listDivisors(...roots: Expression[]): Expression[] {
  return listNodes(...roots).flatMap((node) => (isQuotient(node) ? [node.right] : []));
}

export function listFactors(node: Expression): Expression[] {
  return isProduct(node) ? [...listFactors(node.left), ...listFactors(node.right)] : [node];
}

export function removeGroup(node: Expression): Expression {
  return node.kind === "group" ? removeGroup(node.operand) : node;
}

/** Returns how `roots` write their non-integers, or undefined if they have only integers. */
export function detectNotation(...roots: Expression[]): Notation | undefined {
  const notations = listNodes(...roots).map((node) => {
    if (node.kind === "number") return isInteger(node.value) ? undefined : node.notation;
    if (node.kind === "percent") return "decimal";
    return node.kind === "fraction" ? "fraction" : undefined;
  });
  return (["mixed", "fraction", "decimal"] as const).find((item) => notations.includes(item));
}

/** Algebra keeps the problem's decimals, and otherwise uses improper fractions. */
export function getAlgebraNotation(...roots: Expression[]): Notation {
  return detectNotation(...roots) === "decimal" ? "decimal" : "fraction";
}
