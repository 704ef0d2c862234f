import type { LocalizedText } from "@dogear/contract";
import {
  arePolynomialsEqual,
  collectTerms,
  combineExponents,
  createTerm,
  divideTerms,
  getDegree,
  getExponent,
  listTermVariables,
  multiplyTerms,
  negateTerms,
  type Polynomial,
  scaleTerms,
  subtractPolynomials,
  type Term,
} from "../math/polynomial";
import { findExactRoot, getCommonFactor, ONE, type Rational, toRational } from "../math/rational";

export interface Factorization {
  reason: LocalizedText;
  factors: Polynomial[];
  /** Set if the factors come from factoring in pairs, which is then shown as a step of its own. */
  pairingReason?: LocalizedText;
}

/** Each pattern takes a polynomial with no common factor and a positive first term. */
type Pattern = (polynomial: Polynomial) => Factorization | null;

const REASONS = {
  squares: {
    en: "Use the difference of two squares, $a^2 - b^2 = (a + b)(a - b)$",
    zh: "用平方差公式 $a^2 - b^2 = (a + b)(a - b)$",
  },
  perfectSquare: {
    en: "It is a perfect square, $a^2 \\pm 2ab + b^2 = (a \\pm b)^2$",
    zh: "用完全平方公式 $a^2 \\pm 2ab + b^2 = (a \\pm b)^2$",
  },
  cubes: {
    en: "Use $a^3 \\pm b^3 = (a \\pm b)(a^2 \\mp ab + b^2)$",
    zh: "用立方和（差）公式 $a^3 \\pm b^3 = (a \\pm b)(a^2 \\mp ab + b^2)$",
  },
  pairs: { en: "Factor the terms in pairs", zh: "两两分组，分别提取公因式" },
  sharedBracket: { en: "Take out the bracket that both parts share", zh: "提取两部分共有的因式" },
};

/** Returns the greatest common factor, with the sign of the first term. */
export function getCommonTerm(terms: Term[]): Term {
  const factor = getCommonFactor(terms.map((term) => term.coefficient));
  return createTerm(factor.mul(terms[0].coefficient.s), combineExponents(terms, Math.min));
}

function findTermRoot(term: Term, index: number): Term | null {
  const coefficient = findExactRoot(term.coefficient, BigInt(index));
  const exponents = combineExponents([term], (exponent) => exponent / index);
  const isExact = coefficient && Object.values(exponents).every(Number.isInteger);
  return isExact ? createTerm(coefficient, exponents) : null;
}

const factorDifferenceOfSquares: Pattern = (polynomial) => {
  if (polynomial.length !== 2) return null;
  const [a, b] = [polynomial[0], ...negateTerms([polynomial[1]])].map((term) =>
    findTermRoot(term, 2),
  );
  return a && b && { reason: REASONS.squares, factors: [[a, b], subtractPolynomials([a], [b])] };
};

const factorCubes: Pattern = (polynomial) => {
  if (polynomial.length !== 2) return null;
  const [a, b] = polynomial.map((term) => findTermRoot(term, 3));
  if (!a || !b) return null;
  const squares = [a, b].flatMap((term) => multiplyTerms([term], [term]));
  return {
    reason: REASONS.cubes,
    factors: [[a, b], subtractPolynomials(squares, multiplyTerms([a], [b]))],
  };
};

/** Reads `polynomial` as `a·u² + b·uv + c·v²` for monomials u and v. */
function findQuadraticForm(polynomial: Polynomial): { u: Term; v: Term } | null {
  if (polynomial.length !== 3) return null;
  const [first, middle, last] = polynomial.map((term) => ({ ...term, coefficient: ONE }));
  const [u, v] = [first, last].map((term) => findTermRoot(term, 2));
  return u && v && arePolynomialsEqual(multiplyTerms([u], [v]), [middle]) ? { u, v } : null;
}

function explainTrinomial(
  leadingCoefficient: Rational,
  roots: Rational[],
): Omit<Factorization, "factors"> {
  if (roots[0].equals(roots[1])) return { reason: REASONS.perfectSquare };
  const [first, second] = roots.map((root) => root.mul(leadingCoefficient).neg());
  const [p, q, product, sum] = [first, second, first.mul(second), first.add(second)].map(
    (value) => `$${value.toLatex()}$`,
  );
  if (leadingCoefficient.equals(1)) {
    const en = `Factor with ${p} and ${q}, which multiply to ${product} and add to ${sum}`;
    return { reason: { en, zh: `十字相乘，${p} 与 ${q} 的积是 ${product}，和是 ${sum}` } };
  }
  const pairingReason = {
    en: `The first and last coefficients multiply to ${product}. So do ${p} and ${q}, which add to ${sum}. Split the middle term with them and factor in pairs`,
    zh: `首尾两项系数的积是 ${product}；${p} 与 ${q} 的积也是 ${product}，和是 ${sum}。据此拆开中间项，两两分组`,
  };
  return { reason: REASONS.sharedBracket, pairingReason };
}

const factorTrinomial: Pattern = (polynomial) => {
  const form = findQuadraticForm(polynomial);
  if (!form) return null;
  const [a, b, c] = polynomial.map((term) => term.coefficient);
  const difference = findExactRoot(b.mul(b).sub(a.mul(c).mul(4)), 2n);
  if (!difference) return null;
  const roots = [difference.neg(), difference].map((offset) => offset.sub(b).div(a.mul(2)));
  const factors = roots.map((root) =>
    subtractPolynomials(
      scaleTerms([form.u], toRational(root.d)),
      scaleTerms([form.v], root.mul(root.d)),
    ),
  );
  return {
    ...explainTrinomial(a, roots),
    factors,
  };
};

const factorByGrouping: Pattern = (polynomial) => {
  if (polynomial.length !== 4) return null;
  const [first, ...others] = polynomial;
  for (const partner of others) {
    const pairs = [[first, partner], others.filter((term) => term !== partner)];
    const commonTerms = pairs.map(getCommonTerm);
    const [shared, second] = pairs.map((pair, index) => divideTerms(pair, commonTerms[index]));
    if (arePolynomialsEqual(shared, second)) {
      const factors = [shared, collectTerms(commonTerms)];
      return { reason: REASONS.sharedBracket, pairingReason: REASONS.pairs, factors };
    }
  }
  return null;
};

export const findFactorization: Pattern = (polynomial) =>
  factorDifferenceOfSquares(polynomial) ??
  factorCubes(polynomial) ??
  factorTrinomial(polynomial) ??
  factorByGrouping(polynomial);

/**
 * Tells whether a polynomial that has no common factor and matches no pattern provably has no
 * rational factors. Anything else might, so it must not be shown as fully factored.
 */
export function isIrreducible(polynomial: Polynomial): boolean {
  const hasLoneLinearVariable = listTermVariables(polynomial).some(
    (variable) => polynomial.reduce((sum, term) => sum + getExponent(term, variable), 0) === 1,
  );
  if (hasLoneLinearVariable) return true;
  return (
    getDegree(polynomial) === 2 &&
    (polynomial.length === 2 || findQuadraticForm(polynomial) !== null)
  );
}
