import { v5 as createNameBasedUuid } from "uuid";
import { z } from "zod";
import { isMediaKey } from "../media";
import { timestampSchema } from "./fields";
import type { MediaRole } from "./record-definition";
import {
  RECORD_DEFINITIONS,
  type RecordFields,
  type RecordIdentity,
  type RecordType,
} from "./record-types";

const RECORD_ID_NAMESPACE = "6f1d4c0e-52b7-4a39-9d6a-0c8e7b3f21a4";

const commonFieldsSchema = z.object({ createdAt: timestampSchema.optional() });

/** Returns the same id on every device for the same `type` and `naturalKey`. */
export function deriveRecordId(type: RecordType, ...naturalKey: (string | number)[]): string {
  return createNameBasedUuid(JSON.stringify([type, ...naturalKey]), RECORD_ID_NAMESPACE);
}

export function formatRecordKey({ type, id }: RecordIdentity): string {
  return `${type}:${id}`;
}

/**
 * Validates `data` and applies defaults, or throws a ZodError. Unknown fields are kept, so an edit
 * by an older app version does not drop what a newer one wrote.
 */
export function parseRecordData(type: RecordType, data: object): RecordFields {
  return {
    ...data,
    ...commonFieldsSchema.parse(data),
    ...RECORD_DEFINITIONS[type].schema.parse(data),
  };
}

export function getParentId(type: RecordType, data: RecordFields): string | null {
  const { parentField } = RECORD_DEFINITIONS[type];
  const parentId = parentField && data[parentField];
  return typeof parentId === "string" ? parentId : null;
}

export interface MediaReference {
  key: string;
  role: MediaRole;
}

export function listMediaReferences(type: RecordType, data: RecordFields): MediaReference[] {
  return Object.entries(RECORD_DEFINITIONS[type].mediaFields ?? {}).flatMap(([field, role]) => {
    const keys = [data[field]].flat().filter(isMediaKey);
    return role ? keys.map((key) => ({ key, role })) : [];
  });
}

/** Lists the keys of the files of `data` that belong on the server. */
export function listSyncedMediaKeys(type: RecordType, data: RecordFields): string[] {
  const references = listMediaReferences(type, data);
  return references.filter(({ role }) => role !== "local").map(({ key }) => key);
}
