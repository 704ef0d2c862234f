import type { Checkout, PaidPlan, PaymentSource } from "@dogear/contract";

export interface PlanOffer {
  plan: PaidPlan;
  /** The store's formatted price, with its currency. */
  price: string;
}

/**
 * `submitted` without a signed transaction means that the store reports to the server itself, as
 * Alipay always does and as the App Store does after a parent's approval.
 */
export type PurchaseResult =
  { status: "canceled" } | { status: "submitted"; signedTransactions: string[] };

/** The phone's store. Only the server grants membership, after it validates the store's report. */
export interface BillingService {
  readonly source: PaymentSource;
  getPlans(): Promise<PlanOffer[]>;
  /** Rejects when the outcome is unknown, which leaves the order pending. */
  purchase(plan: PaidPlan, checkout: Checkout): Promise<PurchaseResult>;
  /** Returns the signed transactions of the store account. */
  restore(): Promise<string[]>;
  /** Reports changes made outside `purchase`. Returns the function that unsubscribes. */
  onEntitlementChange(callback: (signedTransactions: string[]) => void): () => void;
}
