import {
  type ExplainRequest,
  type ExplainResponse,
  EXPLANATION_TIMEOUT_MS,
  type TranslateRequest,
  type TranslateResponse,
  TRANSLATION_TIMEOUT_MS,
} from "@dogear/contract";
import { ApiError, hasErrorCode } from "./api-error";
import type { ApiClient } from "./client";

/** Added to the server's timeout, so that its last possible response still arrives. */
const NETWORK_MARGIN_MS = 3_000;

export async function postTranslate(
  api: ApiClient,
  request: TranslateRequest,
  signal: AbortSignal,
): Promise<TranslateResponse> {
  const timeout = TRANSLATION_TIMEOUT_MS + NETWORK_MARGIN_MS;
  return (await api.post<TranslateResponse>("/translate", request, { signal, timeout })).data;
}

export async function postExplain(
  api: ApiClient,
  request: ExplainRequest,
): Promise<ExplainResponse> {
  const timeout = EXPLANATION_TIMEOUT_MS + NETWORK_MARGIN_MS;
  try {
    return (await api.post<ExplainResponse>("/explain", request, { timeout })).data;
  } catch (error) {
    if (!hasErrorCode(error, "NETWORK_TIMEOUT")) throw error;
    throw new ApiError("EXPLANATION_UNAVAILABLE", `POST /explain exceeded ${timeout} ms.`);
  }
}
