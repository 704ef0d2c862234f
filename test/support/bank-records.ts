import { BankImportService } from "@dogear/backend/bank/import/bank-import.service";
import type { ImportEntries, ImportOptions } from "@dogear/backend/bank/import/import-types";
import type { BankRecord } from "@dogear/contract";
import type { TemporaryServer } from "@dogear/dev-server/start-temporary-server";

export function createRecord(
  fields: Partial<BankRecord> & Pick<BankRecord, "id" | "stem">,
): BankRecord {
  return {
    subject: "math",
    gradeBand: "P4",
    language: "en",
    answer: "12",
    explanation: "Multiply the two numbers.\n$3 \\times 4 = 12$",
    knowledgePoints: [],
    ...fields,
  };
}

export function importRecords(
  server: TemporaryServer,
  entries: ImportEntries,
  options: Partial<ImportOptions> = {},
) {
  return server.app
    .get(BankImportService)
    .importRecords(entries, { source: { name: "Workbook", license: "CC0" }, ...options });
}
