import { Clock } from "@dogear/backend/common/clock";
import type { AlipayParameters } from "@dogear/backend/membership/alipay/alipay-format";
import type { Checkout, PaidPlan } from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { StoreNotifier } from "./store-notifier";
import { TestAlipay } from "./test-alipay";
import { createTransaction, TestAppStore } from "./test-app-store";

export interface CheckoutRequest {
  plan: PaidPlan;
  checkout: Checkout;
  /** Charges the user but reports the payment only at the next restore. */
  isConfirmationLost: boolean;
}

/** Simulates the store's side of the app's BillingService. Both methods return App Store JWS. */
@Injectable()
export class StoreCheckoutService {
  private readonly receipts: { userId: string; signedTransaction: string }[] = [];
  private readonly trades: { userId: string; trade: AlipayParameters }[] = [];

  constructor(
    private readonly appStore: TestAppStore,
    private readonly alipay: TestAlipay,
    private readonly notifier: StoreNotifier,
    private readonly clock: Clock,
  ) {}

  async chargeUser(userId: string, request: CheckoutRequest): Promise<string[]> {
    const { plan, checkout, isConfirmationLost } = request;
    const now = this.clock.now().getTime();
    if (checkout.source === "alipay") {
      const trade = this.alipay.payOrder(checkout.orderString, now);
      this.trades.push({ userId, trade });
      if (!isConfirmationLost) await this.notifier.notifyAsAlipay(trade);
      return [];
    }
    const transaction = createTransaction(checkout.appAccountToken, plan, now);
    const signedTransaction = await this.appStore.signPayload(transaction);
    this.receipts.push({ userId, signedTransaction });
    return isConfirmationLost ? [] : [signedTransaction];
  }

  async restorePurchases(userId: string): Promise<string[]> {
    for (const { trade } of this.trades.filter((entry) => entry.userId === userId))
      await this.notifier.notifyAsAlipay(trade);
    return this.receipts
      .filter((receipt) => receipt.userId === userId)
      .map((receipt) => receipt.signedTransaction);
  }
}
