import { index, sqliteTable } from "drizzle-orm/sqlite-core";
import { createRecordColumns } from "../record-columns";

export const favoriteRecords = sqliteTable(
  "favorite_records",
  createRecordColumns<"favorite">(),
  (table) => [index("favorite_records_created").on(table.createdAt, table.id)],
);
