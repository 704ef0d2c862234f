import { createStemPreview } from "./stem-preview";

const PREFIX = "题".repeat(175);

test("keeps a short stem whole", () => {
  expect(createStemPreview("求 $x$。")).toBe("求 $x$。");
});

test("does not cut through a formula", () => {
  expect(createStemPreview(`${PREFIX}$\\frac{1}{2}$ 米`)).toBe(`${PREFIX}$\\frac{1}{2}$…`);
});

test("does not cut through a number", () => {
  expect(createStemPreview(`${PREFIX}1234567 米`)).toBe(`${PREFIX}…`);
});
