import type { RecordFields, RecordIdentity } from "./record-types";
import type { VersionVector } from "./version-vector";

/** The maximum length of a record's `data` as JSON, in UTF-16 code units. */
export const MAX_RECORD_LENGTH = 500_000;

export interface SyncChange extends RecordIdentity {
  updatedAt: string;
  deleted: boolean;
  /** Empty for a deletion. */
  data: RecordFields;
  /** A client may omit it, and is then merged by `updatedAt` alone. */
  version: VersionVector;
}

export interface RefusedChange {
  /** The index in the request's `changes`. */
  index: number;
  message: string;
}

/** Response of `POST /sync`, which takes `{changes}`. Every change not listed is committed. */
export interface SyncPushResponse {
  refused: RefusedChange[];
}

/** Response of `GET /sync?since=`. */
export interface SyncPullResponse {
  changes: SyncChange[];
  cursor: string;
  hasMore: boolean;
  /**
   * True when `since` is not in the server's history, as after a restored backup. `changes` then
   * starts from the beginning, and the client sends every record that the server turns out to lack.
   */
  isCursorReset: boolean;
  /** Files that `changes` name and the server does not have. */
  missingMediaKeys: string[];
  serverTime: string;
}
