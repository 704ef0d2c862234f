import type { Answer, PageQuestion, Rectangle, Rotation, Subject } from "@dogear/contract";
import { getBankDetail } from "../mistakes/answers";
import { listAnswers } from "../search/list-answers";

export interface FoundQuestion {
  label: string | null;
  box: Rectangle;
  recognizedText: string;
  /** Holds only for the text inside `box`. */
  answer: Answer | null;
}

export interface SearchedPage {
  photoRotation: Rotation;
  questions: FoundQuestion[];
}

/** Nobody checks each reading in bulk entry, so a solution that needs confirmation is left out. */
export function convertToFoundQuestion({
  label,
  box,
  text,
  matches,
  solution,
}: PageQuestion): FoundQuestion {
  const answers = listAnswers({ matches, solution: solution?.needsConfirmation ? null : solution });
  return { label, box, recognizedText: text, answer: answers.at(0) ?? null };
}

/** Returns the most common subject among the answers, or null when the user has to choose. */
export function inferPageSubject(questions: FoundQuestion[]): Subject | null {
  const subjects = questions.flatMap(({ answer }) =>
    answer?.kind === "solution" ? "math" : (getBankDetail(answer)?.question.subject ?? []),
  );
  const countOccurrences = (subject: Subject) =>
    subjects.filter((other) => other === subject).length;
  return (
    [...subjects]
      .sort((first, second) => countOccurrences(second) - countOccurrences(first))
      .at(0) ?? null
  );
}
