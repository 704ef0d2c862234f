import { BYTES_PER_MB } from "@dogear/contract";
import {
  and,
  desc,
  eq,
  inArray,
  isNotNull,
  lt,
  not,
  notInArray,
  or,
  type SQL,
  sql,
} from "drizzle-orm";
import { z } from "zod";
import type { Database } from "../database/local-database";
import { createJobHandler, defineJob } from "../jobs/job-type";
import { queuedJobs } from "../jobs/jobs.schema";
import type { Scope } from "../scope";
import { outbox } from "../sync/outbox.schema";
import { hasReference } from "./media-references";
import { mediaFiles, mediaReferences } from "./media.schema";

const MAX_CACHE_BYTES = 500 * BYTES_PER_MB;
/** Covers the time between saving a file and naming it, and between a deletion and its undo. */
const UNUSED_FILE_RETENTION_MS = 24 * 60 * 60_000;

export const trimMediaCacheJob = defineJob({
  name: "media.trim",
  lane: "maintenance",
  needsNetwork: false,
  payloadSchema: z.null(),
});

/** The condition that no job names the file, as its key or anywhere in its payload. */
const isUnusedByJobs = notInArray(
  mediaFiles.key,
  sql`(select ${queuedJobs.key} from ${queuedJobs}
    union select node.atom from ${queuedJobs}, json_tree(${queuedJobs.payload}) as node
    where node.type = 'text')`,
);

async function deleteUnusedFiles({ db, clock, media }: Scope): Promise<void> {
  const time = clock.getTime();
  const isUnused = sql`(${not(hasReference(db, mediaFiles.key))} and ${isUnusedByJobs})`;
  const isMarked = isNotNull(mediaFiles.unusedSince);
  await db
    .update(mediaFiles)
    .set({ unusedSince: null })
    .where(and(isMarked, not(isUnused)));
  await db
    .update(mediaFiles)
    .set({ unusedSince: time })
    .where(and(not(isMarked), isUnused));

  const isExpired = and(lt(mediaFiles.unusedSince, time - UNUSED_FILE_RETENTION_MS), isUnused);
  const files = await db.select({ key: mediaFiles.key }).from(mediaFiles).where(isExpired);
  for (const { key } of files) await media.evictFile(key, isExpired);
}

/** The condition that the file can be downloaded again and no unsent record names it. */
function matchCachedFiles(db: Database): SQL | undefined {
  const unsentHolders = sql`(select ${outbox.type} || ':' || ${outbox.id} from ${outbox})`;
  const isRetained = or(
    eq(mediaReferences.role, "local"),
    inArray(mediaReferences.holder, unsentHolders),
  );
  const isDownloadable = or(
    eq(mediaFiles.isUploaded, true),
    hasReference(db, mediaFiles.key, eq(mediaReferences.role, "cached")),
  );
  return and(isDownloadable, not(hasReference(db, mediaFiles.key, isRetained)), isUnusedByJobs);
}

/** Evicts the least recently used files, thumbnails and figures last, until `maxCacheBytes` remain. */
async function evictExcessFiles({ db, media }: Scope, maxCacheBytes: number): Promise<void> {
  const isCached = matchCachedFiles(db);
  const isEvictedLast = hasReference(
    db,
    mediaFiles.key,
    inArray(mediaReferences.role, ["thumbnail", "cached"]),
  );
  const files = await db
    .select({ key: mediaFiles.key, byteCount: mediaFiles.byteCount })
    .from(mediaFiles)
    .where(isCached)
    .orderBy(desc(isEvictedLast), desc(mediaFiles.lastUsedAt));
  let totalBytes = 0;
  for (const { key, byteCount } of files) {
    totalBytes += byteCount;
    if (totalBytes > maxCacheBytes) await media.evictFile(key, isCached);
  }
}

export async function trimMediaCache(scope: Scope, maxCacheBytes = MAX_CACHE_BYTES): Promise<void> {
  await deleteUnusedFiles(scope);
  await evictExcessFiles(scope, maxCacheBytes);
}

export const trimMediaCacheHandler = createJobHandler(trimMediaCacheJob, (_payload, { scope }) =>
  trimMediaCache(scope),
);
