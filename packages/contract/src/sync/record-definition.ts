import type { z } from "zod";
import type { StorageKind } from "../media";

/**
 * - `upload`: uploaded; another phone downloads it when it is opened.
 * - `thumbnail`: uploaded; another phone downloads it after a sync.
 * - `local`: never uploaded; the phone keeps it as long as the record names it.
 */
export type MediaRole = "upload" | "thumbnail" | "local";

export interface RecordTraits<Field extends string = string> {
  /** Fields that hold a media key or an array of media keys. */
  mediaFields?: Partial<Record<Field, MediaRole>>;
  /** The storage meter's category for the record's files. The default is `other`. */
  storageKind?: StorageKind;
  /** Fields whose losing value in a conflict is kept as a `text_version` record. */
  typedTextFields?: Field[];
  /** The field with the id of the record whose deletion also deletes this one. */
  parentField?: Field;
}

export interface RecordDefinition<Schema extends z.ZodObject = z.ZodObject> extends RecordTraits {
  schema: Schema;
}

export function defineRecord<Schema extends z.ZodObject>(
  schema: Schema,
  traits: RecordTraits<keyof Schema["shape"] & string> = {},
): RecordDefinition<Schema> {
  return { schema, ...traits };
}
