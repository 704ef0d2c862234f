import { Module } from "@nestjs/common";
import { provideSettings } from "../common/settings";
import { AlipayMerchant } from "./alipay/alipay-merchant";
import { AppStoreVerifier } from "./app-store/app-store-verifier";
import { BillingSettings } from "./billing.settings";
import { MembershipController } from "./membership.controller";
import { MembershipService } from "./membership.service";
import { OrderService } from "./order.service";
import { PurchaseService } from "./purchase.service";
import { StoreNotificationsController } from "./store-notifications.controller";

@Module({
  controllers: [MembershipController, StoreNotificationsController],
  providers: [
    provideSettings(BillingSettings),
    AlipayMerchant,
    AppStoreVerifier,
    MembershipService,
    OrderService,
    PurchaseService,
  ],
  exports: [MembershipService, OrderService],
})
export class MembershipModule {}
