export const MEMBERSHIP_STATES = ["none", "trial", "active", "grace", "expired"] as const;
export type MembershipState = (typeof MEMBERSHIP_STATES)[number];

export const PAID_PLANS = ["monthly_auto", "quarter", "month"] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

export const PAYMENT_SOURCES = ["appstore", "alipay"] as const;
export type PaymentSource = (typeof PAYMENT_SOURCES)[number];

export interface PlanTerms {
  monthCount: number;
  /** The price of an Alipay order, in hundredths of a yuan. The App Store has its own prices. */
  priceFen: number;
  appStoreProductId: string;
}

export const PLAN_TERMS: Record<PaidPlan, PlanTerms> = {
  monthly_auto: { monthCount: 1, priceFen: 1_500, appStoreProductId: "app.dogear.monthly_auto" },
  quarter: { monthCount: 3, priceFen: 4_800, appStoreProductId: "app.dogear.quarter" },
  month: { monthCount: 1, priceFen: 1_900, appStoreProductId: "app.dogear.month" },
};

export function isMemberState(state: MembershipState): boolean {
  return state === "trial" || state === "active" || state === "grace";
}

/** Body of `POST /membership/orders`. */
export interface CreateOrderRequest {
  plan: PaidPlan;
  source: PaymentSource;
}

export const MAX_RECEIPT_COUNT = 200;

/** Body of `POST /membership/receipts` and `POST /membership/restore`. */
export interface ReceiptsRequest {
  /** App Store transactions as JWS. Alipay reports its payments to the server directly. */
  signedTransactions: string[];
}
