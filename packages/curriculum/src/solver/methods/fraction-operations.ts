import { isInteger } from "../../fraction";
import { createBinary, createNumber, createUnary, type Expression } from "../math/expression";
import { getCommonDenominator, type Rational, toRational } from "../math/rational";
import { writeInteger } from "../math/write-terms";
import type { Rewrite } from "./rewrite";

/** Writes a fraction without reducing it, with its sign in front. */
function writeFraction(numerator: Rational, denominator: Rational): Expression {
  const fraction = createBinary(
    "fraction",
    createNumber(numerator.abs()),
    createNumber(denominator),
  );
  return numerator.lt(0) ? createUnary("negate", fraction) : fraction;
}

/** `numerator` and `denominator` are integers. */
export function reduceFraction(numerator: Rational, denominator: Rational): Rewrite {
  const result = createNumber(numerator.div(denominator));
  if (isInteger(result.value)) {
    return {
      reason: { en: "Divide the numerator by the denominator", zh: "用分子除以分母" },
      result,
    };
  }
  const factor = numerator.gcd(denominator).mul(denominator.s).toString();
  const reason = {
    en: `Simplify by dividing the numerator and the denominator by $${factor}$`,
    zh: `约分，分子和分母同时除以 $${factor}$`,
  };
  return { reason, result };
}

export function addFractions(kind: "add" | "subtract", left: Rational, right: Rational): Rewrite[] {
  const denominator = getCommonDenominator([left, right]);
  const [first, second] = [left, right].map((value) => value.mul(denominator));
  const numerator = kind === "add" ? first.add(second) : first.sub(second);
  const conversion = {
    reason: {
      en: `Use the common denominator $${denominator.n}$`,
      zh: `通分，公分母是 $${denominator.n}$`,
    },
    result: createBinary(
      kind,
      writeFraction(first, denominator),
      writeFraction(second, denominator),
    ),
  };
  const reason =
    kind === "add"
      ? { en: "Add the numerators and keep the denominator", zh: "分母不变，分子相加" }
      : { en: "Subtract the numerators and keep the denominator", zh: "分母不变，分子相减" };
  return [
    ...(left.d === right.d ? [] : [conversion]),
    { reason, result: writeFraction(numerator, denominator) },
    reduceFraction(numerator, denominator),
  ];
}

export function multiplyFractions(left: Rational, right: Rational): Rewrite[] {
  const writeProduct = (factors: bigint[]) =>
    factors.map(writeInteger).reduce((first, second) => createBinary("multiply", first, second));
  const denominators = [left.d, right.d].filter((value) => value > 1n);
  const product = createBinary(
    "fraction",
    writeProduct([left.n, right.n]),
    writeProduct(denominators),
  );
  const numerator = toRational(left.s * right.s * left.n * right.n);
  const denominator = toRational(left.d * right.d);
  const reason =
    denominators.length === 2
      ? {
          en: "Multiply the numerators, and multiply the denominators",
          zh: "分子乘分子，分母乘分母",
        }
      : { en: "Multiply the numerator by the whole number", zh: "整数与分子相乘，分母不变" };
  return [
    { reason, result: numerator.lt(0) ? createUnary("negate", product) : product },
    { reason: { en: "Multiply", zh: "算出乘积" }, result: writeFraction(numerator, denominator) },
    reduceFraction(numerator, denominator),
  ];
}

export function divideFractions(dividend: Rational, divisor: Rational): Rewrite[] {
  const reciprocal = divisor.inverse();
  const reason = { en: "To divide, multiply by the reciprocal", zh: "除以一个数，等于乘它的倒数" };
  return [
    { reason, result: createBinary("multiply", createNumber(dividend), createNumber(reciprocal)) },
  ];
}
