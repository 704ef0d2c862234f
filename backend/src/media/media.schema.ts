import type { StorageKind } from "@dogear/contract";
import { index, integer, pgTable, primaryKey, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { users } from "../account/users.schema";

export const mediaFiles = pgTable(
  "media_files",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    key: text().notNull(),
    /** Unique to this row, so deleting an object never races with a new upload of its key. */
    objectName: text().notNull(),
    contentType: text().notNull(),
    byteCount: integer().notNull(),
    uploadedAt: timestamp({ withTimezone: true }).notNull(),
    /** Set once no live record uses the file. A released file is neither counted nor served. */
    releasedAt: timestamp({ withTimezone: true }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

/** The keys that live records name, whether or not they are uploaded yet. */
export const mediaReferences = pgTable(
  "media_references",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    recordKey: text().notNull(),
    key: text().notNull(),
    kind: text().$type<StorageKind>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.recordKey, table.key] }),
    index().on(table.userId, table.key),
  ],
);
