import type { MediaRole } from "@dogear/contract";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The files that are on this phone. */
export const mediaFiles = sqliteTable("media_files", {
  key: text().primaryKey(),
  byteCount: integer().notNull(),
  isUploaded: integer({ mode: "boolean" }).notNull(),
  lastUsedAt: integer().notNull(),
  /** When a cache trim first found that nothing names the file. */
  unusedSince: integer(),
});

export type MediaFile = typeof mediaFiles.$inferSelect;

/** The files that records name, whether or not they are on this phone. */
export const mediaReferences = sqliteTable(
  "media_references",
  {
    /** A record key, or the `holder` argument of `markAsCached`. */
    holder: text().notNull(),
    key: text().notNull(),
    role: text().$type<MediaRole | "cached">().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.holder, table.key, table.role] }),
    index("media_references_key").on(table.key, table.role),
  ],
);
