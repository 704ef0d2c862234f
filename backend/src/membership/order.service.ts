import {
  type Checkout,
  type CreateOrderRequest,
  type CreateOrderResponse,
  type PaymentSource,
  type PendingOrder,
  PLAN_TERMS,
} from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import { randomBytes } from "node:crypto";
import { ApiError } from "../common/api-error";
import { Clock } from "../common/clock";
import { DatabaseService, type Queryable } from "../database/database.service";
import { AlipayMerchant } from "./alipay/alipay-merchant";
import type { Payment } from "./membership-event";
import { type OrderRow, orders } from "./membership.schema";

function isPendingOrderOf(userId: string) {
  return and(eq(orders.userId, userId), eq(orders.status, "pending"));
}

function convertToPendingOrder({ id, plan, source, createdAt }: OrderRow): PendingOrder {
  return { id, plan, source, createdAt: createdAt.toISOString() };
}

/** A user has at most one pending order, so a lost confirmation cannot lead to a second charge. */
@Injectable()
export class OrderService {
  constructor(
    private readonly database: DatabaseService,
    private readonly alipayMerchant: AlipayMerchant,
    private readonly clock: Clock,
  ) {}

  listPaymentSources(): PaymentSource[] {
    return this.alipayMerchant.isAvailable() ? ["appstore", "alipay"] : ["appstore"];
  }

  async createOrder(
    userId: string,
    { plan, source }: CreateOrderRequest,
  ): Promise<CreateOrderResponse> {
    if (!this.listPaymentSources().includes(source))
      throw new ApiError("BILLING_UNAVAILABLE", `source ${source} is not configured.`);
    if (source === "alipay" && plan === "monthly_auto")
      throw new ApiError("INVALID_REQUEST", "plan monthly_auto requires source appstore.");

    // Alipay allows only letters, digits and underscores in an order id.
    const id = randomBytes(16).toString("hex");
    const { priceFen } = PLAN_TERMS[plan];
    const [order] = await this.database.db
      .insert(orders)
      .values({
        id,
        userId,
        plan,
        source,
        priceFen,
        status: "pending",
        createdAt: this.clock.now(),
      })
      .onConflictDoNothing()
      .returning();
    if (!order) throw new ApiError("PURCHASE_PENDING", "The user has a pending order.");
    return { order: convertToPendingOrder(order), checkout: this.createCheckout(order) };
  }

  async findOrder(orderId: string): Promise<OrderRow | undefined> {
    const [order] = await this.database.db.select().from(orders).where(eq(orders.id, orderId));
    return order;
  }

  async findPendingOrder(userId: string): Promise<PendingOrder | null> {
    const [order] = await this.database.db.select().from(orders).where(isPendingOrderOf(userId));
    return order ? convertToPendingOrder(order) : null;
  }

  /** A payment that arrives for a canceled order is still credited. */
  async cancelOrder(userId: string, orderId: string): Promise<void> {
    await this.database.db
      .update(orders)
      .set({ status: "canceled" })
      .where(and(isPendingOrderOf(userId), eq(orders.id, orderId)));
  }

  async settleOrder(userId: string, payment: Payment, transaction: Queryable): Promise<void> {
    // An App Store transaction does not name its order, so the pending order matches by plan.
    const isPaidOrder =
      payment.source === "alipay"
        ? eq(orders.id, payment.originalTxId)
        : and(
            isPendingOrderOf(userId),
            eq(orders.source, "appstore"),
            eq(orders.plan, payment.plan),
          );
    await transaction.update(orders).set({ status: "paid" }).where(isPaidOrder);
  }

  private createCheckout(order: OrderRow): Checkout {
    if (order.source === "alipay")
      return { source: "alipay", orderString: this.alipayMerchant.createOrderString(order) };
    const productId = PLAN_TERMS[order.plan].appStoreProductId;
    return { source: "appstore", productId, appAccountToken: order.userId };
  }
}
