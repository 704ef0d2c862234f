import { index, sqliteTable } from "drizzle-orm/sqlite-core";
import { createRecordColumns } from "../record-columns";

export const textVersionRecords = sqliteTable(
  "text_version_records",
  createRecordColumns<"text_version">(),
  (table) => [index("text_version_records_parent").on(table.parentId, table.createdAt)],
);
