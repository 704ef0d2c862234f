import {
  type BinaryNode,
  BLANK,
  type Expression,
  isSum,
  type NumberNode,
  type Relation,
  type UnaryNode,
} from "../math/expression";
import { MAX_DECIMAL_PLACES } from "../math/rational";
import { removeGroup } from "../math/traversal";

const COMPARATORS = { "=": "=", "<": "<", ">": ">", "≤": "\\le", "≥": "\\ge" };

/** Brackets around brackets are square, as in textbooks. */
function addBrackets(tex: string): string {
  const [opening, closing] = tex.includes("(") && !tex.includes("[") ? "[]" : "()";
  const isTall = tex.includes("\\frac");
  return isTall ? `\\left${opening}${tex}\\right${closing}` : `${opening}${tex}${closing}`;
}

function formatNumber({ value, notation }: NumberNode): string {
  if (notation === "decimal") return value.toString(MAX_DECIMAL_PLACES);
  return value.toLatex(notation === "mixed");
}

function hasInfixOperator(node: Expression): boolean {
  return isSum(node) || node.kind === "multiply" || node.kind === "divide";
}

function formatOperand(node: Expression, needsBrackets: boolean): string {
  return needsBrackets ? addBrackets(formatTex(node)) : formatTex(node);
}

/** Formats an operand that follows an operator, where a leading sign needs brackets too. */
function formatRightOperand(node: Expression, needsBrackets: boolean): string {
  const tex = formatTex(node);
  if (needsBrackets) return addBrackets(tex);
  if (!/^[-+]/.test(tex)) return tex;
  if (node.kind !== "multiply" && node.kind !== "divide") return addBrackets(tex);
  return formatTex({ ...node, left: bracketLeadingFactor(node.left) });
}

function bracketLeadingFactor(node: Expression): Expression {
  if (node.kind !== "multiply" && node.kind !== "divide") return { kind: "group", operand: node };
  return { ...node, left: bracketLeadingFactor(node.left) };
}

function formatBase(node: Expression): string {
  const isPlainNumber = node.kind === "number" && node.notation === "decimal" && node.value.gte(0);
  return formatOperand(node, !isPlainNumber && node.kind !== "variable" && node.kind !== "group");
}

function formatUnary({ kind, operand }: UnaryNode): string {
  switch (kind) {
    case "negate":
      return `-${formatRightOperand(operand, isSum(operand))}`;
    case "plus":
      return `+${formatRightOperand(operand, isSum(operand))}`;
    case "percent":
      return `${formatBase(operand)}\\%`;
    case "squareRoot":
      return `\\sqrt{${formatTex(removeGroup(operand))}}`;
    case "cubeRoot":
      return `\\sqrt[3]{${formatTex(removeGroup(operand))}}`;
    case "absolute":
      return `\\left|${formatTex(operand)}\\right|`;
    case "group":
      return addBrackets(formatTex(removeGroup(operand)));
  }
}

function formatJuxtaposition(left: Expression, right: Expression): string {
  const leftTex = formatOperand(left, hasInfixOperator(left));
  const rightTex = formatRightOperand(right, hasInfixOperator(right));
  // Without a sign, 2 times 3 would read as 23, and 2 times a half as a mixed number.
  return /^(?:\d|\\frac)/.test(rightTex) ? `${leftTex} \\times ${rightTex}` : leftTex + rightTex;
}

function formatBinary({ kind, left, right }: BinaryNode): string {
  switch (kind) {
    case "add":
      return `${formatTex(left)} + ${formatRightOperand(right, isSum(right))}`;
    case "subtract":
      return `${formatTex(left)} - ${formatRightOperand(right, isSum(right))}`;
    case "multiply":
    case "divide": {
      const needsBrackets =
        hasInfixOperator(right) || (kind === "divide" && right.kind === "juxtapose");
      const sign = kind === "divide" ? "\\div" : "\\times";
      return `${formatOperand(left, isSum(left))} ${sign} ${formatRightOperand(right, needsBrackets)}`;
    }
    case "ratio":
      return `${formatOperand(left, isSum(left))} : ${formatRightOperand(right, isSum(right))}`;
    case "juxtapose":
      return formatJuxtaposition(left, right);
    case "fraction":
      return `\\frac{${formatTex(removeGroup(left))}}{${formatTex(removeGroup(right))}}`;
    case "power":
      return `${formatBase(left)}^{${formatTex(removeGroup(right))}}`;
  }
}

export function formatTex(node: Expression): string {
  if (node.kind === "number") return formatNumber(node);
  if (node.kind === "variable") return node.name === BLANK ? "\\square" : node.name;
  return "operand" in node ? formatUnary(node) : formatBinary(node);
}

export function formatRelationTex({ left, comparator, right }: Relation): string {
  return `${formatTex(left)} ${COMPARATORS[comparator]} ${formatTex(right)}`;
}

/** Formats `node` for use within a sentence. */
export function formatInline(node: Expression): string {
  return `$${formatTex(node)}$`;
}
