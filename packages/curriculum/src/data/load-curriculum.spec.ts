import { dump } from "js-yaml";
import { listPointRecords } from "../bank/bank-records";
import { compileCurriculum } from "./load-curriculum";

const PATH = "math/whole-numbers/sharing.yaml";
const pointWording = {
  name: "Sharing",
  idea: "Divide.",
  example: "6÷2",
  slip: "Order",
  keywords: "a, b",
};
const wording = {
  stem: "Share <total> among <people>.",
  steps: "$<total>\\div<people>$",
  answer: "<each>",
};
const family = {
  id: "share",
  given: { total: "integer 1..100", people: "integer 2..10" },
  let: { each: "total / people" },
  require: ["isCount(each)"],
  check: ["each * people == total"],
  bank: { total: "5..8", people: [2, 3] },
  zh: wording,
  en: wording,
};

function createFile(fields, path = PATH) {
  return {
    path,
    content: dump({ gradeBand: "P2", zh: pointWording, en: pointWording, ...fields }),
  };
}

function listEnglishRecords(fields) {
  const [point] = compileCurriculum([createFile(fields)]);
  return [...listPointRecords(point)].filter((record) => record.language === "en");
}

const expandWith = (changes) => listEnglishRecords({ families: [{ ...family, ...changes }] });

test("a family expands to the combinations that meet its requirements", () => {
  expect(
    expandWith({})
      .map(({ stem, answer }) => `${stem} ${answer}`)
      .sort(),
  ).toEqual(["Share 6 among 2. 3", "Share 6 among 3. 2", "Share 8 among 2. 4"]);
});

test("a question keeps its id when the family's ranges and parameter order change", () => {
  const editedRecords = expandWith({
    given: { people: family.given.people, total: family.given.total },
    bank: { people: "2..4", each: "1..9", total: "people * each" },
  });
  expect(editedRecords).toEqual(expect.arrayContaining(expandWith({})));
});

test("a variant supplies words and constants", () => {
  const records = expandWith({
    variants: { pairs: { item: { zh: "袜子", en: "socks" }, size: 2 } },
    bank: { total: 8, people: "size" },
    en: { ...wording, stem: "Share <total> <item> among <people>." },
  });
  expect(records.map(({ stem }) => stem)).toEqual(["Share 8 socks among 2."]);
});

test("a choice question lists its options and answers with the letter and the text", () => {
  const choice = { stem: "Which is even?", options: [3, 5, 8, 9], steps: "8 is 2 times 4." };
  const [record] = listEnglishRecords({
    questions: [{ id: "even", correct: "C", zh: choice, en: choice }],
  });
  expect(record).toMatchObject({ stem: "Which is even?\nA. 3\nB. 5\nC. 8\nD. 9", answer: "C. 8" });
});

test.each([
  [{ check: [] }, "families.0.check: Too small"],
  [{ chek: [] }, 'families.0: Unrecognized key: "chek"'],
  [{ en: { stem: "Share.", steps: "Divide." } }, "families.0.en.answer: expected text"],
  [
    { let: { each: "total / peple" } },
    'family share: let.each: "total / peple": unknown name "peple"',
  ],
  [{ let: { total: "2" } }, "family share: let.total: the name is already defined"],
  [{ given: { ...family.given, total: "1 to 9" } }, 'family share: given.total: expected "integer'],
  [{ bank: { total: "5..8" } }, 'family share: bank: parameter "people" has no values'],
  [{ bank: { total: "8..5", people: 2 } }, 'family share: bank.total: range "8..5" must ascend'],
  [{ bank: { total: 7, people: 2 } }, "family share: bank: variant default has no question"],
  [
    { en: { ...wording, stem: "Share <total>." } },
    "family share: en.stem: parameter <people> is missing",
  ],
  [
    { zh: { ...wording, answer: "<each|roman>" } },
    'family share: zh.answer: unknown format "roman"',
  ],
  [{ let: { each: "total - people" } }, "family share: check: fails for variant default: people="],
])("the error for the family %j names the file and the field", (changes, expectedMessage) => {
  expect(() => expandWith(changes)).toThrow(`${PATH}: ${expectedMessage}`);
});

test("a knowledge point without a question is refused", () => {
  expect(() => listEnglishRecords({})).toThrow(`${PATH}: questions: expected at least one`);
});

test("a YAML syntax error names the file and the line", () => {
  const file = { path: PATH, content: "gradeBand: P2\nzh: a: b\n" };
  expect(() => compileCurriculum([file])).toThrow(/sharing\.yaml: .*\(2:6\)/);
});

test("a file with a byte order mark and CRLF line ends gives the same records", () => {
  const { content } = createFile({ families: [family] });
  const [point] = compileCurriculum([
    { path: PATH, content: `\uFEFF${content.replaceAll("\n", "\r\n")}` },
  ]);
  expect([...listPointRecords(point)]).toEqual(expect.arrayContaining(expandWith({})));
});

test("a file outside the subject directories is refused", () => {
  const file = createFile({ families: [family] }, "maths/sharing.yaml");
  expect(() => compileCurriculum([file])).toThrow(
    "maths/sharing.yaml: the top directory must be one of",
  );
});

test("a repeated id names both files", () => {
  const files = [PATH, "physics/sharing.yaml"].map((path) =>
    createFile({ families: [family] }, path),
  );
  expect(() => compileCurriculum(files)).toThrow(
    `physics/sharing.yaml: id "share" is already used in ${PATH}`,
  );
});
