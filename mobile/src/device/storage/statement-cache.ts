import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";
import type { SqlValue } from "./storage-services";

export const MAX_IDLE_STATEMENT_COUNT = 100;

/** Reuses prepared statements, because preparing and finalizing are each a call to native code. */
export class StatementCache {
  /** Least recently used first. A running statement is not listed, so no two callers share a cursor. */
  private readonly idleEntries: { sql: string; statement: SQLiteStatement }[] = [];

  constructor(private readonly database: SQLiteDatabase) {}

  async runStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    const statement = this.takeIdleStatement(sql) ?? (await this.database.prepareAsync(sql));
    let rows: SqlValue[][];
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      rows = await result.getAllAsync();
    } catch (error) {
      await statement.finalizeAsync();
      throw error;
    }
    this.idleEntries.push({ sql, statement });
    if (this.idleEntries.length > MAX_IDLE_STATEMENT_COUNT)
      await this.idleEntries.shift()?.statement.finalizeAsync();
    return rows;
  }

  private takeIdleStatement(sql: string): SQLiteStatement | undefined {
    const index = this.idleEntries.findIndex((entry) => entry.sql === sql);
    return index === -1 ? undefined : this.idleEntries.splice(index, 1)[0].statement;
  }
}
