import type { AccountResponse, User } from "@dogear/contract";
import type { StoreApi } from "zustand/vanilla";
import { StoredValue } from "../offline/database/stored-value";
import type { Scope } from "../offline/scope";

export interface SessionState {
  /** The scope of `user`, or the guest's. */
  scope: Scope;
  /** Null for a guest. */
  user: User | null;
  /** The latest `GET /account` response. Null for a guest, and until the first response. */
  account: AccountResponse | null;
  /** True from when the server rejects the token until `dismissSessionExpiry` or a sign-in. */
  isSessionExpired: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export const cachedAccount = new StoredValue<AccountResponse>("session.account");

/** `signInUser` is the user of the sign-in response, which the cached account supersedes. */
export async function loadSessionState(
  scope: Scope,
  signInUser: User | null,
): Promise<SessionState> {
  const account = (await cachedAccount.readValue(scope.db)) ?? null;
  return { scope, user: account?.user ?? signInUser, account, isSessionExpired: false };
}
