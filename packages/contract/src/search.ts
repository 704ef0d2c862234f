export const VERDICTS = ["same", "differs", "unsure"] as const;
export type Verdict = (typeof VERDICTS)[number];

/** The most questions that `POST /search/page` returns, and the most `boxes` that it takes. */
export const MAX_PAGE_QUESTION_COUNT = 100;
