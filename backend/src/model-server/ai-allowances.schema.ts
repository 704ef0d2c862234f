import { index, integer, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { users } from "../account/users.schema";

/** One row for each caller, one for all guests and one for everyone: the last day of AI calls. */
export const aiAllowances = pgTable(
  "ai_allowances",
  {
    callerKey: text().primaryKey(),
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    usedCount: integer().notNull(),
    endsAt: timestamp({ withTimezone: true }).notNull(),
    timeZone: text().notNull(),
  },
  (table) => [index().on(table.userId)],
);
