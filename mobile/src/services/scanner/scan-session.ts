import { type DocumentKind, MAX_DOCUMENT_PAGE_COUNT, type PageFilter } from "@dogear/contract";
import { count, eq, sql } from "drizzle-orm";
import type { Database } from "../../offline/database/local-database";
import { StoredValue } from "../../offline/database/stored-value";
import { extractField } from "../../offline/records/record-columns";
import { pageRecords } from "../../offline/records/tables/page.schema";
import type { Scope } from "../../offline/scope";
import { updateTotalsJob } from "../documents/document-totals";
import type { DocumentRecord } from "../documents/read-document";
import { processPageJob } from "./page-job";

/** Set from a scan's first page until the user leaves the camera. An interrupted scan keeps it. */
const activeScan = new StoredValue<{ documentId: string; isNewDocument: boolean }>("activeScan");

export class PageLimitError extends Error {}

export interface ScanTarget {
  documentId: string;
  /** `kind` and `title` apply when the document does not exist yet. */
  kind: DocumentKind;
  title: string;
}

export interface ScanOptions {
  filter: PageFilter;
  /** Each photo shows an open book and becomes two pages. */
  isSpread: boolean;
}

export interface InterruptedScan {
  document: DocumentRecord;
  pageCount: number;
}

/** Returns how many more photos fit in a document of `pageCount` pages. */
export function getPhotoCapacity(pageCount: number, isSpread: boolean): number {
  return Math.max(0, Math.floor((MAX_DOCUMENT_PAGE_COUNT - pageCount) / (isSpread ? 2 : 1)));
}

async function readPageStatistics(db: Database, documentId: string) {
  const nextOrder = sql<number>`coalesce(max(${extractField("order")}) + 1, 0)`;
  const [statistics] = await db
    .select({ pageCount: count(), nextOrder })
    .from(pageRecords)
    .where(eq(pageRecords.parentId, documentId));
  return statistics;
}

/** Appends the pages of a stored photo and queues their processing, or throws PageLimitError. */
export function addScannedPhoto(
  scope: Scope,
  { documentId, kind, title }: ScanTarget,
  originalKey: string,
  { filter, isSpread }: ScanOptions,
): Promise<void> {
  return scope.runTransaction(async ({ db, records, jobs }) => {
    const { pageCount, nextOrder } = await readPageStatistics(db, documentId);
    if (getPhotoCapacity(pageCount, isSpread) === 0)
      throw new PageLimitError(`Document ${documentId} already has ${pageCount} pages.`);

    const isNewDocument = !(await records.getRecord("document", documentId));
    if (isNewDocument) await records.createRecord("document", { kind, title }, documentId);
    if ((await activeScan.readValue(db))?.documentId !== documentId)
      await activeScan.writeValue(db, { documentId, isNewDocument });

    for (const spreadIndex of isSpread ? ([0, 1] as const) : [undefined]) {
      const order = nextOrder + (spreadIndex ?? 0);
      const page = { documentId, order, originalKey, filter, spreadIndex };
      await jobs.enqueueJob(processPageJob, await records.createRecord("page", page), {});
    }
  });
}

export function finishScan(scope: Scope, documentId: string): Promise<void> {
  return scope.runTransaction(async ({ db, records, jobs }) => {
    const scan = await activeScan.readValue(db);
    if (scan?.documentId !== documentId) return;
    await activeScan.deleteValue(db);
    // A write to an older document could override a rename or reorder on another phone.
    if (!scan.isNewDocument) return;
    const { pageCount } = await readPageStatistics(db, documentId);
    if (pageCount === 0) await records.deleteRecords("document", [documentId]);
    else await jobs.enqueueJob(updateTotalsJob, documentId, null);
  });
}

export async function findInterruptedScan(scope: Scope): Promise<InterruptedScan | null> {
  const scan = await activeScan.readValue(scope.db);
  const document = scan && (await scope.records.getRecord("document", scan.documentId));
  if (!document) return null;
  const { pageCount } = await readPageStatistics(scope.db, document.id);
  return { document, pageCount };
}
