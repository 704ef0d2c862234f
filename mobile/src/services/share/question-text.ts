import { convertToPlainText } from "@dogear/text";
import { i18n } from "../../i18n";
import { type AnswerSection, listAnswerSections } from "../export/questions/answer-sections";
import type { ExportQuestion } from "../export/questions/export-question";
import {
  formatSourceCredit,
  type QuestionContent,
  selectQuestionContent,
} from "../export/questions/question-content";

function joinLines(...lines: (string | undefined)[]): string {
  return lines.filter(Boolean).join("\n");
}

function formatContent({ stem, pictures }: QuestionContent): string {
  const figureNote = pictures.length > 0 ? i18n.t("share:figureNote") : "";
  return joinLines(convertToPlainText(stem), figureNote);
}

function formatLabeledText(label: string | undefined, text: string): string {
  return label ? i18n.t("share:labelPrefix", { label }) + text : text;
}

function formatSection(section: AnswerSection): string {
  if (section.kind === "warning") return joinLines(section.title, section.message);
  if (section.kind === "bankQuestion")
    return formatLabeledText(section.label, formatContent(section.content));
  return formatLabeledText(section.label, convertToPlainText(section.markup));
}

/** Formats a question as plain text, with its math on one line. */
export function formatQuestionText(question: ExportQuestion, hasAnswer: boolean): string {
  const paragraphs = [
    formatContent(selectQuestionContent(question, "text")),
    ...(hasAnswer ? listAnswerSections(question).map(formatSection) : []),
    formatSourceCredit([question]),
  ];
  return paragraphs.filter(Boolean).join("\n\n");
}
