import type { SyncChange } from "@dogear/contract";

export interface ServerRecord extends Omit<SyncChange, "updatedAt"> {
  updatedAt: Date;
}

/** The replica id of changes that arrive without a version, and of records the server creates. */
export const SERVER_REPLICA_ID = "0";

export const INITIAL_SERVER_VERSION = { [SERVER_REPLICA_ID]: 1 };

/** Returns `time`, or the next millisecond after `previousTime` if that is later. */
export function getSuccessorTime(previousTime: Date, time = previousTime): Date {
  return new Date(Math.max(time.getTime(), previousTime.getTime() + 1));
}
