import type { InterfaceLanguage } from "./languages";
import type { Subject } from "./subjects";

/**
 * A question as it is imported. In `stem`, `answer` and `explanation`, math is TeX between `$…$`
 * and a literal dollar sign is `\$`. Options are the last lines of `stem` (`A. …`), and each line
 * of `explanation` is one step.
 */
export interface BankRecord {
  id: string;
  subject: Subject;
  gradeBand: string;
  language: InterfaceLanguage;
  stem: string;
  answer: string;
  explanation: string;
  /** Knowledge point names. */
  knowledgePoints: string[];
  imageUrls?: string[];
  /** Shared by questions of one wording. By default, stems that differ only in numbers share one. */
  familyId?: string;
}

export interface QuestionSource {
  name: string;
  license: string | null;
}

export interface Question extends Omit<BankRecord, "knowledgePoints" | "imageUrls" | "familyId"> {
  steps: string[];
  /** Paths of the figures, relative to the API's base URL. */
  imageUrls: string[];
  source: QuestionSource;
}

export interface KnowledgePoint {
  id: string;
  subject: Subject;
  name: string;
  summary: string;
}

export interface QuestionPreview {
  id: string;
  stem: string;
}

/** Response of `GET /questions/:id`. */
export interface QuestionDetail {
  question: Question;
  knowledgePoints: KnowledgePoint[];
  similar: QuestionPreview[];
}

/** Response of `GET /knowledge-points/:id/questions?cursor=`. */
export interface QuestionListResponse {
  questions: QuestionPreview[];
  nextCursor: string | null;
}
