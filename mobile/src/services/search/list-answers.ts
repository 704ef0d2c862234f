import type { Answer, SearchResult } from "@dogear/contract";

/** Orders a search's answers so that those to the user's own question precede inexact matches. */
export function listAnswers(
  { matches, solution }: SearchResult,
  explanation?: string | null,
  explainedText?: string | null,
): Answer[] {
  const matchAnswers = matches.map((detail) => ({ kind: "match" as const, detail }));
  return [
    ...matchAnswers.filter(({ detail }) => detail.verdict === "same"),
    ...(solution ? [{ kind: "solution" as const, solution }] : []),
    ...(explanation ? [{ kind: "generated" as const, explanation, explainedText }] : []),
    ...matchAnswers.filter(({ detail }) => detail.verdict !== "same"),
  ];
}

/** Identifies an answer among those of one search. */
export function getAnswerKey(answer: Answer): string {
  return "detail" in answer ? `question:${answer.detail.question.id}` : answer.kind;
}
