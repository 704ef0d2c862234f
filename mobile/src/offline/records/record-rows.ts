import {
  getParentId,
  RECORD_DEFINITIONS,
  RECORD_TYPES,
  type RecordFields,
  type RecordIdentity,
  type RecordType,
  type VersionVector,
} from "@dogear/contract";
import { and, eq, type SQL } from "drizzle-orm";
import { isInList, replaceRows } from "../database/bulk-sql";
import type { Database } from "../database/local-database";
import { replaceMediaReferences } from "../media/media-references";
import { RECORD_TABLES } from "./record-tables";
import { tombstones } from "./tombstones.schema";

export interface RecordContent extends RecordIdentity {
  /** Null for a deleted record. */
  data: RecordFields | null;
}

export interface RecordStamp {
  updatedAt: number;
  version: VersionVector;
}

export type StampedRecord = RecordContent & RecordStamp;

function matchTombstones(type: RecordType, ids: string[]): SQL | undefined {
  return and(eq(tombstones.type, type), isInList(tombstones.id, ids));
}

export function groupRecordsByType<Item extends RecordIdentity>(records: Item[]) {
  const types = [...new Set(records.map(({ type }) => type))];
  return types.map((type) => [type, records.filter((record) => record.type === type)] as const);
}

export function listIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

export function selectRecordRows(db: Database, type: RecordType) {
  const table = RECORD_TABLES[type];
  const { id, createdAt, updatedAt, data } = table;
  return db.select({ id, createdAt, updatedAt, data }).from(table);
}

/** Returns the stamps of the live and deleted records among `ids`, by id. */
export async function readRecordStamps(
  db: Database,
  type: RecordType,
  ids: string[],
): Promise<Map<string, RecordStamp>> {
  const table = RECORD_TABLES[type];
  const deletedRows = db
    .select({ id: tombstones.id, updatedAt: tombstones.updatedAt, version: tombstones.version })
    .from(tombstones)
    .where(matchTombstones(type, ids));
  const rows = await db
    .select({ id: table.id, updatedAt: table.updatedAt, version: table.version })
    .from(table)
    .where(isInList(table.id, ids))
    .unionAll(deletedRows);
  return new Map(rows.map((row) => [row.id, row]));
}

/** Reads the live records of `type` that match `condition`, and all of their descendants. */
export async function readRecordTrees(
  db: Database,
  type: RecordType,
  condition: SQL | undefined,
): Promise<RecordContent[]> {
  const rows = await selectRecordRows(db, type).where(condition);
  if (rows.length === 0) return [];
  const groups: RecordContent[][] = [rows.map(({ id, data }) => ({ type, id, data }))];
  for (const childType of RECORD_TYPES.filter((name) => RECORD_DEFINITIONS[name].parentField)) {
    const isChild = isInList(RECORD_TABLES[childType].parentId, listIds(rows));
    groups.push(await readRecordTrees(db, childType, isChild));
  }
  return groups.flat();
}

async function writeLiveRows(db: Database, type: RecordType, records: StampedRecord[]) {
  const rows = records.flatMap(({ id, updatedAt, version, data }) => {
    if (!data) return [];
    const createdAt = typeof data.createdAt === "string" ? Date.parse(data.createdAt) : updatedAt;
    return { id, parentId: getParentId(type, data), createdAt, updatedAt, version, data };
  });
  if (rows.length === 0) return;
  await replaceRows(db, RECORD_TABLES[type], rows);
  await db.delete(tombstones).where(matchTombstones(type, listIds(rows)));
}

async function writeTombstones(db: Database, type: RecordType, records: StampedRecord[]) {
  const rows = records.flatMap(({ id, updatedAt, version, data }) =>
    data ? [] : { type, id, updatedAt, version },
  );
  if (rows.length === 0) return;
  const table = RECORD_TABLES[type];
  await replaceRows(db, tombstones, rows);
  await db.delete(table).where(isInList(table.id, listIds(rows)));
}

/** Stores local edits and pulled changes alike. `db` is an open transaction. */
export async function writeRecordRows(db: Database, records: StampedRecord[]): Promise<void> {
  for (const [type, group] of groupRecordsByType(records)) {
    await writeLiveRows(db, type, group);
    await writeTombstones(db, type, group);
    if (RECORD_DEFINITIONS[type].mediaFields) await replaceMediaReferences(db, group);
  }
}
