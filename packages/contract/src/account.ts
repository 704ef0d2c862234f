import type { Grade } from "./grades";
import type { StorageUsage } from "./media";
import type { Membership, PaymentSource, PendingOrder } from "./membership";

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_RESEND_INTERVAL_SECONDS = 60;
export const MAX_DISPLAY_NAME_LENGTH = 30;

export const IDENTITY_PROVIDERS = ["apple", "google"] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];
export type SignInMethod = "phone" | IdentityProvider;

export interface User {
  id: string;
  displayName: string;
  /** Null until the user completes the profile. */
  grade: Grade | null;
  role: "student" | "teacher";
  createdAt: string;
  trialGrantedAt: string | null;
}

/** Response of `GET /auth/methods`. */
export interface SignInMethodsResponse {
  methods: SignInMethod[];
}

/** Body of `POST /auth/phone/request`. A number without a country code is read as Chinese. */
export interface PhoneCodeRequest {
  phone: string;
}

export interface PhoneCodeResponse {
  resendAfterSeconds: number;
}

/** Body of `POST /auth/phone/verify`. */
export interface PhoneSignInRequest extends PhoneCodeRequest {
  code: string;
}

/** What a provider gives the app after the user signs in. */
export interface IdentityCredential {
  identityToken: string;
  /** Apple's only. The server exchanges it for the token that the account's deletion revokes. */
  authorizationCode?: string;
}

/** Body of `POST /auth/oauth`. */
export interface OAuthSignInRequest extends IdentityCredential {
  provider: IdentityProvider;
  /** A random value. The token's `nonce` claim must be its SHA-256 digest in hexadecimal. */
  nonce: string;
}

export interface SignInResponse {
  token: string;
  user: User;
  trialGranted: boolean;
}

/** Body of `PATCH /account`. */
export interface UpdateProfileRequest {
  displayName?: string;
  grade?: Grade;
}

/** Response of `GET /account`. */
export interface AccountResponse {
  user: User;
  membership: Membership;
  storage: StorageUsage;
  pendingOrder: PendingOrder | null;
  /** The stores whose payments this server can validate. */
  paymentSources: PaymentSource[];
}
