import { RECORD_DEFINITIONS, RECORD_TYPES, type RecordType } from "@dogear/contract";
import { eq, type SQL, sql } from "drizzle-orm";
import { replaceRows } from "../database/bulk-sql";
import type { Database } from "../database/local-database";
import type { StampedRecord } from "../records/record-rows";
import { RECORD_TABLES } from "../records/record-tables";
import { tombstones } from "../records/tombstones.schema";
import { outbox, type OutboxEntry } from "./outbox.schema";

/**
 * The outbox can span several requests. In this order the server never sees, between two of them,
 * a live page in a deleted document or more pages than the document ends up with.
 */
function getSendOrder(type: RecordType, { isDeleted }: { isDeleted: boolean }): number {
  if (RECORD_DEFINITIONS[type].parentField) return isDeleted ? 1 : 2;
  return isDeleted ? 3 : 0;
}

export function addToOutbox(db: Database, records: StampedRecord[], editedAt: number) {
  const entries = records.map(({ type, id, version, data }): OutboxEntry => {
    const sendOrder = getSendOrder(type, { isDeleted: data === null });
    return {
      type,
      id,
      status: "pending",
      sendOrder,
      editedAt,
      isTimeVerified: false,
      version,
      data,
    };
  });
  return replaceRows(db, outbox, entries);
}

/** Adds every record and tombstone that is not in the outbox, for a full two-way merge. */
export async function addAllRecordsToOutbox(db: Database): Promise<void> {
  for (const type of RECORD_TYPES) {
    await db.run(sql`
      insert or ignore into ${outbox}
        (type, id, status, send_order, edited_at, is_time_verified, version, data)
      select ${type}, id, 'pending', ${getSendOrder(type, { isDeleted: false })},
        updated_at, true, version, data from ${RECORD_TABLES[type]}
      union all
      select type, id, 'pending', ${getSendOrder(type, { isDeleted: true })},
        updated_at, true, version, null from ${tombstones} where type = ${type}`);
  }
}

/** Matches the rows of `entries` that no later edit has replaced. */
export function matchOutboxEntries(entries: Pick<OutboxEntry, "id" | "type" | "version">[]): SQL {
  const identities = entries.map(({ id, type, version }) => [id, type, version]);
  return sql`(${outbox.id}, ${outbox.type}, ${outbox.version}) in (
    select value ->> 0, value ->> 1, value ->> 2 from json_each(${JSON.stringify(identities)}))`;
}

export async function requeueOutboxEntries(db: Database, status: "sent" | "refused") {
  await db.update(outbox).set({ status: "pending" }).where(eq(outbox.status, status));
}
