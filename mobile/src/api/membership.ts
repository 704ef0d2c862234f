import type { CreateOrderRequest, CreateOrderResponse, Membership } from "@dogear/contract";
import type { ApiClient } from "./client";

export async function createOrder(
  api: ApiClient,
  request: CreateOrderRequest,
): Promise<CreateOrderResponse> {
  return (await api.post<CreateOrderResponse>("/membership/orders", request)).data;
}

export async function cancelOrder(api: ApiClient, orderId: string): Promise<void> {
  await api.delete(`/membership/orders/${orderId}`);
}

export async function submitReceipts(api: ApiClient, signedTransactions: string[]): Promise<void> {
  await api.post("/membership/receipts", { signedTransactions });
}

export async function restorePurchases(
  api: ApiClient,
  signedTransactions: string[],
): Promise<Membership> {
  return (await api.post<Membership>("/membership/restore", { signedTransactions })).data;
}
