import type { Subject } from "@dogear/contract";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { createRecordColumns, extractField } from "../record-columns";

export const mistakeRecords = sqliteTable(
  "mistake_records",
  {
    ...createRecordColumns<"mistake">(),
    subject: text().$type<Subject>().notNull().generatedAlwaysAs(extractField("subject")),
    mastered: integer({ mode: "boolean" }).notNull().generatedAlwaysAs(extractField("mastered")),
  },
  (table) => [
    index("mistake_records_created").on(table.createdAt, table.id),
    index("mistake_records_filter").on(table.mastered, table.subject, table.createdAt),
  ],
);
