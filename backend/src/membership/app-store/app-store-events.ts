import type { MembershipEvent, Payment } from "../membership-event";
import type { VerifiedNotification, VerifiedTransaction } from "./app-store-verifier";

function getPayment({ transactionId, originalTransactionId, plan }: VerifiedTransaction): Payment {
  return { transactionId, originalTxId: originalTransactionId, plan, source: "appstore" };
}

export function listTransactionEvents(transaction: VerifiedTransaction): MembershipEvent[] {
  const { purchaseDate, expiresDate, revocationDate, transactionReason } = transaction;
  const payment = getPayment(transaction);
  const events: MembershipEvent[] = [
    { type: "payment", payment, occurredAt: purchaseDate, storeExpiresAt: expiresDate },
  ];
  if (payment.plan === "monthly_auto" && transactionReason !== "RENEWAL")
    events.push({ type: "renewal_status", willRenew: true, occurredAt: purchaseDate });
  if (revocationDate) events.push({ type: "refund", payment, occurredAt: revocationDate });
  return events;
}

/** Includes the transaction's own events, since its earlier notifications may not have arrived. */
export function listNotificationEvents(notification: VerifiedNotification): MembershipEvent[] {
  const { notificationType, signedDate, transaction, renewalInfo } = notification;
  const payment = getPayment(transaction);
  const events = listTransactionEvents(transaction);
  if (renewalInfo) {
    const willRenew = renewalInfo.autoRenewStatus === 1 && notificationType !== "EXPIRED";
    events.push({ type: "renewal_status", willRenew, occurredAt: renewalInfo.signedDate });
  }
  if (notificationType === "DID_FAIL_TO_RENEW") {
    const occurredAt = transaction.expiresDate ?? signedDate;
    events.push({ type: "renewal_failure", payment, occurredAt });
  }
  if (notificationType === "REFUND_REVERSED")
    events.push({ type: "refund_reversal", payment, occurredAt: signedDate });
  return events;
}
