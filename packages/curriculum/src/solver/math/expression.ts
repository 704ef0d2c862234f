import { isInteger } from "../../fraction";
import { countDecimalPlaces, limitMagnitude, type Rational } from "./rational";

export type Notation = "decimal" | "fraction" | "mixed";

/** `group` is a pair of brackets that the problem has. */
export type UnaryOperator =
  "negate" | "plus" | "percent" | "squareRoot" | "cubeRoot" | "absolute" | "group";

/** `juxtapose` is implied multiplication, and `fraction` is a fraction bar. */
export type BinaryOperator =
  "add" | "subtract" | "multiply" | "juxtapose" | "divide" | "fraction" | "ratio" | "power";

export interface NumberNode {
  kind: "number";
  value: Rational;
  notation: Notation;
}

export interface UnaryNode {
  kind: UnaryOperator;
  operand: Expression;
}

export interface BinaryNode {
  kind: BinaryOperator;
  left: Expression;
  right: Expression;
}

export type Expression = NumberNode | { kind: "variable"; name: string } | UnaryNode | BinaryNode;

export type Comparator = "=" | "<" | ">" | "≤" | "≥";

export interface Relation {
  left: Expression;
  comparator: Comparator;
  right: Expression;
}

/** The name of the variable that stands for a blank to fill. */
export const BLANK = "□";

/** A decimal that does not terminate is written as a fraction. */
export function createNumber(value: Rational, notation: Notation = "fraction"): NumberNode {
  limitMagnitude(value);
  if (isInteger(value)) return { kind: "number", value, notation: "decimal" };
  const isRecurring = notation === "decimal" && countDecimalPlaces(value) === Infinity;
  return { kind: "number", value, notation: isRecurring ? "fraction" : notation };
}

export function createVariable(name: string): Expression {
  return { kind: "variable", name };
}

export function createUnary(kind: UnaryOperator, operand: Expression): Expression {
  return { kind, operand };
}

export function createBinary(
  kind: BinaryOperator,
  left: Expression,
  right: Expression,
): Expression {
  return { kind, left, right };
}

export function createProduct(factors: Expression[]): Expression {
  return factors.reduce((product, factor) => createBinary("juxtapose", product, factor));
}

export function createEquation(left: Expression, right: Expression): Relation {
  return { left, comparator: "=", right };
}

export function isSum(node: Expression): node is BinaryNode & { kind: "add" | "subtract" } {
  return node.kind === "add" || node.kind === "subtract";
}

export function isProduct(
  node: Expression,
): node is BinaryNode & { kind: "multiply" | "juxtapose" } {
  return node.kind === "multiply" || node.kind === "juxtapose";
}

export function isQuotient(
  node: Expression,
): node is BinaryNode & { kind: "divide" | "fraction" | "ratio" } {
  return node.kind === "divide" || node.kind === "fraction" || node.kind === "ratio";
}

export function isBlank(node: Expression): boolean {
  return node.kind === "variable" && node.name === BLANK;
}

export function reverseComparator(comparator: Comparator): Comparator {
  return ({ "=": "=", "<": ">", ">": "<", "≤": "≥", "≥": "≤" } as const)[comparator];
}
