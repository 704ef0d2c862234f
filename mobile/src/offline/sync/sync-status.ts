import { eq, ne } from "drizzle-orm";
import type { JobState } from "../jobs/job-state";
import type { Scope } from "../scope";
import { outbox } from "./outbox.schema";
import { storedCursor } from "./pull-changes";

/** `offline` has nothing to send; `waiting` waits for the network or the server. */
export type SyncState = "synced" | "syncing" | "offline" | "waiting" | "blocked";

export interface RecordBacklog {
  unsentChangeCount: number;
  refusedChangeCount: number;
  hasPulled: boolean;
}

export interface SyncStatus {
  state: SyncState;
  isExchangingRecords: boolean;
  unsentChangeCount: number;
  unsentFileCount: number;
  /** Files that wait for room in the quota. */
  blockedFileCount: number;
  /** Records and files that the server refused for any other reason. */
  refusedCount: number;
  /** Of the running upload, from 0 to 1. */
  uploadProgress: number | undefined;
}

interface SyncActivity {
  isOnline: boolean;
  sync: JobState | null;
  uploads: JobState[];
}

export async function readRecordBacklog({ db }: Scope): Promise<RecordBacklog> {
  return {
    unsentChangeCount: await db.$count(outbox, ne(outbox.status, "refused")),
    refusedChangeCount: await db.$count(outbox, eq(outbox.status, "refused")),
    hasPulled: (await storedCursor.readValue(db)) !== undefined,
  };
}

function getSyncState(
  backlog: RecordBacklog,
  { isOnline, sync, uploads }: SyncActivity,
): SyncState {
  if (backlog.refusedChangeCount > 0 || uploads.some(({ status }) => status === "failed"))
    return "blocked";
  const hasWork = !backlog.hasPulled || backlog.unsentChangeCount > 0 || uploads.length > 0;
  if (!isOnline) return hasWork ? "waiting" : "offline";

  // A periodic check that finds nothing reports no progress, so it does not show.
  const jobs = sync ? [sync, ...uploads] : uploads;
  if (jobs.some(({ progress }) => progress > 0)) return "syncing";
  if (jobs.some(({ errorCode }) => errorCode !== null)) return "waiting";
  return hasWork ? "syncing" : "synced";
}

export function getSyncStatus(backlog: RecordBacklog, activity: SyncActivity): SyncStatus {
  const { uploads } = activity;
  const failedUploads = uploads.filter(({ status }) => status === "failed");
  const blockedUploads = failedUploads.filter(({ errorCode }) => errorCode === "QUOTA_EXCEEDED");
  return {
    state: getSyncState(backlog, activity),
    isExchangingRecords: activity.sync?.status === "running",
    unsentChangeCount: backlog.unsentChangeCount,
    unsentFileCount: uploads.length - failedUploads.length,
    blockedFileCount: blockedUploads.length,
    refusedCount: backlog.refusedChangeCount + failedUploads.length - blockedUploads.length,
    uploadProgress: uploads.find(({ status }) => status === "running")?.progress,
  };
}
