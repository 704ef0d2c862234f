import type { CreateOrderResponse, Membership } from "@dogear/contract";
import { Body, Controller, Delete, HttpCode, Param, Post } from "@nestjs/common";
import { CurrentUserId } from "../common/caller";
import { CreateOrderDto, OrderParamsDto, ReceiptsDto } from "./membership.dto";
import { MembershipService } from "./membership.service";
import { OrderService } from "./order.service";
import { PurchaseService } from "./purchase.service";

@Controller("membership")
export class MembershipController {
  constructor(
    private readonly membershipService: MembershipService,
    private readonly orderService: OrderService,
    private readonly purchaseService: PurchaseService,
  ) {}

  @Post("orders")
  createOrder(
    @CurrentUserId() userId: string,
    @Body() body: CreateOrderDto,
  ): Promise<CreateOrderResponse> {
    return this.orderService.createOrder(userId, body);
  }

  @Delete("orders/:orderId")
  @HttpCode(204)
  cancelOrder(
    @CurrentUserId() userId: string,
    @Param() { orderId }: OrderParamsDto,
  ): Promise<void> {
    return this.orderService.cancelOrder(userId, orderId);
  }

  @Post("receipts")
  @HttpCode(200)
  async submitReceipts(
    @CurrentUserId() userId: string,
    @Body() body: ReceiptsDto,
  ): Promise<Membership> {
    await this.purchaseService.submitReceipts(userId, body.signedTransactions);
    return this.membershipService.getMembership(userId);
  }

  @Post("restore")
  @HttpCode(200)
  async restorePurchases(
    @CurrentUserId() userId: string,
    @Body() body: ReceiptsDto,
  ): Promise<Membership> {
    await this.purchaseService.restorePurchases(userId, body.signedTransactions);
    return this.membershipService.getMembership(userId);
  }
}
