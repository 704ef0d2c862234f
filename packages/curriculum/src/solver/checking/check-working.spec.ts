import { parseMath } from "../reading/parse-math";
import { readProblem } from "../reading/read-problem";
import type { Outcome, Statement } from "../working";
import { isWorkingCorrect } from "./check-working";

/** Parses relations joined by `;` (all of them) or by ` or ` (any of them), or an expression. */
function parseStatement(text: string): Statement {
  const parsed = parseMath(text.replaceAll(" or ", ";"));
  if (parsed.kind !== "relations") return parsed;
  return { kind: text.includes(" or ") ? "any" : "all", relations: parsed.relations };
}

/** The last of `lines` is the answer. */
function checkLines(problemText: string, lines: string[]): boolean {
  const statements = lines.map(parseStatement);
  const steps = statements.map((statement) => ({ reason: { en: "", zh: "" }, statement }));
  return isWorkingCorrect(readProblem(problemText).problem, {
    steps,
    answer: statements.slice(-1),
  });
}

test.each([
  ["3+4×5", ["3+20", "23"]],
  ["-2x>6", ["x<-3"]],
  ["x^2=9", ["x=3 or x=-3"]],
  ["12/x=3", ["x=4"]],
  ["x+y=5;x-y=1", ["2x=6", "x=3;y=2"]],
])("accepts a correct working of %s", (problem, lines) => {
  expect(checkLines(problem, lines)).toBe(true);
});

test.each([
  ["a wrong step before a right answer", "3+4×5", ["7×5", "23"]],
  ["an error in the last of many digits", "99999999×9999999", ["999999890000002"]],
  ["a rounded root", "√8+√2", ["4.24264068711928"]],
  ["a wrong expansion", "(x+1)^2", ["x^2+1"]],
  ["an inequality sign that was not reversed", "-2x>6", ["x>-3"]],
  ["a missing root", "x^2=9", ["x=3"]],
  ["a repeated root in place of two", "x^2=9", ["x=3 or x=3"]],
  ["an answer that is not solved", "2x+3=7", ["2x=4"]],
  ["a wrong root of a proportion", "12/x=3", ["x=36"]],
  ["a pair that fits only one equation", "x+y=5;x-y=1", ["x=4;y=1"]],
  ["only one of two unknowns", "x+y=5;x-y=1", ["x=3"]],
])("rejects %s", (_fault, problem, lines) => {
  expect(checkLines(problem, lines)).toBe(false);
});

test.each<[string, Outcome]>([
  ["6÷3", "divisionByZero"],
  ["2x=4", "noSolution"],
  ["x+1=x", "everyValue"],
  ["x^2=4", "noRealSolution"],
  ["x+y=2;x+y=3", "infinitelyMany"],
])("rejects that the outcome of %s is %s", (text, answer) => {
  expect(isWorkingCorrect(readProblem(text).problem, { steps: [], answer })).toBe(false);
});
