import type { RecordType, VersionVector } from "@dogear/contract";
import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const tombstones = sqliteTable(
  "tombstones",
  {
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    updatedAt: integer().notNull(),
    version: text({ mode: "json" }).$type<VersionVector>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);
