import { createJobHandler } from "@dogear/mobile/src/offline/jobs/job-type";
import { updateTotalsHandler } from "@dogear/mobile/src/services/documents/document-totals";
import { readDocument } from "@dogear/mobile/src/services/documents/read-document";
import { backgroundJobs } from "@dogear/mobile/src/services/notes/recognition-job";
import { createProcessPageHandler } from "@dogear/mobile/src/services/scanner/process-page";
import {
  addScannedPhoto,
  type ScanOptions,
} from "@dogear/mobile/src/services/scanner/scan-session";
import type { SimulatedPhone } from "../support/simulated-phone";
import { loadSkia } from "./load-skia";
import { inspectImage } from "./page-photos";

export const DOCUMENT_ID = "0b0e6a52-3c0d-4a5e-9d57-6f0c1f6b7a10";

/** The scanner's job handlers. `recognizePage` runs in place of text recognition. */
export function createScannerHandlers(recognizePage = (_pageId: string) => {}) {
  return [
    createProcessPageHandler(loadSkia),
    updateTotalsHandler,
    createJobHandler(backgroundJobs.device, async (_, { key }) => recognizePage(key)),
  ];
}

/** Adds `photo` to the test document, without waiting for its processing. */
export async function scanPhoto(
  { scope }: SimulatedPhone,
  photo: Uint8Array,
  options: Partial<ScanOptions> = {},
) {
  const target = { documentId: DOCUMENT_ID, kind: "ebook", title: "Algebra" } as const;
  const originalKey = await scope.media.saveBytes(photo);
  await addScannedPhoto(scope, target, originalKey, {
    filter: "original",
    isSpread: false,
    ...options,
  });
}

/** Lists the test document's pages once the phone's jobs have finished. */
export async function listProcessedPages(phone: SimulatedPhone) {
  await phone.waitUntilIdle();
  return (await readDocument(phone.scope, DOCUMENT_ID))?.pages ?? [];
}

export async function inspectPages(phone: SimulatedPhone) {
  const pages = await listProcessedPages(phone);
  return Promise.all(
    pages.map(async ({ imageKey }) =>
      inspectImage(await phone.scope.media.readBytes(imageKey ?? "")),
    ),
  );
}
