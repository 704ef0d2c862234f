import fc from "fast-check";
import { escapeDollarSigns, splitSegments } from "./segments";

test("splits text from formulas and keeps source offsets", () => {
  expect(splitSegments("求 $x^2$。")).toEqual([
    { kind: "text", value: "求 ", start: 0, end: 2 },
    { kind: "math", value: "x^2", start: 3, end: 6 },
    { kind: "text", value: "。", start: 7, end: 8 },
  ]);
});

test("treats an unpaired dollar sign as text", () => {
  expect(splitSegments("It costs $5.")).toMatchObject([{ kind: "text", value: "It costs $5." }]);
});

test("keeps an escaped dollar sign inside a formula", () => {
  expect(splitSegments("$\\$5+1$")).toMatchObject([{ kind: "math", value: "\\$5+1" }]);
});

test("escaped plain text round-trips without a formula", () => {
  const plainTexts = fc.string({ unit: fc.constantFrom("$", "\\", "a", " ", "\n") });
  fc.assert(
    fc.property(plainTexts, (plainText) => {
      const segments = splitSegments(escapeDollarSigns(plainText));
      const textSegments = segments.filter((segment) => segment.kind === "text");
      expect(textSegments.map((segment) => segment.value).join("")).toBe(plainText);
    }),
    { seed: 1 },
  );
});
