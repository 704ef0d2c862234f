import { z } from "zod";
import { mediaKeySchema } from "./fields";
import { defineRecord } from "./record-definition";

/** A worksheet's PDF. Its id is `deriveRecordId("export", fileKey)`. */
export const exportRecord = defineRecord(
  z.object({
    title: z.string(),
    fileKey: mediaKeySchema,
    questionCount: z.int().min(0).default(0),
    hasAnswers: z.boolean().default(false),
  }),
  { mediaFields: { fileKey: "upload" }, storageKind: "exports" },
);
