import { z } from "zod";
import { RECORD_TYPES } from "../sync/record-types";

export const syncChangeSchema = z
  .object({
    type: z.enum(RECORD_TYPES),
    id: z.guid(),
    updatedAt: z.iso.datetime(),
    deleted: z.boolean(),
    data: z.record(z.string(), z.unknown()).describe("The record's fields. Empty for a deletion."),
    version: z.record(z.string(), z.int()).describe("The latest edit's counter, by replica id."),
  })
  .describe("A record as the server has it.");
export type SyncChange = z.infer<typeof syncChangeSchema>;

export const refusedChangeSchema = z.object({
  index: z.int().describe("The index in the request's `changes`."),
  message: z.string(),
});
export type RefusedChange = z.infer<typeof refusedChangeSchema>;

export const syncPushResponseSchema = z.object({
  refused: z.array(refusedChangeSchema).describe("Every change that is not listed is committed."),
});
export type SyncPushResponse = z.infer<typeof syncPushResponseSchema>;

export const syncPullResponseSchema = z.object({
  changes: z.array(syncChangeSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  isCursorReset: z
    .boolean()
    .describe(
      "True when `since` is not in the server's history, as after a restored backup. `changes` " +
        "then starts from the beginning, and the client sends every record that the server lacks.",
    ),
  missingMediaKeys: z
    .array(z.string())
    .describe("Files that `changes` name and the server does not have."),
  serverTime: z.iso.datetime(),
});
export type SyncPullResponse = z.infer<typeof syncPullResponseSchema>;
