import { deriveRecordId } from "@dogear/contract";
import type { DeletedRecords } from "../../offline/records/record-store";
import type { Scope } from "../../offline/scope";
import { enqueuePageRecognition } from "../notes/recognition-job";
import { processPageJob } from "../scanner/page-job";

/** Undoes the deletion of pages or a document, and queues the processing that it cut short. */
export function restorePages(scope: Scope, deletedRecords: DeletedRecords): Promise<void> {
  const restoredIds = new Set(deletedRecords.map(({ id }) => id));
  return scope.runTransaction(async (transaction) => {
    await transaction.records.restoreRecords(deletedRecords);
    for (const { id, data } of deletedRecords.filter(({ type }) => type === "page")) {
      const isRecognized = restoredIds.has(deriveRecordId("recognition", id));
      if (!data?.imageKey) await transaction.jobs.enqueueJob(processPageJob, id, {});
      else if (!isRecognized) await enqueuePageRecognition(transaction, id);
    }
  });
}
