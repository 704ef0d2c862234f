import { index, pgTable } from "drizzle-orm/pg-core";
import { createAllowanceColumns } from "../account/allowance-columns";

/** One row for each caller, one for all guests and one for everyone: the last day of AI calls. */
export const aiAllowances = pgTable("ai_allowances", createAllowanceColumns(), (table) => [
  index().on(table.userId),
]);
