import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The bank figures that this phone has downloaded. */
export const storedFigures = sqliteTable("stored_figures", {
  imageUrl: text().primaryKey(),
  mediaKey: text().notNull(),
});
