import type { Answer, Match, TextRange } from "@dogear/contract";
import { escapeDollarSigns } from "@dogear/text";
import { i18n } from "../../../i18n";
import type { ExportQuestion } from "./export-question";
import { listFigures, type QuestionContent } from "./question-content";

/** `markup` has TeX between `$…$`; every other text is plain. */
export type AnswerSection =
  | { kind: "warning"; title: string; message: string }
  | { kind: "bankQuestion"; label: string; content: QuestionContent; differences: TextRange[] }
  | { kind: "result"; label: string; markup: string; isConfirmed: boolean }
  | { kind: "explanation"; label?: string; markup: string };

function listWorkedSections(
  { answer, steps }: { answer: string; steps: string[] },
  isConfirmed: boolean,
): AnswerSection[] {
  const label = isConfirmed ? i18n.t("search:answer") : i18n.t("search:bankAnswer");
  const result: AnswerSection = { kind: "result", label, markup: answer, isConfirmed };
  return steps.length > 0 ? [result, { kind: "explanation", markup: steps.join("\n") }] : [result];
}

function listMatchSections({ verdict, question, differences }: Match): AnswerSection[] {
  if (verdict === "same") return listWorkedSections(question, true);
  return [
    {
      kind: "warning",
      title: i18n.t(`search:verdicts.${verdict}`),
      message: i18n.t(`export:print.verdictAdvice.${verdict}`),
    },
    {
      kind: "bankQuestion",
      label: i18n.t("search:bankQuestion"),
      content: { stem: question.stem, pictures: listFigures(question.imageUrls) },
      differences: differences.stem,
    },
    ...listWorkedSections(question, false),
  ];
}

function listGeneratedSections({
  explanation,
  explainedText,
}: Extract<Answer, { kind: "generated" }>): AnswerSection[] {
  const warning: AnswerSection = {
    kind: "warning",
    title: i18n.t("search:generatedLabel"),
    message: i18n.t("search:generatedWarning"),
  };
  if (!explainedText) return [warning, { kind: "explanation", markup: explanation }];
  return [
    warning,
    {
      kind: "explanation",
      label: i18n.t("explain:explainedText"),
      markup: escapeDollarSigns(explainedText),
    },
    { kind: "explanation", label: i18n.t("explain:title"), markup: explanation },
  ];
}

function listFoundSections(answer: Answer): AnswerSection[] {
  switch (answer.kind) {
    case "question":
      return listWorkedSections(answer.detail.question, true);
    case "match":
      return listMatchSections(answer.detail);
    case "solution":
      return answer.solution.needsConfirmation ? [] : listWorkedSections(answer.solution, true);
    case "generated":
      return listGeneratedSections(answer);
  }
}

/** The one source of an answer for the PDF, the card and plain text, so none omits its warning. */
export function listAnswerSections({ answer, ownSolution }: ExportQuestion): AnswerSection[] {
  const foundSections = answer ? listFoundSections(answer) : [];
  if (!ownSolution) return foundSections;
  const label = i18n.t("export:print.ownSolution");
  return [{ kind: "explanation", label, markup: ownSolution }, ...foundSections];
}
