import { ApiError } from "@dogear/backend/common/api-error";
import { Clock } from "@dogear/backend/common/clock";
import { formatAmount, formatTimestamp } from "@dogear/backend/membership/alipay/alipay-format";
import type { AppStoreTransaction } from "@dogear/backend/membership/app-store/app-store-payloads";
import {
  compareEvents,
  type EventOfType,
  getEventKey,
  type MembershipEvent,
} from "@dogear/backend/membership/membership-event";
import { MembershipService } from "@dogear/backend/membership/membership.service";
import { type PaidPlan, PLAN_TERMS } from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { StoreNotifier } from "./store-notifier";
import { createTransaction } from "./test-app-store";

export const STORE_EVENTS = [
  "purchase",
  "renewal",
  "failed_renewal",
  "canceled_renewal",
  "refund",
] as const;
export type StoreEvent = (typeof STORE_EVENTS)[number];

function findLatestPayment(history: MembershipEvent[], plan?: PaidPlan): EventOfType<"payment"> {
  const keys = new Set(history.map(getEventKey));
  const latestPayment = history
    .filter((event) => event.type === "payment")
    .filter((event) => !keys.has(getEventKey({ ...event, type: "refund" })))
    .sort(compareEvents)
    .findLast(({ payment }) => !plan || payment.plan === plan);
  if (!latestPayment)
    throw new ApiError(
      "NOT_FOUND",
      `The user has no unrefunded payment for ${plan ?? "any plan"}.`,
    );
  return latestPayment;
}

function rebuildTransaction(
  userId: string,
  { payment, occurredAt }: EventOfType<"payment">,
  signedDate: number,
): AppStoreTransaction {
  return {
    ...createTransaction(userId, payment.plan, occurredAt),
    transactionId: payment.transactionId,
    originalTransactionId: payment.originalTxId,
    signedDate,
  };
}

/** Simulates what a store does outside the app. Earlier payments come from the server's records. */
@Injectable()
export class StoreEventService {
  constructor(
    private readonly notifier: StoreNotifier,
    private readonly membershipService: MembershipService,
    private readonly clock: Clock,
  ) {}

  async simulateEvent(userId: string, event: StoreEvent, plan?: PaidPlan): Promise<void> {
    const history = await this.membershipService.listEvents(userId);
    // A restart resets the dev clock, but a store's time never moves backward.
    const now = Math.max(
      this.clock.now().getTime(),
      ...history.map(({ occurredAt }) => occurredAt + 1),
    );
    if (event === "purchase") return this.purchasePlan(userId, plan ?? "monthly_auto", now);
    if (event === "refund")
      return this.refundPayment(userId, findLatestPayment(history, plan), now);

    const current = rebuildTransaction(userId, findLatestPayment(history, "monthly_auto"), now);
    switch (event) {
      case "renewal":
        return this.notifier.notifyAsAppStore("DID_RENEW", {
          ...createTransaction(userId, "monthly_auto", now),
          originalTransactionId: current.originalTransactionId,
          transactionReason: "RENEWAL",
        });
      case "failed_renewal":
        // As in Apple's sandbox, the billing period is shortened: it ends now.
        return this.notifier.notifyAsAppStore("DID_FAIL_TO_RENEW", {
          ...current,
          expiresDate: now,
        });
      case "canceled_renewal":
        return this.notifier.notifyAsAppStore("DID_CHANGE_RENEWAL_STATUS", current, {
          willRenew: false,
        });
    }
  }

  private purchasePlan(userId: string, plan: PaidPlan, now: number): Promise<void> {
    const notificationType = plan === "monthly_auto" ? "SUBSCRIBED" : "ONE_TIME_CHARGE";
    return this.notifier.notifyAsAppStore(notificationType, createTransaction(userId, plan, now));
  }

  private refundPayment(userId: string, event: EventOfType<"payment">, now: number): Promise<void> {
    const { payment, occurredAt } = event;
    if (payment.source === "appstore") {
      const transaction = { ...rebuildTransaction(userId, event, now), revocationDate: now };
      return this.notifier.notifyAsAppStore("REFUND", transaction, { willRenew: false });
    }
    const amount = formatAmount(PLAN_TERMS[payment.plan].priceFen);
    return this.notifier.notifyAsAlipay({
      out_trade_no: payment.originalTxId,
      trade_no: payment.transactionId,
      trade_status: "TRADE_CLOSED",
      total_amount: amount,
      refund_fee: amount,
      gmt_payment: formatTimestamp(occurredAt),
      gmt_refund: formatTimestamp(now),
    });
  }
}
