import { Fraction } from "../fraction";
import jsep from "jsep";
import { withErrorContext } from "../error-context";
import { type Scope, UndefinedValueError } from "./exact-numbers";
import {
  ARITHMETIC_OPERATORS,
  COMPARISON_OPERATORS,
  NUMBER_FUNCTIONS,
  PREDICATES,
} from "./operations";

export type Formula = (scope: Scope) => Fraction;
export type Condition = (scope: Scope) => boolean;
export type Names = ReadonlySet<string>;

type NodeCompiler<Result> = (node: jsep.Expression, names: Names) => (scope: Scope) => Result;

const MAX_ITERATION_COUNT = 2_000;

/** Compiles `source`, which may refer to `names`, to a function that returns an exact number. */
export function compileFormula(source: string, names: Names): Formula {
  return compileSource(source, names, compileNumberNode);
}

/** Compiles `source`, which may refer to `names`, to a function that returns a boolean. */
export function compileCondition(source: string, names: Names): Condition {
  return compileSource(source, names, compileBooleanNode);
}

function compileSource<Result>(source: string, names: Names, compileNode: NodeCompiler<Result>) {
  return withErrorContext(`"${source}"`, () =>
    compileNode(jsep(source.replaceAll("^", "**")), names),
  );
}

function compileNumberNode(expression: jsep.Expression, names: Names): Formula {
  const node = expression as jsep.CoreExpression;
  if (node.type === "Literal" && typeof node.value === "number") {
    const value = new Fraction(node.raw);
    return () => value;
  }
  if (node.type === "Identifier") {
    if (!names.has(node.name)) throw new Error(`unknown name "${node.name}"`);
    return (scope) => scope[node.name];
  }
  if (node.type === "UnaryExpression" && node.operator === "-") {
    const operand = compileNumberNode(node.argument, names);
    return (scope) => operand(scope).neg();
  }
  if (node.type === "BinaryExpression") return compileArithmetic(node, names);
  if (node.type === "CallExpression") return compileNumberCall(node, names);
  throw new Error("expected a number");
}

function compileArithmetic(node: jsep.BinaryExpression, names: Names): Formula {
  const operate = ARITHMETIC_OPERATORS.get(node.operator);
  if (!operate) throw new Error(`expected an arithmetic operator, found "${node.operator}"`);
  // jsep parses -x^2 as (-x)^2, the opposite of the convention in mathematics.
  if (node.operator === "**" && node.left.type === "UnaryExpression") {
    throw new Error("a minus sign before a power is ambiguous; write -(x^2) or (0 - x)^2");
  }
  const [left, right] = [node.left, node.right].map((side) => compileNumberNode(side, names));
  return (scope) => operate(left(scope), right(scope));
}

function compileNumberCall(node: jsep.CallExpression, names: Names): Formula {
  const functionName = String(node.callee.name);
  if (functionName === "sum") {
    const listTerms = compileLoop(node, names, compileNumberNode);
    return (scope) => listTerms(scope).reduce((total, term) => total.add(term), new Fraction(0));
  }
  if (functionName === "count") {
    const listOutcomes = compileLoop(node, names, compileBooleanNode);
    return (scope) => new Fraction(listOutcomes(scope).filter(Boolean).length);
  }
  const operate = NUMBER_FUNCTIONS.get(functionName);
  if (!operate) throw new Error(`unknown number function "${functionName}"`);
  if (node.arguments.length !== operate.length) {
    throw new Error(`${functionName} takes ${operate.length} argument(s)`);
  }
  const operands = node.arguments.map((argument) => compileNumberNode(argument, names));
  return (scope) => operate(...operands.map((operand) => operand(scope)));
}

function compileBooleanNode(expression: jsep.Expression, names: Names): Condition {
  const node = expression as jsep.CoreExpression;
  if (node.type === "CallExpression") return compileBooleanCall(node, names);
  if (node.type !== "BinaryExpression") throw new Error("expected a condition");

  if (node.operator === "&&" || node.operator === "||") {
    const [left, right] = [node.left, node.right].map((side) => compileBooleanNode(side, names));
    if (node.operator === "&&") return (scope) => left(scope) && right(scope);
    return (scope) => left(scope) || right(scope);
  }
  const compare = COMPARISON_OPERATORS.get(node.operator);
  if (!compare) throw new Error(`expected a comparison, found "${node.operator}"`);
  const [left, right] = [node.left, node.right].map((side) => compileNumberNode(side, names));
  return (scope) => compare(left(scope), right(scope));
}

function compileBooleanCall(node: jsep.CallExpression, names: Names): Condition {
  const functionName = String(node.callee.name);
  if (functionName === "all") {
    const listOutcomes = compileLoop(node, names, compileBooleanNode);
    return (scope) => listOutcomes(scope).every(Boolean);
  }
  const predicate = PREDICATES.get(functionName);
  if (!predicate) throw new Error(`unknown condition function "${functionName}"`);
  const operands = node.arguments.map((argument) => compileNumberNode(argument, names));
  return (scope) => operands.every((operand) => predicate(operand(scope)));
}

/** Compiles `f(k, first, last, body)` to the values of `body` for k = first, first + 1, …, last. */
function compileLoop<Result>(
  node: jsep.CallExpression,
  names: Names,
  compileBody: NodeCompiler<Result>,
): (scope: Scope) => Result[] {
  const [variable, firstNode, lastNode, bodyNode] = node.arguments;
  if (node.arguments.length !== 4 || variable.type !== "Identifier") {
    throw new Error(`${String(node.callee.name)} takes (name, first, last, expression)`);
  }
  const variableName = String(variable.name);
  const bounds = [firstNode, lastNode].map((bound) => compileNumberNode(bound, names));
  const body = compileBody(bodyNode, new Set([...names, variableName]));

  return (scope) => {
    const [first, last] = bounds.map((bound) => bound(scope));
    const iterationCount = last.sub(first).floor().valueOf() + 1;
    if (iterationCount > MAX_ITERATION_COUNT) {
      throw new UndefinedValueError(`${iterationCount} iterations exceed ${MAX_ITERATION_COUNT}`);
    }
    const loopScope = { ...scope };
    return Array.from({ length: iterationCount }, (_, offset) => {
      loopScope[variableName] = first.add(offset);
      return body(loopScope);
    });
  };
}
