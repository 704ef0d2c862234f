import type { LocalizedText } from "@dogear/contract";
import { simplifySquareRoot, subtractSides, toPolynomial } from "../math/expand-expression";
import {
  BLANK,
  createBinary,
  createEquation,
  createNumber,
  createUnary,
  createVariable,
  type Expression,
  type Relation,
} from "../math/expression";
import { createTerm, getCoefficient, getDegree, negateTerms, scaleTerms } from "../math/polynomial";
import { findExactRoot, isZero, ONE } from "../math/rational";
import {
  getAlgebraNotation,
  hasVariable,
  listFactors,
  listNodes,
  listSides,
  listVariableUses,
  removeGroup,
} from "../math/traversal";
import { writeInteger, writeTerms } from "../math/write-terms";
import type { Method, ProblemOf } from "../problem";
import { assertSupported } from "../unsupported-problem";
import {
  concludeSteps,
  createFactStep,
  createRelationStep,
  prependSteps,
  type Working,
} from "../working";
import { expandRelation } from "./expansion";
import { getCommonTerm } from "./factor-patterns";
import { factorPolynomial } from "./factoring";
import {
  createAlternativesStep,
  createQuadratic,
  createRootsStep,
  type Quadratic,
} from "./quadratic-roots";

const REASONS = {
  standardForm: {
    en: "Move every term to the left and collect like terms",
    zh: "移项、合并同类项，化成一般形式",
  },
  isolateSquare: { en: "Get the square on its own", zh: "把平方单独放在一边" },
  completeSquare: {
    en: "Complete the square: with a leading coefficient of 1, add the square of half the middle coefficient to both sides",
    zh: "配方，二次项系数化为 1 后，两边同时加上一次项系数一半的平方",
  },
  squareRoot: {
    en: "Take the square root of both sides, with either sign",
    zh: "两边开平方，正负都要取",
  },
  zeroProduct: {
    en: "A product is 0 only if one of its factors is 0",
    zh: "积为 0，则至少有一个因式为 0",
  },
  solveEach: { en: "Solve for the unknown", zh: "解得" },
  formula: {
    en: "Use the quadratic formula, $\\frac{-b \\pm \\sqrt{b^2 - 4ac}}{2a}$",
    zh: "代入求根公式 $\\frac{-b \\pm \\sqrt{b^2 - 4ac}}{2a}$",
  },
  simplify: { en: "Simplify", zh: "化简" },
};

function equateToZero(expression: Expression): Relation {
  return createEquation(expression, writeInteger(0));
}

/** Rewrites the equation as `base² = value`, for a linear `base`, and takes the square root. */
function solveBySquareRoot(base: Expression, reason: LocalizedText, quadratic: Quadratic): Working {
  const { a, discriminant, unknown, notation } = quadratic;
  const slope = getCoefficient(toPolynomial(base), unknown, 1);
  const value = discriminant.mul(slope.div(a.mul(2)).pow(2));
  const square = createBinary("power", base, writeInteger(2));
  const squareStep = createRelationStep(
    reason,
    createEquation(square, createNumber(value, notation)),
  );
  if (value.lt(0)) return { steps: [squareStep], answer: "noRealSolution" };

  const root = [simplifySquareRoot(value)];
  const alternatives = [negateTerms(root), root].map((terms) =>
    createEquation(removeGroup(base), writeTerms(terms, notation)),
  );
  const rootStep = createAlternativesStep(REASONS.squareRoot, alternatives);
  return concludeSteps([squareStep, rootStep, createRootsStep(REASONS.solveEach, quadratic)]);
}

function solveZeroProduct(factors: Expression[], quadratic: Quadratic): Working {
  return concludeSteps([
    createAlternativesStep(REASONS.zeroProduct, factors.map(removeGroup).map(equateToZero)),
    createRootsStep(REASONS.solveEach, quadratic),
  ]);
}

function solveByFactoring(quadratic: Quadratic): Working {
  const { rewrites, commonTerm, factors } = factorPolynomial(quadratic.polynomial);
  const linearFactors = [[commonTerm], ...factors]
    .map((factor) => writeTerms(factor))
    .filter(hasVariable);
  const steps = rewrites.map(({ reason, result }) =>
    createRelationStep(reason, equateToZero(result)),
  );
  return prependSteps(steps, solveZeroProduct(linearFactors, quadratic));
}

