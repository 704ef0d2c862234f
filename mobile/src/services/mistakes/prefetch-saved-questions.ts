import { desc, sql } from "drizzle-orm";
import { isInList } from "../../offline/database/bulk-sql";
import { watchQuery } from "../../offline/database/watch-query";
import { queuedJobs } from "../../offline/jobs/jobs.schema";
import { favoriteRecords } from "../../offline/records/tables/favorite.schema";
import { mistakeMatchRecords, mistakeRecords } from "../../offline/records/tables/mistake.schema";
import { DETAIL_PATH, NEEDS_DOWNLOAD } from "../../offline/records/tables/question-columns";
import type { Scope } from "../../offline/scope";
import { deleteEvictedFigureRows, prefetchFigures } from "../figures/figure-store";
import { storedFigures } from "../figures/figures.schema";
import { downloadQuestionJob } from "./question-store";
import { storedQuestions } from "./stored-questions.schema";

const SAVED_QUESTION_TABLES = [mistakeRecords, mistakeMatchRecords, favoriteRecords];
type SavedQuestionTable = (typeof SAVED_QUESTION_TABLES)[number];

/** The newest records of each table get their first similar questions for offline practice. */
const RECENT_RECORD_COUNT = 100;
const PREFETCHED_SIMILAR_COUNT = 2;

function listIncompleteRows({ db }: Scope, table: SavedQuestionTable) {
  return db
    .selectDistinct({ questionId: sql<string>`${table.questionId}`, imageUrls: table.imageUrls })
    .from(table)
    .where(NEEDS_DOWNLOAD);
}

async function listSimilarIds({ db }: Scope, table: SavedQuestionTable): Promise<string[]> {
  const recent = db
    .select({ data: table.data })
    .from(table)
    .orderBy(desc(table.createdAt))
    .limit(RECENT_RECORD_COUNT)
    .as("recent");
  const rows = await db
    .selectDistinct({ questionId: sql<string>`similar.value ->> 'id'` })
    .from(recent)
    .crossJoin(sql`json_each(${recent.data}, ${`${DETAIL_PATH}.similar`}) as similar`)
    .where(sql`similar.key < ${PREFETCHED_SIMILAR_COUNT}`);
  return rows.map(({ questionId }) => questionId);
}

/** Omits the figure URLs and question ids that are stored, queued or refused by the server. */
async function selectAbsentKeys({ db }: Scope, keys: string[]): Promise<string[]> {
  const absentKeys = new Set(keys);
  for (const column of [queuedJobs.key, storedFigures.imageUrl, storedQuestions.questionId]) {
    if (absentKeys.size === 0) break;
    const rows = await db.select({ key: column }).from(column.table).where(isInList(column, keys));
    for (const { key } of rows) absentKeys.delete(key);
  }
  return [...absentKeys];
}

/** Queues the downloads that mistakes and favorites need in order to work offline. */
export async function prefetchSavedQuestions(scope: Scope): Promise<void> {
  await deleteEvictedFigureRows(scope);
  for (const table of SAVED_QUESTION_TABLES) {
    const rows = await listIncompleteRows(scope, table);
    const imageUrls = rows.flatMap((row) => row.imageUrls ?? []);
    await prefetchFigures(scope, await selectAbsentKeys(scope, imageUrls));

    const idsWithoutSnapshot = rows.flatMap((row) => (row.imageUrls ? [] : row.questionId));
    const questionIds = [...idsWithoutSnapshot, ...(await listSimilarIds(scope, table))];
    for (const questionId of await selectAbsentKeys(scope, questionIds))
      await scope.jobs.enqueueJob(downloadQuestionJob, questionId, null);
  }
}

/** Prefetches now and after each local or synced change, until the returned function is called. */
export function startSavedQuestionPrefetch(scope: Scope, onError: (error: unknown) => void) {
  return watchQuery(scope.database, SAVED_QUESTION_TABLES, {
    runQuery: () => prefetchSavedQuestions(scope),
    onResult: () => undefined,
    onError,
  });
}
