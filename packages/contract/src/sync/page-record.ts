import { z } from "zod";
import { mediaKeySchema, recordIdSchema, timestampSchema } from "./fields";
import { defineRecord } from "./record-definition";

export const PAGE_FILTERS = ["original", "clean", "black_and_white"] as const;
export type PageFilter = (typeof PAGE_FILTERS)[number];

const pointSchemas = [z.number(), z.number()] as const;
const textRangesSchema = z.array(z.object({ start: z.int().min(0), end: z.int().min(0) }));

export const pageRecord = defineRecord(
  z.object({
    documentId: recordIdSchema,
    /** Orders the pages that the document's `pageOrder` does not list. */
    order: z.int().default(0),
    /** The finished JPEG, with `corners`, `filter` and `rotation` applied. Absent until processed. */
    imageKey: mediaKeySchema,
    /** In the pixels of the original. */
    corners: z
      .tuple([...pointSchemas, ...pointSchemas, ...pointSchemas, ...pointSchemas])
      .optional(),
    filter: z.enum(PAGE_FILTERS).optional(),
    rotation: z.literal([0, 90, 180, 270]).optional(),
    /** Which page of an open book this is, when the original shows two. */
    spreadIndex: z.literal([0, 1]).optional(),
    /** The edges were not found with confidence, and the user has not checked them yet. */
    needsReview: z.boolean().optional(),
    /** The total size of the image and the thumbnail. */
    byteCount: z.int().min(0).optional(),
    /** The text as the user edited it. Recognized text is a `recognition` record. */
    ocrText: z.string().nullish(),
    highlights: textRangesSchema.default([]),
    /** The lines of `ocrText` that may be misread, and that the user has not checked. */
    doubtfulRanges: textRangesSchema.optional(),
    /** The `createdAt` of the latest recognition that the user has edited, merged or dismissed. */
    seenRecognitionAt: timestampSchema.optional(),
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
