import type { AlipayParameters } from "@dogear/backend/membership/alipay/alipay-format";
import { PurchaseService } from "@dogear/backend/membership/purchase.service";
import { Injectable } from "@nestjs/common";
import { ModuleRef } from "@nestjs/core";
import { TestAlipay } from "./test-alipay";
import { TestAppStore } from "./test-app-store";

/** Delivers signed notifications to the handlers that the real stores reach over HTTP. */
@Injectable()
export class StoreNotifier {
  constructor(
    private readonly appStore: TestAppStore,
    private readonly alipay: TestAlipay,
    private readonly moduleRef: ModuleRef,
  ) {}

  async notifyAsAppStore(
    ...notification: Parameters<TestAppStore["signNotification"]>
  ): Promise<void> {
    const signedPayload = await this.appStore.signNotification(...notification);
    await this.getPurchaseService().handleAppStoreNotification(signedPayload);
  }

  notifyAsAlipay(trade: AlipayParameters): Promise<void> {
    return this.getPurchaseService().handleAlipayNotification(this.alipay.signNotification(trade));
  }

  private getPurchaseService(): PurchaseService {
    return this.moduleRef.get(PurchaseService, { strict: false });
  }
}
