import type { RecordFields, RecordIdentity } from "./record-types";
import type { VersionVector } from "./version-vector";

/** The maximum length of a record's `data` as JSON, in UTF-16 code units. */
export const MAX_RECORD_LENGTH = 500_000;

interface RecordChange extends RecordIdentity {
  updatedAt: string;
  deleted: boolean;
  /** Empty for a deletion. */
  data: RecordFields;
}

/** A record as the server has it. */
export interface SyncChange extends RecordChange {
  version: VersionVector;
}

export interface PushedChange extends RecordChange {
  /**
   * The version that includes this edit. Without it the change is merged by `updatedAt` alone. It
   * is not named `version`, so a pulled change that is edited and sent back is not seen as a repeat.
   */
  editVersion?: VersionVector;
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
