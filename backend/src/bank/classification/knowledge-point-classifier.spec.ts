import { parseGradeBand, SUBJECTS } from "@dogear/contract";
import { listKnowledgePoints } from "@dogear/curriculum";
import { KnowledgePointClassifier } from "./knowledge-point-classifier";

const classifier = new KnowledgePointClassifier(listKnowledgePoints());

function classifyQuestion({ gradeBand = "P5", ...fields }) {
  const question = { subject: "math", topics: [], stem: "", explanation: "", ...fields };
  return classifier.classifyQuestion({ ...question, grades: parseGradeBand(gradeBand) });
}

it("keeps every point that the topics name, in either language", () => {
  expect(classifyQuestion({ topics: ["年龄问题", "averages"] })).toMatchObject([
    { id: "math-age-problems" },
    { id: "math-averages" },
  ]);
});

it("maps a source's own topic name to a point", () => {
  expect(classifyQuestion({ topics: ["假设法解鸡兔同笼"] })).toMatchObject([
    { name: { zh: "鸡兔同笼" } },
  ]);
});

it("classifies by the stem when there is no topic", () => {
  const stem = "Mia is 9 years old and her aunt is 24 years older. How old is her aunt?";
  expect(classifyQuestion({ stem })).toMatchObject([{ id: "math-age-problems" }]);
});

it("falls back to a point of the question's band", () => {
  expect(classifyQuestion({ gradeBand: "P1" })[0].gradeBand).toMatch(/^P1/);
});

it.each(SUBJECTS)("gives any %s question a point of its subject", (subject) => {
  expect(classifyQuestion({ subject })).toMatchObject([{ subject }]);
});
