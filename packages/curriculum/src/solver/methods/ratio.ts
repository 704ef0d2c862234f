import { getRationalValue, subtractSides } from "../math/expand-expression";
import {
  createBinary,
  createEquation,
  createNumber,
  type Expression,
  isQuotient,
  type Relation,
} from "../math/expression";
import { getDegree } from "../math/polynomial";
import {
  countDecimalPlaces,
  getCommonDenominator,
  getCommonFactor,
  type Rational,
  toRational,
} from "../math/rational";
import {
  detectNotation,
  getAlgebraNotation,
  hasVariable,
  listDivisors,
  listSides,
  removeGroup,
} from "../math/traversal";
import { assertSupported } from "../unsupported-problem";
import {
  concludeSteps,
  createRelationStep,
  prependSteps,
  type Statement,
  type Working,
} from "../working";
import { workLinear } from "./linear";

const CROSS_MULTIPLY = {
  en: "Cross-multiply, since equal ratios have equal cross products",
  zh: "交叉相乘，两个外项的积等于两个内项的积",
};

function writeRatio(values: Rational[]): Statement {
  return { kind: "ratio", terms: values.map((value) => createNumber(value)) };
}

/** Writes a ratio in its simplest whole-number form. */
export function workRatio(terms: Expression[]): Working {
  const values = terms.map(getRationalValue);
  assertSupported(
    values.every((value) => value.gt(0)),
    "A term of the ratio is not positive.",
  );
  const placeCount = Math.max(...values.map(countDecimalPlaces));
  const usesDecimals = detectNotation(...terms) === "decimal" && placeCount < Infinity;
  const multiplier = usesDecimals ? toRational(10).pow(placeCount) : getCommonDenominator(values);
  const integers = values.map((value) => value.mul(multiplier));
  const factor = getCommonFactor(integers);

  const integerReason = multiplier.equals(1)
    ? { en: "Work out each term", zh: "先算出比的每一项" }
    : {
        en: `Multiply every term by $${multiplier.n}$ to get whole numbers`,
        zh: `比的各项同时乘 $${multiplier.n}$，化成整数比`,
      };
  const simplestReason = {
    en: `Divide every term by their greatest common factor, $${factor.n}$`,
    zh: `比的各项同时除以它们的最大公因数 $${factor.n}$`,
  };
  return concludeSteps([
    { reason: integerReason, statement: writeRatio(integers) },
    { reason: simplestReason, statement: writeRatio(integers.map((value) => value.div(factor))) },
  ]);
}

/** Two equal ratios, or two equal fractions with the unknown in a denominator. */
export function isProportion(relation: Relation): boolean {
  const sides = listSides(relation);
  if (relation.comparator !== "=" || !sides.every(isQuotient)) return false;
  return sides.some((side) => side.kind === "ratio") || listDivisors(...sides).some(hasVariable);
}

/** Writes a product with the number before the unknown. */
function writeCrossProduct(first: Expression, second: Expression): Expression {
  const [left, right] = (hasVariable(first) ? [second, first] : [first, second]).map(removeGroup);
  return createBinary(hasVariable(right) ? "juxtapose" : "multiply", left, right);
}

export function workProportion({ left, right }: Relation, unknown: string): Working {
  assertSupported(isQuotient(left) && isQuotient(right), "The equation is not a proportion.");
  const equation = createEquation(
    writeCrossProduct(left.left, right.right),
    writeCrossProduct(left.right, right.left),
  );
  assertSupported(getDegree(subtractSides(equation)) === 1, "The proportion is not linear.");
  const working = workLinear(equation, unknown, getAlgebraNotation(...listSides(equation)));
  return prependSteps([createRelationStep(CROSS_MULTIPLY, equation)], working);
}
