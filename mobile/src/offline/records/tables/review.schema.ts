import { sql } from "drizzle-orm";
import { index, integer, sqliteTable } from "drizzle-orm/sqlite-core";
import { createRecordColumns, extractField } from "../record-columns";

export const reviewRecords = sqliteTable(
  "review_records",
  {
    ...createRecordColumns<"review">(),
    rating: integer().notNull().generatedAlwaysAs(extractField("rating")),
    /** Milliseconds since the epoch. */
    dueAt: integer().generatedAlwaysAs(sql.raw("unixepoch(data ->> 'dueAt') * 1000")),
  },
  (table) => [
    index("review_records_parent").on(table.parentId, table.createdAt, table.dueAt, table.rating),
  ],
);
