import { index, integer, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { users } from "../../account/users.schema";

/** One row for each caller, describing the last day on which they searched. */
export const searchAllowances = pgTable(
  "search_allowances",
  {
    callerKey: text().primaryKey(),
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    usedCount: integer().notNull(),
    endsAt: timestamp({ withTimezone: true }).notNull(),
    timeZone: text().notNull(),
    /** Identify the latest counted searches, so that their retries are free. */
    fingerprints: text().array().notNull().default([]),
  },
  (table) => [index().on(table.userId)],
);
