import type { Match, QuestionDetail, Solution } from "./responses";

/** An answer with its origin, which decides the label or warning that is always shown with it. */
export type Answer =
  /** A bank question that the user opened, so the answer is to that very question. */
  | { kind: "question"; detail: QuestionDetail }
  /** A bank question that matched the user's own. Its verdict says whether they are the same. */
  | { kind: "match"; detail: Match }
  | { kind: "solution"; solution: Solution }
  /** `explainedText` is the plain text that the user confirmed and the model saw. */
  | { kind: "generated"; explanation: string; explainedText?: string | null };
