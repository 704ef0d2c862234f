import type { PaperSize } from "../../pdf/layout/paper-sizes";
import type { ExportQuestion } from "../questions/export-question";
import type { QuestionFormat } from "../questions/question-content";

export interface WorksheetOptions {
  title: string;
  hasAnswers: boolean;
  hasWorkingSpace: boolean;
  hasNameLine: boolean;
  paperSize: PaperSize;
  questionFormat: QuestionFormat;
}

export interface Worksheet extends WorksheetOptions {
  questions: ExportQuestion[];
}
