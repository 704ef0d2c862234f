import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { SearchedPage } from "./found-question";

/** The page images that this phone has searched most recently. */
export const pageSearches = sqliteTable("page_searches", {
  imageKey: text().primaryKey(),
  /** Null when only the user's own boxes were searched. */
  result: text({ mode: "json" }).$type<SearchedPage>(),
  searchedAt: integer().notNull(),
  /** When the image first counted toward the daily limit. Null for a member. */
  countedAt: integer(),
});
