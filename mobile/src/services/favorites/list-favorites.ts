import { type QuestionDetail, type Subject, SUBJECTS } from "@dogear/contract";
import { desc, eq, max, sql } from "drizzle-orm";
import { isInList } from "../../offline/database/bulk-sql";
import { listIds } from "../../offline/records/record-rows";
import { favoriteRecords } from "../../offline/records/tables/favorite.schema";
import type { Scope } from "../../offline/scope";
import { storedQuestions } from "../mistakes/stored-questions.schema";

/** The sources of a live query that reads entries. */
export const FAVORITE_ENTRY_SOURCES = [favoriteRecords, storedQuestions];

export interface FavoriteEntry {
  id: string;
  questionId: string;
  /** Null while the question of a record without a snapshot has not been downloaded. */
  detail: QuestionDetail | null;
}

const isStoredQuestion = eq(storedQuestions.questionId, favoriteRecords.questionId);

/** Returns the entries that exist among the record ids `ids`, in the order of `ids`. */
export async function listFavoriteEntries(scope: Scope, ids: string[]): Promise<FavoriteEntry[]> {
  const rows = await scope.db
    .select({ id: favoriteRecords.id, data: favoriteRecords.data, stored: storedQuestions.detail })
    .from(favoriteRecords)
    .leftJoin(storedQuestions, isStoredQuestion)
    .where(isInList(favoriteRecords.id, ids));
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids
    .flatMap((id) => rowsById.get(id) ?? [])
    .map(({ id, data, stored }) => ({
      id,
      questionId: data.questionId,
      detail: data.answer?.detail ?? stored,
    }));
}

/** Lists one record for each saved question, newest first. */
function listFavoriteRows(scope: Scope) {
  const storedSubject = sql`${storedQuestions.detail} ->> '$.question.subject'`;
  return scope.db
    .select({
      id: favoriteRecords.id,
      subject: sql<Subject | null>`coalesce(${favoriteRecords.subject}, ${storedSubject})`,
    })
    .from(favoriteRecords)
    .leftJoin(storedQuestions, isStoredQuestion)
    .groupBy(favoriteRecords.questionId)
    .orderBy(desc(max(favoriteRecords.createdAt)));
}

/** Returns the ids in `subject` (null for any), the first `limit` entries and the subjects in use. */
export async function loadFavoritePage(scope: Scope, subject: Subject | null, limit: number) {
  const rows = await listFavoriteRows(scope);
  const ids = listIds(subject ? rows.filter((row) => row.subject === subject) : rows);
  const usedSubjects = new Set(rows.map((row) => row.subject));
  return {
    ids,
    entries: await listFavoriteEntries(scope, ids.slice(0, limit)),
    subjects: SUBJECTS.filter((candidate) => usedSubjects.has(candidate)),
  };
}
