import type { IdentityProvider } from "@dogear/contract";
import { createRemoteJWKSet, type JWTVerifyGetKey } from "jose";

export const IDENTITY_ISSUERS = Symbol("IdentityIssuers");

export interface IdentityIssuer {
  /** The accepted values of the `iss` claim. */
  names: string[];
  getKey: JWTVerifyGetKey;
}

export type IdentityIssuers = Record<IdentityProvider, IdentityIssuer>;

/** Each key set is fetched at its first use and then cached. */
export function createIdentityIssuers(): IdentityIssuers {
  return {
    apple: {
      names: ["https://appleid.apple.com"],
      getKey: createRemoteJWKSet(new URL("https://appleid.apple.com/auth/keys")),
    },
    google: {
      names: ["https://accounts.google.com", "accounts.google.com"],
      getKey: createRemoteJWKSet(new URL("https://www.googleapis.com/oauth2/v3/certs")),
    },
  };
}
