import { UndefinedValueError } from "../expression/exact-numbers";
import { Fraction } from "../fraction";
import { compileTemplate, renderTemplate } from "./template";

const renderWith = (source, value) =>
  renderTemplate(compileTemplate(source, new Set(["n"])), { n: new Fraction(value) });

test.each([
  ["<n>", "-0.025", "-0.025"],
  ["<n|money>", "2.5", "2.50"],
  ["<n|money>", "3", "3"],
  ["<n|frac>", "-6/4", "-\\frac{3}{2}"],
  ["2\\times<n|paren>", "-3", "2\\times(-3)"],
  ["<n|lead x^2><n|term x><n|term>", "1", "x^2+x+1"],
  ["<n|lead x^2><n|term x><n|term>", "-1", "-x^2-x-1"],
  ["x^2<n|term x>", "0", "x^2"],
  ["<n|root>", "72", "6\\sqrt{2}"],
  ["<n|root>", "49", "7"],
  ["<n> box[es] [is|are] full", "1", "1 box is full"],
  ["<n> box[es] [is|are] full", "2", "2 boxes are full"],
  ["<n> < x < <n + 1>", "2", "2 < x < 3"],
  ["[if n < 0] Reverse it.\nDone.", "2", "Done."],
  ["[if n < 0] Reverse it.\nDone.", "-2", "Reverse it.\nDone."],
])("%j with n = %s renders as %j", (source, value, expected) => {
  expect(renderWith(source, value)).toBe(expected);
});

test.each([
  ["<n>", "1/3"],
  ["<n|money>", "0.125"],
  ["<n|lead x>", "0"],
  ["<n|root>", "-4"],
])("%s cannot print n = %s", (source, value) => {
  expect(() => renderWith(source, value)).toThrow(UndefinedValueError);
});
