import type { IdentityProvider, SignInResponse } from "@dogear/contract";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { verifyIdentityToken } from "../../api/auth";
import type { ApiClient } from "../../api/client";
import type { IdentityService } from "../../device/identity/identity-service";

/** Returns null when the user cancels. */
export async function signInWithProvider(
  api: ApiClient,
  identity: IdentityService,
  provider: IdentityProvider,
): Promise<SignInResponse | null> {
  // The provider sees only the hash, so an intercepted token is useless without `nonce`.
  const nonce = randomUUID();
  const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const credential = await identity.requestCredential(provider, nonceHash);
  return credential ? verifyIdentityToken(api, { provider, nonce, ...credential }) : null;
}
