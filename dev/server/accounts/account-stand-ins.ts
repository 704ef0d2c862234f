import { MembershipModule } from "@dogear/backend/membership/membership.module";
import { Module } from "@nestjs/common";
import type { AdjustableClock } from "../clock/adjustable-clock";
import type { StandIn } from "../stand-in";
import { DevMailController, MailCatcher } from "./mail-catcher";
import { DevSmsController, SmsInbox } from "./sms-inbox";
import { DevStoreController } from "./store/dev-store.controller";
import { StoreCheckoutService } from "./store/store-checkout.service";
import { StoreEventService } from "./store/store-event.service";
import { StoreNotifier } from "./store/store-notifier";
import { TestAlipay } from "./store/test-alipay";
import { TEST_APP, TestAppStore } from "./store/test-app-store";
import { TestAppleApi } from "./test-apple-api";
import { DevIdentityController, TEST_CLIENT_ID, TestIdentityIssuer } from "./test-identity-issuer";

const FIXED_ENVIRONMENT = {
  AUTH_SECRET: "dogear-development-secret-not-for-production",
  APPLE_CLIENT_IDS: TEST_CLIENT_ID,
  GOOGLE_CLIENT_IDS: TEST_CLIENT_ID,
  APP_STORE_ENVIRONMENT: TEST_APP.environment,
  MAIL_FROM: "server@dogear.test",
  MAIL_TO: "team@dogear.test",
};

@Module({
  imports: [MembershipModule],
  controllers: [DevIdentityController, DevMailController, DevSmsController, DevStoreController],
  providers: [StoreCheckoutService, StoreEventService, StoreNotifier],
})
class DevAccountsModule {}

export async function startAccountStandIns(clock: AdjustableClock): Promise<StandIn> {
  const smsInbox = new SmsInbox();
  const issuer = new TestIdentityIssuer(clock);
  const appleApi = new TestAppleApi(TEST_CLIENT_ID, clock);
  const appStore = new TestAppStore();
  const alipay = new TestAlipay();
  const mailCatcher = new MailCatcher();
  const providers = [smsInbox, issuer, appleApi, appStore, alipay, mailCatcher].map((standIn) => ({
    provide: standIn.constructor,
    useValue: standIn,
  }));
  return {
    services: {
      smsService: smsInbox,
      identityIssuers: { apple: issuer.getIssuer("apple"), google: issuer.getIssuer("google") },
      appleApiUrl: await appleApi.startServer(),
      appStoreTrust: appStore,
      extraModules: [{ module: DevAccountsModule, providers }],
    },
    environment: {
      ...FIXED_ENVIRONMENT,
      ...appleApi.getEnvironment(),
      ...alipay.getEnvironment(),
      SMTP_URL: await mailCatcher.startServer(),
    },
    stop: async () => {
      await appleApi.stopServer();
      await mailCatcher.stopServer();
    },
  };
}
