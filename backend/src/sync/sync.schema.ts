import type { RecordFields, RecordType, VersionVector } from "@dogear/contract";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "../account/users.schema";

export const syncRecords = pgTable(
  "sync_records",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    id: uuid().notNull(),
    type: text().$type<RecordType>().notNull(),
    /** Increases with each write of this user, in commit order. */
    sequence: bigint({ mode: "number" }).notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
    version: json().$type<VersionVector>().notNull(),
    deleted: boolean().notNull(),
    /** Null for a deleted record. */
    parentId: uuid(),
    /** `json`, because `jsonb` rejects text with NUL or a lone surrogate. */
    data: json().$type<RecordFields>().notNull(),
    dataLength: integer()
      .notNull()
      .generatedAlwaysAs(sql`length(data::text)`),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.type] }),
    uniqueIndex().on(table.userId, table.sequence),
    index().on(table.userId, table.parentId),
  ],
);

/** One row for each push that wrote. A cursor names one, which proves that the history is intact. */
export const syncCommits = pgTable(
  "sync_commits",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    lastSequence: bigint({ mode: "number" }).notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.lastSequence)],
);
