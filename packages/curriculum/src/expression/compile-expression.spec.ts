import { compileCondition, compileFormula } from "./compile-expression";
import { UndefinedValueError } from "./exact-numbers";

const evaluateFormula = (source) => compileFormula(source, new Set())({}).toFraction();

test.each([
  ["0.1 + 0.2", "3/10"],
  ["2 + 3 * 4^2", "50"],
  ["2^-2", "1/4"],
  ["-(3^2)", "-9"],
  ["sqrt(1.44)", "6/5"],
  ["gcd(12, 18) + lcm(4, 6)", "18"],
  ["decimals(0.125)", "3"],
  ["sum(k, 1, 100, k)", "5050"],
  ["sum(k, 3, 1, k)", "0"],
  ["count(k, 1, 20, k % 3 == 0)", "6"],
])("%s is exactly %s", (source, expected) => {
  expect(evaluateFormula(source)).toBe(expected);
});

test.each([
  ["1 / 3 * 3 == 1", true],
  ["isCount(3, 2.4)", false],
  ["1 > 2 || 2 >= 2 && 1 != 0", true],
  ["all(x, 0, 2, (x + 1)^2 == x^2 + 1)", false],
])("%s is %s", (source, expected) => {
  expect(compileCondition(source, new Set())({})).toBe(expected);
});

test.each(["1 / 0", "5 % 0", "0^0", "sqrt(2)", "sqrt(-4)", "9^9^9", "sum(k, 1, 1000000, k)"])(
  "%s is undefined",
  (source) => {
    expect(() => evaluateFormula(source)).toThrow(UndefinedValueError);
  },
);

test.each([
  ["-3^2", "ambiguous"],
  ["1 < 2", "expected an arithmetic operator"],
  ["gcd(4)", "gcd takes 2 argument(s)"],
  ["constructor", 'unknown name "constructor"'],
  ["process.exit(1)", "unknown number function"],
])("%s does not compile", (source, expectedMessage) => {
  expect(() => compileFormula(source, new Set())).toThrow(expectedMessage);
});
