import { getShingleHashes } from "@dogear/text";
import type { ImportOutcome, RejectedRecord } from "./import-types";
import type { PreparedQuestion, QuestionRow } from "./prepare-question";

const MIN_REVISION_OVERLAP = 0.5;

/** What an id refers to now. For an alias, the hashes and stem are those of its target. */
export interface StoredQuestion extends Pick<
  QuestionRow,
  "id" | "sourceName" | "normalizedStem" | "fingerprint" | "contentHash"
> {
  isAlias: boolean;
  isWithdrawn: boolean;
}

/** The part of the database that a batch depends on. */
export interface BatchContext {
  storedById: Map<string, StoredQuestion>;
  idByFingerprint: Map<string, string>;
  /** Fingerprints of the records that this import has already read. */
  importedFingerprintById: Map<string, string>;
}

export interface Alias extends Pick<
  QuestionRow,
  "id" | "sourceName" | "sourceLicense" | "fingerprint"
> {
  questionId: string;
}

export interface BatchPlan {
  staleAliasIds: string[];
  staleQuestionIds: string[];
  /** The stale questions whose fingerprint changes, so that their duplicates no longer match. */
  rewrittenIds: string[];
  questions: PreparedQuestion[];
  aliases: Alias[];
  results: (ImportOutcome | RejectedRecord)[];
}

/** Two files can both number their rows from 1. Only a revision may take over another's id. */
function canReplace(stored: StoredQuestion, row: QuestionRow): boolean {
  if (stored.sourceName === row.sourceName) return true;
  const storedHashes = new Set(getShingleHashes(stored.normalizedStem));
  const sharedHashes = getShingleHashes(row.normalizedStem).filter((hash) =>
    storedHashes.has(hash),
  );
  return sharedHashes.length >= storedHashes.size * MIN_REVISION_OVERLAP;
}

function findIdConflict(row: QuestionRow, context: BatchContext): string | null {
  const importedFingerprint = context.importedFingerprintById.get(row.id);
  if (importedFingerprint && importedFingerprint !== row.fingerprint)
    return `id "${row.id}" is used by an earlier record with another stem or answer`;
  const stored = context.storedById.get(row.id);
  if (stored && !canReplace(stored, row)) {
    return (
      `id "${row.id}" belongs to a different question of source "${stored.sourceName}"; ` +
      `use another id, or replace that question with --source "${stored.sourceName}"`
    );
  }
  return null;
}

function planRemoval(
  stored: StoredQuestion,
  newFingerprint: string,
  context: BatchContext,
  plan: BatchPlan,
): void {
  if (stored.isAlias) {
    plan.staleAliasIds.push(stored.id);
    return;
  }
  plan.staleQuestionIds.push(stored.id);
  context.idByFingerprint.delete(stored.fingerprint);
  if (stored.fingerprint !== newFingerprint) plan.rewrittenIds.push(stored.id);
}

function planQuestion(
  question: PreparedQuestion,
  context: BatchContext,
  plan: BatchPlan,
): ImportOutcome {
  const { id, fingerprint, contentHash, sourceName, sourceLicense } = question.row;
  const { storedById, idByFingerprint, importedFingerprintById } = context;
  if (importedFingerprintById.has(id)) return "merged";
  importedFingerprintById.set(id, fingerprint);

  const stored = storedById.get(id);
  if (stored?.contentHash === contentHash && !stored.isWithdrawn) return "unchanged";
  if (stored) planRemoval(stored, fingerprint, context, plan);

  const questionId = idByFingerprint.get(fingerprint);
  if (questionId) {
    plan.aliases.push({ id, questionId, sourceName, sourceLicense, fingerprint });
    return "merged";
  }
  idByFingerprint.set(fingerprint, id);
  plan.questions.push(question);
  return stored && !stored.isAlias ? "updated" : "added";
}

/** Decides what to write for `questions`, in their order. Updates `context` as it goes. */
export function planBatch(questions: PreparedQuestion[], context: BatchContext): BatchPlan {
  const plan: BatchPlan = {
    staleAliasIds: [],
    staleQuestionIds: [],
    rewrittenIds: [],
    questions: [],
    aliases: [],
    results: [],
  };
  for (const question of questions) {
    const message = findIdConflict(question.row, context);
    plan.results.push(
      message
        ? { location: question.location, rejection: "invalid", message }
        : planQuestion(question, context, plan),
    );
  }
  return plan;
}
