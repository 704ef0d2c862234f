import { grammar as compileGrammar, type Node } from "ohm-js";
import {
  type BinaryOperator,
  type Comparator,
  createBinary,
  createNumber,
  createUnary,
  createVariable,
  type Expression,
  type Relation,
  type UnaryOperator,
} from "../math/expression";
import { parseDecimal } from "../math/rational";
import { removeGroup } from "../math/traversal";
import type { Division } from "../problem";
import { assertSupported } from "../unsupported-problem";
import { assertClearDivisor, assertClearJuxtaposition } from "./ambiguity";
import { GRAMMAR_SOURCE } from "./grammar";

export type ParsedMath =
  | { kind: "division"; division: Division }
  | { kind: "relations"; relations: Relation[] }
  | { kind: "expression"; expression: Expression };

const MAX_MATH_LENGTH = 160;
const MAX_BRACKET_COUNT = 16;
const MAX_OPERATOR_COUNT = 32;
const MAX_NUMBER_LENGTH = 16;

const BINARY_OPERATORS: Record<string, BinaryOperator> = {
  "+": "add",
  "-": "subtract",
  "×": "multiply",
  "÷": "divide",
  "/": "fraction",
  ":": "ratio",
  "^": "power",
};

const UNARY_OPERATORS: Record<string, UnaryOperator> = {
  "-": "negate",
  "+": "plus",
  "√": "squareRoot",
  "∛": "cubeRoot",
};

function buildExpression(node: Node): Expression {
  return node.build();
}

function buildBinary(left: Node, operator: Node, right: Node): Expression {
  const kind = BINARY_OPERATORS[operator.sourceString];
  const [leftOperand, rightOperand] = [left, right].map(buildExpression);
  if (kind === "divide") assertClearDivisor(leftOperand, rightOperand);
  return createBinary(kind, leftOperand, rightOperand);
}

function buildUnary(operator: Node, operand: Node): Expression {
  return createUnary(UNARY_OPERATORS[operator.sourceString], buildExpression(operand));
}

function buildJuxtaposition(left: Node, right: Node): Expression {
  const [coefficient, factor] = [left, right].map(buildExpression);
  assertClearJuxtaposition(coefficient, factor);
  // The brackets of `(1/2)x` are needed only on one line.
  const content = removeGroup(coefficient);
  return createBinary("juxtapose", content.kind === "fraction" ? content : coefficient, factor);
}

function buildNumber({ sourceString }: Node): Expression {
  const isInRange = sourceString.length <= MAX_NUMBER_LENGTH;
  assertSupported(isInRange, `A number has over ${MAX_NUMBER_LENGTH} characters.`);
  return createNumber(parseDecimal(sourceString), "decimal");
}

function buildMixedNumber(parts: Node[]): Expression {
  const [whole, numerator, denominator] = parts.map((part) => parseDecimal(part.sourceString));
  const isProper = whole.gt(0) && numerator.gt(0) && numerator.lt(denominator);
  assertSupported(isProper, "Digits separated by a space are not a mixed number.");
  return createNumber(whole.add(numerator.div(denominator)), "mixed");
}

function createParser(): (text: string) => ParsedMath {
  const grammar = compileGrammar(GRAMMAR_SOURCE);
  const semantics = grammar.createSemantics();
  semantics.addOperation<ParsedMath | Relation | Expression>("build", {
    Text_division(first, _divide, second, _equals, third, _ellipsis, fourth) {
      const parts = [first, second, third, fourth];
      const [dividend, divisor, quotient, remainder] = parts.map(buildExpression);
      return { kind: "division", division: { dividend, divisor, quotient, remainder } };
    },
    Text_relations: (list) => ({
      kind: "relations",
      relations: list.asIteration().children.map((relation): Relation => relation.build()),
    }),
    Text_expression: (side) => ({ kind: "expression", expression: buildExpression(side) }),
    Relation: (left, comparator, right) => ({
      left: buildExpression(left),
      comparator: comparator.sourceString as Comparator,
      right: buildExpression(right),
    }),
    Ratio: buildBinary,
    Sum_binary: buildBinary,
    Product_binary: buildBinary,
    Quotient_binary: buildBinary,
    Power_binary: buildBinary,
    Signed_unary: buildUnary,
    Root: buildUnary,
    Monomial_implied: buildJuxtaposition,
    Power_percent: (operand, _sign) => createUnary("percent", buildExpression(operand)),
    Group: (_opening, content, _closing) => createUnary("group", buildExpression(content)),
    Absolute: (_opening, content, _closing) => createUnary("absolute", buildExpression(content)),
    mixedNumber: (whole, _space, numerator, _bar, denominator) =>
      buildMixedNumber([whole, numerator, denominator]),
    number(_integer, _point, _decimals) {
      return buildNumber(this);
    },
    integer(_digits) {
      return buildNumber(this);
    },
    variable: (letter) => createVariable(letter.sourceString),
    blank: (symbol) => createVariable(symbol.sourceString),
  });

  return (text) => {
    const match = grammar.match(text);
    assertSupported(match.succeeded(), "The text does not match the grammar.");
    return semantics(match).build();
  };
}

/** Compiled on first use, which keeps the import cheap. */
let parser: ReturnType<typeof createParser> | undefined;

/** Parses the result of `normalizeMath`. */
export function parseMath(text: string): ParsedMath {
  assertSupported(
    text.length <= MAX_MATH_LENGTH,
    `The math has over ${MAX_MATH_LENGTH} characters.`,
  );
  const bracketCount = text.match(/[([{|]/g)?.length ?? 0;
  assertSupported(
    bracketCount <= MAX_BRACKET_COUNT,
    `The math has over ${MAX_BRACKET_COUNT} brackets.`,
  );
  const operatorCount = text.match(/[-+×÷/^√∛]/g)?.length ?? 0;
  assertSupported(
    operatorCount <= MAX_OPERATOR_COUNT,
    `The math has over ${MAX_OPERATOR_COUNT} operators.`,
  );
  parser ??= createParser();
  return parser(text);
}
