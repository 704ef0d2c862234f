import { sortPages } from "@dogear/contract";
import type { LocalRecord } from "../../offline/records/local-record";
import type { Scope } from "../../offline/scope";

export type DocumentRecord = LocalRecord<"document">;
export type PageRecord = LocalRecord<"page">;

export interface DocumentContent {
  document: DocumentRecord;
  /** In reading order. */
  pages: PageRecord[];
}

/** Returns null when the document does not exist. The first argument may be a transaction. */
export async function readDocument(
  { records }: Pick<Scope, "records">,
  documentId: string,
): Promise<DocumentContent | null> {
  const document = await records.getRecord("document", documentId);
  if (!document) return null;
  const pages = await records.listChildRecords("page", documentId);
  return { document, pages: sortPages(pages, document.pageOrder) };
}
