import { z } from "zod";
import type { Answer } from "../answer";
import { SUBJECTS } from "../subjects";
import { createSnapshotSchema, mediaKeySchema, recordIdSchema } from "./fields";
import { defineRecord } from "./record-definition";

/** In fractions of the original photo's width and height. */
const rectangleSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number().positive(),
  height: z.number().positive(),
});

const photoEditSchema = z.object({ crop: rectangleSchema, covers: z.array(rectangleSchema) });
export type PhotoEdit = z.infer<typeof photoEditSchema>;

export const mistakeRecord = defineRecord(
  z.object({
    questionId: z.string().nullish(),
    /** The original photo, which no edit changes. */
    photoKey: mediaKeySchema,
    stemText: z.string().default(""),
    myNote: z.string().default(""),
    subject: z.enum(SUBJECTS),
    tags: z.array(z.string()).default([]),
    mastered: z.boolean().default(false),
    /** Shows the covered photo if there is one, and otherwise the original. */
    thumbnailKey: mediaKeySchema,
    mySolution: z.string().optional(),
    answer: createSnapshotSchema<Answer>().nullish(),
    /** The `stemText` that the app filled in. A `stemText` that differs from it was typed. */
    initialStemText: z.string().optional(),
    /** Identifies the search result that the entry was added from. */
    sourceKey: z.string().nullish(),
    photoEdit: photoEditSchema.nullish(),
    /** The photo with `photoEdit` applied. */
    coveredPhotoKey: mediaKeySchema,
  }),
  {
    // Another phone downloads a `thumbnail` file ahead of use, so a review shows it offline.
    mediaFields: { thumbnailKey: "thumbnail", coveredPhotoKey: "thumbnail", photoKey: "upload" },
    storageKind: "mistakes",
    typedTextFields: ["stemText", "myNote", "mySolution"],
  },
);

/**
 * The result of a search that ran after its mistake was created. As a separate record, it cannot
 * conflict with an edit of the mistake. Its id is `deriveRecordId("mistake_match", mistakeId)`.
 */
export const mistakeMatchRecord = defineRecord(
  z.object({
    mistakeId: recordIdSchema,
    recognizedText: z.string(),
    questionId: z.string().nullish(),
    answer: createSnapshotSchema<Answer>().nullish(),
  }),
  { parentField: "mistakeId" },
);
