import type { LocalizedText } from "@dogear/contract";
import type { Outcome } from "../working";

/** `reason` is the last step of the working. */
export const OUTCOME_TEXTS: Record<Outcome, { answer: LocalizedText; reason: LocalizedText }> = {
  divisionByZero: {
    answer: { en: "Undefined: you cannot divide by zero", zh: "没有意义：0 不能作除数" },
    reason: {
      en: "A divisor here is 0, and division by zero has no value.",
      zh: "这里有一个除数是 0，而除以 0 没有意义。",
    },
  },
  noRealValue: {
    answer: { en: "No real value", zh: "在实数范围内没有意义" },
    reason: {
      en: "The number under the square root is negative, and no real number has a negative square.",
      zh: "根号里的数是负数，而负数没有平方根。",
    },
  },
  noSolution: {
    answer: { en: "No solution", zh: "无解" },
    reason: {
      en: "No unknown is left and the statement is false, so no value can make it true.",
      zh: "未知数已经消去，剩下的式子不成立，所以无解。",
    },
  },
  noRealSolution: {
    answer: { en: "No real solution", zh: "无解（没有实数根）" },
    reason: {
      en: "That needs the square root of a negative number, so there is no real solution.",
      zh: "负数没有平方根，所以方程没有实数根。",
    },
  },
  everyValue: {
    answer: { en: "Every value is a solution", zh: "任意实数都是它的解" },
    reason: {
      en: "No unknown is left and the statement is true, so every value makes it true.",
      zh: "未知数已经消去，剩下的式子总是成立，所以未知数可以取任意实数。",
    },
  },
  infinitelyMany: {
    answer: { en: "Infinitely many solutions", zh: "有无数组解" },
    reason: {
      en: "The two equations say the same thing, so every pair that fits one fits the other.",
      zh: "两个方程是等价的，满足其中一个方程的每一组数都是方程组的解。",
    },
  },
};
