import { index, pgTable, text } from "drizzle-orm/pg-core";
import { createAllowanceColumns } from "../../account/allowance-columns";

/** One row for each caller, describing the last day on which they searched. */
export const searchAllowances = pgTable(
  "search_allowances",
  {
    ...createAllowanceColumns(),
    /** Identify the latest counted searches, so that their retries are free. */
    fingerprints: text().array().notNull().default([]),
  },
  (table) => [index().on(table.userId)],
);
