import type { LocalizedText } from "@dogear/contract";
import { formatRelationTex } from "../formatting/format-tex";
import { subtractSides } from "../math/expand-expression";
import {
  createEquation,
  createNumber,
  createVariable,
  type Notation,
  type Relation,
} from "../math/expression";
import {
  getCoefficient,
  getDegree,
  getExponent,
  getTermDegree,
  hasSurd,
  negateTerms,
  type Polynomial,
  scaleTerms,
  subtractPolynomials,
} from "../math/polynomial";
import {
  divideRationals,
  getCommonDenominator,
  isZero,
  ONE,
  type Rational,
} from "../math/rational";
import {
  getAlgebraNotation,
  listSides,
  listVariables,
  mapSides,
  substituteVariable,
} from "../math/traversal";
import { writeTerms } from "../math/write-terms";
import type { ProblemOf } from "../problem";
import { assertSupported } from "../unsupported-problem";
import { createRelationStep, prependSteps, type Step, type Working } from "../working";
import { workLinear } from "./linear";

/** The steps that lead to `equation`, which lacks the unknown `eliminated`. */
interface Reduction {
  steps: Step[];
  equation: Relation;
  eliminated: string;
  /** The equation that gives `eliminated` once the other unknown is known. */
  source: Relation;
}

const STANDARD_FORM = {
  en: "Write each equation in whole numbers, with the unknowns on the left",
  zh: "整理方程组，系数化成整数，未知数写在左边",
};

function writeStandardForm(row: Polynomial): Relation {
  const constants = row.filter((term) => getTermDegree(term) === 0);
  const unknownTerms = row.filter((term) => getTermDegree(term) > 0);
  return createEquation(writeTerms(unknownTerms), writeTerms(negateTerms(constants)));
}

/** Rearranges the linear `equation` into `unknown = …`. */
function isolateUnknown(equation: Relation, unknown: string, notation: Notation): Relation {
  const row = subtractSides(equation);
  const otherTerms = row.filter((term) => getExponent(term, unknown) === 0);
  const value = scaleTerms(otherTerms, divideRationals(ONE.neg(), getCoefficient(row, unknown, 1)));
  const right =
    getDegree(value) > 0
      ? writeTerms(value, notation)
      : createNumber(getCoefficient(value, unknown, 0), notation);
  return createEquation(createVariable(unknown), right);
}

function substituteDefinition(
  definition: Relation,
  target: Relation,
): { step: Step; equation: Relation } {
  const [name] = listVariables(definition.left);
  const equation = mapSides(target, (side) => substituteVariable(side, name, definition.right));
  const [from, into] = [definition, target].map((relation) => `$${formatRelationTex(relation)}$`);
  const reason = { en: `Substitute ${from} into ${into}`, zh: `把 ${from} 代入 ${into}` };
  return { step: createRelationStep(reason, equation), equation };
}

function isDefinition({ left, right }: Relation): boolean {
  return left.kind === "variable" && !listVariables(right).includes(left.name);
}

/** Lower is easier: an unknown that is already isolated, alone, or has a small coefficient. */
function getIsolationCost(relation: Relation, unknown: string): number {
  if (isDefinition(relation) && listVariables(relation.left).includes(unknown)) return -1;
  const row = subtractSides(relation);
  const coefficient = getCoefficient(row, unknown, 1);
  if (isZero(coefficient)) return Number.MAX_VALUE;
  return row.filter(getTermDegree).length === 1 ? 0 : Number(coefficient.n * coefficient.d);
}

