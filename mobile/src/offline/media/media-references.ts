import { formatRecordKey, listMediaReferences } from "@dogear/contract";
import { and, eq, exists, notInArray, type SQL, type SQLWrapper } from "drizzle-orm";
import { isInList, replaceRows } from "../database/bulk-sql";
import type { Database } from "../database/local-database";
import type { RecordContent } from "../records/record-rows";
import { mediaReferences } from "./media.schema";

export async function replaceMediaReferences(db: Database, records: RecordContent[]) {
  const rows = records.flatMap((record) => {
    const references = listMediaReferences(record.type, record.data ?? {});
    return references.map((reference) => ({ holder: formatRecordKey(record), ...reference }));
  });
  const holders = records.map(formatRecordKey);
  await db.delete(mediaReferences).where(isInList(mediaReferences.holder, holders));
  await replaceRows(db, mediaReferences, rows);
}

/** The condition that a reference to `keyColumn` exists and meets `condition`. */
export function hasReference(db: Database, keyColumn: SQLWrapper, condition?: SQL): SQL {
  const references = db.select({ key: mediaReferences.key }).from(mediaReferences);
  return exists(references.where(and(eq(mediaReferences.key, keyColumn), condition)));
}

/** The condition that a record needs the file of `keyColumn` on the server. */
export function hasSyncedReference(db: Database, keyColumn: SQLWrapper): SQL {
  return hasReference(db, keyColumn, notInArray(mediaReferences.role, ["local", "cached"]));
}
