import { outlineFormula } from ".";

function listShapes(tex: string, kind: string) {
  return outlineFormula(tex).shapes.filter((shape) => shape.kind === kind);
}

test("puts a fraction's rule between its numerator and denominator", () => {
  const [numerator, denominator] = listShapes("\\frac{1}{2}", "outline");
  const [rule] = listShapes("\\frac{1}{2}", "rule");
  expect(rule.y).toBeGreaterThan(numerator.y);
  expect(rule.y).toBeLessThan(denominator.y);
});

test("outlines a box with four rules", () => {
  expect(listShapes("\\boxed{x}", "rule")).toHaveLength(4);
});

test("leaves Chinese characters to the text font", () => {
  expect(listShapes("5\\text{米}", "text")).toMatchObject([{ text: "米", x: 0.5 }]);
});

test("clips the stretched shaft of an arrow", () => {
  expect(listShapes("\\overrightarrow{ABC}", "outline").filter(({ clip }) => clip)).toHaveLength(1);
});

test("returns null for invalid TeX", () => {
  expect(outlineFormula("\\frac{1")).toBeNull();
});
