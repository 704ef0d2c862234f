import type { QuestionDetail } from "./bank";
import type { Rectangle, Rotation } from "./geometry";
import type { Solution } from "./solution";
import type { TextRange } from "./text-range";

export const VERDICTS = ["same", "differs", "unsure"] as const;
export type Verdict = (typeof VERDICTS)[number];

/** Why a verdict is not `same`. */
export type VerdictReason =
  "values_differ" | "wording_differs" | "extra_parts" | "missing_parts" | "figure" | "unreadable";

export interface MatchDifferences {
  /** Ranges of the searched text (`ocrText`). */
  query: TextRange[];
  /** Ranges of `question.stem`, TeX source included. */
  stem: TextRange[];
}

export interface Match extends QuestionDetail {
  score: number;
  verdict: Verdict;
  /** Null when the verdict is `same`. */
  reason: VerdictReason | null;
  differences: MatchDifferences;
}

/** Response of `GET /search/allowance`. */
export interface SearchAllowance {
  /** Null for members, who have no daily limit. */
  remainingToday: number | null;
}

/** Response of `POST /search`. */
export interface SearchResponse extends SearchAllowance {
  ocrText: string;
  /** The rotation that makes the photo's text upright. 0 for a text search. */
  photoRotation: Rotation;
  solution: Solution | null;
  matches: Match[];
}

/** The most questions that `POST /search/page` returns, and the most `boxes` that it takes. */
export const MAX_PAGE_QUESTION_COUNT = 100;

export interface PageQuestion {
  /** The printed number, such as `3`, `(2)` or `三`. Null for a requested box without one. */
  label: string | null;
  /** In fractions of the uploaded photo's width and height. */
  box: Rectangle;
  /** Without the number. */
  text: string;
  solution: Solution | null;
  matches: Match[];
}

/** Response of `POST /search/page`. */
export interface PageSearchResponse extends SearchAllowance {
  /** The rotation that makes the photo's text upright. */
  photoRotation: Rotation;
  /** In reading order, or one for each of the request's `boxes`. */
  questions: PageQuestion[];
}
