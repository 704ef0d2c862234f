import { integer, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { users } from "./users.schema";

/** The columns of a daily limit's table: a caller and their last `AllowanceDay`. */
export function createAllowanceColumns() {
  return {
    callerKey: text().primaryKey(),
    /** Null for a guest. Deleting the account deletes the row. */
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    usedCount: integer().notNull(),
    endsAt: timestamp({ withTimezone: true }).notNull(),
    timeZone: text().notNull(),
  };
}
