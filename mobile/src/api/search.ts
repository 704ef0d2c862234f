import {
  IDEMPOTENCY_KEY_HEADER,
  type SearchAllowance,
  type SearchResponse,
} from "@dogear/contract";
import type { ApiClient } from "./client";

/** Long enough to wait behind a whole class, since a retry would join the end of the queue. */
const PHOTO_SEARCH_TIMEOUT_MS = 120_000;

/** Requests with the same `searchId` count as one search toward the daily limit. */
export async function postPhotoSearch(
  api: ApiClient,
  form: FormData,
  searchId: string,
  signal: AbortSignal,
): Promise<SearchResponse> {
  const headers = { [IDEMPOTENCY_KEY_HEADER]: searchId };
  const options = { headers, signal, timeout: PHOTO_SEARCH_TIMEOUT_MS };
  return (await api.post<SearchResponse>("/search", form, options)).data;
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
