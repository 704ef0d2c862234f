import type { InterfaceLanguage, LocalizedText, Solution } from "@dogear/contract";
import { BLANK, type Relation } from "../math/expression";
import type { Division, Problem, Task } from "../problem";
import { assertSupported } from "../unsupported-problem";
import type { Statement, Working } from "../working";
import { formatInline, formatRelationTex, formatTex } from "./format-tex";
import { OUTCOME_TEXTS } from "./outcome-texts";

const TASK_LABELS: Record<Task | "fill", LocalizedText> = {
  calculate: { en: "Work out", zh: "计算" },
  simplify: { en: "Simplify", zh: "化简" },
  expand: { en: "Expand", zh: "展开" },
  factor: { en: "Factor", zh: "因式分解" },
  solve: { en: "Solve", zh: "求解" },
  fill: { en: "Fill in the blank", zh: "填空" },
};

const COLON: LocalizedText = { en: ": ", zh: "：" };
const COMMA: LocalizedText = { en: ", ", zh: "，" };
const OR: LocalizedText = { en: " or ", zh: " 或 " };

function formatQuotientTex({ quotient, remainder }: Division, language: InterfaceLanguage): string {
  const separator = language === "zh" ? "\\cdots\\cdots" : "\\text{ remainder }";
  return `${formatTex(quotient)} ${separator} ${formatTex(remainder)}`;
}

function formatStatement(statement: Statement, language: InterfaceLanguage): string {
  switch (statement.kind) {
    case "expression":
      return formatInline(statement.expression);
    case "ratio":
      return `$${statement.terms.map(formatTex).join(" : ")}$`;
    case "division": {
      const { dividend, divisor } = statement.division;
      const quotientTex = formatQuotientTex(statement.division, language);
      return `$${formatTex(dividend)} \\div ${formatTex(divisor)} = ${quotientTex}$`;
    }
    case "fact":
      return `$${formatRelationTex(statement.relation)}$`;
    case "all":
    case "any": {
      const formulas = statement.relations.map((relation) => `$${formatRelationTex(relation)}$`);
      if (statement.kind === "all") return formulas.join(COMMA[language]);
      return [...new Set(formulas)].join(OR[language]);
    }
  }
}

function toStatement(problem: Problem): Statement {
  if (problem.kind === "relation") return { kind: "all", relations: [problem.relation] };
  return problem.kind === "system" ? { kind: "all", relations: problem.relations } : problem;
}

function getTaskLabel(problem: Problem): LocalizedText {
  if (problem.kind === "expression") return TASK_LABELS[problem.task];
  if (problem.kind === "ratio") return TASK_LABELS.simplify;
  if (problem.kind === "system") return TASK_LABELS.solve;
  const hasBlank = problem.kind === "division" || problem.unknown === BLANK;
  return hasBlank ? TASK_LABELS.fill : TASK_LABELS.solve;
}

/** Omits each step that prints the same as the one before it, so methods need not test for that. */
function formatSteps(
  problemText: string,
  { steps, answer }: Working,
  language: InterfaceLanguage,
): string[] {
  const lines: string[] = [];
  let previousText = problemText;
  for (const { reason, statement } of steps) {
    const text = formatStatement(statement, language);
    if (text === previousText) continue;
    // Two formulas, so that a narrow screen can break the line before the equals sign.
    const shownText =
      statement.kind === "expression" ? `${previousText} $= ${text.slice(1)}` : text;
    lines.push(reason[language] + COLON[language] + shownText);
    if (statement.kind !== "fact") previousText = text;
  }
  if (typeof answer === "string") return [...lines, OUTCOME_TEXTS[answer].reason[language]];
  assertSupported(previousText !== problemText, "The text is already its own answer.");
  return lines;
}

/** Chinese textbooks number the roots of a quadratic. */
function formatNumberedRoots(roots: Relation[]): string {
  const unknown = formatTex(roots[0].left);
  const [first, second] = roots.map((root) => formatTex(root.right));
  if (first === second) return `$${unknown}_1 = ${unknown}_2 = ${first}$`;
  return `$${unknown}_1 = ${first}$，$${unknown}_2 = ${second}$`;
}

function formatAnswer(answer: Working["answer"], language: InterfaceLanguage): string {
  if (typeof answer === "string") return OUTCOME_TEXTS[answer].answer[language];
  const [main, ...alternatives] = answer;
  if (main.kind === "any" && language === "zh") return formatNumberedRoots(main.relations);
  const suffixes = alternatives.map((form) => {
    const text =
      form.kind === "division"
        ? `$${formatQuotientTex(form.division, language)}$`
        : formatStatement(form, language);
    return language === "zh" ? `（或写作 ${text}）` : ` (also written ${text})`;
  });
  return formatStatement(main, language) + suffixes.join("");
}

export function formatSolution(
  problem: Problem,
  working: Working,
  language: InterfaceLanguage,
): Omit<Solution, "needsConfirmation"> {
  const problemText = formatStatement(toStatement(problem), language);
  return {
    readAs: getTaskLabel(problem)[language] + COLON[language] + problemText,
    steps: formatSteps(problemText, working, language),
    answer: formatAnswer(working.answer, language),
  };
}
