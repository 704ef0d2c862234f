import type { Corners, PageFilter, Rotation } from "@dogear/contract";
import type { Scope, ScopeTransaction } from "../../offline/scope";
import type { PageRecord } from "../documents/read-document";
import { enqueuePageRecognition } from "../notes/recognition-job";
import { type PageEdit, processPageJob, readPendingEdit } from "./page-job";

const IMAGE_FIELDS = [
  "originalKey",
  "imageKey",
  "thumbnailKey",
  "byteCount",
  "corners",
  "filter",
  "rotation",
  "spreadIndex",
  "needsReview",
] as const;

/** Only the phone that took the photo has it, and so can change the corners and the filter. */
export async function hasLocalOriginal(
  scope: Scope,
  originalKey: PageRecord["originalKey"],
): Promise<boolean> {
  return Boolean(originalKey && (await scope.media.findLocalFile(originalKey)));
}

/** Merges `edit` into the page's queued edit, so that edits in quick succession all apply. */
async function enqueuePageEdit(transaction: ScopeTransaction, pageId: string, edit: PageEdit) {
  const pendingEdit = await readPendingEdit(transaction, pageId);
  await transaction.jobs.enqueueJob(processPageJob, pageId, { ...pendingEdit, ...edit });
}

export function setPageFilter(scope: Scope, pageId: string, filter: PageFilter): Promise<void> {
  return scope.runTransaction((transaction) => enqueuePageEdit(transaction, pageId, { filter }));
}

export function setPageCorners(scope: Scope, pageId: string, corners: Corners): Promise<void> {
  return scope.runTransaction(async (transaction) => {
    await transaction.records.updateRecord("page", pageId, { needsReview: false });
    await enqueuePageEdit(transaction, pageId, { corners });
  });
}

/** Keeps the current corners of pages that were marked for review. */
export function acceptPageCorners(scope: Scope, pageIds: string[]): Promise<void> {
  return scope.runTransaction(async ({ records }) => {
    for (const id of pageIds) await records.updateRecord("page", id, { needsReview: false });
  });
}

/** Rotates each page 90° clockwise. Rejects when a page's image cannot be downloaded. */
export async function rotatePages(scope: Scope, pages: PageRecord[]): Promise<void> {
  for (const { id, originalKey, imageKey } of pages) {
    if (!(await hasLocalOriginal(scope, originalKey)))
      await scope.media.ensureLocalFile(imageKey ?? "");
    await scope.runTransaction(async (transaction) => {
      const page = await transaction.records.getRecord("page", id);
      const { rotation = page?.rotation ?? 0 } = await readPendingEdit(transaction, id);
      await enqueuePageEdit(transaction, id, { rotation: ((rotation + 90) % 360) as Rotation });
    });
  }
}

/** Replaces the photo of a page, which keeps its position and its typed text. */
export function retakePage(scope: Scope, pageId: string, originalKey: string): Promise<void> {
  return scope.jobs.enqueueJob(processPageJob, pageId, { originalKey, rotation: 0 });
}

/** Restores the photo that `previousPage` had. */
export async function undoRetake(scope: Scope, previousPage: PageRecord): Promise<void> {
  const { id, imageKey } = previousPage;
  const patch = Object.fromEntries(IMAGE_FIELDS.map((field) => [field, previousPage[field]]));
  await scope.jobs.cancelJob(processPageJob, id);
  await scope.runTransaction(async (transaction) => {
    await transaction.records.updateRecord("page", id, patch);
    if (imageKey) await enqueuePageRecognition(transaction, id);
    else await enqueuePageEdit(transaction, id, {});
  });
}
