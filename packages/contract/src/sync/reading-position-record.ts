import { z } from "zod";
import { recordIdSchema } from "./fields";
import { defineRecord } from "./record-definition";

/** Its id is `deriveRecordId("reading_position", documentId)`. */
export const readingPositionRecord = defineRecord(
  z.object({ documentId: recordIdSchema, pageId: recordIdSchema }),
  { parentField: "documentId" },
);
