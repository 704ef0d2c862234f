import { deriveRecordId, type Language, type OcrResponse } from "@dogear/contract";
import { postOcr } from "../../api/ocr";
import { createJobHandler, type JobHandler } from "../../offline/jobs/job-type";
import type { Scope, ScopeTransaction } from "../../offline/scope";
import {
  backgroundJobs,
  foregroundJobs,
  readQueuedLanguage,
  type RecognitionJobs,
} from "./recognition-job";
import { DeviceRecognitionError, type DeviceRecognizer } from "./recognizer/device-recognizer";

type PhotoRecognizer = Pick<DeviceRecognizer, "recognizePhoto">;

interface RecognitionTask {
  pageId: string;
  imageKey: string;
  language: Language;
}

/** Returns null for a page that is deleted or has no image yet. */
async function readTask(scope: Scope, pageId: string, language: Language) {
  const page = await scope.records.getRecord("page", pageId);
  return page?.imageKey ? { pageId, imageKey: page.imageKey, language } : null;
}

/** Skips `write` if the page was deleted, or got another image or language, while it was read. */
function commitIfCurrent(
  scope: Scope,
  { pageId, imageKey, language }: RecognitionTask,
  write: (transaction: ScopeTransaction) => Promise<unknown>,
): Promise<void> {
  return scope.runTransaction(async (transaction) => {
    const page = await transaction.records.getRecord("page", pageId);
    const queuedLanguage = await readQueuedLanguage(transaction, pageId);
    if (page?.imageKey === imageKey && queuedLanguage === language) await write(transaction);
  });
}

function storeRecognition(scope: Scope, task: RecognitionTask, { text, lang, lines }: OcrResponse) {
  const { pageId, imageKey } = task;
  const id = deriveRecordId("recognition", pageId);
  return commitIfCurrent(scope, task, ({ records }) =>
    records.createRecord("recognition", { pageId, imageKey, text, lang, lines }, id),
  );
}

function createDeviceHandler({ device, server }: RecognitionJobs, recognizer: PhotoRecognizer) {
  return createJobHandler(device, async ({ language }, { scope, key }) => {
    const task = await readTask(scope, key, language);
    if (!task) return;
    const uri = await scope.media.getFileUri(task.imageKey);
    try {
      await storeRecognition(scope, task, await recognizer.recognizePhoto(uri, language));
    } catch (error) {
      if (!(error instanceof DeviceRecognitionError)) throw error;
      console.warn(error.message);
      await commitIfCurrent(scope, task, ({ jobs }) => jobs.enqueueJob(server, key, { language }));
    }
  });
}

function createServerHandler({ server }: RecognitionJobs) {
  return createJobHandler(server, async ({ language }, { scope, key, signal }) => {
    const task = await readTask(scope, key, language);
    if (!task) return;
    const form = await scope.media.createFormData("photo", task.imageKey);
    await storeRecognition(scope, task, await postOcr(scope.api, form, language, signal));
  });
}

export function createRecognitionHandlers(recognizer: PhotoRecognizer): JobHandler[] {
  return [foregroundJobs, backgroundJobs].flatMap((jobs) => [
    createDeviceHandler(jobs, recognizer),
    createServerHandler(jobs),
  ]);
}
