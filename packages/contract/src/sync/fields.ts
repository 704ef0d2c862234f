import { z } from "zod";

export const recordIdSchema = z.guid().toLowerCase();

export const timestampSchema = z.iso.datetime({ offset: true });

/** Absent, null or empty when the record has no such file. */
export const mediaKeySchema = z.string().max(200).nullish();

/** A copy of an API object, such as a `Match`, that a record keeps for offline use. */
export function createSnapshotSchema<Snapshot extends object>() {
  return z.custom<Snapshot>((value) => typeof value === "object" && value !== null);
}
