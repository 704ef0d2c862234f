import type { Answer } from "@dogear/contract";
import type { SearchRecord } from "./searches";

/** What a result screen offers to the mistake book, favorites, sharing and export. */
export interface StudyItem {
  /** Null for a bank question that was opened from a list. */
  search: SearchRecord | null;
  /** Null when nothing matched, or while the reading of a solution is unconfirmed. */
  answer: Answer | null;
}
