import type { IdentityProvider } from "@dogear/contract";

export interface IdentityService {
  /** The providers that this device and build support. */
  listProviders(): Promise<IdentityProvider[]>;
  /** Returns a token whose `nonce` claim is `nonceHash`, or null when the user cancels. */
  requestIdentityToken(provider: IdentityProvider, nonceHash: string): Promise<string | null>;
}
