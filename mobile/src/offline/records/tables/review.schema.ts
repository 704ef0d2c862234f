import { index, sqliteTable } from "drizzle-orm/sqlite-core";
import { createRecordColumns } from "../record-columns";

export const reviewRecords = sqliteTable(
  "review_records",
  createRecordColumns<"review">(),
  (table) => [index("review_records_parent").on(table.parentId, table.createdAt)],
);
