import { splitParagraphs } from "@dogear/text/layout";
import { addHangingLabel, createGap, createPanel, type Line } from "../../pdf/layout/lines";
import {
  layOutLabel,
  layOutMarkup,
  layOutParagraphs,
  layOutPlainText,
} from "../../pdf/layout/text-layout";
import { narrowStyle } from "../../pdf/layout/text-style";
import type { AnswerSection } from "./answer-sections";
import { layOutPictures, type QuestionStyle } from "./question-layout";

const CAPTION_SCALE = 0.85;
const PANEL_PADDING_EM = 0.8;
const SECTION_GAP_EM = 0.4;
const LABEL_GAP_EM = 0.8;

export interface AnswerStyle extends QuestionStyle {
  labelColor: string;
  warningBackground: string;
  /** Without it, a confirmed result has no panel. */
  resultBackground?: string;
}

type SectionOfKind<Kind> = Extract<AnswerSection, { kind: Kind }>;

function layOutSectionLabel(label: string, style: AnswerStyle): Line {
  const size = style.size * CAPTION_SCALE;
  return layOutLabel(label, { ...style, size, color: style.labelColor, isBold: true });
}

function layOutPanel(
  color: string,
  style: AnswerStyle,
  layOutContent: (innerStyle: AnswerStyle) => Line[],
): Line[] {
  const padding = PANEL_PADDING_EM * style.size;
  const content = layOutContent(narrowStyle(style, 2 * padding));
  return [createPanel(content, { width: style.width, padding, color })];
}

function layOutWarning({ title, message }: SectionOfKind<"warning">, style: AnswerStyle): Line[] {
  return layOutPanel(style.warningBackground, style, (innerStyle) => [
    ...layOutPlainText(title, { ...innerStyle, isBold: true }),
    ...layOutPlainText(message, { ...innerStyle, size: style.size * CAPTION_SCALE }),
  ]);
}

async function layOutBankQuestion(
  { label, content, differences }: SectionOfKind<"bankQuestion">,
  style: AnswerStyle,
): Promise<Line[]> {
  // A difference is underlined, because the highlighter's color stands for a confirmed answer.
  const paragraphs = splitParagraphs(content.stem, { marks: differences }).map((runs) =>
    runs.map((run) => ({ ...run, isMarked: false, isDoubtful: run.isMarked })),
  );
  return [
    layOutSectionLabel(label, style),
    ...layOutParagraphs(paragraphs, style),
    ...(await layOutPictures(content.pictures, style)),
  ];
}

function layOutResult({ label, markup, isConfirmed }: SectionOfKind<"result">, style: AnswerStyle) {
  if (!isConfirmed) return [layOutSectionLabel(label, style), ...layOutMarkup(markup, style)];
  const labelLine = layOutLabel(label, { ...style, color: style.labelColor, isBold: true });
  const indent = labelLine.width + LABEL_GAP_EM * style.size;
  const layOutContent = (contentStyle: AnswerStyle) =>
    addHangingLabel(labelLine, layOutMarkup(markup, narrowStyle(contentStyle, indent)), indent);
  return style.resultBackground
    ? layOutPanel(style.resultBackground, style, layOutContent)
    : layOutContent(style);
}

function layOutSection(section: AnswerSection, style: AnswerStyle): Line[] | Promise<Line[]> {
  switch (section.kind) {
    case "warning":
      return layOutWarning(section, style);
    case "bankQuestion":
      return layOutBankQuestion(section, style);
    case "result":
      return layOutResult(section, style);
    case "explanation": {
      const lines = layOutMarkup(section.markup, style);
      return section.label ? [layOutSectionLabel(section.label, style), ...lines] : lines;
    }
  }
}

export async function layOutAnswer(sections: AnswerSection[], style: AnswerStyle): Promise<Line[]> {
  const lines: Line[] = [];
  for (const section of sections) {
    if (lines.length > 0) lines.push(createGap(SECTION_GAP_EM * style.size));
    lines.push(...(await layOutSection(section, style)));
  }
  return lines;
}
