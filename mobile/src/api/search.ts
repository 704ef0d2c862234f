import {
  IDEMPOTENCY_KEY_HEADER,
  type SearchAllowance,
  type SearchResponse,
} from "@dogear/contract";
import type { ApiClient } from "./client";

/** Requests with the same `searchId` count as one search toward the daily limit. */
export async function postPhotoSearch(
  api: ApiClient,
  form: FormData,
  searchId: string,
  signal: AbortSignal,
): Promise<SearchResponse> {
  const headers = { [IDEMPOTENCY_KEY_HEADER]: searchId };
  return (await api.post<SearchResponse>("/search", form, { headers, signal })).data;
}

export async function postTextSearch(
  api: ApiClient,
  text: string,
  signal?: AbortSignal,
): Promise<SearchResponse> {
  return (await api.post<SearchResponse>("/search", { text }, { signal })).data;
}

export async function fetchSearchAllowance(api: ApiClient): Promise<SearchAllowance> {
  return (await api.get<SearchAllowance>("/search/allowance")).data;
}
