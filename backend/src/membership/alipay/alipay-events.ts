import type { MembershipEvent, Payment } from "../membership-event";
import type { OrderRow } from "../membership.schema";
import type { AlipayTrade } from "./alipay-merchant";

export function listTradeEvents(trade: AlipayTrade, order: OrderRow): MembershipEvent[] {
  if (trade.trade_status === "WAIT_BUYER_PAY" || !trade.gmt_payment) return [];
  const payment: Payment = {
    transactionId: trade.trade_no,
    originalTxId: order.id,
    plan: order.plan,
    source: "alipay",
  };
  const events: MembershipEvent[] = [{ type: "payment", payment, occurredAt: trade.gmt_payment }];
  // Only a full refund closes a paid trade. A partial one leaves it at TRADE_SUCCESS.
  if (trade.trade_status === "TRADE_CLOSED")
    events.push({ type: "refund", payment, occurredAt: trade.gmt_refund ?? trade.gmt_payment });
  return events;
}
