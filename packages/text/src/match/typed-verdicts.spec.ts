import fc from "fast-check";
import { rankStems } from "../../../../test/support/search-fixtures";

const APPLES = "Tom has 12 apples and gives 5 of them to his sister. How many apples are left?";
const RECTANGLE = "一个长方形的长是8厘米，宽是5厘米，它的周长是多少？";
const CHOICE = "Which of these numbers is the largest prime?\nA. $7$\nB. $11$\nC. $15$";

test.each([
  ["解 方 程 ２ｘ＋３＝７", "解方程：$2x+3=7$"],
  ["Work out 3/4 + (x+1)/2", "Work out $\\frac{3}{4}+\\frac{x+1}{2}$."],
  ["Solve x^2 - 4 = 0", "Solve $x^{2}-4=0$."],
  ["Solve x² − 4 = 0", "Solve ${{x}^{2}}-4=0$."],
  ["Simplify 2ⁿ⁺¹ * 2^-1", "Simplify $2^{n+1}\\times 2^{-1}$."],
  ["Work out 1 1/2 x 4", "Work out $1\\frac{1}{2}\\times 4$."],
  ["Work out 144/12", "Work out $144\\div 12$."],
  [
    "a bike costs $1200 and a bell $5, what is the total",
    "A bike costs \\$1,200 and a bell \\$5. What is the total?",
  ],
  [`12. (3 marks) ${APPLES}`, APPLES],
  ["48÷6+17", "$48\\div6+17=$（ ）"],
  [CHOICE, CHOICE],
  ["Which of these numbers is the largest prime? (A) 7 (B) 11 (C) 15", CHOICE],
])("%j is the same as %j", (text, stem) => {
  expect(rankStems({ text }, [stem])).toMatchObject([
    { verdict: "same", reason: null, differences: { query: [], stem: [] } },
  ]);
});

test.each([
  ["2x+3=7", "2x-3=7"],
  ["2x+3=75", "2x+3=7"],
  ["-2x+3=7", "2x+3=7"],
  ["2y+3=7", "2x+3=7"],
  ["2x+3≤7", "2x+3<7"],
  ["x³+1", "x^2+1"],
  ["5×104", "5\\times10^4"],
  ["16+2", "1.6+2"],
  ["(1+2)×3", "1+2\\times3"],
  ["-3²", "(-3)^2"],
  ["2ⁿ⁺¹", "2^n+1"],
  ["11/2+1", "1\\frac{1}{2}+1"],
  ["2(3/4)+1", "2\\frac{3}{4}+1"],
  ["x+1/2", "\\frac{x+1}{2}"],
  ["1/2x", "\\frac{1}{2x}"],
  ["√x+1", "\\sqrt{x+1}"],
  ["0.3+1", "0.\\dot{3}+1"],
  ["5!+1", "5+1"],
  ["f'(2)", "f(2)"],
  ["[1,2)", "(1,2)"],
  ["xy", "x,y"],
  ["a:b", "ab"],
  ["sinx-cosx", "\\sin x\\cos x"],
  ["20%+1", "20+1"],
  ["|-3|", "-3"],
])("the formula %s differs from %s", (typedFormula, tex) => {
  const text = `Check this and explain your reasons: ${typedFormula}`;
  const stem = `Check this and explain your reasons: $${tex}$`;
  expect(rankStems({ text }, [stem])).toMatchObject([{ verdict: "differs" }]);
});

test.each([
  ["swapped numbers", APPLES, /12(.*)5/, "5$112", "values_differ"],
  ["a number word", APPLES.replace("5", "six"), "six", "sixty", "values_differ"],
  ["a Chinese numeral", RECTANGLE, "一个", "两个", "values_differ"],
  [
    "points inside a sentence",
    "A try (5 points) is scored twice. Find the total.",
    "5",
    "4",
    "values_differ",
  ],
  ["a unit", RECTANGLE, "8厘米", "8米", "wording_differs"],
  ["the quantity asked for", RECTANGLE, "周长", "面积", "wording_differs"],
  ["a negation", CHOICE, "is the", "is not the", "wording_differs"],
  ["an antonym", CHOICE, "largest", "smallest", "wording_differs"],
  ["a word that no list names", APPLES, "gives", "shows", "wording_differs"],
  ["the final question", APPLES, "are left", "did he have", "wording_differs"],
  ["an option", CHOICE, "15", "13", "values_differ"],
  ["the order of options", CHOICE, /7([^]*)11/, "11$17", "values_differ"],
  ["an added condition", APPLES, "How", "He eats the same number. How", "extra_parts"],
  ["a missing condition", RECTANGLE, "宽是5厘米，", "", "missing_parts"],
])("a change of %s differs", (_name, stem, original, replacement, reason) => {
  const text = stem.replace(original, replacement);
  expect(rankStems({ text }, [stem])).toMatchObject([{ verdict: "differs", reason }]);
});

test.each([
  ["a further question", `${APPLES} What fraction is that?`, APPLES, "extra_parts"],
  ["a preceding condition", `Half are rotten.\n${APPLES}`, APPLES, "extra_parts"],
  ["an instruction above question 1", `Round to tens.\n1. ${APPLES}`, APPLES, "extra_parts"],
  [
    "an answer in the blank",
    "比15多8的数是（23），它是奇数。",
    "比15多8的数是（ ），它是奇数。",
    "extra_parts",
  ],
  ["a condition in square brackets", `${RECTANGLE}\n【结果用米表示】`, RECTANGLE, "extra_parts"],
  ["omitted options", CHOICE.split("\n")[0], CHOICE, "missing_parts"],
  [
    "the case of a symbol",
    "基因型为AA的个体自交的后代",
    "基因型为Aa的个体自交的后代",
    "wording_differs",
  ],
  ["a reference to a figure", `如图，${RECTANGLE}`, `如图，${RECTANGLE}`, "figure"],
  ["a measurement without data", "这个粮仓的容积是多少？", "这个粮仓的容积是多少？", "figure"],
  [
    "a reference to underlining",
    "Name the underlined digit: 4352",
    "Name the underlined digit: $4\\underline{3}52$",
    "emphasis",
  ],
  ["a reference to a diagram", "Find x in the diagram.", "Find $x$ in the diagram.", "figure"],
])("%s makes a match unsure", (_name, text, stem, reason) => {
  expect(rankStems({ text }, [stem])).toMatchObject([{ verdict: "unsure", reason }]);
});

test("marks whole numbers in the query and in the stem's TeX", () => {
  const [text, stem] = ["Work out 3/150 of the total", "Work out $\\frac{3}{15}$ of the total"];
  const [{ differences }] = rankStems({ text }, [stem]);
  expect(differences.query.map(({ start, end }) => text.slice(start, end))).toEqual(["150"]);
  expect(differences.stem.map(({ start, end }) => stem.slice(start, end))).toEqual(["15"]);
});

test("no edit of a letter, digit or sign leaves a match the same", () => {
  const stem = "已知x+12=30且y-4.5=2x求y比x多几";
  const edits = fc.tuple(fc.nat(stem.length), fc.nat(1), fc.constantFrom("", ..."07+-x不少%"));
  fc.assert(
    fc.property(edits, ([index, deleteCount, insertion]) => {
      const text = stem.slice(0, index) + insertion + stem.slice(index + deleteCount);
      const [match] = rankStems({ text }, [stem]);
      expect(match.verdict === "same").toBe(text === stem);
    }),
    { seed: 1, numRuns: 500 },
  );
});
