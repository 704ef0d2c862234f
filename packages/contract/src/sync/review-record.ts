import { z } from "zod";
import { recordIdSchema, timestampSchema } from "./fields";
import { defineRecord } from "./record-definition";

/** One graded review of a mistake, at the record's `createdAt`. */
export const reviewRecord = defineRecord(
  z.object({
    mistakeId: recordIdSchema,
    /** The FSRS rating, from 1 (again) to 4 (easy). */
    rating: z.literal([1, 2, 3, 4]),
    /** When the next review is due. Without it, the mistake is due at once. */
    dueAt: timestampSchema.optional(),
  }),
  { parentField: "mistakeId" },
);
