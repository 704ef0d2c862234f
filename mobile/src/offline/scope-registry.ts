import { EventEmitter } from "eventemitter3";
import type { ApiErrorCode } from "../api/api-error";
import { type ApiClientOptions, createApiClient } from "../api/client";
import type { StoredSession } from "../stores/session-secrets";
import { Scope, type ScopeOptions } from "./scope";

export type ScopeRegistryOptions = ApiClientOptions & Omit<ScopeOptions, "userId" | "api">;

/**
 * Opens each scope once, and gives the session's token only to the scope of its account. A scope
 * stays open after sign-out, so that a late reply is stored in the scope that asked for it.
 */
export class ScopeRegistry {
  readonly events = new EventEmitter<{ tokenRejected: [token: string, code: ApiErrorCode] }>();
  private readonly scopesByUserId = new Map<string | null, Scope>();

  constructor(
    private readonly options: ScopeRegistryOptions,
    public activeSession: StoredSession | null,
  ) {}

  /** `userId` is null for the guest. Calls must not overlap. */
  async getScope(userId: string | null): Promise<Scope> {
    const scope = this.scopesByUserId.get(userId) ?? (await this.openScope(userId));
    this.scopesByUserId.set(userId, scope);
    return scope;
  }

  async eraseScope(userId: string): Promise<void> {
    const scope = await this.getScope(userId);
    this.scopesByUserId.delete(userId);
    await scope.eraseData();
  }

  async closeScopes(): Promise<void> {
    await Promise.all([...this.scopesByUserId.values()].map((scope) => scope.close()));
  }

  private openScope(userId: string | null): Promise<Scope> {
    const credentials = {
      getToken: () => (this.activeSession?.user.id === userId ? this.activeSession.token : null),
      onTokenRejected: (token: string, code: ApiErrorCode) =>
        this.events.emit("tokenRejected", token, code),
    };
    const api = createApiClient(this.options, userId === null ? undefined : credentials);
    return Scope.openScope({ ...this.options, userId, api });
  }
}
