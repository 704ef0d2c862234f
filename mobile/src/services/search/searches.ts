import { listQueuedJobs } from "../../offline/jobs/job-state";
import type { LocalRecord } from "../../offline/records/local-record";
import type { Scope } from "../../offline/scope";
import type { Photo } from "../photos/photo";
import { savePhoto } from "../photos/save-photo";
import { searchJob } from "./search-job";

export type SearchRecord = LocalRecord<"search">;

/** Stores a search for `photo`, queues it and returns its id. */
export async function startPhotoSearch(scope: Scope, photo: Photo): Promise<string> {
  const { photoKey, thumbnailKey } = await savePhoto(scope, photo);
  return scope.runTransaction(async ({ records, jobs }) => {
    const searchId = await records.createRecord("search", {
      fullPhotoKey: photoKey,
      photoKey: thumbnailKey,
    });
    await jobs.enqueueJob(searchJob, searchId, { photoKey });
    return searchId;
  });
}

/** Queues a search for `text`. With `existingId`, it replaces that search's text and keeps its photo. */
export function startTextSearch(scope: Scope, text: string, existingId?: string): Promise<string> {
  const fields = {
    ocrText: text,
    matchedQuestionIds: [],
    result: null,
    aiExplanation: null,
    explainedText: null,
  };
  return scope.runTransaction(async ({ records, jobs }) => {
    const existingSearch = existingId
      ? await records.updateRecord("search", existingId, fields)
      : null;
    const searchId = existingSearch?.id ?? (await records.createRecord("search", fields));
    await jobs.enqueueJob(searchJob, searchId, { text });
    return searchId;
  });
}

/** Queues a search that has no result again, by its text when it has any. */
export function resendSearch(
  scope: Scope,
  { id, ocrText, fullPhotoKey }: SearchRecord,
): Promise<void> {
  const query = fullPhotoKey && !ocrText ? { photoKey: fullPhotoKey } : { text: ocrText };
  return scope.jobs.enqueueJob(searchJob, id, query);
}

/** Records that the user checked the solution's `readAs` against the photo. */
export async function confirmReading(scope: Scope, searchId: string): Promise<void> {
  await scope.records.updateRecord("search", searchId, ({ result }) =>
    result?.solution
      ? { result: { ...result, solution: { ...result.solution, needsConfirmation: false } } }
      : {},
  );
}

export async function deleteSearch(scope: Scope, searchId: string) {
  await scope.jobs.cancelJob(searchJob, searchId);
  return scope.records.deleteRecords("search", [searchId]);
}

export async function clearHistory(scope: Scope): Promise<void> {
  for (const job of await listQueuedJobs(scope, searchJob.name))
    await scope.jobs.cancelJob(searchJob, job.key);
  await scope.records.deleteAllRecords("search");
}

export function listRecentSearches(scope: Scope, limit: number): Promise<SearchRecord[]> {
  return scope.records.listRecords("search", { limit });
}
