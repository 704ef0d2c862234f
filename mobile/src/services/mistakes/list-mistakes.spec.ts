import { createMatchAnswer } from "../../../../test/mistakes/answer-fixtures";
import { setUpSimulatedPhones } from "../../../../test/support/simulated-phones";
import { attachMatch } from "./create-mistake";
import { EMPTY_FILTER, listMistakeTags, loadMistakePage } from "./list-mistakes";

/** Oldest first. */
const MISTAKES = {
  speed: { subject: "physics", stemText: "Скорость поезда 50% of x^2", tags: ["method"] },
  equation: { subject: "math", stemText: "解方程２ｘ＋３＝７", tags: ["careless", "method"] },
  area: { subject: "math", stemText: "Area of [0, 1]?", myNote: "Wrong formula", mastered: true },
  photo: { subject: "math" },
};

const startPhone = setUpSimulatedPhones();
let scope, idsByName;

beforeEach(async () => {
  ({ scope } = await startPhone());
  idsByName = {};
  for (const [index, [name, fields]] of Object.entries(MISTAKES).entries()) {
    const createdAt = new Date(2026, 0, index + 1).toISOString();
    idsByName[name] = await scope.records.createRecord("mistake", { ...fields, createdAt });
  }
});

async function listNames(filter) {
  const { entries } = await loadMistakePage(scope, { ...EMPTY_FILTER, ...filter }, 10);
  return entries.map(({ id }) => Object.keys(idsByName).find((name) => idsByName[name] === id));
}

test.each([
  [{}, ["photo", "area", "equation", "speed"]],
  [{ status: "mastered" }, ["area"]],
  [{ status: "unmastered", subject: "math" }, ["photo", "equation"]],
  [{ tags: ["method"] }, ["equation", "speed"]],
  [{ tags: ["method", "careless"] }, ["equation"]],
])("the filter %j lists %j", async (filter, expectedNames) => {
  expect(await listNames(filter)).toEqual(expectedNames);
});

test.each([
  ["方程", ["equation"]],
  ["2X+3", ["equation"]],
  ["ＡＲＥＡ  formula", ["area"]],
  ["скорость", ["speed"]],
  ["%", ["speed"]],
  ["x^2", ["speed"]],
  ["[0, 1]?", ["area"]],
  ["*", []],
  ["a-z", []],
])("searching for %s finds %j", async (searchText, expectedNames) => {
  expect(await listNames({ searchText })).toEqual(expectedNames);
});

test("a search finds the text of an attached match", async () => {
  const result = { recognizedText: "", answer: createMatchAnswer("same") };
  await attachMatch(scope.records, idsByName.photo, result);
  expect(await listNames({ searchText: "pencils" })).toEqual(["photo"]);
});

test("a page counts the entries that follow it", async () => {
  expect(await loadMistakePage(scope, EMPTY_FILTER, 1)).toMatchObject({
    entries: [{ id: idsByName.photo }],
    countBySubject: { math: 3, physics: 1 },
  });
});

test("tags are listed most used first", async () => {
  expect(await listMistakeTags(scope)).toEqual(["method", "careless"]);
});
