import type { IdentityCredential, IdentityProvider } from "@dogear/contract";

export interface IdentityService {
  /** The providers that this device and build support. */
  listProviders(): Promise<IdentityProvider[]>;
  /** The token's `nonce` claim is `nonceHash`. Returns null when the user cancels. */
  requestCredential(
    provider: IdentityProvider,
    nonceHash: string,
  ): Promise<IdentityCredential | null>;
}
