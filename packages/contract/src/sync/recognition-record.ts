import { z } from "zod";
import { LANGUAGES } from "../languages";
import type { OcrLine } from "../recognition";
import { createSnapshotSchema, recordIdSchema } from "./fields";
import { defineRecord } from "./record-definition";

/** The recognized text of a page. Its id is `deriveRecordId("recognition", pageId)`. */
export const recognitionRecord = defineRecord(
  z.object({
    pageId: recordIdSchema,
    text: z.string(),
    lang: z.enum(LANGUAGES),
    lines: z.array(createSnapshotSchema<OcrLine>()).default([]),
  }),
  { parentField: "pageId" },
);
