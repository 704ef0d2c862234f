import { mayHaveCubeRoot, mayStartWithDecimal } from "./second-reading";

test.each([
  ["3. 14×2", true],
  ["计算：3. 14×2", true],
  ["3. 计算：14×2", false],
])("whether %s may start with a decimal is %s", (text, expected) => {
  expect(mayStartWithDecimal(text)).toBe(expected);
});

test.each([
  ["3√27", true],
  ["3√(-0.008)", true],
  ["3√2", false],
  ["13√8", false],
])("whether %s may have a cube root is %s", (text, expected) => {
  expect(mayHaveCubeRoot(text)).toBe(expected);
});
