import { z } from "zod";
import type { Answer } from "../answer";
import { createSnapshotSchema } from "./fields";
import { defineRecord } from "./record-definition";

/** Its id is `deriveRecordId("favorite", questionId)`, so two phones create the same record. */
export const favoriteRecord = defineRecord(
  z.object({
    questionId: z.string().min(1),
    answer: createSnapshotSchema<Extract<Answer, { kind: "question" }>>().nullish(),
  }),
);
