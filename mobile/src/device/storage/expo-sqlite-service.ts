import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import migrationBundle from "../../../drizzle/migrations";
import { StatementCache } from "./statement-cache";
import type { SqliteConnection, SqliteService } from "./storage-services";

async function openDatabase(name: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(name);
  await database.execAsync("pragma journal_mode = wal");
  const statementCache = new StatementCache(database);
  return {
    runStatement: (sql, parameters) => statementCache.runStatement(sql, parameters),
    runScript: (sql) => database.execAsync(sql),
    // Closing finalizes the cached statements.
    close: () => database.closeAsync(),
  };
}

export const expoSqliteService: SqliteService = {
  migrations: Object.values<string>(migrationBundle.migrations),
  openDatabase,
  deleteDatabase: deleteDatabaseAsync,
};
