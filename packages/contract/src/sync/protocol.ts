import type { SyncChange } from "../responses/sync";
import type { VersionVector } from "./version-vector";

/** The maximum length of a record's `data` as JSON, in UTF-16 code units. */
export const MAX_RECORD_LENGTH = 500_000;

export interface PushedChange extends Omit<SyncChange, "version"> {
  /**
   * The version that includes this edit. Without it the change is merged by `updatedAt` alone. It
   * is not named `version`, so a pulled change that is edited and sent back is not seen as a repeat.
   */
  editVersion?: VersionVector;
}
