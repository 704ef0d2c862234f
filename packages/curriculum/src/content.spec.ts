import { parseGradeBand, SCHOOL_GRADES, SUBJECTS } from "@dogear/contract";
import { convertToPlainText, splitOptions, splitSegments } from "@dogear/text";
import { typesetFormula } from "@dogear/text/typeset";
import { listBankRecords, listKnowledgePoints } from ".";
import { loadCurriculum } from "./data/load-curriculum";
import { compileFormula } from "./expression/compile-expression";
import { computeIfDefined } from "./expression/exact-numbers";
import { expandVariant } from "./family/expand-family";
import { pickParameters, renderWording, workFamily } from "./family/work-family";
import { Fraction } from "./fraction";

// Expansion runs the family's check on every question, and throws if one fails.
const records = [...listBankRecords()];
const points = listKnowledgePoints();
const singleRecords = records.filter((record) => !record.familyId);
const edgeCases = loadCurriculum().flatMap((point) => point.families.flatMap(listEdgeCases));

const listTexts = (record) => [record.stem, record.answer, ...record.explanation.split("\n")];
const summaries = points.flatMap((point) => Object.values(point.summary));
const allTexts = [
  ...new Set([
    ...records.flatMap(listTexts),
    ...edgeCases.flatMap(({ texts }) => texts),
    ...summaries,
  ]),
];
const allFormulas = listFormulas(allTexts);

/** Questions outside the bank that a student could send: one parameter takes an unusual value. */
function listEdgeCases(family) {
  const [variant] = family.variants;
  const parameterSets = expandVariant(family, variant, 3).flatMap(({ scope }) => {
    const parameters = pickParameters(family, scope);
    const commonValues = [-1, 0, 1, 2].map((value) => new Fraction(value));
    return Object.entries(parameters).flatMap(([name, value]) =>
      [
        ...commonValues,
        ...Object.values(parameters),
        value.add(1),
        value.add(0.5),
        value.mul(10),
      ].map((edgeValue) => ({ ...parameters, [name]: edgeValue })),
    );
  });
  return parameterSets.flatMap((parameters) => {
    const scope = workFamily(family, variant, parameters);
    const wording = scope && renderWording(variant, "en", scope);
    return wording ? [{ family, scope, texts: Object.values(wording) }] : [];
  });
}

function listFormulas(texts) {
  const segments = texts.flatMap((text) => splitSegments(text));
  return [...new Set(segments.filter(({ kind }) => kind === "math").map(({ value }) => value))];
}

/** Evaluates TeX that holds only numbers and operators. Returns null for any other TeX. */
function evaluateArithmetic(tex) {
  const source = tex
    .replace(/\^\{([^{}]*)\}/g, "^($1)")
    .replace(/\\frac\{([^{}]*)\}\{([^{}]*)\}/g, "(($1)/($2))")
    .replace(/\\sqrt\{([^{}]*)\}/g, "sqrt($1)")
    .replace(/([\d.]+)\\%/g, "($1/100)")
    .replaceAll("\\times", "*")
    .replaceAll("\\div", "/")
    .replace(/(?<=[\d)])(?=\(|sqrt)/g, "*")
    .replace(/(?<=^|\()-/g, "0-");
  if (!/^(?:[\d.+\-*/^()]|sqrt)+$/.test(source)) return null;
  return computeIfDefined(() => compileFormula(source, new Set())({}));
}

test("there are at least 250 knowledge points", () => {
  expect(points.length).toBeGreaterThanOrEqual(250);
});

test("every subject has knowledge points", () => {
  expect(new Set(points.map((point) => point.subject))).toEqual(new Set(SUBJECTS));
});

test("every grade introduces a knowledge point", () => {
  const firstGrades = points.map(
    (point) => SCHOOL_GRADES[parseGradeBand(point.gradeBand).firstIndex],
  );
  expect(new Set(firstGrades)).toEqual(new Set(SCHOOL_GRADES));
});

test.each(["zh", "en"])("every knowledge point has a question in %s", (language) => {
  const usedNames = records
    .filter((record) => record.language === language)
    .map((record) => `${record.subject}: ${record.knowledgePoints}`);
  const pointNames = points.map((point) => `${point.subject}: ${point.name[language]}`);
  expect(new Set(usedNames)).toEqual(new Set(pointNames));
});

test("the families expand to at least 20,000 records", () => {
  expect(records.length - singleRecords.length).toBeGreaterThanOrEqual(20_000);
});

test("the subjects without families have at least 200 single questions", () => {
  const questions = singleRecords.filter(
    ({ subject, language }) =>
      language === "zh" && !["math", "physics", "chemistry"].includes(subject),
  );
  expect(questions.length).toBeGreaterThanOrEqual(200);
});

test.each(["id", "stem"])("no two records have the same %s", (field) => {
  expect(new Set(records.map((record) => record[field])).size).toBe(records.length);
});

test.each(["A", "B", "C", "D"])(
  "option %s is correct in over a fifth of choice questions",
  (label) => {
    const choiceRecords = singleRecords.filter(
      ({ stem }) => splitOptions(stem).options.length === 4,
    );
    const correctCount = choiceRecords.filter(({ answer }) =>
      answer.startsWith(`${label}. `),
    ).length;
    expect(correctCount / choiceRecords.length).toBeGreaterThan(0.2);
  },
);

test("every equality between numbers is true", () => {
  const equalities = allFormulas
    .map((tex) => ({ tex, values: tex.split("=").map(evaluateArithmetic).filter(Boolean) }))
    .filter(({ values }) => values.length > 1);
  const falseEqualities = equalities.filter(({ values }) =>
    values.some((value) => !value.equals(values[0])),
  );
  expect(equalities.length).toBeGreaterThan(10_000);
  expect(falseEqualities.map(({ tex }) => tex)).toEqual([]);
});

test("unusual numbers that a family accepts pass its check", () => {
  const failures = edgeCases.filter(({ family, scope }) => !family.passesCheck(scope));
  expect(failures.map(({ texts }) => texts[0])).toEqual([]);
});

test.each([
  ["a coefficient of 0 or 1", /(?<![\d._^])[01][a-z]/],
  ["two signs in a row", /(?:[+-]|\\times|\\div)\s*[+-]/],
])("no formula has %s", (_, pattern) => {
  expect(allFormulas.filter((tex) => pattern.test(tex))).toEqual([]);
});

test.each([
  ["a plural after 1", /(?:^|[ =])1\$? (?!is\b|has\b|gives\b|needs\b|times\b)[a-z]{2,}s\b(?!\/)/],
  ["template syntax", /<[a-z]+[|>]|\[if |\[[a-z|]+\]/],
])("no text has %s", (_, pattern) => {
  expect(allTexts.filter((text) => pattern.test(text)).map(convertToPlainText)).toEqual([]);
});

test("the formulas of every summary, single question and family typeset", () => {
  const recordsByWording = new Map(
    records.map((record) => [`${record.familyId ?? record.id} ${record.language}`, record]),
  );
  const formulas = listFormulas([
    ...summaries,
    ...[...recordsByWording.values()].flatMap(listTexts),
  ]);
  expect(formulas.filter((tex) => typesetFormula(tex) === null)).toEqual([]);
});
