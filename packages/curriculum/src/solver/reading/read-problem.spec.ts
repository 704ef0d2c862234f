import { convertToPlainText } from "@dogear/text";
import fc from "fast-check";
import { solveProblem } from "../solve-problem";

test.each([
  "解 方 程 ２ｘ＋３＝７",
  "3. 解方程：2x+3=7。",
  "（2）2x＋3＝7",
  "第3题 解下列方程（5分）\n2X + 3 = 7",
  "Q3. Solve for x: 2*x + 3 = 7. [2 marks]",
  "4 (a) Solve the equation 2x + 3 = 7",
  "Solve2x+3=7",
  "If 2x+3=7, find the value of x.",
  "已知2x+3=7，则x=（ ）",
  "2x+3=7, x=?",
])("reads the equation in %s", (text) => {
  expect(solveProblem(text)?.answer).toBe("$x = 2$");
});

test.each([
  ["7x8", "$56$"],
  ["12 x 3 + 4 =", "$40$"],
  ["1,000+250", "$1250$"],
  ["2½+1½", "$4$"],
  ["5×10⁴", "$50000$"],
  ["3.25×4", "$13$"],
  ["3. 25×4", "$100$"],
  ["(3) - (-2)", "$5$"],
  ["(3)-2+5", "$3$"],
  ["What is 9 − 4?", "$5$"],
  ["what is 7 times 8", "$56$"],
  ["56除以7等于几", "$8$"],
  ["3+5=多少", "$8$"],
  ["简算 99×2", "$198$"],
  ["³√8+1", "$3$"],
])("reads %s as the calculation of %s", (text, expected) => {
  expect(solveProblem(text)?.answer).toBe(expected);
});

test("does not read an equation's label as a coefficient", () => {
  expect(solveProblem("(1)2x+y=5\n(2)x-y=1")?.answer).toBe("$x = 2$, $y = 1$");
});

test("reads a shape as a blank", () => {
  expect(solveProblem("○+5=9")?.answer).toContain("= 4");
});

test("solves an inequality that is also to be drawn", () => {
  expect(solveProblem("解不等式2x<6，并把解集在数轴上表示出来。")?.answer).toBe("$x < 3$");
});

describe.each([
  ["an undelimited exponent or root", ["2^2x=16", "8^2/3", "4^-1/2", "√9/16", "∛8/27"]],
  ["a percentage added to an amount", ["200-15%", "50+10%="]],
  ["ambiguous operator words", ["3加5乘2", "7除56"]],
  [
    "a question number that may be math",
    ["3，125×8", "(a)(a+1)", "(2)(x+3)=10", "1.x+y=5\n2.3x-y=1", "2x+y=5\n(3)x-y=1"],
  ],
  [
    "ambiguous notation",
    [
      "6÷2(1+2)",
      "[1-5]",
      "1/2x=3",
      "1/2/3",
      "2^3^2",
      "9^1/2",
      "√4x=8",
      "4x2-9",
      "2(1/3)+1",
      "3·5+1",
      "2□+5=30",
    ],
  ],
  [
    "ambiguous digits",
    [
      "3 4+5",
      "2 5/3+1",
      "1.2.5×4",
      "0. 5×4",
      "3．25×4",
      "(3)-(-2)",
      "3,5+1",
      "007+1",
      "10₂+1",
      "12:30",
      "1+0.33...",
    ],
  ],
  [
    "an unknown instruction",
    [
      "Estimate 49×21",
      "10÷3 (round to 2 decimal places)",
      "49×21≈",
      "计算 10÷3（保留两位小数）",
      "If x+1=3, find 2x",
      "Solve for y: 2x=8",
    ],
  ],
  [
    "words and units",
    [
      "Tom has 3+4 apples. He eats 2. How many are left?",
      "小明有3+4个苹果",
      "5km+300m",
      "sin 30+1",
      "f(x)=2x+1",
    ],
  ],
  ["several problems", ["3+4\n5+6", "(1) 3+4 (2) 5+6", "x+1=2, y-3=4", "3+4= 5+6="]],
  ["the student's working", ["3+4=8", "25×4\n=100", "2x+3=7\n2x=4", "2x+3=7\n解：x=2"]],
  ["nothing to work", ["x=2", "2024", "2x+3", "0^0"]],
  [
    "input past a limit",
    [
      "9^9^9^9",
      "9^(9^(9^9))",
      "(x+y+z)^40",
      `${"(".repeat(1000)}1${")".repeat(1000)}+1`,
      `${"9".repeat(5000)}+1`,
    ],
  ],
  ["code", ["process.exit(1)", "constructor.constructor('return 1')()", "import('fs')", "${1+1}"]],
])("%s", (_kind, texts) => {
  test.each(texts)("gives nothing for case %#", (text) => {
    expect(solveProblem(text)).toBeNull();
  });
});

describe("fuzzing", () => {
  const operand = fc.constantFrom(
    ..."0 1 2 7 12 0.5 3/4 20% x y 2x x² √2 √9 (-3) (x+1) □".split(" "),
  );
  const operator = fc.constantFrom(..."++--××÷/^:==<;", "", " ");
  const mathText = fc
    .tuple(operand, fc.array(fc.tuple(operator, operand), { minLength: 1, maxLength: 5 }))
    .map((parts) => parts.flat(2).join(""));

  test("never throws on arbitrary text", () => {
    const symbols = fc.string({ unit: fc.constantFrom(..."0123x+-×÷/^=()|√%.,:□² \n解") });
    const text = fc.oneof(mathText, symbols, fc.string({ unit: "binary" }));
    const property = fc.property(text, (value) => {
      expect(() => solveProblem(value)).not.toThrow();
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  test("gives the same answer for its own reading", () => {
    const property = fc.property(mathText, (text) => {
      const solution = solveProblem(text);
      fc.pre(solution !== null);
      expect(solveProblem(convertToPlainText(solution.readAs))?.answer).toBe(solution.answer);
    });
    fc.assert(property, { seed: 2, numRuns: 200 });
  });

  test("never works math that stands within other words", () => {
    const words = fc.constantFrom("Tom buys", "apples", "一共有", "千克", "is wrong", "answer:");
    const property = fc.property(mathText, words, fc.boolean(), (math, word, isPrefix) => {
      expect(solveProblem(isPrefix ? `${word} ${math}` : `${math} ${word}`)).toBeNull();
    });
    fc.assert(property, { seed: 3, numRuns: 200 });
  });
});
