import type { RecordData, RecordType } from "@dogear/contract";

interface RecordMetadata {
  id: string;
  /** ISO 8601. */
  createdAt: string;
  updatedAt: string;
}

export type LocalRecord<Type extends RecordType> = RecordData<Type> & RecordMetadata;

/** Converts a row of a record table. */
export function toLocalRecord<Data extends object>(row: {
  id: string;
  createdAt: number;
  updatedAt: number;
  data: Data;
}): Data & RecordMetadata {
  return {
    ...row.data,
    id: row.id,
    createdAt: new Date(row.createdAt).toISOString(),
    updatedAt: new Date(row.updatedAt).toISOString(),
  };
}
