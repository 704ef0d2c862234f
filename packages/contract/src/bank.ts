import type { Question } from "./responses/bank";

/** A question as it is imported. */
export interface BankRecord extends Omit<Question, "steps" | "imageUrls" | "source"> {
  /** Knowledge point names. */
  knowledgePoints: string[];
  imageUrls?: string[];
  /** Shared by questions of one wording. By default, stems that differ only in numbers share one. */
  familyId?: string;
}