function reduceBySubstitution(
  { relations, unknowns }: ProblemOf<"system">,
  notation: Notation,
): Reduction {
  const [{ index, unknown, cost }] = relations
    .flatMap((relation, index) =>
      unknowns.map((unknown) => ({ index, unknown, cost: getIsolationCost(relation, unknown) })),
    )
    .sort((first, second) => first.cost - second.cost);
  const chosen = relations[index];
  const source = cost < 0 ? chosen : isolateUnknown(chosen, unknown, notation);
  const formula = `$${formatRelationTex(chosen)}$`;
  const reason = { en: `Rearrange ${formula} for $${unknown}$`, zh: `由 ${formula} 得` };
  const { step, equation } = substituteDefinition(source, relations[1 - index]);
  const steps = source === chosen ? [step] : [createRelationStep(reason, source), step];
  return { steps, equation, eliminated: unknown, source };
}

/** Describes `first × equation 1 − second × equation 2`, where `first` is positive. */
function explainElimination([first, second]: Rational[], unknown: string): LocalizedText {
  const [one, two] = [first, second].map(({ n }) => (n === 1n ? "" : ` × ${n}`));
  const isSum = second.lt(0);
  return {
    en: `To eliminate $${unknown}$, take the first equation${one} ${isSum ? "plus" : "minus"} the second${two}`,
    zh: `第一个方程${one}，${isSum ? "加上" : "减去"}第二个方程${two}，消去 $${unknown}$`,
  };
}

function reduceByElimination({ relations, unknowns }: ProblemOf<"system">): Reduction {
  const rows = relations
    .map(subtractSides)
    .map((row) => scaleTerms(row, getCommonDenominator(row.map((term) => term.coefficient))));
  const [{ unknown, multipliers }] = [...unknowns]
    .reverse()
    .map((unknown) => {
      const coefficients = rows.map((row) => getCoefficient(row, unknown, 1));
      const multiple = coefficients[0].lcm(coefficients[1]).mul(coefficients[0].s);
      const multipliers = coefficients.map((coefficient) => multiple.div(coefficient));
      return { unknown, multipliers, cost: Number(multipliers[0].n * multipliers[1].n) };
    })
    .sort((first, second) => first.cost - second.cost);

  const [first, second] = rows.map((row, index) => scaleTerms(row, multipliers[index]));
  const equation = writeStandardForm(subtractPolynomials(first, second));
  const standardForms = rows.map(writeStandardForm);
  const steps = [
    createRelationStep(STANDARD_FORM, ...standardForms),
    createRelationStep(explainElimination(multipliers, unknown), equation),
  ];
  return { steps, equation, eliminated: unknown, source: standardForms[0] };
}

/** Solves two linear equations in two unknowns. */
export function workSystem(problem: ProblemOf<"system">): Working {
  const { relations, unknowns, method } = problem;
  const rows = relations.map(subtractSides);
  assertSupported(
    rows.every((row) => getDegree(row) === 1 && !hasSurd(row)),
    "An equation is not linear.",
  );
  const notation = getAlgebraNotation(...listSides(...relations));
  const lacksUnknown = rows.some((row) => row.filter(getTermDegree).length === 1);
  const usesSubstitution =
    lacksUnknown || (method ? method === "substitution" : relations.some(isDefinition));
  const reduction = usesSubstitution
    ? reduceBySubstitution(problem, notation)
    : reduceByElimination(problem);

  const { eliminated, source } = reduction;
  const [remaining] = unknowns.filter((unknown) => unknown !== eliminated);
  const first = prependSteps(reduction.steps, workLinear(reduction.equation, remaining, notation));
  if (first.answer === "everyValue") return { ...first, answer: "infinitelyMany" };
  if (first.answer === "noSolution") return first;

  const firstRoot = isolateUnknown(reduction.equation, remaining, notation);
  const { step, equation } = substituteDefinition(firstRoot, source);
  const needsSubstitution = listVariables(...listSides(source)).includes(remaining);
  const laterSteps = needsSubstitution
    ? [step, ...workLinear(equation, eliminated, notation).steps]
    : [];
  const roots = unknowns.map((unknown) =>
    unknown === remaining ? firstRoot : isolateUnknown(equation, eliminated, notation),
  );
  return { steps: [...first.steps, ...laterSteps], answer: [{ kind: "all", relations: roots }] };
}
