import type { UpdateProfileRequest } from "@dogear/contract";
import { hasErrorCode } from "./api-error";
import type { ApiClient } from "./client";

export async function updateProfile(api: ApiClient, profile: UpdateProfileRequest): Promise<void> {
  await api.patch("/account", profile);
}

function isAccountDeleted(api: ApiClient): Promise<boolean> {
  return api.get("/account").then(
    () => false,
    (error: unknown) => hasErrorCode(error, "ACCOUNT_DELETED"),
  );
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  try {
    await api.delete("/account");
  } catch (error) {
    // The deletion may have succeeded, with only its response lost.
    const hasNoResponse = hasErrorCode(error, "NETWORK_UNAVAILABLE", "NETWORK_TIMEOUT");
    if (!hasNoResponse || !(await isAccountDeleted(api))) throw error;
  }
}
