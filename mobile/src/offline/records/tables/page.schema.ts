import { index, sqliteTable } from "drizzle-orm/sqlite-core";
import { createRecordColumns } from "../record-columns";

export const pageRecords = sqliteTable("page_records", createRecordColumns<"page">(), (table) => [
  index("page_records_parent").on(table.parentId, table.createdAt),
]);
