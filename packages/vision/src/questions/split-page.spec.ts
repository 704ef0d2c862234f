import {
  createPage,
  getRowTop,
  PAGE_SIZE,
  type RowContent,
} from "../../../../test/pick/page-fixtures";
import { splitPage } from "./split-page";

function listQuestions(...page: Parameters<typeof createPage>): string[] {
  return splitPage(...createPage(...page)).map(
    ({ label, lines }) => `${label}: ${lines.map(({ text }) => text).join("|")}`,
  );
}

function createPair(left: string, right: string): RowContent {
  return [
    [left, 0],
    [right, 22],
  ];
}

describe("numbering", () => {
  test.each([
    [
      ["7. 求面积", "8．求周长"],
      ["7: 求面积", "8: 求周长"],
    ],
    [
      ["(1) 求面积", "（2）求周长"],
      ["(1): 求面积", "(2): 求周长"],
    ],
    [
      ["十、求面积", "十一、求周长"],
      ["十: 求面积", "十一: 求周长"],
    ],
    [
      ["①求面积", "②求周长"],
      ["①: 求面积", "②: 求周长"],
    ],
    [
      ["<1> 求面积", "<2)求周长"],
      ["(1): 求面积", "(2): 求周长"],
    ],
    [
      ["Question 4 Add", "Q5. Subtract"],
      ["4: Add", "5: Subtract"],
    ],
    [
      ["( B )1. He is", "( )2. She was"],
      ["1: He is", "2: She was"],
    ],
  ])("finds the questions of %j", (rows, expected) => {
    expect(listQuestions(rows)).toEqual(expected);
  });

  test("a page without numbers has no questions", () => {
    expect(listQuestions(["三角形的面积", "12个苹果"])).toEqual([]);
  });

  test("a blank page has no questions", () => {
    expect(listQuestions([])).toEqual([]);
  });

  test("the numbers on a mistake-book page need not be in order", () => {
    expect(listQuestions(["12. 求面积。", "3. 求周长。", "21. 求体积。"])).toHaveLength(3);
  });

  test("a wrapped line that starts with a decimal is not a question", () => {
    expect(listQuestions(["1. 一袋米重", "2.5千克。", "2. 求周长"])).toEqual([
      "1: 一袋米重|2.5千克。",
      "2: 求周长",
    ]);
  });

  test("a sentence that ends in a number does not absorb the questions after it", () => {
    expect(listQuestions(["(1) Add.", "12. Why?", "(2) Halve it."])).toEqual([
      "(1): Add.|12. Why?",
      "(2): Halve it.",
    ]);
  });

  test("the digit after a number that may be a decimal has no confidence", () => {
    const [, question] = splitPage(
      ...createPage(["8. 求面积。", "9.4小时是几分钟？", "10. 求周长。"]),
    );
    expect(question.lines[0].characters[0]).toMatchObject({ text: "4", confidence: 0 });
  });

  test("a number under a teacher's cross is inferred from its neighbors", () => {
    expect(listQuestions(["4. 求面积。", "X求这个圆的周长。", "6. 求体积。"])[1]).toBe(
      "5: 求这个圆的周长。",
    );
  });

  test("a skipped number that left no ink is not invented", () => {
    expect(listQuestions(["4. 求面积。", "再求这个圆的周长。", "6. 求体积。"])).toHaveLength(2);
  });
});

describe("a handwritten page", () => {
  const STEM: RowContent = [["求这个圆的周长。", 3]];
  const ANSWER: RowContent = [["答：6米", 3]];
  const ROWS = [STEM, ANSWER, STEM, ANSWER, STEM, ANSWER];
  const drawDigit = (rowIndex) => ({ x: 32, y: getRowTop(rowIndex) + 6, width: 4, height: 5 });
  const listLabels = (rows, drawings) =>
    splitPage(...createPage(rows, drawings)).map(({ label }) => label);

  test("is split at small numbers of which none was read", () => {
    expect(listLabels(ROWS, [0, 2, 4].map(drawDigit))).toEqual(["1", "2", "3"]);
  });

  test("counts on from the only number that was read", () => {
    const rows = ["7. 求面积。", ...ROWS.slice(1)];
    expect(listLabels(rows, [2, 4].map(drawDigit))).toEqual(["7", "8", "9"]);
  });

  test("is not split at two specks in its margin", () => {
    expect(listLabels(ROWS, [0, 4].map(drawDigit))).toEqual([]);
  });

  test("has boxes that the paper's ruling does not stretch", () => {
    const drawRule = (_, index) => ({ x: 20, y: getRowTop(index) + 18, width: 450, height: 2 });
    const [{ box }] = splitPage(...createPage(["1. 求面积"], Array.from({ length: 12 }, drawRule)));
    expect((box.y + box.height) * PAGE_SIZE).toBeLessThan(getRowTop(1));
  });
});

