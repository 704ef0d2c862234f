import { z } from "zod";
import { postTranslate } from "../../api/generation";
import { postOcr } from "../../api/ocr";
import { createJobHandler, defineJob, type JobContext } from "../../offline/jobs/job-type";
import { getRequest, type TranslationRecord } from "./translation-request";

/** The job's key is the id of its translation record. */
export const translateJob = defineJob({
  name: "translate",
  lane: "translate",
  needsNetwork: true,
  payloadSchema: z.null(),
});

/** Returns the job's record with its text, which it first reads from the photo if need be. */
async function ensureSourceText({
  scope,
  key,
  signal,
}: JobContext): Promise<TranslationRecord | null> {
  const translation = await scope.records.getRecord("translation", key);
  if (!translation?.photoKey || translation.sourceText) return translation;

  const form = await scope.media.createFormData("photo", translation.photoKey);
  const { text } = await postOcr(scope.api, form, translation.sourceLang, signal);
  return scope.records.updateRecord("translation", key, {
    sourceText: text,
    isTextRecognized: true,
  });
}

// An edited request is always a new record, so a late reply cannot be stored for another text.
export const translateHandler = createJobHandler(translateJob, async (_payload, context) => {
  const { scope, key, signal } = context;
  const translation = await ensureSourceText(context);
  if (!translation) return;

  const { sourceLang, resultText } = await postTranslate(
    scope.api,
    getRequest(translation),
    signal,
  );
  await scope.records.updateRecord("translation", key, { resultText, detectedLang: sourceLang });
});
