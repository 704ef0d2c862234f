import { toPolynomial } from "../math/expand-expression";
import { createBinary, createProduct, createUnary, type Expression } from "../math/expression";
import {
  arePolynomialsEqual,
  createTerm,
  divideTerms,
  hasSurd,
  type Polynomial,
  type Term,
} from "../math/polynomial";
import { ONE } from "../math/rational";
import { writeInteger, writeSum, writeTerms } from "../math/write-terms";
import { assertSupported } from "../unsupported-problem";
import { concludeSteps, createExpressionStep, type Working } from "../working";
import { findFactorization, getCommonTerm, isIrreducible } from "./factor-patterns";
import type { Rewrite } from "./rewrite";

const STANDARD_ORDER = {
  en: "Write it as a sum of terms, highest power first",
  zh: "整理，按降幂排列",
};
const COMMON_FACTOR = { en: "Take out the common factor", zh: "提取公因式" };

/** Writes a product, with repeated factors as powers. */
function writeFactors(commonTerm: Term, factors: Polynomial[]): Expression {
  const powers = factors.flatMap((factor, index) => {
    const isSame = (other: Polynomial) => arePolynomialsEqual(factor, other);
    if (factors.findIndex(isSame) < index) return [];
    const count = factors.filter(isSame).length;
    return count === 1
      ? writeTerms(factor)
      : createBinary("power", writeTerms(factor), writeInteger(count));
  });
  return prependCommonTerm(commonTerm, powers);
}

/** Writes `(x + y)(a + b)` as `a(x + y) + b(x + y)`. */
function writePairs([shared, multipliers]: Polynomial[]): Expression {
  const bracket = createUnary("group", writeTerms(shared));
  return writeSum(
    multipliers.map((term) => ({
      isNegative: term.coefficient.lt(0),
      magnitude: prependCommonTerm({ ...term, coefficient: term.coefficient.abs() }, [bracket]),
    })),
  );
}

function prependCommonTerm(commonTerm: Term, factors: Expression[]): Expression {
  const magnitude = [{ ...commonTerm, coefficient: commonTerm.coefficient.abs() }];
  const isOne = arePolynomialsEqual(magnitude, [createTerm(ONE)]);
  const product = createProduct(isOne ? factors : [writeTerms(magnitude), ...factors]);
  return commonTerm.coefficient.lt(0) ? createUnary("negate", product) : product;
}

/** Factors `polynomial` completely over the rationals. `factors` excludes the common term. */
export function factorPolynomial(polynomial: Polynomial): {
  rewrites: Rewrite[];
  commonTerm: Term;
  factors: Polynomial[];
} {
  const commonTerm = getCommonTerm(polynomial);
  const factors = [divideTerms(polynomial, commonTerm)];
  const rewrites: Rewrite[] = [];
  if (!arePolynomialsEqual(factors[0], polynomial)) {
    rewrites.push({ reason: COMMON_FACTOR, result: writeFactors(commonTerm, factors) });
  }

  for (let index = 0; index < factors.length;) {
    const factorization = findFactorization(factors[index]);
    if (factorization?.pairingReason && factors.length === 1) {
      const result = prependCommonTerm(commonTerm, [writePairs(factorization.factors)]);
      rewrites.push({ reason: factorization.pairingReason, result });
    }
    if (factorization) {
      factors.splice(index, 1, ...factorization.factors);
      rewrites.push({ reason: factorization.reason, result: writeFactors(commonTerm, factors) });
    } else {
      assertSupported(isIrreducible(factors[index]), "A factor may not be fully factored.");
      index++;
    }
  }
  return { rewrites, commonTerm, factors };
}

export function workFactoring(expression: Expression): Working {
  const polynomial = toPolynomial(expression);
  assertSupported(polynomial.length > 1 && !hasSurd(polynomial), "There is no sum to factor.");
  const { rewrites } = factorPolynomial(polynomial);
  assertSupported(rewrites.length > 0, "The polynomial has no rational factors.");
  return concludeSteps([
    createExpressionStep(STANDARD_ORDER, writeTerms(polynomial)),
    ...rewrites.map(({ reason, result }) => createExpressionStep(reason, result)),
  ]);
}
