import { z } from "zod";

// The fields that Dogear reads from Apple's payloads. Dates are epoch milliseconds.

const signedDataSchema = z.object({ signedDate: z.number() });

/** JWSTransactionDecodedPayload */
export const transactionSchema = signedDataSchema.extend({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  bundleId: z.string(),
  environment: z.string(),
  productId: z.string(),
  purchaseDate: z.number(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
  transactionReason: z.string().optional(),
  appAccountToken: z.guid().toLowerCase().optional(),
});
export type AppStoreTransaction = z.infer<typeof transactionSchema>;

/** JWSRenewalInfoDecodedPayload */
export const renewalInfoSchema = signedDataSchema.extend({ autoRenewStatus: z.number() });

/** responseBodyV2DecodedPayload */
export const notificationSchema = signedDataSchema.extend({
  notificationType: z.string(),
  data: z
    .object({
      bundleId: z.string(),
      environment: z.string(),
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});
