import { ApiError } from "../../api/api-error";
import type { SharedFile } from "../../device/sharing/sharing-service";
import { isInList } from "../../offline/database/bulk-sql";
import { listQueuedJobs } from "../../offline/jobs/job-state";
import { listIds } from "../../offline/records/record-rows";
import { recognitionRecords } from "../../offline/records/tables/recognition.schema";
import type { Scope } from "../../offline/scope";
import type { BuildContext } from "../pdf/build-context";
import { buildDocumentPdf, type DocumentPage } from "../pdf/document-pdf";
import { processPageJob } from "../scanner/page-job";
import { waitForTimeout } from "../timers";
import { type PageRecord, readDocument } from "./read-document";

const POLL_INTERVAL_MS = 200;

interface PageSelection {
  documentId: string;
  /** The default is every page. */
  selectedIds?: ReadonlySet<string> | null;
}

async function readSelection(scope: Scope, { documentId, selectedIds }: PageSelection) {
  const content = await readDocument(scope, documentId);
  if (!content) throw new ApiError("NOT_FOUND", `No document has the id "${documentId}".`);
  const pages = content.pages.filter(({ id }) => !selectedIds || selectedIds.has(id));
  return { title: content.document.title, pages };
}

async function isAnyPageProcessing(scope: Scope, pageIds: string[]): Promise<boolean> {
  const jobs = await listQueuedJobs(scope, processPageJob.name);
  return jobs.some(({ key, isFailed }) => !isFailed && pageIds.includes(key));
}

async function createPdfPages(
  { records, media }: Scope,
  pages: PageRecord[],
): Promise<DocumentPage[]> {
  const where = isInList(recognitionRecords.parentId, listIds(pages));
  const recognitions = await records.listRecords("recognition", { where });
  // Lines that were read from an earlier image of a page would be misplaced.
  const linesByImageKey = new Map(recognitions.map(({ imageKey, lines }) => [imageKey, lines]));
  return pages.map(({ imageKey }) => ({
    readJpeg: () => media.readBytes(imageKey ?? ""),
    lines: linesByImageKey.get(imageKey),
  }));
}

/** Builds a searchable PDF of the selected pages, once their queued processing has ended. */
export async function buildPagesPdf(
  scope: Scope,
  selection: PageSelection,
  context: BuildContext,
): Promise<SharedFile> {
  const pageIds = listIds((await readSelection(scope, selection)).pages);
  while (await isAnyPageProcessing(scope, pageIds)) {
    await context.reportProgress(0);
    await waitForTimeout(POLL_INTERVAL_MS);
  }
  const { title, pages } = await readSelection(scope, selection);
  return buildDocumentPdf({ title, pages: await createPdfPages(scope, pages) }, context);
}
