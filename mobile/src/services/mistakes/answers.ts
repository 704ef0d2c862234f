import type { Answer, Match, QuestionDetail } from "@dogear/contract";
import { convertToPlainText, normalizeForSearch } from "@dogear/text";
import { rankCandidates } from "@dogear/text/match";

type Assessment = Omit<Match, keyof QuestionDetail>;

const UNRELATED_ASSESSMENT: Assessment = {
  score: 0,
  verdict: "differs",
  reason: null,
  differences: { query: [], stem: [] },
};

export function getBankDetail(answer: Answer | null | undefined): QuestionDetail | null {
  return answer && "detail" in answer ? answer.detail : null;
}

/** Returns the markup of the question that `answer` solves, if that is the user's own question. */
export function getConfirmedStem(answer: Answer | null): string | null {
  if (!answer || answer.kind === "generated") return null;
  if (answer.kind === "solution")
    return answer.solution.needsConfirmation ? null : answer.solution.readAs;
  if (answer.kind === "match" && answer.detail.verdict !== "same") return null;
  return answer.detail.question.stem;
}

function assessTypedText(text: string, stem: string, hasFigure: boolean): Assessment {
  const candidate = { stem, normalizedStem: normalizeForSearch(stem), hasFigure };
  const { score, verdict, reason, differences } =
    rankCandidates({ text }, [candidate]).at(0) ?? UNRELATED_ASSESSMENT;
  return { score, verdict, reason, differences };
}

/**
 * Compares `answer` with a question that was typed after it was found. A bank question gets a new
 * verdict. A worked solution has no verdict to show, so it is withheld unless it still applies.
 */
export function reassessAnswer(answer: Answer | null, typedText: string): Answer | null {
  if (!answer || answer.kind === "generated") return answer;
  const confirmedStem = getConfirmedStem(answer);
  if (confirmedStem && [confirmedStem, convertToPlainText(confirmedStem)].includes(typedText))
    return answer;

  if (answer.kind === "solution") {
    const { verdict } = assessTypedText(typedText, answer.solution.readAs, false);
    return verdict === "same" ? answer : null;
  }
  const { stem, imageUrls } = answer.detail.question;
  const assessment = assessTypedText(typedText, stem, imageUrls.length > 0);
  return { kind: "match", detail: { ...answer.detail, ...assessment } };
}
