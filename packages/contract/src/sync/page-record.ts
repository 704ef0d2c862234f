import { z } from "zod";
import { mediaKeySchema, recordIdSchema } from "./fields";
import { defineRecord } from "./record-definition";

export const pageRecord = defineRecord(
  z.object({
    documentId: recordIdSchema,
    /** Orders the pages that the document's `pageOrder` does not list. */
    order: z.int().default(0),
    imageKey: mediaKeySchema,
    corners: z.array(z.number()).length(8).optional(),
    /** The text as the user edited it. Recognized text is a `recognition` record. */
    ocrText: z.string().nullish(),
    highlights: z.array(z.object({ start: z.int().min(0), end: z.int().min(0) })).default([]),
    thumbnailKey: mediaKeySchema,
    originalKey: mediaKeySchema,
  }),
  {
    mediaFields: { thumbnailKey: "thumbnail", imageKey: "upload", originalKey: "local" },
    storageKind: "documents",
    typedTextFields: ["ocrText"],
    parentField: "documentId",
  },
);
