import { index, sqliteTable } from "drizzle-orm/sqlite-core";
import { createRecordColumns } from "../record-columns";

export const searchRecords = sqliteTable(
  "search_records",
  createRecordColumns<"search">(),
  (table) => [index("search_records_created").on(table.createdAt, table.id)],
);
