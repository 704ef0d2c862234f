import {
  MAX_RECORD_LENGTH,
  parseRecordData,
  RECORD_TYPES,
  recordIdSchema,
  type RefusedChange,
  timestampSchema,
  type VersionVector,
} from "@dogear/contract";
import { z } from "zod";
import { isWithinDepth } from "../common/validation";
import type { ServerRecord } from "./server-record";

/** A time further ahead than this comes from a wrong clock. */
const MAX_CLOCK_LEAD_MS = 60_000;
const MAX_DATA_DEPTH = 32;
const MAX_REPLICA_COUNT = 256;

export interface IncomingChange extends Omit<ServerRecord, "version"> {
  version?: VersionVector;
}

const dataSchema = z
  .record(z.string(), z.unknown())
  .refine((data) => isWithinDepth(data, MAX_DATA_DEPTH), {
    error: `data must have at most ${MAX_DATA_DEPTH} levels`,
    abort: true,
  })
  .refine(
    (data) => JSON.stringify(data).length <= MAX_RECORD_LENGTH,
    `data must have at most ${MAX_RECORD_LENGTH} characters as JSON`,
  );

const versionSchema = z
  .record(z.string().regex(/^[0-9a-f]{1,32}$/i), z.int().positive())
  .refine((version) => {
    const replicaCount = Object.keys(version).length;
    return replicaCount > 0 && replicaCount <= MAX_REPLICA_COUNT;
  }, `editVersion must have from 1 to ${MAX_REPLICA_COUNT} replicas`);

const changeSchema = z.object({
  type: z.enum(RECORD_TYPES),
  id: recordIdSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean().default(false),
  data: dataSchema.nullish(),
  editVersion: versionSchema.optional(),
});

function isInFuture(timestamp: unknown, now: Date): boolean {
  return Date.parse(String(timestamp)) > now.getTime() + MAX_CLOCK_LEAD_MS;
}

function parseChange(input: unknown, now: Date): IncomingChange {
  const { editVersion: version, ...change } = changeSchema.parse(input);
  const claimedTime = new Date(Math.max(Date.parse(change.updatedAt), 0));
  const updatedAt = isInFuture(change.updatedAt, now) ? now : claimedTime;
  const data = change.deleted ? {} : parseRecordData(change.type, change.data ?? {});
  if (isInFuture(data.createdAt, now)) data.createdAt = updatedAt.toISOString();
  return { ...change, version, updatedAt, data };
}

/** Validates each change separately, so that a refused one does not block the others. */
export function parseChanges(inputs: unknown[], now: Date) {
  const changes: IncomingChange[] = [];
  const refused: RefusedChange[] = [];
  for (const [index, input] of inputs.entries()) {
    try {
      changes.push(parseChange(input, now));
    } catch (error) {
      if (!(error instanceof z.ZodError)) throw error;
      refused.push({ index, message: z.prettifyError(error) });
    }
  }
  return { changes, refused };
}
