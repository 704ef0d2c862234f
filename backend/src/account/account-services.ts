import type { Provider } from "@nestjs/common";
import { APPLE_API_URL, APPLE_ORIGIN } from "../auth/apple/apple-api.service";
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
  /** The origin of the Sign in with Apple REST API. Defaults to Apple's; no setting can change it. */
  appleApiUrl?: string;
  /** Defaults to Apple's root certificate. No setting can change it. */
  appStoreTrust?: AppStoreTrust;
}

export function listAccountServiceProviders(services: AccountServices): Provider[] {
  return [
    { provide: SMS_SERVICE, useValue: services.smsService ?? null },
    { provide: IDENTITY_ISSUERS, useValue: services.identityIssuers ?? createIdentityIssuers() },
    { provide: APPLE_API_URL, useValue: services.appleApiUrl ?? APPLE_ORIGIN },
    { provide: APP_STORE_TRUST, useValue: services.appStoreTrust ?? appleRootTrust },
  ];
}
