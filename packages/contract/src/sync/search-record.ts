import { z } from "zod";
import type { SearchResponse } from "../responses/search";
import { createSnapshotSchema, mediaKeySchema } from "./fields";
import { defineRecord } from "./record-definition";

export type SearchResult = Pick<SearchResponse, "matches" | "solution">;

export const searchRecord = defineRecord(
  z.object({
    /** The thumbnail, which is the only file of a search that syncs. */
    photoKey: mediaKeySchema,
    ocrText: z.string().default(""),
    matchedQuestionIds: z.array(z.string()).default([]),
    aiExplanation: z.string().nullish(),
    /** The text that `aiExplanation` explains, which the user may have edited from `ocrText`. */
    explainedText: z.string().nullish(),
    fullPhotoKey: mediaKeySchema,
    /** Absent until the server has answered. */
    result: createSnapshotSchema<SearchResult>().nullish(),
  }),
  { mediaFields: { photoKey: "thumbnail", fullPhotoKey: "local" }, storageKind: "history" },
);
