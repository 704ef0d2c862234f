import { z } from "zod";
import { MEMBERSHIP_STATES, PAID_PLANS, PAYMENT_SOURCES } from "../membership";

export const membershipSchema = z.object({
  state: z.enum(MEMBERSHIP_STATES),
  plan: z.enum(["trial", ...PAID_PLANS]).nullable(),
  expiresAt: z.iso
    .datetime()
    .nullable()
    .describe("In the grace state, the end of the grace period."),
  source: z.enum(["trial", ...PAYMENT_SOURCES]).nullable(),
  willRenew: z.boolean().describe("Whether the store will charge again."),
  hasRestorableTime: z
    .boolean()
    .describe(
      "Whether a refund suspended other paid time, which `POST /membership/restore` resumes.",
    ),
});
export type Membership = z.infer<typeof membershipSchema>;

export const pendingOrderSchema = z
  .object({
    id: z.string(),
    plan: z.enum(PAID_PLANS),
    source: z.enum(PAYMENT_SOURCES),
    createdAt: z.iso.datetime(),
  })
  .describe("A purchase that was started and is neither confirmed nor canceled.");
export type PendingOrder = z.infer<typeof pendingOrderSchema>;

export const checkoutSchema = z
  .discriminatedUnion("source", [
    z.object({ source: z.literal("appstore"), productId: z.string(), appAccountToken: z.guid() }),
    z.object({ source: z.literal("alipay"), orderString: z.string() }),
  ])
  .describe("What a store needs in order to charge for an order.");
export type Checkout = z.infer<typeof checkoutSchema>;

export const createOrderResponseSchema = z.object({
  order: pendingOrderSchema,
  checkout: checkoutSchema,
});
export type CreateOrderResponse = z.infer<typeof createOrderResponseSchema>;
