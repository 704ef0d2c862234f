import type { UpdateProfileRequest } from "@dogear/contract";
import { hasErrorCode } from "./api-error";
import type { ApiClient } from "./client";

export async function updateProfile(api: ApiClient, profile: UpdateProfileRequest): Promise<void> {
  await api.patch("/account", profile);
}

function isSessionRevoked(api: ApiClient): Promise<boolean> {
  return api.get("/account").then(
    () => false,
    (error: unknown) => hasErrorCode(error, "UNAUTHENTICATED"),
  );
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  try {
    await api.delete("/account");
  } catch (error) {
    // If only the response was lost, the deletion has revoked the session.
    const hasNoResponse = hasErrorCode(error, "NETWORK_UNAVAILABLE", "NETWORK_TIMEOUT");
    if (!hasNoResponse || !(await isSessionRevoked(api))) throw error;
  }
}
