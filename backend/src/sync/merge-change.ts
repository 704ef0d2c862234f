import {
  createTextVersions,
  includesVersion,
  incrementVersion,
  mergeVersions,
} from "@dogear/contract";
import type { IncomingChange } from "./parse-changes";
import {
  getSuccessorTime,
  INITIAL_SERVER_VERSION,
  SERVER_REPLICA_ID,
  type ServerRecord,
} from "./server-record";

export interface MergeResult {
  /** Undefined when the stored record stays as it is. */
  record?: ServerRecord;
  /** The typed text that lost a conflict. */
  textVersions?: ServerRecord[];
}

/** The later `updatedAt` wins. A tie goes by content, so the order of arrival does not matter. */
function isLater(change: IncomingChange, stored: ServerRecord): boolean {
  const differenceMs = change.updatedAt.getTime() - stored.updatedAt.getTime();
  if (differenceMs !== 0) return differenceMs > 0;
  if (change.deleted || stored.deleted) return !stored.deleted;
  return JSON.stringify(change.data) > JSON.stringify(stored.data);
}

function listTextVersions(loser: IncomingChange, winner: IncomingChange): ServerRecord[] {
  if (loser.deleted) return [];
  const metadata = { updatedAt: loser.updatedAt, deleted: false, version: INITIAL_SERVER_VERSION };
  return createTextVersions(loser, winner.data).map((record) => ({ ...record, ...metadata }));
}

function mergeConflict(stored: ServerRecord, change: ServerRecord): MergeResult {
  const [winner, loser] = isLater(change, stored) ? [change, stored] : [stored, change];
  // A document that outlives its deletion keeps only the pages that the deleting phone lacked.
  const isRecovered = winner.type === "document" && loser.deleted && !winner.deleted;
  const data = isRecovered ? { ...winner.data, recoveryReason: "deleted" } : winner.data;
  return {
    record: { ...winner, data, version: mergeVersions(stored.version, change.version) },
    textVersions: listTextVersions(loser, winner),
  };
}

/** Without a version, only a change that loses is known to be a conflict. */
function mergeByTime(stored: ServerRecord | undefined, change: IncomingChange): MergeResult {
  if (stored && !isLater(change, stored)) return { textVersions: listTextVersions(change, stored) };
  const time = change.updatedAt.getTime();
  const version = incrementVersion(stored?.version ?? {}, SERVER_REPLICA_ID, time);
  return { record: { ...change, version } };
}

export function mergeChange(stored: ServerRecord | undefined, change: IncomingChange): MergeResult {
  const { version } = change;
  if (!version) return mergeByTime(stored, change);
  if (!stored) return { record: { ...change, version } };

  const isRepeated = includesVersion(stored.version, version);
  if (isRepeated) return {};
  const isSuccessor = includesVersion(version, stored.version);
  if (!isSuccessor) return mergeConflict(stored, { ...change, version });
  const updatedAt = getSuccessorTime(stored.updatedAt, change.updatedAt);
  return { record: { ...change, version, updatedAt } };
}
