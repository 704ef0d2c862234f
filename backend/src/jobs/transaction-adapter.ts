import { sql } from "drizzle-orm";
import type PgBoss from "pg-boss";
import type { Queryable } from "../database/database.service";

/** Runs pg-boss's statements, which have `$n` placeholders, in a Drizzle transaction. */
export function createTransactionAdapter(transaction: Queryable): PgBoss.Db {
  return {
    executeSql: (text, values) => {
      const chunks = text
        .split(/\$(\d+)/)
        .map((part, index) =>
          index % 2 === 0 ? sql.raw(part) : sql.param(values[Number(part) - 1] ?? null),
        );
      return transaction.execute(sql.join(chunks));
    },
  };
}
