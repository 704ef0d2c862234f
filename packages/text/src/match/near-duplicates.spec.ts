import { createRecognizedQuery, rankStems } from "../../../../test/support/search-fixtures";

const tex = String.raw;
const ROPE = "一根绳子长48米，平均剪成7段，每段长多少米？";

function addContext(formula: string) {
  return `请你仔细检查${formula}并且说明你的理由`;
}

function getTypedVerdict(text: string, stem: string) {
  return rankStems({ text }, [stem])[0].verdict;
}

function getPhotoVerdict(text: string, stem: string, blurredText?: string) {
  return rankStems(createRecognizedQuery(text, blurredText), [stem])[0].verdict;
}

test.each([
  ["3:x=6:8", "3x=6:8"],
  ["2:√3", tex`2\sqrt{3}`],
  ["2,√3", tex`2\sqrt{3}`],
  ["A、B", "AB"],
  ["135，140", "135140"],
  ["2, 1/3", tex`2\frac{1}{3}`],
  ["2½", tex`\frac{21}{2}`],
  ["①5×8", tex`15\times8`],
  ["5!!", "5!"],
  ["2n!", "2n"],
  ["N!", "N"],
  ["2y'+1", "2y+1"],
  ['f"(x)', "f(x)"],
  ["sin x/2", tex`\frac{\sin x}{2}`],
  ["√ (2/3)", tex`\frac{\sqrt{2}}{3}`],
  ["P(AB)", tex`P(\bar{A}\bar{B})`],
])("the typed formula %s differs from %s", (formula, stemTex) => {
  expect(getTypedVerdict(addContext(formula), addContext(`$${stemTex}$`))).toBe("differs");
});

test.each([
  ["2½", tex`2\frac{1}{2}`],
  ["2又1/2", tex`2\frac{1}{2}`],
  ["3 : x", "3:x"],
  ["3∶4", "3:4"],
  ["A B", "A、B"],
  ["(1/2)x", tex`\frac{1}{2}x`],
])("the typed formula %s is the same as %s", (formula, stemTex) => {
  expect(getTypedVerdict(addContext(formula), addContext(`$${stemTex}$`))).toBe("same");
});

test.each([
  ["1/2x", tex`\frac{1}{2}x`],
  ["√2x", tex`\sqrt{2}x`],
])("the typed formula %s has a reading other than %s", (formula, stemTex) => {
  expect(getTypedVerdict(addContext(formula), addContext(`$${stemTex}$`))).toBe("unsure");
});

test("typed text above any question number is an instruction", () => {
  expect(getTypedVerdict(`保留整数\n2. ${ROPE}`, ROPE)).toBe("unsure");
});

describe.each([
  ["typed text", getTypedVerdict],
  ["a photo", getPhotoVerdict],
])("in %s", (_source, getVerdict) => {
  test.each([
    ["a question number that may begin a decimal", "9. 4千克等于多少克？", "4千克等于多少克？"],
    ["a further item before a list", "2，-4，8，-16的下一个数是几？", "-4，8，-16的下一个数是几？"],
    ["a numbered condition", `1. ${ROPE}\n2) 保留整数`, ROPE],
    ["an instruction above an earlier question", `保留整数\n1. 求和\n2. ${ROPE}`, ROPE],
    ["an instruction in the place of a label", `【保留整数】${ROPE}`, ROPE],
    [
      "a blank for another digit",
      "三位数（ ）25是4的倍数，应填几？",
      "三位数25（ ）是4的倍数，应填几？",
    ],
    [
      "an unseen blank for a line of verse",
      "补写诗句：长河落日圆。",
      "补写诗句：____，长河落日圆。",
    ],
    ["another genotype", "基因型为AaBb的个体自交", "基因型为Aabb的个体自交"],
    [
      "another genotype in letters of one shape",
      "基因型为YYRr的个体自交",
      "基因型为YyRr的个体自交",
    ],
  ])("%s makes a match unsure", (_name, text, stem) => {
    expect(getVerdict(text, stem)).toBe("unsure");
  });
});

test.each([
  ["34", "3△4"],
  ["5×(__+__)", "5×__+__"],
  ["p=3，求p", "p=3，求ρ"],
  ["lower", "slower"],
])("the reading %s is not an ignorable misreading of %s", (reading, printed) => {
  expect(getPhotoVerdict(addContext(reading), addContext(printed))).not.toBe("same");
});

test("a blurred vowel is not an ignorable misspelling", () => {
  expect(getPhotoVerdict(addContext("ethene"), addContext("ethane"), "en")).toBe("unsure");
});

test("a letter missing from an option is not an ignorable misspelling", () => {
  const stem = "She ____ her lunch from home.\nA. brought\nB. carried";
  expect(getPhotoVerdict(stem.replace("brought", "bought"), stem)).toBe("unsure");
});
