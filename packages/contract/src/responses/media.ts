import { z } from "zod";
import { STORAGE_KINDS } from "../media";

export const storageUsageSchema = z.object({
  usedBytes: z.int(),
  quotaBytes: z.int(),
  bytesByKind: z.record(z.enum(STORAGE_KINDS), z.int()),
});
export type StorageUsage = z.infer<typeof storageUsageSchema>;

export const mediaUploadResponseSchema = z.object({ key: z.string(), bytes: z.int() });
export type MediaUploadResponse = z.infer<typeof mediaUploadResponseSchema>;

export const mediaLookupResponseSchema = z.object({ missingKeys: z.array(z.string()) });
export type MediaLookupResponse = z.infer<typeof mediaLookupResponseSchema>;
