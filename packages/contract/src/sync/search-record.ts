import { z } from "zod";
import { mediaKeySchema } from "./fields";
import { defineRecord } from "./record-definition";

export const searchRecord = defineRecord(
  z.object({
    /** The thumbnail, which is the only file of a search that syncs. */
    photoKey: mediaKeySchema,
    ocrText: z.string().default(""),
    matchedQuestionIds: z.array(z.string()).default([]),
    aiExplanation: z.string().nullish(),
    fullPhotoKey: mediaKeySchema,
  }),
  { mediaFields: { photoKey: "thumbnail", fullPhotoKey: "local" }, storageKind: "history" },
);
