import { and, eq, not, notExists, type SQL } from "drizzle-orm";
import { z } from "zod";
import { fetchStorageUsage } from "../../api/media";
import { isInList } from "../database/bulk-sql";
import type { Database } from "../database/local-database";
import type { JobQueue } from "../jobs/job-queue";
import { defineJob } from "../jobs/job-type";
import { queuedJobs } from "../jobs/jobs.schema";
import type { Scope } from "../scope";
import { hasSyncedReference } from "./media-references";
import { mediaFiles } from "./media.schema";

/** The job's key is the media key. */
export const uploadJob = defineJob({
  name: "media.upload",
  lane: "upload",
  needsNetwork: true,
  payloadSchema: z.null(),
});

const isUploadJob = eq(queuedJobs.name, uploadJob.name);
const isBlockedByQuota = eq(queuedJobs.errorCode, "QUOTA_EXCEEDED");

function hasNoUploadJob(db: Database, condition?: SQL): SQL {
  const isMatch = and(isUploadJob, eq(queuedJobs.key, mediaFiles.key), condition);
  return notExists(db.select({ id: queuedJobs.id }).from(queuedJobs).where(isMatch));
}

/** Enqueues, in the order of `keys`, the files that are on this phone and meet `condition`. */
async function enqueueUploads(db: Database, jobs: JobQueue, keys: string[], condition?: SQL) {
  if (keys.length === 0) return;
  const files = await db
    .select({ key: mediaFiles.key })
    .from(mediaFiles)
    .where(and(isInList(mediaFiles.key, keys), condition));
  const localKeys = new Set(files.map(({ key }) => key));
  for (const key of new Set(keys)) {
    if (localKeys.has(key)) await jobs.enqueueJob(uploadJob, key, null, { db });
  }
}

/** Enqueues the files that an edit names. A blocked upload stays blocked until there is room. */
export function enqueueNewUploads(db: Database, jobs: JobQueue, keys: string[]): Promise<void> {
  const isNew = and(eq(mediaFiles.isUploaded, false), hasNoUploadJob(db, isBlockedByQuota));
  return enqueueUploads(db, jobs, keys, isNew);
}

/** Enqueues the files that the server reports missing, even if it once had them. */
export function enqueueMissingUploads(db: Database, jobs: JobQueue, keys: string[]): Promise<void> {
  return enqueueUploads(db, jobs, keys, hasNoUploadJob(db));
}

/** Drops the failed uploads that no record needs, and retries the blocked ones that now fit. */
export async function resumeBlockedUploads({ db, api, jobs }: Scope): Promise<void> {
  const isObsolete = not(hasSyncedReference(db, queuedJobs.key));
  await db.delete(queuedJobs).where(and(isUploadJob, eq(queuedJobs.isFailed, true), isObsolete));

  const blockedFiles = await db
    .select({ key: mediaFiles.key, byteCount: mediaFiles.byteCount })
    .from(queuedJobs)
    .innerJoin(mediaFiles, eq(mediaFiles.key, queuedJobs.key))
    .where(and(isUploadJob, isBlockedByQuota))
    .orderBy(queuedJobs.id);
  if (blockedFiles.length === 0) return;

  const { usedBytes, quotaBytes } = await fetchStorageUsage(api);
  let freeBytes = quotaBytes - usedBytes;
  for (const { key, byteCount } of blockedFiles) {
    if (byteCount > freeBytes) continue;
    freeBytes -= byteCount;
    await jobs.retryJob(uploadJob, key);
  }
}
