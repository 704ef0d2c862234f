import type { Provider } from "@nestjs/common";
import {
  createIdentityIssuers,
  IDENTITY_ISSUERS,
  type IdentityIssuers,
} from "../auth/oauth/identity-issuers";
import { SMS_SERVICE, type SmsService } from "../auth/phone/sms-service";
import {
  APP_STORE_TRUST,
  appleRootTrust,
  type AppStoreTrust,
} from "../membership/app-store/certificate-chain";

/** The sign-in and billing services that an entry point can supply. */
export interface AccountServices {
  /** Without it, phone sign-in is not offered. */
  smsService?: SmsService;
  /** Defaults to Apple's and Google's own issuers. */
  identityIssuers?: IdentityIssuers;
  /** Defaults to Apple's root certificate. No setting can change it. */
  appStoreTrust?: AppStoreTrust;
}

export function listAccountServiceProviders(services: AccountServices): Provider[] {
  return [
    { provide: SMS_SERVICE, useValue: services.smsService ?? null },
    { provide: IDENTITY_ISSUERS, useValue: services.identityIssuers ?? createIdentityIssuers() },
    { provide: APP_STORE_TRUST, useValue: services.appStoreTrust ?? appleRootTrust },
  ];
}
