import { index, sqliteTable } from "drizzle-orm/sqlite-core";
import { createRecordColumns } from "../record-columns";

export const recognitionRecords = sqliteTable(
  "recognition_records",
  createRecordColumns<"recognition">(),
  (table) => [index("recognition_records_parent").on(table.parentId, table.createdAt)],
);
