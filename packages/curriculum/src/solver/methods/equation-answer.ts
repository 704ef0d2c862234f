import { createEquation, createNumber, type NumberNode } from "../math/expression";
import { countDecimalPlaces } from "../math/rational";
import { detectNotation, listSides, mapSides, substituteVariable } from "../math/traversal";
import type { ProblemOf } from "../problem";
import { createFactStep, type Statement, type Working } from "../working";

const CHECK = { en: "Check by putting the answer back in", zh: "检验，把结果代回原式，两边相等" };
const MAX_SHORT_DECIMAL_PLACES = 3;

/** A problem in whole numbers does not say whether a fraction or a decimal is expected. */
function listAlternativeForms({ relation }: ProblemOf<"relation">, root: NumberNode): NumberNode[] {
  if (root.notation !== "fraction") return [];
  const { value } = root;
  const notation = detectNotation(...listSides(relation));
  if (notation === "mixed" && value.abs().gt(1)) return [createNumber(value, "mixed")];
  const isShortDecimal = countDecimalPlaces(value) <= MAX_SHORT_DECIMAL_PLACES;
  return !notation && isShortDecimal ? [createNumber(value, "decimal")] : [];
}

/** If `working` ends in a single root, adds the check by substitution and the root's other forms. */
export function finishEquation(problem: ProblemOf<"relation">, working: Working): Working {
  if (typeof working.answer === "string") return working;
  const [answer] = working.answer;
  if (answer.kind !== "all") return working;
  const [{ left: unknown, comparator, right: root }] = answer.relations;
  if (comparator !== "=" || root.kind !== "number") return working;

  const check = mapSides(problem.relation, (side) =>
    substituteVariable(side, problem.unknown, root),
  );
  const alternatives = listAlternativeForms(problem, root).map((form): Statement => ({
    kind: "all",
    relations: [createEquation(unknown, form)],
  }));
  return {
    steps: [...working.steps, createFactStep(CHECK, check.left, check.right)],
    answer: [answer, ...alternatives],
  };
}
