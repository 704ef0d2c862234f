import { z } from "zod";
import { SUBJECTS } from "../subjects";
import { mediaKeySchema } from "./fields";
import { defineRecord } from "./record-definition";

export const mistakeRecord = defineRecord(
  z.object({
    questionId: z.string().nullish(),
    photoKey: mediaKeySchema,
    stemText: z.string().default(""),
    myNote: z.string().default(""),
    subject: z.enum(SUBJECTS),
    tags: z.array(z.string()).default([]),
    mastered: z.boolean().default(false),
    thumbnailKey: mediaKeySchema,
  }),
  {
    mediaFields: { thumbnailKey: "thumbnail", photoKey: "upload" },
    storageKind: "mistakes",
    typedTextFields: ["stemText", "myNote"],
  },
);
