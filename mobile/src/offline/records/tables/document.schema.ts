import { index, sqliteTable } from "drizzle-orm/sqlite-core";
import { createRecordColumns } from "../record-columns";

export const documentRecords = sqliteTable(
  "document_records",
  createRecordColumns<"document">(),
  (table) => [index("document_records_created").on(table.createdAt, table.id)],
);
