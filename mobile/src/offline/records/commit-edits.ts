import { incrementVersion, listSyncedMediaKeys } from "@dogear/contract";
import type { Database } from "../database/local-database";
import type { JobQueue } from "../jobs/job-queue";
import { SINGLETON_JOB_KEY } from "../jobs/job-type";
import { enqueueNewUploads } from "../media/upload-queue";
import { addToOutbox } from "../sync/outbox";
import type { SyncClock } from "../sync/sync-clock";
import { syncJob } from "../sync/sync-job";
import {
  groupRecordsByType,
  listIds,
  readRecordStamps,
  type RecordContent,
  type RecordStamp,
  writeRecordRows,
} from "./record-rows";

/** Edits within this time, such as keystrokes, are sent in one request. */
const SYNC_DELAY_MS = 1_000;
const INITIAL_STAMP: RecordStamp = { updatedAt: 0, version: {} };

export interface EditContext {
  /** Identifies this phone in version vectors. */
  replicaId: string;
  /** False for the guest, whose records never leave the phone. */
  isSynced: boolean;
  clock: SyncClock;
  jobs: JobQueue;
  createId: () => string;
}

/** Writes `edits` with their outbox entries and upload jobs. `db` is an open transaction. */
export async function commitEdits(
  db: Database,
  { replicaId, isSynced, clock, jobs }: EditContext,
  edits: RecordContent[],
): Promise<void> {
  const editedAt = clock.getTime();
  for (const [type, group] of groupRecordsByType(edits)) {
    const previousStamps = await readRecordStamps(db, type, listIds(group));
    const records = group.map((edit) => {
      const previous = previousStamps.get(edit.id) ?? INITIAL_STAMP;
      const updatedAt = Math.max(editedAt, previous.updatedAt + 1);
      const version = incrementVersion(previous.version, replicaId, editedAt);
      return { ...edit, updatedAt, version };
    });
    await writeRecordRows(db, records);
    if (isSynced) await addToOutbox(db, records, editedAt);
  }
  if (!isSynced || edits.length === 0) return;

  const mediaKeys = edits.flatMap(({ type, data }) => listSyncedMediaKeys(type, data ?? {}));
  await enqueueNewUploads(db, jobs, mediaKeys);
  await jobs.enqueueJob(syncJob, SINGLETON_JOB_KEY, null, { db, startDelayMs: SYNC_DELAY_MS });
}
