import { splitOptions } from "@dogear/text";
import { i18n } from "../../../i18n";
import { MissingImageError } from "../../pdf/jpeg-image";
import { addHangingLabel, indentLines, type Line } from "../../pdf/layout/lines";
import type { Block } from "../../pdf/layout/pagination";
import { layOutLabel, layOutPlainText } from "../../pdf/layout/text-layout";
import { narrowStyle, PRINT_COLORS } from "../../pdf/layout/text-style";
import { layOutAnswer } from "../questions/answer-layout";
import { listAnswerSections } from "../questions/answer-sections";
import { type Picture, selectQuestionContent } from "../questions/question-content";
import { layOutQuestion, type QuestionStyle } from "../questions/question-layout";
import type { Worksheet } from "./worksheet";

const ANSWER_FONT_SIZE = 10;
const GAPS = { afterNumber: 7, afterQuestion: 15, afterAnswer: 13 };
const WORKING_HEIGHTS = { multipleChoice: 28, open: 92 };
const ANSWER_COLORS = { labelColor: PRINT_COLORS.secondary, warningBackground: PRINT_COLORS.panel };

/** Lays out content beside its number. Numbers align on their periods. */
async function layOutNumberedItem(
  { number, lastNumber }: { number: number; lastNumber: number },
  style: QuestionStyle,
  layOutContent: (contentStyle: QuestionStyle) => Line[] | Promise<Line[]>,
): Promise<Line[]> {
  const [label, widestLabel] = [number, lastNumber].map((value) =>
    layOutLabel(`${value}.`, { ...style, isBold: true }),
  );
  const [alignedLabel] = indentLines([label], widestLabel.width - label.width);
  const indent = widestLabel.width + GAPS.afterNumber;
  const loadPicture = (picture: Picture) =>
    style.loadPicture(picture).catch((error: unknown) => {
      throw new MissingImageError("question", number, error);
    });
  const content = await layOutContent({ ...narrowStyle(style, indent), loadPicture });
  return addHangingLabel(alignedLabel, content, indent);
}

export async function layOutQuestionBlock(
  { questions, questionFormat, hasWorkingSpace }: Worksheet,
  index: number,
  style: QuestionStyle,
): Promise<Block> {
  const content = selectQuestionContent(questions[index], questionFormat);
  const numbering = { number: index + 1, lastNumber: questions.length };
  const lines = await layOutNumberedItem(numbering, style, (contentStyle) =>
    layOutQuestion(content, contentStyle),
  );
  const questionType = splitOptions(content.stem).options.length > 0 ? "multipleChoice" : "open";
  const reservedHeight = hasWorkingSpace ? WORKING_HEIGHTS[questionType] : 0;
  return { lines, reservedHeight, gapAfter: GAPS.afterQuestion };
}

export async function layOutAnswerBlock(
  { questions }: Worksheet,
  index: number,
  style: QuestionStyle,
): Promise<Block> {
  const sections = listAnswerSections(questions[index]);
  const numbering = { number: index + 1, lastNumber: questions.length };
  const answerStyle = { ...style, size: ANSWER_FONT_SIZE };
  const lines = await layOutNumberedItem(numbering, answerStyle, (contentStyle) =>
    sections.length > 0
      ? layOutAnswer(sections, { ...contentStyle, ...ANSWER_COLORS })
      : layOutPlainText(i18n.t("export:print.noAnswer"), contentStyle),
  );
  return { lines, gapAfter: GAPS.afterAnswer };
}
