import type { PaidPlan } from "@dogear/contract";
import type { ApiClient } from "../../api/client";
import { cancelOrder, createOrder, submitReceipts } from "../../api/membership";
import type { BillingService, PurchaseResult } from "./billing-service";

/** The order exists before the store charges, so an interruption at any point leaves it pending. */
export async function purchasePlan(
  api: ApiClient,
  billing: BillingService,
  plan: PaidPlan,
): Promise<PurchaseResult> {
  const { order, checkout } = await createOrder(api, { plan, source: billing.source });
  const result = await billing.purchase(plan, checkout);
  if (result.status === "canceled") await cancelOrder(api, order.id);
  else await submitReceipts(api, result.signedTransactions);
  return result;
}
