export type MembershipState = "none" | "trial" | "active" | "grace" | "expired";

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

export interface Membership {
  state: MembershipState;
  plan: "trial" | PaidPlan | null;
  /** In the grace state, the end of the grace period. */
  expiresAt: string | null;
  source: "trial" | PaymentSource | null;
  /** Whether the store will charge again. */
  willRenew: boolean;
  /** Whether a refund suspended other paid time, which `POST /membership/restore` resumes. */
  hasRestorableTime: boolean;
}

export function isMemberState(state: MembershipState): boolean {
  return state === "trial" || state === "active" || state === "grace";
}

/** Body of `POST /membership/orders`. */
export interface CreateOrderRequest {
  plan: PaidPlan;
  source: PaymentSource;
}

/** A purchase that was started and is neither confirmed nor canceled. */
export interface PendingOrder extends CreateOrderRequest {
  id: string;
  createdAt: string;
}

/** What a store needs in order to charge for an order. */
export type Checkout =
  | { source: "appstore"; productId: string; appAccountToken: string }
  | { source: "alipay"; orderString: string };

export interface CreateOrderResponse {
  order: PendingOrder;
  checkout: Checkout;
}

export const MAX_RECEIPT_COUNT = 200;

/** Body of `POST /membership/receipts` and `POST /membership/restore`. */
export interface ReceiptsRequest {
  /** App Store transactions as JWS. Alipay reports its payments to the server directly. */
  signedTransactions: string[];
}
