import type { Grade } from "./grades";

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_RESEND_INTERVAL_SECONDS = 60;
export const MAX_DISPLAY_NAME_LENGTH = 30;

export const IDENTITY_PROVIDERS = ["apple", "google"] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

export const SIGN_IN_METHODS = ["phone", ...IDENTITY_PROVIDERS] as const;
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

/** Body of `POST /auth/phone/request`. A number without a country code is read as Chinese. */
export interface PhoneCodeRequest {
  phone: string;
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

/** Body of `PATCH /account`. */
export interface UpdateProfileRequest {
  displayName?: string;
  grade?: Grade;
}
