import { MAX_RECORD_LENGTH, type PushedChange } from "@dogear/contract";
import { eq } from "drizzle-orm";
import { sendChanges } from "../../api/sync";
import type { Database } from "../database/local-database";
import type { JobContext } from "../jobs/job-type";
import { matchOutboxEntries } from "./outbox";
import { outbox, type OutboxEntry } from "./outbox.schema";

const MAX_BATCH_ENTRY_COUNT = 250;

function getDataLength(entry: OutboxEntry): number {
  return JSON.stringify(entry.data).length;
}

/** Reads pending entries with at most `MAX_RECORD_LENGTH` of data, or one entry that has more. */
async function readNextBatch(db: Database): Promise<OutboxEntry[]> {
  const entries = await db
    .select()
    .from(outbox)
    .where(eq(outbox.status, "pending"))
    .orderBy(outbox.sendOrder)
    .limit(MAX_BATCH_ENTRY_COUNT);
  let batchLength = 0;
  for (const [index, entry] of entries.entries()) {
    batchLength += getDataLength(entry);
    if (batchLength > MAX_RECORD_LENGTH) return entries.slice(0, Math.max(index, 1));
  }
  return entries;
}

function toPushedChange({ type, id, editedAt, version, data }: OutboxEntry): PushedChange {
  const updatedAt = new Date(editedAt).toISOString();
  return { type, id, updatedAt, editVersion: version, deleted: data === null, data: data ?? {} };
}

async function setStatus(db: Database, entries: OutboxEntry[], status: OutboxEntry["status"]) {
  if (entries.length > 0)
    await db.update(outbox).set({ status }).where(matchOutboxEntries(entries));
}

async function pushBatch({ scope, signal }: JobContext, batch: OutboxEntry[]): Promise<void> {
  // The server could refuse such an entry only by failing the whole request.
  if (getDataLength(batch[0]) > MAX_RECORD_LENGTH) return setStatus(scope.db, batch, "refused");

  const { refused } = await sendChanges(scope.api, batch.map(toPushedChange), signal);
  const refusedEntries = refused.map(({ index }) => batch[index]);
  await setStatus(scope.db, batch, "sent");
  await setStatus(scope.db, refusedEntries, "refused");
}

/** Sends every pending outbox entry, and returns their count. */
export async function pushChanges(context: JobContext): Promise<number> {
  let entryCount = 0;
  let batch = await readNextBatch(context.scope.db);
  while (batch.length > 0) {
    await pushBatch(context, batch);
    entryCount += batch.length;
    batch = await readNextBatch(context.scope.db);
  }
  return entryCount;
}
