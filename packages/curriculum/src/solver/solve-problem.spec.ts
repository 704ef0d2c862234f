import { convertToPlainText } from "@dogear/text";
import { solveProblem } from "./solve-problem";

function getAnswer(text: string): string | undefined {
  const solution = solveProblem(text);
  return solution ? convertToPlainText(solution.answer) : undefined;
}

function getSteps(text: string): string[] | undefined {
  return solveProblem(text)?.steps.map(convertToPlainText);
}

describe("arithmetic", () => {
  test.each([
    ["3+4×5", "23"],
    ["100-[20-(3+4)]×2", "74"],
    ["-2²", "-4"],
    ["(-2)³-(-3)×|-4|", "4"],
    ["0.1+0.2", "0.3"],
    ["3.6÷0.12", "30"],
    ["123456789×987654321", "121932631112635269"],
    ["1/2÷3/4", "2/3"],
    ["2 1/3+1 1/2", "3 5/6"],
    ["25% of 80", "20"],
    ["80的25%是多少？", "20"],
    ["2^-2", "1/4"],
    ["8^(2/3)", "4"],
    ["(-1)^2025+1", "0"],
    ["√(9+16)-∛(-8)", "7"],
    ["√12+√27", "5√3"],
    ["2/(√3-1)", "1+√3"],
  ])("%s is %s", (text, expected) => {
    expect(getAnswer(text)).toBe(expected);
  });

  test("gives an inexact whole-number division with its remainder too", () => {
    expect(getAnswer("17÷5")).toBe("3.4 (also written 3 remainder 2)");
  });

  test("gives an improper fraction as a mixed number too", () => {
    expect(getAnswer("3/4+2/3")).toBe("17/12 (also written 1 5/12)");
  });

  test("names the rule that decides the order", () => {
    expect(getSteps("3+4×5")).toEqual([
      "× and ÷ come before + and −. Multiply: 3+4×5 =3+20",
      "Add: 3+20 =23",
    ]);
  });

  test("adds fractions over a common denominator", () => {
    expect(getSteps("计算 1/2+1/6")).toEqual([
      "通分，公分母是 6：1/2+1/6 =3/6+1/6",
      "分母不变，分子相加：3/6+1/6 =4/6",
      "约分，分子和分母同时除以 2：4/6 =2/3",
    ]);
  });
});

describe("blanks and ratios", () => {
  test.each([
    ["（ ）÷7＝6", "□=42"],
    ["42÷□=6", "□=7"],
    ["? + 5 = 12", "□=7"],
    ["3/4=( )/8", "□=6"],
    ["0.75=___%", "□=75"],
    ["□÷7=6……3", "45÷7=6 remainder 3"],
    ["17÷5=( )……( )", "17÷5=3 remainder 2"],
    ["Simplify 0.75:1.2", "5:8"],
    ["24:36:60", "2:3:5"],
    ["求比值 12:18", "2/3"],
    ["3:x=6:8", "x=4"],
  ])("%s gives %s", (text, expected) => {
    expect(getAnswer(text)).toBe(expected);
  });
});

describe("polynomials", () => {
  test.each([
    ["3a+2b-a+4b", "2a+6b"],
    ["Expand and simplify 2(x+3)-(x-1)(x+2)", "-x²+x+8"],
    ["(2a²b)³", "8a⁶b³"],
    ["6x²÷2x", "3x"],
    ["Factorise 6x²+x-2", "(3x+2)(2x-1)"],
    ["因式分解：2x³-8x", "2x(x+2)(x-2)"],
    ["Factor x⁴-16", "(x²+4)(x+2)(x-2)"],
    ["Factor 4a²-12ab+9b²", "(2a-3b)²"],
    ["Factor x³-8", "(x-2)(x²+2x+4)"],
    ["Factor ax+ay+bx+by", "(x+y)(a+b)"],
  ])("%s gives %s", (text, expected) => {
    expect(getAnswer(text)).toBe(expected);
  });

  test("does not present a partial factorization as complete", () => {
    expect(solveProblem("Factor 2x⁴+8")).toBeNull();
  });
});

describe("equations", () => {
  test.each([
    ["0.5x+1.2=3.75", "x=5.1"],
    ["(2x+1)/3-(x-1)/2=1", "x=1"],
    ["3/(x+1)=2/x", "x=2"],
    ["-3x+2>11", "x<-3"],
    ["7≤2x+1", "x≥3"],
    ["2x+3y=12, 3x-2y=5", "x=3, y=2"],
    ["y=2x+1\n3x+y=11", "x=2, y=5"],
    ["x²-5x+6=0", "x=2 or x=3"],
    ["x²=3x", "x=0 or x=3"],
    ["x²-4x+4=0", "x=2"],
    ["2(x-1)²=8", "x=-1 or x=3"],
    ["2x²-4x-3=0", "x=(2-√10)/2 or x=(2+√10)/2"],
    ["解方程 x²-5x+6=0", "x₁=2，x₂=3"],
  ])("%s gives %s", (text, expected) => {
    expect(getAnswer(text)).toBe(expected);
  });

  test("solves a primary equation without negative numbers", () => {
    expect(getSteps("解方程 20-x=9")?.[0]).toBe("减数 = 被减数 − 差：x=20-9");
  });

  test.each([
    ["用配方法解方程 x²+4x-5=0", "(x+2)²=9"],
    ["Use the quadratic formula to solve x²+4x-5=0", "discriminant"],
    ["Solve by substitution: x+y=5, 2x-y=4", "Rearrange"],
  ])("follows the method that %s prescribes", (text, expected) => {
    expect(getSteps(text)?.[0]).toContain(expected);
  });
});

test.each([
  ["5÷(3-3)", "Undefined: you cannot divide by zero"],
  ["x÷0=3", "Undefined: you cannot divide by zero"],
  ["√(-4)", "No real value"],
  ["2(x+1)=2x+5", "No solution"],
  ["2(x+1)=2x+2", "Every value is a solution"],
  ["x+1>x", "Every value is a solution"],
  ["0×( )=0", "Every value is a solution"],
  ["x²+x+1=0", "No real solution"],
  ["x+y=2; x+y=3", "No solution"],
  ["x+y=2; 2x+2y=4", "Infinitely many solutions"],
])("says the outcome of %s in words", (text, expected) => {
  expect(getAnswer(text)).toBe(expected);
});

test.each([
  ["解方程 2x=8", "en", "求解：$2x = 8$"],
  ["Solve 2x=8", "zh", "Solve: $2x = 8$"],
  ["2x=8", "zh", "求解：$2x = 8$"],
] as const)("reads %s with the fallback %s as %s", (text, fallbackLanguage, expected) => {
  expect(solveProblem(text, fallbackLanguage)?.readAs).toBe(expected);
});
