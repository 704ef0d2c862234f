import { and, eq, inArray, type SQL, sql } from "drizzle-orm";
import { ApiError, getErrorCode, isTransientErrorCode } from "../../api/api-error";
import type { Database } from "../database/local-database";
import type { JobOutcome } from "./job-lane";
import type { JobType } from "./job-type";
import { type QueuedJob, queuedJobs } from "./jobs.schema";

/** The attempts that a job gets when it throws anything but an ApiError. */
const MAX_LOCAL_ATTEMPT_COUNT = 3;

const REQUEUED_FIELDS = {
  revision: sql`${queuedJobs.revision} + 1`,
  failureCount: 0,
  errorCode: null,
  isFailed: false,
};

export function matchJob(name: string, key: string): SQL | undefined {
  return and(eq(queuedJobs.name, name), eq(queuedJobs.key, key));
}

function matchRevision(job: QueuedJob): SQL | undefined {
  return and(eq(queuedJobs.id, job.id), eq(queuedJobs.revision, job.revision));
}

export async function upsertJob(db: Database, name: string, key: string, payload: unknown) {
  await db
    .insert(queuedJobs)
    .values({ name, key, payload })
    .onConflictDoUpdate({
      target: [queuedJobs.name, queuedJobs.key],
      set: { ...REQUEUED_FIELDS, payload },
    });
}

export async function requeueJob(db: Database, name: string, key: string): Promise<void> {
  await db.update(queuedJobs).set(REQUEUED_FIELDS).where(matchJob(name, key));
}

/** Jobs with fewer failures come first, so a job that keeps failing does not block its lane. */
export function findNextJob(db: Database, types: JobType[]): Promise<QueuedJob | undefined> {
  const names = types.map(({ name }) => name);
  const lowPriorityNames = types.filter((type) => type.isLowPriority).map(({ name }) => name);
  return db
    .select()
    .from(queuedJobs)
    .where(and(inArray(queuedJobs.name, names), eq(queuedJobs.isFailed, false)))
    .orderBy(queuedJobs.failureCount, inArray(queuedJobs.name, lowPriorityNames), queuedJobs.id)
    .limit(1)
    .get();
}

export async function recordJobSuccess(db: Database, job: QueuedJob): Promise<JobOutcome> {
  await db.delete(queuedJobs).where(matchRevision(job));
  return { status: "finished" };
}

function isRetryable(error: unknown, failureCount: number): boolean {
  if (!(error instanceof ApiError)) return failureCount < MAX_LOCAL_ATTEMPT_COUNT;
  // After UNAUTHENTICATED the queue stops, and the job runs when its account signs in again.
  return error.code === "UNAUTHENTICATED" || isTransientErrorCode(error.code);
}

export async function recordJobFailure(
  db: Database,
  job: QueuedJob,
  error: unknown,
): Promise<JobOutcome> {
  const failureCount = job.failureCount + 1;
  const isFailed = !isRetryable(error, failureCount);
  await db
    .update(queuedJobs)
    .set({ failureCount, isFailed, errorCode: getErrorCode(error) })
    .where(matchRevision(job));
  if (isFailed) return { status: "finished" };
  const details = error instanceof ApiError ? error.details : {};
  return { status: "retry", retryAfterSeconds: details.retryAfterSeconds };
}
