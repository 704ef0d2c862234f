import { splitParagraphs, splitWords } from ".";
import { typesetFormula } from "../typeset";

function listWords(source: string) {
  return splitWords(splitParagraphs(source)[0]).map((word) =>
    word.map((run) => run.value).join(""),
  );
}

test("keeps an empty line as an empty paragraph", () => {
  expect(splitParagraphs("a\n\nb").map((runs) => runs.length)).toEqual([1, 0, 1]);
});

test("plain text has no formulas", () => {
  expect(splitParagraphs("$5 and $6", { isPlainText: true })).toEqual([
    [{ kind: "text", value: "$5 and $6", isMarked: false }],
  ]);
});

test("marks only the given range of text", () => {
  const [runs] = splitParagraphs("has 12 pens", { marks: [{ start: 4, end: 6 }] });
  expect(runs.filter((run) => run.isMarked)).toMatchObject([{ value: "12" }]);
});

test("marks only the term of a formula that the range covers", () => {
  const [runs] = splitParagraphs("$2x+3=7$", { marks: [{ start: 4, end: 5 }] });
  expect(runs.filter((run) => run.isMarked)).toMatchObject([{ value: "{}+3" }]);
});

test("keeps Chinese punctuation with the preceding character or formula", () => {
  expect(listWords("已知$x=1$，求值。")).toEqual(["已", "知", "x=1，", "求", "值。"]);
});

test("breaks English text after spaces", () => {
  expect(listWords("Solve for $x$.")).toEqual(["Solve ", "for ", "x."]);
});

test("breaks a long formula before its relations", () => {
  expect(listWords("$125+375=250+250=500$")).toEqual(["125+375", "{}=250+250", "{}=500"]);
});

test.each([
  "\\left(1234+5678+9012\\right)\\times\\frac{1+2}{3+4}=x^-2+1",
  "\\begin{cases}12x+13y=1400\\\\x-y=2\\end{cases}",
  "1234567+7654321 \\over 1234567-7654321",
])("every part of %s is valid TeX", (tex) => {
  const invalidParts = listWords(`$${tex}$`).filter((part) => !typesetFormula(part));
  expect(invalidParts).toEqual([]);
});

test("breaks Thai text between words", () => {
  expect(listWords("A ฉันจะซื้อบัตร")).toEqual(["A ", "ฉัน", "จะ", "ซื้อ", "บัตร"]);
});
