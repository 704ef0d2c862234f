import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import migrationBundle from "../../../drizzle/migrations";
import type { SqliteConnection, SqliteService, SqlValue } from "./storage-services";

async function openDatabase(name: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(name);
  await database.execAsync("pragma journal_mode = wal");
  return {
    async runStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    runScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}

export const expoSqliteService: SqliteService = {
  migrations: Object.values<string>(migrationBundle.migrations),
  openDatabase,
  deleteDatabase: deleteDatabaseAsync,
};
