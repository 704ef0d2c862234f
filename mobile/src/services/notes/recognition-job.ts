import { deriveRecordId, type Language, LANGUAGES } from "@dogear/contract";
import { and, eq, inArray, ne } from "drizzle-orm";
import { z } from "zod";
import { defineJob } from "../../offline/jobs/job-type";
import { queuedJobs } from "../../offline/jobs/jobs.schema";
import type { LocalRecord } from "../../offline/records/local-record";
import type { Scope, ScopeTransaction } from "../../offline/scope";
import {
  isServerOnlyLanguage,
  readRecognitionLanguage,
  writeRecognitionLanguage,
} from "./recognition-language";

export type RecognitionRecord = LocalRecord<"recognition">;

const payloadSchema = z.object({ language: z.enum(LANGUAGES) });

/** The key of each job is the page's id. */
function defineRecognitionJobs(priority: "foreground" | "background") {
  const defineRecognitionJob = (location: "device" | "server") =>
    defineJob({
      name: `recognition.${location}.${priority}`,
      lane: `recognition.${location}`,
      isLowPriority: priority === "background",
      needsNetwork: location === "server",
      payloadSchema,
    });
  return { device: defineRecognitionJob("device"), server: defineRecognitionJob("server") };
}

export type RecognitionJobs = ReturnType<typeof defineRecognitionJobs>;

/** For pages of notes, whose text the user is waiting for. */
export const foregroundJobs = defineRecognitionJobs("foreground");
/** For other pages, whose text serves search and the PDF text layer. */
export const backgroundJobs = defineRecognitionJobs("background");

function matchPageJobs(pageId: string) {
  const jobTypes = [...Object.values(foregroundJobs), ...Object.values(backgroundJobs)];
  const names = jobTypes.map(({ name }) => name);
  return and(inArray(queuedJobs.name, names), eq(queuedJobs.key, pageId));
}

export function readRecognition({ records }: Pick<Scope, "records">, pageId: string) {
  return records.getRecord("recognition", deriveRecordId("recognition", pageId));
}

/** Returns the page's unfinished recognition job, if it has one. */
export function readQueuedJob({ db }: Pick<Scope, "db">, pageId: string) {
  return db.select().from(queuedJobs).where(matchPageJobs(pageId)).get();
}

export async function readQueuedLanguage(scope: Pick<Scope, "db">, pageId: string) {
  const job = await readQueuedJob(scope, pageId);
  return job && payloadSchema.parse(job.payload).language;
}

/** A page keeps the language of its first recognition, whatever is picked for later scans. */
export async function readPageLanguage(
  scope: Pick<Scope, "db" | "records">,
  pageId: string,
): Promise<Language> {
  return (
    (await readQueuedLanguage(scope, pageId)) ??
    (await readRecognition(scope, pageId))?.lang ??
    (await readRecognitionLanguage(scope))
  );
}

/** Queues the recognition of a page's current image, in place of any unfinished one. */
export async function enqueuePageRecognition(
  transaction: ScopeTransaction,
  pageId: string,
  requestedLanguage?: Language,
): Promise<void> {
  const { db, records, jobs } = transaction;
  const page = await records.getRecord("page", pageId);
  if (!page) return;
  const document = await records.getRecord("document", page.documentId);
  const language = requestedLanguage ?? (await readPageLanguage(transaction, pageId));
  const { device, server } = document?.kind === "notes" ? foregroundJobs : backgroundJobs;
  const jobType = isServerOnlyLanguage(language) ? server : device;
  await db.delete(queuedJobs).where(and(matchPageJobs(pageId), ne(queuedJobs.name, jobType.name)));
  await jobs.enqueueJob(jobType, pageId, { language });
}

/** Recognizes the pages in `language`, and remembers it for new pages. */
export function requestRecognition(scope: Scope, pageIds: string[], language: Language) {
  return scope.runTransaction(async (transaction) => {
    await writeRecognitionLanguage(transaction, language);
    for (const pageId of pageIds) await enqueuePageRecognition(transaction, pageId, language);
  });
}
