import { index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { users } from "../account/users.schema";

export const feedback = pgTable(
  "feedback",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    text: text().notNull(),
    screenshotKey: text(),
    /** The hash of the caller and the Idempotency-Key, so that a retry stores nothing. */
    requestHash: text().unique(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId)],
);
