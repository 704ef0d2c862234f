import type { ApiErrorCode } from "../../api/api-error";
import { isInList } from "../../offline/database/bulk-sql";
import { listQueuedJobs } from "../../offline/jobs/job-state";
import { queuedJobs } from "../../offline/jobs/jobs.schema";
import { mediaReferences } from "../../offline/media/media.schema";
import { mistakeMatchRecords, mistakeRecords } from "../../offline/records/tables/mistake.schema";
import type { Scope } from "../../offline/scope";
import { attachMatch } from "../mistakes/create-mistake";
import { EMPTY_RESULT, findSolutionsJob } from "./solution-job";
import { findEntryArea, listUnsearchedEntries, type UnsearchedEntry } from "./unsearched-entries";

/** The sources of a live query for `readBacklog`. */
export const BACKLOG_SOURCES = [mistakeRecords, mistakeMatchRecords, queuedJobs, mediaReferences];

/** The picked mistakes that have not been searched. */
export interface Backlog {
  /** How many of them a queued job will search. */
  queuedCount: number;
  /** The others, which wait for the user's approval. */
  mistakeIds: string[];
  /** The images that hold `mistakeIds`. Each costs one photo search. */
  imageKeys: string[];
  /** Why the last attempt at one of `imageKeys` failed. */
  errorCode: ApiErrorCode | null;
}

async function listImageKeys({ db }: Scope, entries: UnsearchedEntry[]): Promise<string[]> {
  const pageKeys = entries.map(({ pageArea }) => pageArea.imageKey);
  const references = await db
    .select()
    .from(mediaReferences)
    .where(isInList(mediaReferences.key, pageKeys));
  const liveKeys = new Set(references.map(({ key }) => key));
  const areas = entries.map(({ pageArea, cropArea }) =>
    liveKeys.has(pageArea.imageKey) ? pageArea : cropArea,
  );
  return [...new Set(areas.map(({ imageKey }) => imageKey))];
}

/** Returns null when every picked mistake has been searched. */
export async function readBacklog(scope: Scope): Promise<Backlog | null> {
  const entries = await listUnsearchedEntries(scope);
  if (entries.length === 0) return null;

  const jobs = await listQueuedJobs(scope, findSolutionsJob.name);
  const unqueuedEntries = entries.filter(
    (entry) => !jobs.some((job) => !job.isFailed && findEntryArea(entry, job.key)),
  );
  const imageKeys = await listImageKeys(scope, unqueuedEntries);
  return {
    queuedCount: entries.length - unqueuedEntries.length,
    mistakeIds: unqueuedEntries.map(({ mistakeId }) => mistakeId),
    imageKeys,
    errorCode: jobs.find(({ key }) => imageKeys.includes(key))?.errorCode ?? null,
  };
}

/** Queues the backlog. At most `approvedSearchCount` of its searches may count toward the daily limit. */
export function searchBacklog(scope: Scope, { imageKeys }: Backlog, approvedSearchCount: number) {
  return scope.runTransaction(async ({ jobs }) => {
    for (const [index, imageKey] of imageKeys.entries())
      await jobs.enqueueJob(findSolutionsJob, imageKey, {
        isApproved: index < approvedSearchCount,
      });
  });
}

/** Leaves the backlog's entries without solutions, and stops asking about them. */
export async function dismissBacklog(
  scope: Scope,
  { mistakeIds, imageKeys }: Backlog,
): Promise<void> {
  for (const imageKey of imageKeys) await scope.jobs.cancelJob(findSolutionsJob, imageKey);
  await scope.runTransaction(async ({ records }) => {
    for (const mistakeId of mistakeIds) await attachMatch(records, mistakeId, EMPTY_RESULT);
  });
}
