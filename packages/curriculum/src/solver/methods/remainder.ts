import { isInteger } from "../../fraction";
import { getRationalValue } from "../math/expand-expression";
import { createBinary, createNumber, type Expression, isBlank } from "../math/expression";
import { divideRationals } from "../math/rational";
import type { Division } from "../problem";
import { concludeSteps, createFactStep, type Step, type Working } from "../working";

const REASONS = {
  alternative: { en: "Or, with a remainder", zh: "也可以写成有余数的除法" },
  quotient: {
    en: "Find the largest multiple of the divisor that fits",
    zh: "试商，找出不超过被除数的最大的除数的倍数",
  },
  remainder: { en: "What is left over is the remainder", zh: "余数 = 被除数 − 商 × 除数" },
  dividend: { en: "Dividend = quotient × divisor + remainder", zh: "被除数 = 商 × 除数 + 余数" },
  divisor: { en: "Divisor = (dividend − remainder) ÷ quotient", zh: "除数 =（被除数 − 余数）÷ 商" },
  result: { en: "The remainder is less than the divisor, as it must be", zh: "余数比除数小，所以" },
};

function completeDivision(dividend: Expression, divisor: Expression): Division {
  const [dividendValue, divisorValue] = [dividend, divisor].map(getRationalValue);
  const quotient = divideRationals(dividendValue, divisorValue).floor();
  const remainder = dividendValue.sub(quotient.mul(divisorValue));
  return {
    dividend,
    divisor,
    quotient: createNumber(quotient),
    remainder: createNumber(remainder),
  };
}

/** Returns `17 ÷ 5 = 3 …… 2` if `problem` is one inexact division of whole numbers. */
export function findRemainderStep(problem: Expression): Step | undefined {
  if (problem.kind !== "divide") return undefined;
  const { left, right } = problem;
  if (left.kind !== "number" || right.kind !== "number") return undefined;
  const areIntegers = isInteger(left.value) && isInteger(right.value);
  if (!areIntegers || left.value.lt(right.value) || left.value.divisible(right.value))
    return undefined;
  const division = completeDivision(left, right);
  return { reason: REASONS.alternative, statement: { kind: "division", division } };
}

/** Returns the completed division, and the calculation of each part that was a blank. */
function fillBlanks(given: Division): {
  division: Division;
  calculations: [keyof Division, Expression][];
} {
  const { dividend, divisor, quotient, remainder } = given;
  if (isBlank(dividend) || isBlank(divisor)) {
    const part = isBlank(dividend) ? "dividend" : "divisor";
    const calculation = isBlank(dividend)
      ? createBinary("add", createBinary("multiply", quotient, divisor), remainder)
      : createBinary("divide", createBinary("subtract", dividend, remainder), quotient);
    const value = createNumber(getRationalValue(calculation));
    return { division: { ...given, [part]: value }, calculations: [[part, calculation]] };
  }
  const division = completeDivision(dividend, divisor);
  const multiple = createBinary("multiply", division.quotient, divisor);
  return {
    division,
    calculations: [
      ["quotient", multiple],
      ["remainder", createBinary("subtract", dividend, multiple)],
    ],
  };
}

export function workDivision(given: Division): Working {
  const { division, calculations } = fillBlanks(given);
  return concludeSteps([
    ...calculations.map(([part, calculation]) =>
      createFactStep(REASONS[part], calculation, createNumber(getRationalValue(calculation))),
    ),
    { reason: REASONS.result, statement: { kind: "division", division } },
  ]);
}
