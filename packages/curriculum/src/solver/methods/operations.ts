import type { LocalizedText } from "@dogear/contract";
import { isInteger } from "../../fraction";
import { formatInline, formatTex } from "../formatting/format-tex";
import { getRationalValue } from "../math/expand-expression";
import {
  type BinaryOperator,
  createBinary,
  createNumber,
  type Expression,
  type Notation,
  type NumberNode,
  type UnaryOperator,
} from "../math/expression";
import { countDecimalPlaces, isZero, toRational } from "../math/rational";
import { listChildren } from "../math/traversal";
import { writeInteger } from "../math/write-terms";
import { assertSupported } from "../unsupported-problem";
import {
  addFractions,
  divideFractions,
  multiplyFractions,
  reduceFraction,
} from "./fraction-operations";
import type { Rewrite } from "./rewrite";

interface Calculation {
  left: NumberNode;
  right: NumberNode;
  result: NumberNode;
}

const MAX_WRITTEN_FACTOR_COUNT = 5;

const REASONS = {
  add: { en: "Add", zh: "算加法" },
  subtract: { en: "Subtract", zh: "算减法" },
  multiply: { en: "Multiply", zh: "算乘法" },
  divide: { en: "Divide", zh: "算除法" },
  addNegatives: {
    en: "Both numbers are negative, so add their sizes and keep the minus sign",
    zh: "同号两数相加，取相同的符号，并把绝对值相加",
  },
  addOpposites: {
    en: "The signs differ, so subtract the sizes and keep the sign of the larger",
    zh: "异号两数相加，取绝对值较大的数的符号，并用较大的绝对值减去较小的",
  },
  subtractNegative: {
    en: "Subtracting a negative number is adding its opposite",
    zh: "减去一个数，等于加上它的相反数",
  },
  multiplyDecimals: {
    en: "Multiply as whole numbers, then count the decimal places of both factors",
    zh: "先按整数乘法算出积，再看因数中一共有几位小数，点上小数点",
  },
  shiftDecimalPoints: {
    en: "Move both decimal points the same number of places to make the divisor whole",
    zh: "被除数和除数的小数点同时向右移动相同的位数，使除数变成整数",
  },
  recurringQuotient: {
    en: "Write the quotient as a fraction to keep it exact",
    zh: "用分数表示准确的商",
  },
  ratio: { en: "Divide the first term of the ratio by the second", zh: "用比的前项除以后项" },
  power: { en: "Work out the power", zh: "算乘方" },
  repeatedFactor: { en: "A power is repeated multiplication", zh: "乘方表示几个相同的因数相乘" },
  zeroExponent: {
    en: "Any non-zero number to the power 0 is 1",
    zh: "任何不等于 0 的数的 0 次幂都等于 1",
  },
  negativeExponent: {
    en: "A negative exponent means the reciprocal",
    zh: "负指数幂等于它的倒数的正指数幂",
  },
  fractionalExponent: {
    en: "The exponent's denominator is a root, and its numerator is a power",
    zh: "分数指数的分母表示开方，分子表示乘方",
  },
  negate: { en: "The opposite of a negative number is positive", zh: "负数的相反数是正数" },
  absolute: { en: "The absolute value is the distance from 0", zh: "绝对值是这个数到 0 的距离" },
  percent: { en: "Divide by 100 to remove the percent sign", zh: "去掉百分号并除以 100" },
};

function hasFraction({ left, right }: Calculation): boolean {
  return left.notation !== "decimal" || right.notation !== "decimal";
}

function appendSignRule(
  reason: LocalizedText,
  { left, right, result }: Calculation,
): LocalizedText {
  if (isZero(result.value) || (left.value.gt(0) && right.value.gt(0))) return reason;
  return result.value.gt(0)
    ? { en: `${reason.en} (two negatives give a positive)`, zh: `${reason.zh}（同号得正）` }
    : { en: `${reason.en} (different signs give a negative)`, zh: `${reason.zh}（异号得负）` };
}

function explainSum(kind: "add" | "subtract", calculation: Calculation): Rewrite[] {
  const { left, right, result } = calculation;
  if (kind === "subtract" && right.value.lt(0)) {
    const opposite = createNumber(right.value.neg(), right.notation);
    return [{ reason: REASONS.subtractNegative, result: createBinary("add", left, opposite) }];
  }
  if (hasFraction(calculation)) return addFractions(kind, left.value, right.value);
  if (kind === "subtract") return [{ reason: REASONS.subtract, result }];
  if (left.value.mul(right.value).lt(0)) return [{ reason: REASONS.addOpposites, result }];
  const areNegative = left.value.lt(0) && right.value.lt(0);
  return [{ reason: areNegative ? REASONS.addNegatives : REASONS.add, result }];
}