describe("hierarchy", () => {
  test("section headings belong to no question, and numbering may restart after them", () => {
    const rows = ["一、选择题", "1. 求面积", "2. 求周长", "二、解答题", "1. 求体积"];
    expect(listQuestions(rows)).toEqual(["1: 求面积", "2: 求周长", "1: 求体积"]);
  });

  test("a workbook's heading without a number belongs to no question", () => {
    expect(listQuestions(["1. 求面积", "能力提升", "2. 求周长"])).toEqual([
      "1: 求面积",
      "2: 求周长",
    ]);
  });

  test("sub-questions stay with their question", () => {
    expect(listQuestions(["1. 解方程：", "(1) x+1=2", "(2) x-1=2", "2. 求周长"])).toEqual([
      "1: 解方程：|(1) x+1=2|(2) x-1=2",
      "2: 求周长",
    ]);
  });

  test("circled statements stay with their question", () => {
    expect(listQuestions(["(1) 哪句对？", "①0是偶数", "②1是质数"])).toHaveLength(1);
  });

  test("unread ink between two sub-questions starts no question", () => {
    const rows = ["1. 半径是3米。", "(1) 求面积。", "X再求这个圆的周长。", "(2) 求体积。"];
    expect(listQuestions(rows)).toHaveLength(1);
  });

  test("parenthesized items under a section heading are questions", () => {
    expect(listQuestions(["三、填空。", "(1) 求面积", "(2) 求周长"])).toEqual([
      "(1): 求面积",
      "(2): 求周长",
    ]);
  });

  test("parenthesized items under a stem with a Chinese numeral are sub-questions", () => {
    expect(listQuestions(["三、圆的半径是3米。", "(1) 求面积", "(2) 求周长"])).toHaveLength(1);
  });

  test("an exam's numbered rules are not questions", () => {
    const rows = ["注意事项：", "1. 先写姓名。", "2. 用黑色笔。", "一、选择题", "1. 求面积"];
    expect(listQuestions(rows)).toEqual(["1: 求面积"]);
  });

  test("the footer belongs to no question", () => {
    expect(listQuestions(["1. 求面积", ...new Array(18).fill(""), "第1页 共4页"])).toEqual([
      "1: 求面积",
    ]);
  });
});

describe("layout", () => {
  const TWO_COLUMNS = [
    createPair("1. 求面积。", "再求直径。"),
    createPair("2. 求周长。", "4. 求高。"),
    createPair("3. 求半径，", "5. 求宽。"),
  ];

  test("columns are read in turn, and a question's text runs on into the next", () => {
    expect(listQuestions(TWO_COLUMNS)).toEqual([
      "1: 求面积。",
      "2: 求周长。",
      "3: 求半径，|再求直径。",
      "4: 求高。",
      "5: 求宽。",
    ]);
  });

  test("the box of a question that runs on stays in its own column", () => {
    const { box } = splitPage(...createPage(TWO_COLUMNS))[2];
    expect(box.x + box.width).toBeLessThan(0.5);
  });

  test("short questions may stand side by side", () => {
    const rows = [
      createPair("(1) 3+4", "(2) 5+6"),
      createPair("=7", "=11"),
      createPair("(3) 7+8", "(4) 9+1"),
    ];
    expect(listQuestions(rows)).toEqual(["(1): 3+4|=7", "(2): 5+6|=11", "(3): 7+8", "(4): 9+1"]);
  });

  test("numbered working beside a question makes no column", () => {
    const rows = [
      "1. 解方程",
      createPair("x+1=2", "(1) x=1"),
      createPair("x-1=2", "(2) x=3"),
      "2. 求周长",
    ];
    expect(listQuestions(rows)).toEqual(["1: 解方程|x+1=2|(1) x=1|x-1=2|(2) x=3", "2: 求周长"]);
  });
});

describe("figures", () => {
  const FIGURE = { x: 300, y: getRowTop(2), width: 80, height: 60 };

  test("a box includes the figure below its text", () => {
    const [{ box }] = splitPage(
      ...createPage(["1. 求面积", "", "", "", "", "2. 求周长"], [FIGURE]),
    );
    expect((box.x + box.width) * PAGE_SIZE).toBeGreaterThanOrEqual(FIGURE.x + FIGURE.width);
    expect((box.y + box.height) * PAGE_SIZE).toBeGreaterThanOrEqual(FIGURE.y + FIGURE.height);
  });

  test("a captioned figure goes to the question that it names", () => {
    const page = createPage(["1. 求面积", "2. 求周长", "", "", "", [["第1题图", 29]]], [FIGURE]);
    expect(splitPage(...page).map(({ hasFigure }) => hasFigure)).toEqual([true, false]);
  });
});
