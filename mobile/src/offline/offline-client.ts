import type { AccountResponse, SignInResponse } from "@dogear/contract";
import { Mutex } from "async-mutex";
import type { StoreApi } from "zustand/vanilla";
import { ApiError, type ApiErrorCode } from "../api/api-error";
import { cachedAccount, loadSessionState, type SessionStore } from "../stores/session";
import { type StoredSession, writeStoredSession } from "../stores/session-secrets";
import { moveSearchHistory } from "./move-search-history";
import type { Scope } from "./scope";
import type { ScopeRegistry, ScopeRegistryOptions } from "./scope-registry";
import { TokenRevoker } from "./token-revoker";

const SYNC_INTERVAL_MS = 30_000;
const CACHE_TRIM_INTERVAL_MS = 10 * 60_000;

export type NetworkStore = StoreApi<{ isOnline: boolean }>;

/** Owns the session, and runs the background work of the current scope. */
export class OfflineClient {
  readonly deviceId: string;
  /** Serializes the changes of session. */
  private readonly mutex = new Mutex();
  private readonly tokenRevoker: TokenRevoker;
  private stopListeners: (() => void)[] = [];
  private isClosed = false;
  private accountRequestCount = 0;
  private cachedAccountRequestNumber = 0;

  constructor(
    readonly sessionStore: SessionStore,
    readonly networkStore: NetworkStore,
    private readonly scopes: ScopeRegistry,
    private readonly options: ScopeRegistryOptions,
  ) {
    this.deviceId = options.deviceId;
    this.tokenRevoker = new TokenRevoker(options.storage.secrets, options);
  }

  getScope(): Scope {
    return this.sessionStore.getState().scope;
  }

  /** Switches to the account's scope, and resumes the work that it left unsent. */
  startSession({ token, user }: SignInResponse): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { db } = await this.scopes.getScope(user.id);
      // A response cached before the last sign-out is older than `user`.
      await cachedAccount.deleteValue(db);
      await this.switchSession({ token, user });
    });
  }

  /** Works offline. The account's data and unsent work stay on the phone for its return. */
  signOut(): Promise<void> {
    return this.mutex.runExclusive(() => this.switchSession(null));
  }

  /** Signs a deleted account out, and deletes its database and files from this phone. */
  eraseAccountData(userId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.getScope().userId === userId) await this.switchSession(null);
      this.dismissSessionExpiry();
      await this.scopes.eraseScope(userId);
    });
  }

  dismissSessionExpiry(): void {
    this.sessionStore.setState({ isSessionExpired: false });
  }

  /** Fetches `GET /account` and caches the response in the session. */
  async refreshAccount(): Promise<AccountResponse> {
    const { scope, account: previousAccount } = this.sessionStore.getState();
    const requestNumber = ++this.accountRequestCount;
    const { data: account } = await scope.api.get<AccountResponse>("/account");
    // A slow response from before a purchase or profile edit must not replace a newer one.
    if (requestNumber < this.cachedAccountRequestNumber) return account;
    this.cachedAccountRequestNumber = requestNumber;
    await cachedAccount.writeValue(scope.db, account);
    if (scope === this.getScope()) this.sessionStore.setState({ account, user: account.user });
    if (previousAccount && account.storage.quotaBytes > previousAccount.storage.quotaBytes)
      await scope.requestSync();
    return account;
  }

  countGuestSearches(): Promise<number> {
    return this.mutex.runExclusive(async () => {
      const guestScope = await this.scopes.getScope(null);
      return guestScope.records.countRecords("search");
    });
  }

  /** Moves the guest's History, queued searches included, to the signed-in account. */
  adoptGuestHistory(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const scope = this.getScope();
      if (scope.userId === null) throw new ApiError("UNAUTHENTICATED", "No account is signed in.");
      await moveSearchHistory(await this.scopes.getScope(null), scope);
    });
  }

  /** Resumes work now, and whenever the network returns or the app enters the foreground. */
  startBackgroundWork(): void {
    const { network } = this.options.storage;
    const handleConnectivity = (isOnline: boolean) => {
      this.networkStore.setState({ isOnline });
      this.resumeWork();
    };
    this.scopes.events.on("tokenRejected", (token, code) =>
      this.runInBackground(this.expireSession(token, code)),
    );
    this.stopListeners = [
      () => this.scopes.events.removeAllListeners(),
      network.subscribeToConnectivity(handleConnectivity),
      // A suspended app receives no connectivity events.
      network.subscribeToForeground(() =>
        this.runInBackground(network.isOnline().then(handleConnectivity)),
      ),
      this.startInterval(() => this.getScope().requestSync(), SYNC_INTERVAL_MS),
      this.startInterval(() => this.getScope().requestCacheTrim(), CACHE_TRIM_INTERVAL_MS),
    ];
    this.resumeWork();
    this.runInBackground(this.getScope().requestCacheTrim());
  }

  close(): Promise<void> {
    this.isClosed = true;
    for (const stopListener of this.stopListeners) stopListener();
    return this.mutex.runExclusive(() => this.scopes.closeScopes());
  }

  private expireSession(rejectedToken: string, code: ApiErrorCode): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // The 401 can be a late reply to an earlier session.
      if (this.scopes.activeSession?.token !== rejectedToken) return;
      const { user } = this.scopes.activeSession;
      await this.switchSession(null);
      if (code === "ACCOUNT_DELETED") await this.scopes.eraseScope(user.id);
      else this.sessionStore.setState({ isSessionExpired: true });
    });
  }

  private async switchSession(session: StoredSession | null): Promise<void> {
    const user = session?.user ?? null;
    const state = await loadSessionState(await this.scopes.getScope(user?.id ?? null), user);
    const previousToken = this.scopes.activeSession?.token;
    if (previousToken && previousToken !== session?.token)
      await this.tokenRevoker.addToken(previousToken);
    await writeStoredSession(this.options.storage.secrets, session);

    this.getScope().jobs.stopJobs();
    this.scopes.activeSession = session;
    this.sessionStore.setState(state);
    this.resumeWork();
  }

  private resumeWork(): void {
    const scope = this.getScope();
    scope.jobs.startJobs();
    this.runInBackground(scope.requestSync());
    if (!this.options.isOnline()) return;
    this.runInBackground(this.tokenRevoker.revokeTokens());
    if (scope.userId !== null) this.runInBackground(this.refreshAccount());
  }

  private startInterval(startTask: () => Promise<void>, intervalMs: number): () => void {
    const timer = setInterval(() => this.runInBackground(startTask()), intervalMs);
    return () => clearInterval(timer);
  }

  /** A failed request is expected here, and the next `resumeWork` repeats it. */
  private runInBackground(task: Promise<unknown>): void {
    task.catch((error: unknown) => {
      if (!(error instanceof ApiError) && !this.isClosed) this.options.reportError(error);
    });
  }
}
