import { index, sqliteTable } from "drizzle-orm/sqlite-core";
import { createRecordColumns } from "../record-columns";

export const translationRecords = sqliteTable(
  "translation_records",
  createRecordColumns<"translation">(),
  (table) => [index("translation_records_created").on(table.createdAt, table.id)],
);
