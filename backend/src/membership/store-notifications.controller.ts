import { Body, Controller, Header, HttpCode, Post } from "@nestjs/common";
import { Access } from "../common/caller";
import { AppStoreNotificationDto } from "./membership.dto";
import { PurchaseService } from "./purchase.service";

/** A store authenticates itself with the signature in the body. */
@Controller("notifications")
@Access("public")
export class StoreNotificationsController {
  constructor(private readonly purchaseService: PurchaseService) {}

  @Post("appstore")
  @HttpCode(200)
  receiveAppStoreNotification(@Body() { signedPayload }: AppStoreNotificationDto): Promise<void> {
    return this.purchaseService.handleAppStoreNotification(signedPayload);
  }

  /** Alipay repeats a notification until the response body is exactly "success". */
  @Post("alipay")
  @HttpCode(200)
  @Header("Content-Type", "text/plain")
  async receiveAlipayNotification(@Body() form: unknown): Promise<string> {
    await this.purchaseService.handleAlipayNotification(form);
    return "success";
  }
}
