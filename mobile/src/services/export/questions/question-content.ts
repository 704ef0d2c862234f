import { i18n } from "../../../i18n";
import { getBankDetail } from "../../mistakes/answers";
import type { ExportQuestion } from "./export-question";

/** How a photographed question appears. `auto` uses the photo unless its text is confirmed. */
export const QUESTION_FORMATS = ["auto", "text", "photo"] as const;
export type QuestionFormat = (typeof QUESTION_FORMATS)[number];

export type Picture = { kind: "figure"; imageUrl: string } | { kind: "photo"; mediaKey: string };

/** What appears as the question. It contains nothing of the answer. */
export interface QuestionContent {
  stem: string;
  pictures: Picture[];
}

export function listFigures(imageUrls: string[]): Picture[] {
  return imageUrls.map((imageUrl) => ({ kind: "figure", imageUrl }));
}

/** The figure of an unconfirmed match may differ, so only the photo has the user's own. */
function hasFigureInPhoto({ answer }: ExportQuestion): boolean {
  if (answer?.kind !== "match" || answer.detail.verdict === "same") return false;
  return answer.detail.reason === "figure" || answer.detail.question.imageUrls.length > 0;
}

export function selectQuestionContent(
  question: ExportQuestion,
  format: QuestionFormat,
): QuestionContent {
  const { stem, isRecognized, photoKey } = question;
  const figures = listFigures(question.figureUrls);
  if (!photoKey) return { stem, pictures: figures };

  const photos: Picture[] = [{ kind: "photo", mediaKey: photoKey }];
  const isPhotoPreferred = format === "photo" || (format === "auto" && isRecognized);
  if (isPhotoPreferred || !stem) return { stem: "", pictures: photos };
  return { stem, pictures: hasFigureInPhoto(question) ? photos : figures };
}

/** Returns the line that credits the sources of bank questions, or "" if there are none. */
export function formatSourceCredit(questions: ExportQuestion[]): string {
  const credits = questions
    .flatMap(({ answer }) => getBankDetail(answer)?.question.source ?? [])
    .map(({ name, license }) => (license ? `${name} (${license})` : name));
  const source = [...new Set(credits)].join(" · ");
  return source && i18n.t("search:source", { source });
}