function explainProduct(calculation: Calculation): Rewrite[] {
  const { left, right, result } = calculation;
  const areIntegers = isInteger(left.value) && isInteger(right.value);
  const [first, ...others] = hasFraction(calculation)
    ? multiplyFractions(left.value, right.value)
    : [{ reason: areIntegers ? REASONS.multiply : REASONS.multiplyDecimals, result }];
  return [{ ...first, reason: appendSignRule(first.reason, calculation) }, ...others];
}

function explainQuotient(kind: "divide" | "fraction", calculation: Calculation): Rewrite[] {
  const { left, right, result } = calculation;
  if (hasFraction(calculation)) return divideFractions(left.value, right.value);
  if (!isInteger(right.value)) {
    const scale = toRational(10).pow(countDecimalPlaces(right.value));
    const [dividend, divisor] = [left, right].map(({ value }) =>
      createNumber(value.mul(scale), "decimal"),
    );
    return [{ reason: REASONS.shiftDecimalPoints, result: createBinary(kind, dividend, divisor) }];
  }
  if (kind === "fraction" && isInteger(left.value))
    return [reduceFraction(left.value, right.value)];
  const reason = result.notation === "decimal" ? REASONS.divide : REASONS.recurringQuotient;
  return [{ reason: appendSignRule(reason, calculation), result }];
}

function explainPower({ left: base, right, result }: Calculation): Rewrite[] {
  const exponent = right.value;
  if (isZero(exponent)) return [{ reason: REASONS.zeroExponent, result }];
  if (exponent.lt(0)) {
    const power = createBinary(
      "power",
      createNumber(base.value.inverse()),
      createNumber(exponent.neg()),
    );
    return [{ reason: REASONS.negativeExponent, result: exponent.equals(-1) ? result : power }];
  }
  if (!isInteger(exponent)) return [{ reason: REASONS.fractionalExponent, result }];
  if (exponent.equals(1) || exponent.gt(MAX_WRITTEN_FACTOR_COUNT))
    return [{ reason: REASONS.power, result }];
  const factors = Array.from<Expression>({ length: exponent.valueOf() }).fill(base);
  const product = factors.reduce((first, second) => createBinary("multiply", first, second));
  const formula = formatInline(product);
  const { en, zh } = REASONS.repeatedFactor;
  return [{ reason: { en: `${en}, here ${formula}`, zh: `${zh}，即 ${formula}` }, result }];
}

function explainBinary(kind: BinaryOperator, calculation: Calculation): Rewrite[] {
  switch (kind) {
    case "add":
    case "subtract":
      return explainSum(kind, calculation);
    case "multiply":
    case "juxtapose":
      return explainProduct(calculation);
    case "divide":
    case "fraction":
      return explainQuotient(kind, calculation);
    case "ratio":
      return [
        {
          reason: REASONS.ratio,
          result: createBinary("divide", calculation.left, calculation.right),
        },
      ];
    case "power":
      return explainPower(calculation);
  }
}

function getUnaryReason(
  kind: UnaryOperator,
  operand: NumberNode,
  result: NumberNode,
): LocalizedText {
  if (kind === "negate" || kind === "absolute" || kind === "percent") return REASONS[kind];
  const power = createBinary("power", result, writeInteger(kind === "cubeRoot" ? 3 : 2));
  const formula = `$${formatTex(power)} = ${formatTex(operand)}$`;
  return { en: `Take the root, using ${formula}`, zh: `根据 ${formula} 开方` };
}

/** Carries out `node`, whose operands are numbers, in the steps that a teacher would write. */
export function explainOperation(node: Expression, notation: Notation): Rewrite[] {
  const [left, right] = listChildren(node).filter((child) => child.kind === "number");
  const result = createNumber(getRationalValue(node), notation);
  if ("left" in node) return explainBinary(node.kind, { left, right, result });
  assertSupported("operand" in node, "The node is not an operation.");
  return [{ reason: getUnaryReason(node.kind, left, result), result }];
}
