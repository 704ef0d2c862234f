import { Semaphore } from "async-mutex";
import { getTableName, type Table } from "drizzle-orm";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { EventEmitter } from "eventemitter3";
import { ApiError } from "../../api/api-error";
import type { SqliteConnection, SqlValue } from "../../device/storage/storage-services";

/** Drizzle's own `transaction` is omitted: it would let other callers' statements join it. */
export type Database = Omit<SqliteRemoteDatabase, "transaction" | "batch">;

export interface DatabaseAccess {
  db: Database;
  runTransaction<Result>(operation: (db: Database) => Promise<Result>): Promise<Result>;
}

const WRITTEN_TABLE_PATTERN = /\b(?:into|update|delete from)\s+"(\w+)"/i;
const MAX_CONCURRENT_READ_COUNT = 8;
const EXCLUSIVE_ACCESS = { weight: MAX_CONCURRENT_READ_COUNT };

/** expo-sqlite exposes SQLITE_FULL only in the message, and Drizzle wraps it as `cause`. */
function isDiskFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return error.message.includes("database or disk is full") || isDiskFull(error.cause);
}

function createDrizzle(runStatement: SqliteConnection["runStatement"]): Database {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await runStatement(sql, parameters);
      return { rows: method === "get" ? rows[0] : rows };
    },
    undefined,
    { casing: "snake_case" },
  );
}

/**
 * Queues access to one SQLite connection, and reports which tables each commit wrote. Consecutive
 * reads run concurrently; a write or a transaction runs alone.
 */
export class LocalDatabase implements DatabaseAccess {
  private readonly semaphore = new Semaphore(MAX_CONCURRENT_READ_COUNT);
  private readonly events = new EventEmitter<{ commit: [tableNames: Set<string>] }>();
  private writtenTableNames = new Set<string>();
  private readonly transactionDb = createDrizzle((sql, parameters) =>
    this.runStatement(sql, parameters),
  );
  readonly db = createDrizzle((sql, parameters) =>
    sql.startsWith("select")
      ? this.semaphore.runExclusive(() => this.connection.runStatement(sql, parameters))
      : this.runExclusive(() => this.runStatement(sql, parameters)),
  );

  constructor(private readonly connection: SqliteConnection) {}

  /** Runs the scripts that this database has not run yet. `user_version` holds their count. */
  async applyMigrations(migrations: string[]): Promise<void> {
    const [[appliedCount]] = await this.connection.runStatement("pragma user_version", []);
    const pendingMigrations = migrations.slice(Number(appliedCount));
    if (pendingMigrations.length === 0) return;
    await this.runTransaction(async () => {
      for (const migration of pendingMigrations) await this.connection.runScript(migration);
      await this.connection.runScript(`pragma user_version = ${migrations.length}`);
    });
  }

  /** `operation` must use only its `db` argument: `this.db` waits until the transaction ends. */
  runTransaction<Result>(operation: (db: Database) => Promise<Result>): Promise<Result> {
    return this.runExclusive(async () => {
      await this.connection.runScript("begin immediate");
      try {
        const result = await operation(this.transactionDb);
        await this.connection.runScript("commit");
        return result;
      } catch (error) {
        // After some errors, such as a full disk, SQLite has already rolled back.
        await this.connection.runScript("rollback").catch(() => undefined);
        throw isDiskFull(error) ? new ApiError("DEVICE_STORAGE_FULL", "SQLITE_FULL") : error;
      }
    });
  }

  /** Calls `listener` after each commit that wrote one of `tables`, until unsubscribed. */
  subscribeToTables(tables: Table[], listener: () => void): () => void {
    const tableNames = tables.map(getTableName);
    const handleCommit = (writtenTableNames: Set<string>) => {
      if (tableNames.some((name) => writtenTableNames.has(name))) listener();
    };
    this.events.on("commit", handleCommit);
    return () => this.events.off("commit", handleCommit);
  }

  close(): Promise<void> {
    return this.runExclusive(() => this.connection.close());
  }

  private runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.semaphore.runExclusive(async () => {
      this.writtenTableNames = new Set();
      const result = await operation();
      if (this.writtenTableNames.size > 0) this.events.emit("commit", this.writtenTableNames);
      return result;
    }, EXCLUSIVE_ACCESS);
  }

  private runStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
    if (tableName) this.writtenTableNames.add(tableName);
    return this.connection.runStatement(sql, parameters);
  }
}
