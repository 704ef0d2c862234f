import type { Answer } from "@dogear/contract";
import {
  convertBankQuestion,
  convertStudyItem,
  type ExportQuestion,
} from "@dogear/mobile/src/services/export/questions/export-question";
import type { PictureLoader } from "@dogear/mobile/src/services/export/questions/question-layout";
import type { WorksheetOptions } from "@dogear/mobile/src/services/export/worksheet/worksheet";
import { buildWorksheetPdf } from "@dogear/mobile/src/services/export/worksheet/worksheet-pdf";
import { inspectJpeg } from "@dogear/mobile/src/services/pdf/jpeg-image";
import type { SearchRecord } from "@dogear/mobile/src/services/search/searches";
import { buildContext } from "../support/pdf-build-context";
import { createDetail, createMarkedJpeg } from "./export-fixtures";

export const DEFAULT_OPTIONS: WorksheetOptions = {
  title: "Practice",
  hasAnswers: false,
  hasWorkingSpace: false,
  hasNameLine: false,
  paperSize: "a4",
  questionFormat: "auto",
};

export const loadMarkedPicture: PictureLoader = async () => {
  const jpeg = await createMarkedJpeg();
  return inspectJpeg(async () => jpeg);
};

export function createQuestion(fields: Parameters<typeof createDetail>[0]): ExportQuestion {
  return convertBankQuestion(createDetail(fields));
}

export function createSearchedQuestion(ocrText: string, answer: Answer | null, photoKey?: string) {
  const search = { id: "search", ocrText, photoKey, fullPhotoKey: photoKey } as SearchRecord;
  return convertStudyItem({ search, answer });
}

/** Returns the PDF's bytes. A string among `questions` is the stem of a bank question. */
export async function buildWorksheet(
  questions: (string | ExportQuestion)[],
  options: Partial<WorksheetOptions> = {},
  loadPicture = loadMarkedPicture,
): Promise<Uint8Array> {
  const worksheet = {
    ...DEFAULT_OPTIONS,
    ...options,
    questions: questions.map((item) =>
      typeof item === "string" ? createQuestion({ stem: item }) : item,
    ),
  };
  return (await buildWorksheetPdf(worksheet, loadPicture, buildContext)).bytes;
}
