import { typesetFormula } from "./typeset-formula";

test("a fraction extends below the baseline", () => {
  expect(typesetFormula("\\frac{1}{2}")?.descentEm).toBeGreaterThan(0.5);
});

test("typesets chemical equations", () => {
  expect(typesetFormula("\\ce{2H2 + O2 -> 2H2O}")?.svg).toContain("<path");
});

test("table rules have a stroke width", () => {
  const formula = typesetFormula("\\begin{array}{c|c}1&2\\end{array}");
  expect(formula?.svg).toMatch(/<line [^>]*stroke-width="70"/);
});

test.each(["\\frac{1}", "\\unknowncommand", "x^{2"])("returns null for %s", (tex) => {
  expect(typesetFormula(tex)).toBeNull();
});

test.each(["\\overline{AB}", "\\overrightarrow{AB}", "\\begin{cases}a\\\\b\\\\c\\\\d\\end{cases}"])(
  "%s has no nested svg, which a phone would misplace",
  (tex) => {
    expect(typesetFormula(tex)?.svg.match(/<svg/g)).toHaveLength(1);
  },
);

test("an overline is clipped to the width of its letters", () => {
  expect(typesetFormula("\\overline{AB}")?.svg).toMatch(/<clipPath [^>]*><rect [^>]*width="1509"/);
});
