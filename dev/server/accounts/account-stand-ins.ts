import { Module } from "@nestjs/common";
import type { AdjustableClock } from "../clock/adjustable-clock";
import type { StandIn } from "../stand-in";
import { DevSmsController, SmsInbox } from "./sms-inbox";

@Module({ controllers: [DevSmsController] })
class DevAccountsModule {}

export async function startAccountStandIns(_clock: AdjustableClock): Promise<StandIn> {
  const smsInbox = new SmsInbox();
  const providers = [{ provide: SmsInbox, useValue: smsInbox }];
  return {
    services: { smsService: smsInbox, extraModules: [{ module: DevAccountsModule, providers }] },
    environment: { AUTH_SECRET: "dogear-development-secret-not-for-production" },
  };
}
