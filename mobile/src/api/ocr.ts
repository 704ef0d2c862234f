import type { OcrResponse, SourceLanguage } from "@dogear/contract";
import type { ApiClient } from "./client";

/** Covers the upload, the server's queue and a dense page. */
const OCR_TIMEOUT_MS = 120_000;

/** `form` has the image in its `photo` field. */
export async function postOcr(
  api: ApiClient,
  form: FormData,
  lang: SourceLanguage,
  signal: AbortSignal,
): Promise<OcrResponse> {
  form.append("lang", lang);
  return (await api.post<OcrResponse>("/ocr", form, { signal, timeout: OCR_TIMEOUT_MS })).data;
}
