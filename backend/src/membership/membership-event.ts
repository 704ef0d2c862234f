import type { PaidPlan, PaymentSource } from "@dogear/contract";

export interface Payment {
  transactionId: string;
  /** Shared by all renewals of one subscription. */
  originalTxId: string;
  plan: PaidPlan;
  source: PaymentSource;
}

/** A fact about a membership. Times are epoch milliseconds, as the store reports them. */
export type MembershipEvent = { occurredAt: number } & (
  | { type: "trial" }
  | { type: "payment"; payment: Payment; storeExpiresAt?: number }
  | { type: "renewal_failure"; payment: Payment }
  | { type: "renewal_status"; willRenew: boolean }
  | { type: "refund"; payment: Payment }
  | { type: "refund_reversal"; payment: Payment }
  | { type: "restore" }
);

export type EventOfType<T extends MembershipEvent["type"]> = Extract<MembershipEvent, { type: T }>;

const TIE_BREAK_ORDER: MembershipEvent["type"][] = [
  "payment",
  "renewal_failure",
  "renewal_status",
  "refund",
  "refund_reversal",
  "restore",
];

/** Every delivery of one fact has the same key. */
export function getEventKey(event: MembershipEvent): string {
  if (event.type === "trial") return event.type;
  if (event.type === "restore") return `${event.type}:${event.occurredAt}`;
  if (event.type === "renewal_status")
    return `${event.type}:${event.occurredAt}:${event.willRenew}`;
  return `${event.type}:${event.payment.transactionId}`;
}

/** A total order by time. The trial is first even when a store's clock is behind the server's. */
export function compareEvents(first: MembershipEvent, second: MembershipEvent): number {
  return (
    Number(second.type === "trial") - Number(first.type === "trial") ||
    first.occurredAt - second.occurredAt ||
    TIE_BREAK_ORDER.indexOf(first.type) - TIE_BREAK_ORDER.indexOf(second.type) ||
    getEventKey(first).localeCompare(getEventKey(second), "en")
  );
}
