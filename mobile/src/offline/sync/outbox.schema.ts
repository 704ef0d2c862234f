import type { RecordFields, RecordType, VersionVector } from "@dogear/contract";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The latest local edit of each record, kept until a pull shows that the server includes it. */
export const outbox = sqliteTable(
  "outbox",
  {
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    status: text({ enum: ["pending", "sent", "refused"] }).notNull(),
    sendOrder: integer().notNull(),
    editedAt: integer().notNull(),
    /** True once `editedAt` has been checked against the server's time. */
    isTimeVerified: integer({ mode: "boolean" }).notNull(),
    version: text({ mode: "json" }).$type<VersionVector>().notNull(),
    /** Null for a deletion. */
    data: text({ mode: "json" }).$type<RecordFields>(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.type] }),
    index("outbox_status").on(table.status, table.sendOrder),
  ],
);

export type OutboxEntry = typeof outbox.$inferSelect;
