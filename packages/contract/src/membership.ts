export type MembershipState = "none" | "trial" | "active" | "grace" | "expired";

export const PAID_PLANS = ["monthly_auto", "quarter", "month"] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

export interface Membership {
  state: MembershipState;
  plan: "trial" | PaidPlan | null;
  expiresAt: string | null;
}
