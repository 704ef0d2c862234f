import { and, eq } from "drizzle-orm";
import { fetchMissingMediaKeys, uploadMedia } from "../../api/media";
import { createJobHandler } from "../jobs/job-type";
import { hasSyncedReference } from "./media-references";
import { mediaFiles } from "./media.schema";
import { uploadJob } from "./upload-queue";

export const uploadHandler = createJobHandler(uploadJob, async (_payload, context) => {
  const { key, signal, reportProgress } = context;
  const { db, api, media } = context.scope;
  const isNeeded = and(eq(mediaFiles.key, key), hasSyncedReference(db, mediaFiles.key));
  const file = await db.select().from(mediaFiles).where(isNeeded).get();
  if (!file) return;
  // The report that a file is missing can be older than its upload.
  if (file.isUploaded && (await fetchMissingMediaKeys(api, [key])).length === 0) return;

  const form = await media.createFormData("file", key);
  const options = { byteCount: file.byteCount, signal, onProgress: reportProgress };
  const response = await uploadMedia(api, form, options);
  if (response.key !== key) throw new Error(`The server stored "${key}" as "${response.key}".`);
  await db.update(mediaFiles).set({ isUploaded: true }).where(eq(mediaFiles.key, key));
});
