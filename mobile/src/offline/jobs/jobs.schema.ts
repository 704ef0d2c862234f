import { integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";
import type { ApiErrorCode } from "../../api/api-error";

/** Unfinished jobs. A job's row is deleted when it succeeds. */
export const queuedJobs = sqliteTable(
  "queued_jobs",
  {
    id: integer().primaryKey({ autoIncrement: true }),
    name: text().notNull(),
    key: text().notNull(),
    payload: text({ mode: "json" }),
    /** Incremented by each enqueue, so that a job enqueued while it runs is run again. */
    revision: integer().notNull().default(0),
    failureCount: integer().notNull().default(0),
    /** The code of the latest failure. */
    errorCode: text().$type<ApiErrorCode>(),
    /** A failed job is not retried automatically. */
    isFailed: integer({ mode: "boolean" }).notNull().default(false),
  },
  (table) => [uniqueIndex("queued_jobs_name_key").on(table.name, table.key)],
);

export type QueuedJob = typeof queuedJobs.$inferSelect;
