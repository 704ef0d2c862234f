import { CurrentUserId } from "@dogear/backend/common/caller";
import { MembershipService } from "@dogear/backend/membership/membership.service";
import {
  type Checkout,
  type Membership,
  PAID_PLANS,
  type PaidPlan,
  type ReceiptsRequest,
} from "@dogear/contract";
import { Body, Controller, HttpCode, Post } from "@nestjs/common";
import { IsBoolean, IsIn, IsObject, IsOptional } from "class-validator";
import { type CheckoutRequest, StoreCheckoutService } from "./store-checkout.service";
import { STORE_EVENTS, type StoreEvent, StoreEventService } from "./store-event.service";

class StoreEventDto {
  @IsIn(STORE_EVENTS)
  event!: StoreEvent;

  @IsOptional()
  @IsIn(PAID_PLANS)
  plan?: PaidPlan;
}

class CheckoutDto implements CheckoutRequest {
  @IsIn(PAID_PLANS)
  plan!: PaidPlan;

  @IsObject()
  checkout!: Checkout;

  @IsBoolean()
  isConfirmationLost: boolean = false;
}

@Controller("dev/store")
export class DevStoreController {
  constructor(
    private readonly eventService: StoreEventService,
    private readonly checkoutService: StoreCheckoutService,
    private readonly membershipService: MembershipService,
  ) {}

  @Post()
  @HttpCode(200)
  async simulateEvent(
    @CurrentUserId() userId: string,
    @Body() { event, plan }: StoreEventDto,
  ): Promise<Membership> {
    await this.eventService.simulateEvent(userId, event, plan);
    return this.membershipService.getMembership(userId);
  }

  @Post("checkout")
  @HttpCode(200)
  async chargeUser(
    @CurrentUserId() userId: string,
    @Body() body: CheckoutDto,
  ): Promise<ReceiptsRequest> {
    return { signedTransactions: await this.checkoutService.chargeUser(userId, body) };
  }

  @Post("restore")
  @HttpCode(200)
  async restorePurchases(@CurrentUserId() userId: string): Promise<ReceiptsRequest> {
    return { signedTransactions: await this.checkoutService.restorePurchases(userId) };
  }
}
