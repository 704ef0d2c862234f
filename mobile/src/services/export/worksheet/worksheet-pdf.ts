import type { SharedFile } from "../../../device/sharing/sharing-service";
import { i18n } from "../../../i18n";
import {
  type BuildContext,
  createStageReporter,
  mapWithProgress,
  type ProgressReporter,
} from "../../pdf/build-context";
import { loadFontSet } from "../../pdf/fonts/font-set";
import { createBodyStyle, layOutPages } from "../../pdf/layout/pages";
import { writePdf } from "../../pdf/writer/write-pdf";
import { formatSourceCredit } from "../questions/question-content";
import type { PictureLoader, QuestionStyle } from "../questions/question-layout";
import type { Worksheet } from "./worksheet";
import { layOutAnswerBlock, layOutQuestionBlock } from "./worksheet-blocks";
import { layOutHeader } from "./worksheet-header";

/** The fractions of the build's time at which these stages end, when answers are included. */
const STAGE_ENDS = { questions: 0.2, answers: 0.75 };

async function layOutQuestionPages(
  worksheet: Worksheet,
  style: QuestionStyle,
  reportProgress: ProgressReporter,
) {
  const { title, questions, paperSize } = worksheet;
  const blocks = await mapWithProgress(questions, reportProgress, (_question, index) =>
    layOutQuestionBlock(worksheet, index, style),
  );
  return layOutPages([layOutHeader(worksheet, style), ...blocks], {
    footerText: `${title}\n${formatSourceCredit(questions)}`,
    paperSize,
    fonts: style.fonts,
  });
}

/** Answer pages have their own numbers, so the pages that a teacher hands out are complete. */
async function layOutAnswerPages(
  worksheet: Worksheet,
  style: QuestionStyle,
  reportProgress: ProgressReporter,
) {
  const { title, questions, paperSize } = worksheet;
  const blocks = await mapWithProgress(questions, reportProgress, (_question, index) =>
    layOutAnswerBlock(worksheet, index, style),
  );
  const header = layOutHeader({ title: i18n.t("export:print.answers"), hasNameLine: false }, style);
  const footerText = i18n.t("export:print.answersFooter", { title });
  return layOutPages([header, ...blocks], { footerText, paperSize, fonts: style.fonts });
}

export async function buildWorksheetPdf(
  worksheet: Worksheet,
  loadPicture: PictureLoader,
  { loadFont, reportProgress }: BuildContext,
): Promise<SharedFile> {
  const { title, hasAnswers, paperSize } = worksheet;
  const fonts = await loadFontSet(loadFont);
  const style = { ...createBodyStyle(fonts, paperSize), loadPicture };
  const questionsEnd = hasAnswers ? STAGE_ENDS.questions : STAGE_ENDS.answers;
  const reportQuestions = createStageReporter(reportProgress, 0, questionsEnd);
  const reportAnswers = createStageReporter(reportProgress, questionsEnd, STAGE_ENDS.answers);
  const reportWriting = createStageReporter(reportProgress, STAGE_ENDS.answers, 1);
  const pages = [
    ...(await layOutQuestionPages(worksheet, style, reportQuestions)),
    ...(hasAnswers ? await layOutAnswerPages(worksheet, style, reportAnswers) : []),
  ];
  return writePdf(title, pages, { loadFont, reportProgress: reportWriting });
}
