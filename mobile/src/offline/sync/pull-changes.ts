import { formatRecordKey, includesVersion, RECORD_TYPES, type SyncChange } from "@dogear/contract";
import { fetchChanges } from "../../api/sync";
import { isInList } from "../database/bulk-sql";
import type { Database } from "../database/local-database";
import { StoredValue } from "../database/stored-value";
import type { JobContext } from "../jobs/job-type";
import { enqueueMissingUploads } from "../media/upload-queue";
import { listIds, type StampedRecord, writeRecordRows } from "../records/record-rows";
import { addAllRecordsToOutbox, matchOutboxEntries } from "./outbox";
import { outbox } from "./outbox.schema";

// An app skips the types that it does not know, so an update that adds one needs a new cursor.
export const storedCursor = new StoredValue<string>(`sync.cursor:${RECORD_TYPES.join(",")}`);

function toStampedRecord(change: SyncChange): StampedRecord {
  const { type, id, version, deleted, data } = change;
  return {
    type,
    id,
    version,
    updatedAt: Date.parse(change.updatedAt),
    data: deleted ? null : data,
  };
}

/**
 * Stores each change unless the outbox has an edit that the change does not include. The server
 * resolves that conflict when the edit is pushed, and a later pull brings the result.
 */
async function applyChanges(db: Database, changes: SyncChange[]): Promise<void> {
  if (changes.length === 0) return;
  const entries = await db
    .select({ type: outbox.type, id: outbox.id, version: outbox.version })
    .from(outbox)
    .where(isInList(outbox.id, listIds(changes)));
  const entriesByKey = new Map(entries.map((entry) => [formatRecordKey(entry), entry]));
  const findEntry = (change: SyncChange) => entriesByKey.get(formatRecordKey(change));

  const applicableChanges = changes
    .filter((change) => RECORD_TYPES.includes(change.type))
    .filter((change) => includesVersion(change.version, findEntry(change)?.version ?? {}));
  await writeRecordRows(db, applicableChanges.map(toStampedRecord));

  const confirmedEntries = applicableChanges.flatMap((change) => findEntry(change) ?? []);
  if (confirmedEntries.length > 0)
    await db.delete(outbox).where(matchOutboxEntries(confirmedEntries));
}

/** Commits one page of changes together with its cursor. Returns whether more pages follow. */
async function pullPage({ scope, signal }: JobContext): Promise<boolean> {
  const page = await fetchChanges(scope.api, await storedCursor.readValue(scope.db), signal);
  const serverTime = Date.parse(page.serverTime);
  const offsetMs = serverTime - scope.clock.getDeviceTime();

  await scope.database.runTransaction(async (db) => {
    await scope.clock.applySample(db, { serverTime, offsetMs });
    if (page.isCursorReset) await addAllRecordsToOutbox(db);
    await applyChanges(db, page.changes);
    await enqueueMissingUploads(db, scope.jobs, page.missingMediaKeys);
    await storedCursor.writeValue(db, page.cursor);
  });
  return page.hasMore;
}

export async function pullChanges(context: JobContext): Promise<void> {
  for (let pageCount = 1; await pullPage(context); pageCount += 1) {
    // The total is unknown, but at least one more page follows.
    context.reportProgress(pageCount / (pageCount + 1));
  }
}