function solveByFormula(quadratic: Quadratic): Working {
  const { a, b, c, discriminant, unknown } = quadratic;
  const values = `$a = ${a.toLatex()},\\ b = ${b.toLatex()},\\ c = ${c.toLatex()}$`;
  const reason = {
    en: `Work out the discriminant $b^2 - 4ac$ with ${values}`,
    zh: `由 ${values}，算出判别式 $b^2 - 4ac$`,
  };
  const product = createBinary(
    "multiply",
    createBinary("multiply", writeInteger(4), createNumber(a)),
    createNumber(c),
  );
  const difference = createBinary(
    "subtract",
    createBinary("power", createNumber(b), writeInteger(2)),
    product,
  );
  const discriminantStep = createFactStep(reason, difference, createNumber(discriminant));
  if (discriminant.lt(0)) return { steps: [discriminantStep], answer: "noRealSolution" };

  const root = createUnary("squareRoot", createNumber(discriminant));
  const alternatives = (["subtract", "add"] as const).map((sign) => {
    const numerator = createBinary(sign, createNumber(b.neg()), root);
    return createEquation(
      createVariable(unknown),
      createBinary("fraction", numerator, createNumber(a.mul(2))),
    );
  });
  const formulaStep = createAlternativesStep(REASONS.formula, alternatives);
  return concludeSteps([
    discriminantStep,
    formulaStep,
    createRootsStep(REASONS.simplify, quadratic),
  ]);
}

function solveStandardForm(quadratic: Quadratic, method?: Method): Working {
  const { a, b, discriminant, unknown } = quadratic;
  if (method === "formula") return solveByFormula(quadratic);
  if (isZero(b))
    return solveBySquareRoot(createVariable(unknown), REASONS.isolateSquare, quadratic);
  if (method === "completeSquare") {
    const base = writeTerms([createTerm(ONE, { [unknown]: 1 }), createTerm(b.div(a.mul(2)))]);
    return solveBySquareRoot(base, REASONS.completeSquare, quadratic);
  }
  return findExactRoot(discriminant, 2n) ? solveByFactoring(quadratic) : solveByFormula(quadratic);
}

/** Solves `(x - 1)(x + 2) = 0` and `2(x - 1)² = 8` without multiplying them out. */
function solveAsWritten(relation: Relation, quadratic: Quadratic): Working | undefined {
  const factors = listFactors(relation.left).filter(hasVariable);
  const areLinear = factors.every((factor) => getDegree(toPolynomial(factor)) === 1);
  if (factors.length === 2 && areLinear && toPolynomial(relation.right).length === 0) {
    return solveZeroProduct(factors, quadratic);
  }
  const sides = listSides(relation);
  const square = listNodes(...sides).find((node) => node.kind === "power" && hasVariable(node));
  if (square?.kind !== "power" || listVariableUses(...sides).length > 1) return undefined;
  return solveBySquareRoot(square.left, REASONS.isolateSquare, quadratic);
}

export function workQuadratic({ relation, unknown, method }: ProblemOf<"relation">): Working {
  assertSupported(
    relation.comparator === "=" && unknown !== BLANK,
    "It is not a quadratic equation.",
  );
  const notation = getAlgebraNotation(...listSides(relation));
  const polynomial = subtractSides(relation);
  const directWorking =
    !method && solveAsWritten(relation, createQuadratic(polynomial, unknown, notation));
  if (directWorking) return directWorking;

  const factor = getCommonTerm(polynomial).coefficient;
  const reduced = scaleTerms(polynomial, factor.inverse());
  const [divisor, multiplier] = [factor, factor.inverse()].map((value) => `$${value.toLatex()}$`);
  const scalingReason =
    factor.n === 1n
      ? { en: `Multiply both sides by ${multiplier}`, zh: `两边同时乘 ${multiplier}` }
      : { en: `Divide both sides by ${divisor}`, zh: `两边同时除以 ${divisor}` };
  const steps = [
    ...expandRelation(relation, notation).steps,
    createRelationStep(REASONS.standardForm, equateToZero(writeTerms(polynomial, notation))),
    createRelationStep(scalingReason, equateToZero(writeTerms(reduced))),
  ];
  return prependSteps(
    steps,
    solveStandardForm(createQuadratic(reduced, unknown, notation), method),
  );
}
