import { Injectable } from "@nestjs/common";
import { ApiError } from "../common/api-error";
import { Clock } from "../common/clock";
import { DatabaseService } from "../database/database.service";
import { listTradeEvents } from "./alipay/alipay-events";
import { AlipayMerchant } from "./alipay/alipay-merchant";
import { listNotificationEvents, listTransactionEvents } from "./app-store/app-store-events";
import { AppStoreVerifier, type VerifiedTransaction } from "./app-store/app-store-verifier";
import type { MembershipEvent } from "./membership-event";
import { MembershipService } from "./membership.service";
import { OrderService } from "./order.service";
import { assertReceipt } from "./receipt-checks";

function createForeignReceiptError(): ApiError {
  return new ApiError("RECEIPT_ALREADY_USED", "appAccountToken is not the id of this user.");
}

/** Converts the stores' verified reports into membership events. */
@Injectable()
export class PurchaseService {
  constructor(
    private readonly database: DatabaseService,
    private readonly membershipService: MembershipService,
    private readonly orderService: OrderService,
    private readonly appStoreVerifier: AppStoreVerifier,
    private readonly alipayMerchant: AlipayMerchant,
    private readonly clock: Clock,
  ) {}

  async submitReceipts(userId: string, signedTransactions: string[]): Promise<void> {
    const ownCount = await this.recordOwnTransactions(userId, signedTransactions);
    if (ownCount < signedTransactions.length) throw createForeignReceiptError();
  }

  /** Siblings can share one store account, so other users' transactions are skipped. */
  async restorePurchases(userId: string, signedTransactions: string[]): Promise<void> {
    const ownCount = await this.recordOwnTransactions(userId, signedTransactions);
    const { hasRestorableTime } = await this.membershipService.getMembership(userId);
    if (hasRestorableTime) await this.resumeSuspendedTime(userId);
    else if (ownCount === 0 && signedTransactions.length > 0) throw createForeignReceiptError();
  }

  async handleAppStoreNotification(signedPayload: string): Promise<void> {
    const notification = await this.appStoreVerifier.verifyNotification(signedPayload);
    const userId = notification?.transaction.appAccountToken;
    if (userId) await this.recordEvents(userId, listNotificationEvents(notification));
  }

  async handleAlipayNotification(form: unknown): Promise<void> {
    const trade = this.alipayMerchant.verifyNotification(form);
    const order = await this.orderService.findOrder(trade.out_trade_no);
    assertReceipt(order?.source === "alipay", "out_trade_no is not an Alipay order.");
    const amountFen = Math.round(Number(trade.total_amount) * 100);
    assertReceipt(amountFen === order.priceFen, "total_amount is not the order's price.");
    await this.recordEvents(order.userId, listTradeEvents(trade, order));
    if (trade.trade_status === "TRADE_CLOSED")
      await this.orderService.cancelOrder(order.userId, order.id);
  }

  /** Returns how many of the transactions belong to the user. */
  private async recordOwnTransactions(
    userId: string,
    signedTransactions: string[],
  ): Promise<number> {
    const ownTransactions: VerifiedTransaction[] = [];
    for (const jws of signedTransactions) {
      const transaction = await this.appStoreVerifier.verifyTransaction(jws);
      if (transaction.appAccountToken === userId) ownTransactions.push(transaction);
    }
    await this.recordEvents(userId, ownTransactions.flatMap(listTransactionEvents));
    return ownTransactions.length;
  }

  private async resumeSuspendedTime(userId: string): Promise<void> {
    const events = await this.membershipService.listEvents(userId);
    const refundTimes = events
      .filter(({ type }) => type === "refund")
      .map(({ occurredAt }) => occurredAt);
    // The restore must follow the refund even when the store's clock is ahead of the server's.
    const occurredAt = Math.max(this.clock.now().getTime(), ...refundTimes);
    await this.recordEvents(userId, [{ type: "restore", occurredAt }]);
  }

  private recordEvents(userId: string, events: MembershipEvent[]): Promise<void> {
    return this.database.db.transaction(async (transaction) => {
      for (const event of await this.membershipService.recordEvents(userId, events, transaction)) {
        if (event.type === "payment")
          await this.orderService.settleOrder(userId, event.payment, transaction);
      }
    });
  }
}
