import type { InterfaceLanguage } from "@dogear/contract";
import { listTerms, toPolynomial } from "../math/expand-expression";
import { BLANK, type Expression, isBlank, type Relation } from "../math/expression";
import { getDegree } from "../math/polynomial";
import {
  hasVariable,
  listDivisors,
  listNodes,
  listSides,
  listVariables,
  listVariableUses,
} from "../math/traversal";
import type { Problem } from "../problem";
import { assertSupported } from "../unsupported-problem";
import { assertClearNotation, assertLettersAreVariables } from "./ambiguity";
import { type InstructedMath, splitInstructions } from "./instructions";
import { normalizeMath } from "./normalize-math";
import { replaceOperatorWord } from "./operator-words";
import { type ParsedMath, parseMath } from "./parse-math";

const MAX_TEXT_LENGTH = 300;
const CLOCK_TIME = /^(?:1?\d|2[0-3])(?::[0-5]\d){1,2}$/;

function listRatioTerms(node: Expression): Expression[] {
  return node.kind === "ratio" ? [...listRatioTerms(node.left), node.right] : [node];
}

/** A polynomial that has nothing to expand or collect can only be meant for factoring. */
function isBarePolynomial(expression: Expression, math: string): boolean {
  if (/[[×÷/]|(?<!\^)\(/.test(math)) return false;
  const polynomial = toPolynomial(expression);
  return getDegree(polynomial) >= 2 && polynomial.length === listTerms(expression).length;
}

function classifyExpression(expression: Expression, { tasks, math }: InstructedMath): Problem {
  assertSupported(!listNodes(expression).some(isBlank), "A blank is not in an equation.");
  if (expression.kind === "ratio") {
    assertSupported(tasks.length > 0 || !CLOCK_TIME.test(math), "A ratio could be a time.");
    const terms = listRatioTerms(expression);
    const asksForValue = tasks.includes("calculate") || (tasks.length === 0 && math.includes("="));
    if (!asksForValue) return { kind: "ratio", terms };
    assertSupported(
      terms.length === 2 && !tasks.includes("simplify"),
      "The ratio has no one value.",
    );
  }
  if (!hasVariable(expression)) {
    assertSupported(!tasks.includes("factor"), "Only polynomials are factored.");
    const task = tasks.includes("simplify") ? "simplify" : "calculate";
    return { kind: "expression", task, expression };
  }
  assertSupported(!tasks.includes("solve"), "There is no equation to solve.");
  if (tasks.includes("factor") || (tasks.length === 0 && isBarePolynomial(expression, math))) {
    return { kind: "expression", task: "factor", expression };
  }
  return { kind: "expression", task: tasks.includes("expand") ? "expand" : "simplify", expression };
}

function classifyRelations(relations: Relation[], { tasks, method }: InstructedMath): Problem {
  const sides = listSides(...relations);
  const unknowns = listVariables(...sides);
  const isSolving = tasks.every((task) => task === "solve" || task === "calculate");
  assertSupported(isSolving, "The instruction does not apply to an equation.");
  const hasImpliedDivisor = listDivisors(...sides).some((node) => node.kind === "juxtapose");
  assertSupported(!hasImpliedDivisor, "Implied multiplication follows a division sign.");

  if (relations.length === 1) {
    const [relation] = relations;
    assertSupported(unknowns.length === 1, "The equation does not have exactly one unknown.");
    const isOneBlank = listVariableUses(...sides).length === 1 && relation.comparator === "=";
    assertSupported(unknowns[0] !== BLANK || isOneBlank, "The blanks have no unique value.");
    return { kind: "relation", relation, unknown: unknowns[0], method };
  }
  const isCoupled = relations.some(
    (relation) => listVariables(...listSides(relation)).length === 2,
  );
  const areEquations = relations.every((relation) => relation.comparator === "=");
  const isSystem = relations.length === 2 && unknowns.length === 2 && !unknowns.includes(BLANK);
  assertSupported(isSystem && isCoupled && areEquations, "The text has several problems.");
  return { kind: "system", relations, unknowns, method };
}

function classifyMath(parsed: ParsedMath, instructed: InstructedMath): Problem {
  if (parsed.kind === "division") return parsed;
  const sides = parsed.kind === "relations" ? listSides(...parsed.relations) : [parsed.expression];
  const { unknown } = instructed;
  assertSupported(!unknown || listVariables(...sides).includes(unknown), "The unknown is absent.");

  const endsWithAnswerBlank = sides.length === 2 && isBlank(sides[1]);
  if (parsed.kind === "expression" || endsWithAnswerBlank) {
    return classifyExpression(sides[0], instructed);
  }
  const hasLongRatio = sides.some((side) => listRatioTerms(side).length > 2);
  assertSupported(!hasLongRatio, "An equation has a ratio of more than two terms.");
  return classifyRelations(parsed.relations, instructed);
}

/** Reads the whole of `text` as one problem. `language` is undefined if the text has no words. */
export function readProblem(text: string): { problem: Problem; language?: InterfaceLanguage } {
  assertSupported(
    text.length <= MAX_TEXT_LENGTH,
    `The text has over ${MAX_TEXT_LENGTH} characters.`,
  );
  const instructed = splitInstructions(text);
  const math = normalizeMath(replaceOperatorWord(instructed.math));
  assertLettersAreVariables(math);
  assertClearNotation(math);
  const problem = classifyMath(parseMath(math), { ...instructed, math });
  return { problem, language: instructed.language };
}
