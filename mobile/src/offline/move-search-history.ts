import { listMediaReferences } from "@dogear/contract";
import { isInList } from "./database/bulk-sql";
import { queuedJobs } from "./jobs/jobs.schema";
import { listIds, readRecordTrees } from "./records/record-rows";
import type { Scope } from "./scope";

/**
 * Moves the search records of `source`, which is stopped, with their files and the jobs whose key
 * is a search id. The source is cleared last, so an interrupted move loses nothing.
 */
export async function moveSearchHistory(source: Scope, target: Scope): Promise<void> {
  source.jobs.abortRunningJobs();
  await source.jobs.waitUntilIdle();

  const records = await readRecordTrees(source.db, "search", undefined);
  const isSearchJob = isInList(queuedJobs.key, listIds(records));
  const jobs = await source.db.select().from(queuedJobs).where(isSearchJob).orderBy(queuedJobs.id);

  const references = records.flatMap(({ type, data }) => listMediaReferences(type, data ?? {}));
  for (const { key } of references) {
    if (await source.media.findLocalFile(key))
      await target.media.saveBytes(await source.media.readBytes(key));
  }
  await target.runTransaction(async (transaction) => {
    await transaction.records.restoreRecords(records);
    for (const { name, key, payload } of jobs) {
      await transaction.jobs.enqueueJob(target.jobs.getHandler(name).type, key, payload);
    }
  });
  await source.runTransaction(async (transaction) => {
    await transaction.db.delete(queuedJobs).where(isSearchJob);
    await transaction.records.deleteRecords("search", listIds(records));
  });
}
