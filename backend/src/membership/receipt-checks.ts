import type { z } from "zod";
import { ApiError } from "../common/api-error";

export function assertReceipt(condition: unknown, message: string): asserts condition {
  if (!condition) throw new ApiError("INVALID_RECEIPT", message);
}

export function parseReceipt<T>(schema: z.ZodType<T>, payload: unknown): T {
  const result = schema.safeParse(payload);
  const invalidPaths = result.error?.issues.map((issue) => issue.path.join("."));
  assertReceipt(result.success, `The receipt has invalid fields: ${invalidPaths?.join(", ")}.`);
  return result.data;
}
