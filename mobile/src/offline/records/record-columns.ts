import type { RecordData, RecordType, VersionVector } from "@dogear/contract";
import { type SQL, sql } from "drizzle-orm";
import { integer, text } from "drizzle-orm/sqlite-core";

/** The columns of every record table. Times are milliseconds since the epoch. */
export function createRecordColumns<Type extends RecordType>() {
  return {
    id: text().primaryKey(),
    /** The value of the type's `parentField`. */
    parentId: text(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    version: text({ mode: "json" }).$type<VersionVector>().notNull(),
    data: text({ mode: "json" }).$type<RecordData<Type>>().notNull(),
  };
}

/** The expression of a generated column that makes `field` of `data` indexable. */
export function extractField(field: string): SQL {
  return sql.raw(`data ->> '${field}'`);
}
