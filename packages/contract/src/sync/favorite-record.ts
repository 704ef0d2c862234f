import { z } from "zod";
import { defineRecord } from "./record-definition";

/** Its id is `deriveRecordId("favorite", questionId)`, so two phones create the same record. */
export const favoriteRecord = defineRecord(z.object({ questionId: z.string().min(1) }));
