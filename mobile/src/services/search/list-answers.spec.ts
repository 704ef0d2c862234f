import { listAnswers } from "./list-answers";

const solution = { readAs: "$2x=6$", answer: "$x=3$", steps: [], needsConfirmation: false };

function listKinds(verdict, explanation?) {
  return listAnswers({ matches: [{ verdict }], solution }, explanation).map(
    (answer) => answer.kind,
  );
}

test("a same match precedes the solution", () => {
  expect(listKinds("same")).toEqual(["match", "solution"]);
});

test.each(["differs", "unsure"])("the solution precedes a match with the verdict %s", (verdict) => {
  expect(listKinds(verdict)).toEqual(["solution", "match"]);
});

test("the solution precedes a generated explanation", () => {
  expect(listKinds("differs", "Divide by 2.")).toEqual(["solution", "generated", "match"]);
});
