import { normalizeForSearch } from "./normalize";

test.each([
  ["解 方 程 ２ｘ＋３＝７", "解方程2x+3=7"],
  ["解方程：$2x + 3 = 7$。", "解方程2x+3=7"],
  ["It costs $1.50. Pay $2.", "itcosts1.50pay2"],
  ["It costs \\$1.50. Pay \\$2.", "itcosts1.50pay2"],
  ["$\\frac{x^{2}+1}{2}\\times 3$", "x2+1/2x3"],
  ["(x²+1)/2*3", "x2+1/2x3"],
])("normalizes %s to %s", (text, expected) => {
  expect(normalizeForSearch(text)).toBe(expected);
});
