import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Database } from "./local-database";

// These functions bind a list as one JSON parameter. Its length is then unlimited, and SQLite's
// thread does the work for each row instead of the JavaScript thread.

export function isInList(column: SQLWrapper, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Inserts `rows`, which all have the same properties, replacing rows with the same key. */
export async function replaceRows<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  if (rows.length === 0) return;
  const properties = Object.keys(rows[0]);
  const columns = properties.map((property) => `"${toSnakeCase(property)}"`).join(", ");
  const values = properties.map((property) => `value ->> '${property}'`).join(", ");
  await db.run(sql`
    insert or replace into ${table} (${sql.raw(columns)})
    select ${sql.raw(values)} from json_each(${JSON.stringify(rows)})`);
}
