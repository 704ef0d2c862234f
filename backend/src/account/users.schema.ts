import type { Grade } from "@dogear/contract";
import { pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  authId: text().unique(),
  displayName: text().notNull().default(""),
  grade: text().$type<Grade>(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  trialGrantedAt: timestamp({ withTimezone: true }),
});

/** The owner of a row. Deleting the account deletes the row. */
export function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });
}
