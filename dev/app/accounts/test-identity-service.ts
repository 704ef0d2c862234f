import { IDENTITY_PROVIDERS, type IdentityCredential } from "@dogear/contract";
import type { IdentityService } from "@dogear/mobile/src/device/identity/identity-service";
import { getDevApi, showPrompt } from "./dev-state";

const TEST_ACCOUNTS = { student: "Test student", teacher: "Test teacher" };

/** Gets identity tokens from the dev server's issuer instead of Apple and Google. */
export const testIdentityService: IdentityService = {
  listProviders: async () => [...IDENTITY_PROVIDERS],

  async requestCredential(provider, nonceHash) {
    const subject = await showPrompt("Test sign-in", "Choose a test account.", TEST_ACCOUNTS);
    if (!subject) return null;
    const { data } = await getDevApi().post<IdentityCredential>("/dev/identity", {
      provider,
      subject,
      nonceHash,
    });
    return data;
  },
};
