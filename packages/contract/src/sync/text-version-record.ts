import { z } from "zod";
import { recordIdSchema } from "./fields";
import { defineRecord } from "./record-definition";

/** A replaced value of a typed-text field. Its `createdAt` is when the text was written. */
export const textVersionRecord = defineRecord(
  z.object({ recordId: recordIdSchema, field: z.string(), text: z.string() }),
  { parentField: "recordId" },
);
