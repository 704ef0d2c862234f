import { Mutex } from "async-mutex";
import { isTokenRejection } from "../api/api-error";
import { type ApiClientOptions, createApiClient } from "../api/client";
import type { SecretStore } from "../device/storage/storage-services";
import { readSignedOutTokens, writeSignedOutTokens } from "../stores/session-secrets";

/** Completes sign-outs on the server. It is not a job, because tokens must stay out of SQLite. */
export class TokenRevoker {
  private readonly mutex = new Mutex();

  constructor(
    private readonly secrets: SecretStore,
    private readonly apiOptions: ApiClientOptions,
  ) {}

  addToken(token: string): Promise<void> {
    return this.updateTokens((tokens) => [...tokens, token]);
  }

  /** Rejects when the server is unreachable. The remaining tokens are kept for the next call. */
  async revokeTokens(): Promise<void> {
    for (const token of await readSignedOutTokens(this.secrets)) {
      const api = createApiClient(this.apiOptions, { getToken: () => token });
      await api.post("/auth/signout").catch((error: unknown) => {
        if (!isTokenRejection(error)) throw error;
      });
      await this.updateTokens((tokens) => tokens.filter((other) => other !== token));
    }
  }

  private updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return this.mutex.runExclusive(async () =>
      writeSignedOutTokens(this.secrets, update(await readSignedOutTokens(this.secrets))),
    );
  }
}
