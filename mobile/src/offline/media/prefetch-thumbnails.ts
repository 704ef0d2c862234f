import { MAX_MEDIA_LOOKUP_KEY_COUNT } from "@dogear/contract";
import { desc, eq, isNull, sql } from "drizzle-orm";
import { z } from "zod";
import { fetchMissingMediaKeys } from "../../api/media";
import type { Database } from "../database/local-database";
import { createJobHandler, defineJob, SINGLETON_JOB_KEY } from "../jobs/job-type";
import type { Scope } from "../scope";
import { mediaFiles, mediaReferences } from "./media.schema";

const prefetchThumbnailsJob = defineJob({
  name: "media.prefetch",
  lane: "download",
  needsNetwork: true,
  payloadSchema: z.null(),
});

/** Only the most recently written records count. Older thumbnails download when they are shown. */
async function listAbsentThumbnailKeys(db: Database): Promise<string[]> {
  const thumbnails = db
    .select({ key: mediaReferences.key })
    .from(mediaReferences)
    .where(eq(mediaReferences.role, "thumbnail"))
    .orderBy(desc(sql`rowid`))
    .limit(MAX_MEDIA_LOOKUP_KEY_COUNT)
    .as("thumbnails");
  const rows = await db
    .selectDistinct({ key: thumbnails.key })
    .from(thumbnails)
    .leftJoin(mediaFiles, eq(mediaFiles.key, thumbnails.key))
    .where(isNull(mediaFiles.key));
  return rows.map(({ key }) => key);
}

export async function requestThumbnailPrefetch({ db, jobs }: Scope): Promise<void> {
  const keys = await listAbsentThumbnailKeys(db);
  if (keys.length > 0) await jobs.enqueueJob(prefetchThumbnailsJob, SINGLETON_JOB_KEY, null);
}

export const prefetchThumbnailsHandler = createJobHandler(
  prefetchThumbnailsJob,
  async (_payload, { scope, signal }) => {
    const keys = await listAbsentThumbnailKeys(scope.db);
    if (keys.length === 0) return;
    const missingKeys = new Set(await fetchMissingMediaKeys(scope.api, keys));
    for (const key of keys) {
      if (!missingKeys.has(key) && !signal.aborted) await scope.media.ensureLocalFile(key);
    }
  },
);
