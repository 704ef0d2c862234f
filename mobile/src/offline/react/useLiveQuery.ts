import type { RecordType } from "@dogear/contract";
import { replaceEqualDeep } from "@tanstack/react-query";
import { getTableName, type Table } from "drizzle-orm";
import { useEffect, useRef, useState } from "react";
import { watchQuery } from "../database/watch-query";
import type { LocalRecord } from "../records/local-record";
import { RECORD_TABLES } from "../records/record-tables";
import type { Scope } from "../scope";
import { useScope } from "./useSession";

export interface LiveQuery<Result> {
  /** Undefined until the scope's first result. While new arguments load, the previous result. */
  data: Result | undefined;
  /** True until the result for the current arguments arrives. */
  isLoading: boolean;
  /** Undefined unless the latest run failed. */
  error: unknown;
}

interface QuerySnapshot<Result> {
  scope: Scope;
  queryKey: string;
  data?: Result;
  error?: unknown;
}

/**
 * Runs `query(scope, ...args)` again whenever the scope, `args` (compared as JSON) or the rows of
 * `sources` change. `query` must depend on nothing but its parameters.
 */
export function useLiveQuery<Result, Args extends unknown[]>(
  sources: (RecordType | Table)[],
  query: (scope: Scope, ...args: Args) => Promise<Result>,
  ...args: Args
): LiveQuery<Result> {
  const scope = useScope();
  const [snapshot, setSnapshot] = useState<QuerySnapshot<Result>>();
  const tables = sources.map((source) =>
    typeof source === "string" ? RECORD_TABLES[source] : source,
  );
  const queryKey = JSON.stringify([tables.map(getTableName), args]);

  const latestInputs = useRef({ tables, query, args });
  useEffect(() => {
    latestInputs.current = { tables, query, args };
  });

  useEffect(() => {
    const inputs = latestInputs.current;
    return watchQuery(scope.database, inputs.tables, {
      runQuery: () => inputs.query(scope, ...inputs.args),
      onResult: (result) =>
        setSnapshot((previous) => {
          // Unchanged rows keep their identity, and an unchanged result causes no render.
          const data = replaceEqualDeep(previous?.data, result);
          const isSameQuery = previous?.scope === scope && previous.queryKey === queryKey;
          const isUnchanged = isSameQuery && previous.data === data && !previous.error;
          return isUnchanged ? previous : { scope, queryKey, data };
        }),
      onError: (error) => setSnapshot({ scope, queryKey, error }),
    });
  }, [scope, queryKey]);

  if (snapshot?.scope !== scope) return { data: undefined, isLoading: true, error: undefined };
  return { data: snapshot.data, isLoading: snapshot.queryKey !== queryKey, error: snapshot.error };
}

function getRecord<Type extends RecordType>(scope: Scope, type: Type, id: string) {
  return scope.records.getRecord(type, id);
}

/** `data` is undefined while it loads, and null when the record does not exist. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string,
): LiveQuery<LocalRecord<Type> | null> {
  const query = useLiveQuery([type], getRecord<Type>, type, id);
  return query.isLoading ? { ...query, data: undefined } : query;
}
