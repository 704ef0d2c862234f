import { i18n } from "../../i18n";
import { formatGradeBand } from "../../i18n/format";
import { lightTheme } from "../../theme/themes";
import { type AnswerStyle, layOutAnswer } from "../export/questions/answer-layout";
import { listAnswerSections } from "../export/questions/answer-sections";
import type { ExportQuestion } from "../export/questions/export-question";
import {
  formatSourceCredit,
  type QuestionFormat,
  selectQuestionContent,
} from "../export/questions/question-content";
import { layOutQuestion, type PictureLoader } from "../export/questions/question-layout";
import { getBankDetail } from "../mistakes/answers";
import type { FontSet } from "../pdf/fonts/font-set";
import { createShape, type Drawing, type Graphic, moveGraphics } from "../pdf/layout/graphics";
import { createGap, createRule, type Line, stackLines } from "../pdf/layout/lines";
import { layOutPlainText } from "../pdf/layout/text-layout";

const { colors } = lightTheme;

/** Lengths are in points. */
const IMAGE_WIDTH = 400;
const CARD = { margin: 18, padding: 20, radius: 18, border: 2, shadow: 5, fold: 34 };
const CARD_WIDTH = IMAGE_WIDTH - 2 * CARD.margin - CARD.shadow;
const FONT_SIZES = { question: 16, answer: 14, caption: 11 };
const GAPS = { afterHeading: 8, beforeAnswer: 14, beforeFooter: 14, afterRule: 8 };

export interface QuestionCard {
  question: ExportQuestion;
  hasAnswer: boolean;
  questionFormat: QuestionFormat;
}

/** Returns the path of a rounded page whose top right corner is cut off, shrunk by `inset`. */
function createPagePath(height: number, inset: number): string {
  const [right, bottom] = [CARD_WIDTH - inset, height - inset];
  const radius = CARD.radius - inset;
  const fold = CARD.fold - inset * (2 - Math.SQRT2);
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${inset + radius} ${inset}H${right - fold}l${fold} ${fold}`,
    `V${bottom - radius}${arc} ${-radius} ${radius}`,
    `H${inset + radius}${arc} ${-radius} ${-radius}`,
    `V${inset + radius}${arc} ${radius} ${-radius}Z`,
  ].join("");
}

/** Draws the app's mark at the card's size: an outlined page with a folded corner. */
function drawFoldedPage(height: number): Graphic[] {
  const { fold, border, shadow } = CARD;
  const outline = createShape(createPagePath(height, 0), colors.outline);
  const foldLeft = CARD_WIDTH - fold;
  const flapTop = border * (1 + Math.SQRT2);
  const flapSize = fold - flapTop - border;
  return [
    ...moveGraphics([outline], shadow, shadow),
    outline,
    createShape(createPagePath(height, border), colors.paper),
    createShape(`M${foldLeft} 0v${fold}h${fold}Z`, colors.outline),
    createShape(`M${foldLeft + border} ${flapTop}v${flapSize}h${flapSize}Z`, colors.action),
  ];
}

function getHeading({ answer }: ExportQuestion): string {
  const question = getBankDetail(answer)?.question;
  if (!question) return i18n.t("search:question");
  return `${i18n.t(`subjects.${question.subject}`)} · ${formatGradeBand(question.gradeBand)}`;
}

async function layOutCardContent(card: QuestionCard, style: AnswerStyle): Promise<Line> {
  const { question, hasAnswer, questionFormat } = card;
  const captionStyle = { ...style, size: FONT_SIZES.caption, color: colors.muted };
  const sections = hasAnswer ? listAnswerSections(question) : [];
  const footerText = [i18n.t("share:credit"), formatSourceCredit([question])].filter(Boolean);
  return stackLines([
    ...layOutPlainText(getHeading(question), { ...captionStyle, color: colors.link, isBold: true }),
    createGap(GAPS.afterHeading),
    ...(await layOutQuestion(selectQuestionContent(question, questionFormat), style)),
    createGap(sections.length > 0 ? GAPS.beforeAnswer : 0),
    ...(await layOutAnswer(sections, { ...style, size: FONT_SIZES.answer })),
    createGap(GAPS.beforeFooter),
    createRule(style.width, 1, colors.hairline),
    createGap(GAPS.afterRule),
    ...layOutPlainText(footerText.join(" · "), captionStyle),
  ]);
}

/** Lays out the image card. It is always light, since it is read outside the app. */
export async function layOutCard(
  card: QuestionCard,
  fonts: FontSet,
  loadPicture: PictureLoader,
): Promise<Drawing> {
  const { margin, padding, shadow } = CARD;
  const content = await layOutCardContent(card, {
    fonts,
    loadPicture,
    width: CARD_WIDTH - 2 * padding,
    size: FONT_SIZES.question,
    color: colors.text,
    labelColor: colors.secondary,
    warningBackground: colors.warningTint,
    resultBackground: colors.action,
  });
  const cardHeight = content.height + 1.75 * padding;
  const size = { width: IMAGE_WIDTH, height: Math.ceil(cardHeight + 2 * margin + shadow) };
  const graphics: Graphic[] = [
    { kind: "box", x: 0, y: 0, ...size, color: colors.background },
    ...moveGraphics(drawFoldedPage(cardHeight), margin, margin),
    ...moveGraphics(content.graphics, margin + padding, margin + padding),
  ];
  return { ...size, graphics };
}
