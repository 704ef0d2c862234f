import { z } from "zod";
import { SIGN_IN_METHODS } from "../account";
import { GRADES } from "../grades";
import { PAYMENT_SOURCES } from "../membership";
import { storageUsageSchema } from "./media";
import { membershipSchema, pendingOrderSchema } from "./membership";

export const userSchema = z.object({
  id: z.guid(),
  displayName: z.string(),
  grade: z.enum(GRADES).nullable().describe("Null until the user completes the profile."),
  role: z.enum(["student", "teacher"]),
  createdAt: z.iso.datetime(),
  trialGrantedAt: z.iso.datetime().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const signInMethodsResponseSchema = z.object({ methods: z.array(z.enum(SIGN_IN_METHODS)) });
export type SignInMethodsResponse = z.infer<typeof signInMethodsResponseSchema>;

export const phoneCodeResponseSchema = z.object({ resendAfterSeconds: z.int() });
export type PhoneCodeResponse = z.infer<typeof phoneCodeResponseSchema>;

export const signInResponseSchema = z.object({
  token: z.string(),
  user: userSchema,
  trialGranted: z.boolean(),
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const accountResponseSchema = z.object({
  user: userSchema,
  membership: membershipSchema,
  storage: storageUsageSchema,
  pendingOrder: pendingOrderSchema.nullable(),
  paymentSources: z
    .array(z.enum(PAYMENT_SOURCES))
    .describe("The stores whose payments this server can validate."),
});
export type AccountResponse = z.infer<typeof accountResponseSchema>;
