import { z } from "zod";
import { ERROR_STATUS_CODES, type ErrorCode } from "../errors";

export const healthResponseSchema = z.object({ status: z.literal("ok") });
export type HealthResponse = z.infer<typeof healthResponseSchema>;

const errorDetailsSchema = z.object({
  usedBytes: z.int().optional().describe("Set with QUOTA_EXCEEDED."),
  quotaBytes: z.int().optional().describe("Set with QUOTA_EXCEEDED."),
  remainingAttempts: z.int().optional().describe("Set with CODE_INCORRECT."),
  retryAfterSeconds: z.int().optional().describe("Also sent as the Retry-After header."),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorResponseSchema = z.object({
  statusCode: z.int(),
  code: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
  message: z.string(),
  ...errorDetailsSchema.shape,
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
