import type { Table } from "drizzle-orm";
import type { LocalDatabase } from "./local-database";

interface QueryWatcher<Result> {
  runQuery: () => Promise<Result>;
  onResult: (result: Result) => void;
  onError: (error: unknown) => void;
}

/**
 * Runs a query now and after each commit to `tables`, until the returned function is called.
 * Any number of commits during a run cause one more run.
 */
export function watchQuery<Result>(
  database: LocalDatabase,
  tables: Table[],
  { runQuery, onResult, onError }: QueryWatcher<Result>,
): () => void {
  let isWatching = true;
  let isRunning = false;
  let isStale = false;

  async function refreshResult(): Promise<void> {
    isStale = true;
    if (isRunning) return;
    isRunning = true;
    while (isStale && isWatching) {
      isStale = false;
      try {
        const result = await runQuery();
        if (isWatching) onResult(result);
      } catch (error) {
        if (isWatching) onError(error);
      }
    }
    isRunning = false;
  }

  const unsubscribe = database.subscribeToTables(tables, refreshResult);
  void refreshResult();
  return () => {
    isWatching = false;
    unsubscribe();
  };
}
