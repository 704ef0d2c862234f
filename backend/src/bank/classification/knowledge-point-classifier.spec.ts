import { parseGradeBand, SUBJECTS } from "@dogear/contract";
import { listKnowledgePoints } from "@dogear/curriculum";
import { KnowledgePointClassifier } from "./knowledge-point-classifier";

const classifier = new KnowledgePointClassifier(listKnowledgePoints());

function classify({ gradeBand = "P5", ...fields }) {
  const question = { subject: "math", topics: [], stem: "", explanation: "", ...fields };
  return classifier.classify({ ...question, grades: parseGradeBand(gradeBand) });
}

it("keeps every point that the topics name, in either language", () => {
  expect(classify({ topics: ["年龄问题", "averages"] })).toMatchObject([
    { id: "math-age-problems" },
    { id: "math-averages" },
  ]);
});

it("maps a source's own topic name to a point", () => {
  expect(classify({ topics: ["假设法解鸡兔同笼"] })).toMatchObject([{ name: { zh: "鸡兔同笼" } }]);
});

it("classifies by the stem when there is no topic", () => {
  const stem = "Mia is 9 years old and her aunt is 24 years older. How old is her aunt?";
  expect(classify({ stem })).toMatchObject([{ id: "math-age-problems" }]);
});

it("falls back to a point of the question's band", () => {
  expect(classify({ gradeBand: "P1" })[0].gradeBand).toMatch(/^P1/);
});

it.each(SUBJECTS)("gives any %s question a point of its subject", (subject) => {
  expect(classify({ subject })).toMatchObject([{ subject }]);
});
