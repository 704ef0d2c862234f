import {
  deriveRecordId,
  getParentId,
  MAX_DOCUMENT_PAGE_COUNT,
  type RecordData,
  sortPages,
} from "@dogear/contract";
import type { PushTransaction } from "./push-transaction";
import { getSuccessorTime, INITIAL_SERVER_VERSION, type ServerRecord } from "./server-record";

type DocumentFields = Partial<RecordData<"document">>;

/** A document's tombstone keeps its kind and title, for a recovered document to inherit. */
export function retainDocumentTitle(record: ServerRecord, stored?: ServerRecord): ServerRecord {
  if (record.type !== "document" || !record.deleted) return record;
  return { ...record, data: { kind: stored?.data.kind, title: stored?.data.title } };
}

async function readSortedPages(push: PushTransaction, documentId: string) {
  const fields: DocumentFields = push.findRecord({ type: "document", id: documentId })?.data ?? {};
  const pages = await push.readPages(documentId);
  const orderedPages = pages.map((page) => ({ ...page, order: Number(page.data.order) }));
  return sortPages(orderedPages, fields.pageOrder);
}

function createRecoveredDocument(id: string, source: DocumentFields, time: Date): ServerRecord {
  const createdAt = time.toISOString();
  // The defaults apply when the server never saw the source document alive.
  const { kind = "pages", title = createdAt.slice(0, 10), recoveryReason } = source;
  const data = { kind, title, bytes: 0, recoveryReason, createdAt };
  const version = INITIAL_SERVER_VERSION;
  return { type: "document", id, updatedAt: time, deleted: false, version, data };
}

/**
 * The version stays the same, so a phone's next edit succeeds this one without a conflict, and
 * `updatedAt` barely moves, so this one never outranks what a user did later.
 */
function applyServerEdit(record: ServerRecord, fields: object): ServerRecord {
  const updatedAt = getSuccessorTime(record.updatedAt);
  return { ...record, updatedAt, data: { ...record.data, ...fields } };
}

/** Moves `pages` to the successor of document `sourceId`, and those that do not fit further on. */
async function movePages(
  push: PushTransaction,
  pages: ServerRecord[],
  sourceId: string,
  source: DocumentFields,
): Promise<void> {
  if (pages.length === 0) return;
  const documentId = deriveRecordId("document", "successor", sourceId);
  await push.loadRecords([documentId]);
  const document =
    push.findRecord({ type: "document", id: documentId }) ??
    createRecoveredDocument(documentId, source, pages[0].updatedAt);
  const existingPages = await readSortedPages(push, documentId);
  const capacity = document.deleted ? 0 : MAX_DOCUMENT_PAGE_COUNT - existingPages.length;
  const movedPages = pages.slice(0, Math.max(capacity, 0));

  if (movedPages.length > 0) {
    const pageOrder = [...existingPages, ...movedPages].map(({ id }) => id);
    push.stageRecord(applyServerEdit(document, { pageOrder, pageCount: pageOrder.length }));
    for (const page of movedPages) push.stageRecord(applyServerEdit(page, { documentId }));
    await push.writeStagedRecords();
  }
  await movePages(push, pages.slice(movedPages.length), documentId, source);
}

function listAffectedDocumentIds(records: ServerRecord[]): string[] {
  const ids = records.flatMap(({ type, id, deleted, data }) => {
    if (type === "page") return getParentId(type, data) ?? [];
    return type === "document" && deleted ? id : [];
  });
  return [...new Set(ids)];
}

/** Moves the live pages of deleted documents, and pages beyond the limit, to recovered documents. */
export async function recoverPages(push: PushTransaction): Promise<void> {
  const documentIds = listAffectedDocumentIds(push.listChangedRecords());
  if (documentIds.length === 0) return;
  await push.loadRecords(documentIds);

  for (const { documentId, pageCount } of await push.countPages(documentIds)) {
    const document = push.findRecord({ type: "document", id: documentId });
    const maxPageCount = document?.deleted ? 0 : MAX_DOCUMENT_PAGE_COUNT;
    if (pageCount <= maxPageCount) continue;

    const excessPages = (await readSortedPages(push, documentId)).slice(maxPageCount);
    const recoveryReason = document?.deleted ? "deleted" : "page_limit";
    await movePages(push, excessPages, documentId, { ...document?.data, recoveryReason });
  }
}
