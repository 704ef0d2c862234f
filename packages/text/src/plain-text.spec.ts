import fc from "fast-check";
import { convertQueryToPlainText, convertToPlainText } from "./plain-text";

test.each([
  ["$\\frac{3}{4}$", "3/4"],
  ["$\\dfrac{x+1}{2}$", "(x+1)/2"],
  ["$\\frac{1}{2x}$", "1/(2x)"],
  ["$\\frac12x$", "(1/2)x"],
  ["$6\\div{\\frac{1}{2}}$", "6÷(1/2)"],
  ["$1\\frac{1}{2}$", "1 1/2"],
  ["$5\\times {{10}^{4}}$", "5×10⁴"],
  ["$2^{n+1}+a_{1}+a_n$", "2^(n+1)+a₁+a_n"],
  ["$\\sqrt{x+1}-\\sqrt[3]{8}$", "√(x+1)-∛8"],
  ["$\\angle A B C=60^{\\circ}$", "∠ABC=60°"],
  ["$\\left( \\sin x \\right.$", "(sin x"],
  ["$0.\\dot{3}$", "0.3\u0307"],
  ["$5\\text{ km per hour}$ costs \\$3, or $50\\%$", "5 km per hour costs $3, or 50%"],
  ["$\\begin{array}{l}x=1\\\\y=2\\end{array}$", "x=1; y=2"],
])("prints %s as %s", (markup, expected) => {
  expect(convertToPlainText(markup)).toBe(expected);
});

test.each(["A pen costs $5 and a book costs $12.", "Add $3+$4.", "It costs $5."])(
  "keeps the money in the query %s",
  (query) => {
    expect(convertQueryToPlainText(query)).toBe(query);
  },
);

test("prints a query that is a pasted stem", () => {
  expect(convertQueryToPlainText("Solve $2x=\\frac{1}{2}$ for $x$.")).toBe("Solve 2x=1/2 for x.");
});

test("prints deeply nested groups without overflowing the stack", () => {
  expect(convertToPlainText(`$${"{".repeat(20_000)}7$`)).toContain("7");
});

test("keeps the text that follows malformed TeX", () => {
  const unit = fc.constantFrom("\\frac", "\\sqrt", "\\begin", "\\text", "{", "}", "[", "^", "1");
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), (tex) => {
      expect(convertToPlainText(`$${tex}$ end`)).toMatch(/ end$/);
    }),
    { seed: 1 },
  );
});
