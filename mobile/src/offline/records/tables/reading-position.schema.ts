import { index, sqliteTable } from "drizzle-orm/sqlite-core";
import { createRecordColumns } from "../record-columns";

export const readingPositionRecords = sqliteTable(
  "reading_position_records",
  createRecordColumns<"reading_position">(),
  (table) => [index("reading_position_records_parent").on(table.parentId, table.createdAt)],
);
