import type { RecordInput, TranslateRequest } from "@dogear/contract";
import type { DeletedRecords } from "../../offline/records/record-store";
import type { Scope } from "../../offline/scope";
import { translateJob } from "./translate-job";
import type { TranslationRecord } from "./translation-request";

/** Stores a translation and queues it. Without `sourceText`, its photo is read first. */
export async function startTranslation(
  scope: Scope,
  input: RecordInput<"translation">,
  replacedId?: string,
): Promise<TranslationRecord | null> {
  if (replacedId) await scope.jobs.cancelJob(translateJob, replacedId);
  return scope.runTransaction(async ({ records, jobs }) => {
    const translationId = await records.createRecord("translation", input);
    if (replacedId) await records.deleteRecords("translation", [replacedId]);
    await jobs.enqueueJob(translateJob, translationId, null);
    return records.getRecord("translation", translationId);
  });
}

/** A photo whose text is unedited is read again when the user corrects its language. */
function inheritPhoto(previous: TranslationRecord, request: TranslateRequest) {
  const { photoKey } = previous;
  const isReversed = request.text !== "" && request.text === previous.resultText;
  if (!photoKey || isReversed) return {};

  const isTextRecognized = previous.isTextRecognized && request.text === previous.sourceText;
  const needsRecognition = isTextRecognized && request.sourceLang !== previous.sourceLang;
  return needsRecognition ? { photoKey, sourceText: "" } : { photoKey, isTextRecognized };
}

/**
 * Starts a translation of `request`, which the user made by editing `previous`. `previous` stays
 * among the recent translations only if it has a result.
 */
export async function submitTranslation(
  scope: Scope,
  request: TranslateRequest,
  previous: TranslationRecord | null,
): Promise<TranslationRecord | null> {
  const { text: sourceText, ...languages } = request;
  // A record from another phone names a photo that this one lacks.
  const hasPhoto = previous?.photoKey && (await scope.media.findLocalFile(previous.photoKey));
  const input = { ...languages, sourceText, ...(hasPhoto && inheritPhoto(previous, request)) };
  return startTranslation(scope, input, previous?.resultText ? undefined : previous?.id);
}

export async function deleteTranslation(scope: Scope, id: string): Promise<DeletedRecords> {
  await scope.jobs.cancelJob(translateJob, id);
  return scope.records.deleteRecords("translation", [id]);
}

export function listRecentTranslations(scope: Scope, limit: number): Promise<TranslationRecord[]> {
  return scope.records.listRecords("translation", { limit });
}
