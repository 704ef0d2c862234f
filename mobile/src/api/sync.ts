import type { PushedChange, SyncPullResponse, SyncPushResponse } from "@dogear/contract";
import type { ApiClient } from "./client";

/** A page of changes can have a few megabytes. */
const SYNC_TIMEOUT_MS = 120_000;

export async function fetchChanges(
  api: ApiClient,
  since: string | undefined,
  signal: AbortSignal,
): Promise<SyncPullResponse> {
  const config = { params: { since }, signal, timeout: SYNC_TIMEOUT_MS };
  return (await api.get<SyncPullResponse>("/sync", config)).data;
}

export async function sendChanges(
  api: ApiClient,
  changes: PushedChange[],
  signal: AbortSignal,
): Promise<SyncPushResponse> {
  const config = { signal, timeout: SYNC_TIMEOUT_MS };
  return (await api.post<SyncPushResponse>("/sync", { changes }, config)).data;
}
