import { z } from "zod";
import { mediaKeySchema } from "./fields";
import { defineRecord } from "./record-definition";

export const exportRecord = defineRecord(z.object({ title: z.string(), fileKey: mediaKeySchema }), {
  mediaFields: { fileKey: "upload" },
  storageKind: "exports",
});
