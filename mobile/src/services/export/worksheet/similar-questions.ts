import { ApiError } from "../../../api/api-error";
import type { Scope } from "../../../offline/scope";
import { getBankDetail } from "../../mistakes/answers";
import { loadQuestion } from "../../mistakes/question-store";
import { convertBankQuestion, type ExportQuestion } from "../questions/export-question";

export function listBankQuestionIds(questions: ExportQuestion[]): string[] {
  return questions.flatMap(({ answer }) => getBankDetail(answer)?.question.id ?? []);
}

export function listSimilarIds({ answer }: ExportQuestion): string[] {
  return getBankDetail(answer)?.similar.map(({ id }) => id) ?? [];
}

/** These failures are immediate, and another question may still load from the phone. */
function isSkippable(error: unknown): boolean {
  return error instanceof ApiError && ["NETWORK_UNAVAILABLE", "NOT_FOUND"].includes(error.code);
}

/** Returns null when every similar question is excluded, and rejects when none of the rest loads. */
export async function findSimilarQuestion(
  scope: Scope,
  question: ExportQuestion,
  excludedIds: ReadonlySet<string>,
): Promise<ExportQuestion | null> {
  const candidateIds = listSimilarIds(question).filter((id) => !excludedIds.has(id));
  for (const id of candidateIds) {
    try {
      return convertBankQuestion(await loadQuestion(scope, id));
    } catch (error) {
      if (id === candidateIds.at(-1) || !isSkippable(error)) throw error;
    }
  }
  return null;
}

export interface ExtraPractice {
  /** Each similar question, by the key of the question that it follows. */
  questionsByKey: Map<string, ExportQuestion>;
  /** Why some questions got none, if loading failed. */
  error?: unknown;
}

/** Finds one similar question for each of `questions`, and repeats none. */
export async function findExtraPractice(
  scope: Scope,
  questions: ExportQuestion[],
  signal?: AbortSignal,
): Promise<ExtraPractice> {
  const usedIds = new Set(listBankQuestionIds(questions));
  const practice: ExtraPractice = { questionsByKey: new Map() };
  for (const question of questions) {
    if (signal?.aborted) break;
    try {
      const similarQuestion = await findSimilarQuestion(scope, question, usedIds);
      if (!similarQuestion) continue;
      listBankQuestionIds([similarQuestion]).forEach((id) => usedIds.add(id));
      practice.questionsByKey.set(question.key, { ...similarQuestion, isExtraPractice: true });
    } catch (error) {
      practice.error = error;
      if (!isSkippable(error)) break;
    }
  }
  return practice;
}
