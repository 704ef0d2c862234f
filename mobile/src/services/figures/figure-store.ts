import { eq, notInArray } from "drizzle-orm";
import { z } from "zod";
import { fetchFigure } from "../../api/bank";
import { replaceRows } from "../../offline/database/bulk-sql";
import { createJobHandler, defineJob } from "../../offline/jobs/job-type";
import { mediaFiles } from "../../offline/media/media.schema";
import type { Scope } from "../../offline/scope";
import { storedFigures } from "./figures.schema";

/** Returns the media key of a bank figure, downloading it if it is not in the cache. */
export async function loadFigureKey(scope: Scope, imageUrl: string): Promise<string> {
  const [storedFigure] = await scope.db
    .select()
    .from(storedFigures)
    .where(eq(storedFigures.imageUrl, imageUrl));
  if (storedFigure && (await scope.media.findLocalFile(storedFigure.mediaKey)))
    return storedFigure.mediaKey;

  const mediaKey = await scope.media.saveBytes(await fetchFigure(scope.api, imageUrl));
  await scope.media.markAsCached(`figure:${imageUrl}`, mediaKey);
  await replaceRows(scope.db, storedFigures, [{ imageUrl, mediaKey }]);
  return mediaKey;
}

export async function deleteEvictedFigureRows({ db }: Scope): Promise<void> {
  const localKeys = db.select({ key: mediaFiles.key }).from(mediaFiles);
  await db.delete(storedFigures).where(notInArray(storedFigures.mediaKey, localKeys));
}

const downloadFigureJob = defineJob({
  name: "download-figure",
  lane: "figures",
  needsNetwork: true,
  payloadSchema: z.object({}),
});

export const downloadFigureHandler = createJobHandler(
  downloadFigureJob,
  async (_payload, { scope, key }) => {
    await loadFigureKey(scope, key);
  },
);

/** Queues the download of figures that must later be shown offline. */
export async function prefetchFigures(scope: Scope, imageUrls: string[]): Promise<void> {
  for (const imageUrl of imageUrls) await scope.jobs.enqueueJob(downloadFigureJob, imageUrl, {});
}
