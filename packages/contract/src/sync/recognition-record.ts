import { z } from "zod";
import { LANGUAGES } from "../languages";
import type { OcrLine } from "../responses/recognition";
import { createSnapshotSchema, mediaKeySchema, recordIdSchema } from "./fields";
import { defineRecord } from "./record-definition";

/** The recognized text of a page. Its id is `deriveRecordId("recognition", pageId)`. */
export const recognitionRecord = defineRecord(
  z.object({
    pageId: recordIdSchema,
    /** The image that was read. `lines` fit the page only while it has this `imageKey`. */
    imageKey: mediaKeySchema,
    text: z.string(),
    lang: z.enum(LANGUAGES),
    lines: z.array(createSnapshotSchema<OcrLine>()).default([]),
  }),
  { parentField: "pageId" },
);
