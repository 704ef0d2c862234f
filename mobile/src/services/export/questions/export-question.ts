import type { Answer, QuestionDetail } from "@dogear/contract";
import { escapeDollarSigns } from "@dogear/text";
import { getBankDetail, getConfirmedStem } from "../../mistakes/answers";
import {
  createDisplayText,
  type DisplayText,
  getCoveredPhotoKey,
  type MistakeEntry,
} from "../../mistakes/mistake-entry";
import type { StudyItem } from "../../search/study-item";

/** A question to print or share. Its texts have TeX between `$…$`. */
export interface ExportQuestion {
  /** Unique within a worksheet. */
  key: string;
  /** The user's own question, never a bank question that only resembles it. It may be empty. */
  stem: string;
  /** True when `stem` was read from the photo and nothing has confirmed it. */
  isRecognized: boolean;
  figureUrls: string[];
  photoKey: string | null;
  answer: Answer | null;
  ownSolution: string;
  /** True for a question that "add similar questions" inserted. */
  isExtraPractice?: boolean;
}

function convertToMarkup({ text, isPlainText }: DisplayText): string {
  return isPlainText ? escapeDollarSigns(text.trim()) : text.trim();
}

export function convertStudyItem({ search, answer }: StudyItem): ExportQuestion {
  const confirmedStem = getConfirmedStem(answer);
  const bankQuestion = getBankDetail(answer)?.question;
  return {
    key: search?.id ?? `question:${bankQuestion?.id}`,
    stem: confirmedStem ?? convertToMarkup(createDisplayText(search?.ocrText ?? "")),
    isRecognized: !confirmedStem && Boolean(search?.photoKey),
    figureUrls: confirmedStem ? (bankQuestion?.imageUrls ?? []) : [],
    // A search's `photoKey` is a thumbnail, which is too small to print.
    photoKey: search?.fullPhotoKey || null,
    answer,
    ownSolution: "",
  };
}

export function convertBankQuestion(detail: QuestionDetail): ExportQuestion {
  return convertStudyItem({ search: null, answer: { kind: "question", detail } });
}

export function convertMistake(entry: MistakeEntry): ExportQuestion {
  const isRecognized = entry.question.origin === "recognized";
  // Text that was read from the whole photo would reveal what the student has covered.
  const isStemWithheld = isRecognized && Boolean(entry.coveredPhotoKey);
  return {
    key: entry.id,
    stem: isStemWithheld ? "" : convertToMarkup(entry.question),
    isRecognized,
    figureUrls: entry.question.imageUrls,
    photoKey: getCoveredPhotoKey(entry),
    answer: entry.answer,
    ownSolution: convertToMarkup(createDisplayText(entry.mySolution)),
  };
}
