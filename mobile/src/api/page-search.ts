import { IDEMPOTENCY_KEY_HEADER, type PageSearchResponse } from "@dogear/contract";
import type { ApiClient } from "./client";

/** A whole page takes longer to upload and to read than one question. */
const PAGE_SEARCH_TIMEOUT_MS = 90_000;

/** Requests with the same photo and `idempotencyKey` count as one search, whatever their boxes. */
export async function postPageSearch(
  api: ApiClient,
  form: FormData,
  idempotencyKey: string,
  signal?: AbortSignal,
): Promise<PageSearchResponse> {
  const headers = { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey };
  const options = { headers, signal, timeout: PAGE_SEARCH_TIMEOUT_MS };
  return (await api.post<PageSearchResponse>("/search/page", form, options)).data;
}
