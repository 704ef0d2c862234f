import { IDEMPOTENCY_KEY_HEADER } from "@dogear/contract";
import type { ApiClient } from "./client";

/** `form` has a `text` field and an optional `screenshot` file. */
export async function sendFeedback(
  api: ApiClient,
  form: FormData,
  idempotencyKey: string,
): Promise<void> {
  await api.post("/feedback", form, { headers: { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey } });
}
