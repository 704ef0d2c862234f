import type { ExportQuestion } from "../questions/export-question";

/** An undo or a late reply can bring in a question that the list has gained meanwhile. */
function removeDuplicates(questions: ExportQuestion[]): ExportQuestion[] {
  return [...new Map(questions.map((question) => [question.key, question])).values()];
}

export function replaceQuestion(
  questions: ExportQuestion[],
  { key }: ExportQuestion,
  replacements: ExportQuestion[],
): ExportQuestion[] {
  return removeDuplicates(
    questions.flatMap((question) => (question.key === key ? replacements : question)),
  );
}

export function insertQuestion(
  questions: ExportQuestion[],
  question: ExportQuestion,
  index: number,
) {
  return removeDuplicates([...questions.slice(0, index), question, ...questions.slice(index)]);
}

export function moveQuestion(questions: ExportQuestion[], question: ExportQuestion, index: number) {
  return insertQuestion(replaceQuestion(questions, question, []), question, index);
}

/** Inserts each of `insertionsByKey` after the question that has its key. */
export function insertFollowingQuestions(
  questions: ExportQuestion[],
  insertionsByKey: Map<string, ExportQuestion>,
): ExportQuestion[] {
  return removeDuplicates(
    questions.flatMap((question) => {
      const insertion = insertionsByKey.get(question.key);
      return insertion ? [question, insertion] : question;
    }),
  );
}
