import type { Provider } from "@nestjs/common";
import {
  createIdentityIssuers,
  IDENTITY_ISSUERS,
  type IdentityIssuers,
} from "../auth/oauth/identity-issuers";
import { SMS_SERVICE, type SmsService } from "../auth/phone/sms-service";

/** The sign-in and billing services that an entry point can supply. */
export interface AccountServices {
  /** Without it, phone sign-in is not offered. */
  smsService?: SmsService;
  /** Defaults to Apple's and Google's own issuers. */
  identityIssuers?: IdentityIssuers;
}

export function listAccountServiceProviders(services: AccountServices): Provider[] {
  return [
    { provide: SMS_SERVICE, useValue: services.smsService ?? null },
    { provide: IDENTITY_ISSUERS, useValue: services.identityIssuers ?? createIdentityIssuers() },
  ];
}
