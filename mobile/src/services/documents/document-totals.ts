import { MAX_DOCUMENT_PAGE_COUNT } from "@dogear/contract";
import { z } from "zod";
import { createJobHandler, defineJob } from "../../offline/jobs/job-type";
import { processPageJob } from "../scanner/page-job";
import { type PageRecord, readDocument } from "./read-document";

/** Returns the `pageCount` and `bytes` fields of the document that has `pages`. */
export function computeTotals(pages: PageRecord[]) {
  return {
    // Pages added on two phones can exceed the limit until the server moves the excess.
    pageCount: Math.min(pages.length, MAX_DOCUMENT_PAGE_COUNT),
    bytes: pages.reduce((sum, { byteCount = 0 }) => sum + byteCount, 0),
  };
}

/** The job's key is the document's id. It shares the pages' lane, so it runs after them. */
export const updateTotalsJob = defineJob({
  name: "scanner.updateTotals",
  lane: processPageJob.lane,
  needsNetwork: false,
  payloadSchema: z.null(),
});

export const updateTotalsHandler = createJobHandler(updateTotalsJob, async (_, { scope, key }) => {
  const content = await readDocument(scope, key);
  if (content) await scope.records.updateRecord("document", key, computeTotals(content.pages));
});
