import { PAID_PLANS, type PaidPlan, PLAN_TERMS, type ReceiptsRequest } from "@dogear/contract";
import type { BillingService } from "@dogear/mobile/src/services/accounts/billing-service";
import { getDevApi, showPrompt, useDevState } from "./dev-state";

const entitlementListeners = new Set<(signedTransactions: string[]) => void>();

function formatPrice(plan: PaidPlan): string {
  return `¥${PLAN_TERMS[plan].priceFen / 100}`;
}

/** The app's side of the dev server's test store. */
export const testBillingService: BillingService = {
  get source() {
    return useDevState.getState().paymentSource;
  },

  async getPlans() {
    const plans = PAID_PLANS.filter(
      (plan) => this.source === "appstore" || plan !== "monthly_auto",
    );
    return plans.map((plan) => ({ plan, price: formatPrice(plan) }));
  },

  async purchase(plan, checkout) {
    const choice = await showPrompt(
      "Test store",
      `${formatPrice(plan)} in test money. Nothing is really charged.`,
      {
        confirmed: "Pay",
        lost: "Pay and lose the confirmation",
      },
    );
    if (!choice) return { status: "canceled" };
    const request = { plan, checkout, isConfirmationLost: choice === "lost" };
    const { data } = await getDevApi().post<ReceiptsRequest>("/dev/store/checkout", request);
    return { status: "submitted", ...data };
  },

  async restore() {
    return (await getDevApi().post<ReceiptsRequest>("/dev/store/restore")).data.signedTransactions;
  },

  onEntitlementChange(callback) {
    entitlementListeners.add(callback);
    return () => void entitlementListeners.delete(callback);
  },
};

export async function simulateStoreEvent(event: string): Promise<void> {
  await getDevApi().post("/dev/store", { event });
  for (const listener of entitlementListeners) listener([]);
}
