import { index, sqliteTable } from "drizzle-orm/sqlite-core";
import { createRecordColumns } from "../record-columns";

export const exportRecords = sqliteTable(
  "export_records",
  createRecordColumns<"export">(),
  (table) => [index("export_records_created").on(table.createdAt, table.id)],
);
