import { createStore } from "zustand/vanilla";
import type { StorageServices } from "../device/storage/storage-services";
import { loadSessionState } from "../stores/session";
import {
  loadDeviceId,
  readStoredSession,
  signOutPreviousInstallation,
} from "../stores/session-secrets";
import type { JobHandler } from "./jobs/job-type";
import { OfflineClient } from "./offline-client";
import { ScopeRegistry } from "./scope-registry";

export interface OfflineClientOptions {
  storage: StorageServices;
  apiUrl: string;
  jobHandlers: JobHandler[];
  /** Returns the value of the Accept-Language header. */
  getLanguage: () => string;
  /** Returns milliseconds since the epoch. The default is `Date.now`. */
  getDeviceTime?: () => number;
  /** Receives the unexpected errors of background work. The default is `console.error`. */
  reportError?: (error: unknown) => void;
}

/** Restores the session from the phone's storage, without waiting for the network. */
export async function startOfflineClient(options: OfflineClientOptions): Promise<OfflineClient> {
  const { storage } = options;
  await signOutPreviousInstallation(storage);
  const [deviceId, session] = await Promise.all([
    loadDeviceId(storage),
    readStoredSession(storage.secrets),
  ]);
  const networkStore = createStore(() => ({ isOnline: false }));
  const scopeOptions = {
    getDeviceTime: () => Date.now(),
    reportError: console.error,
    ...options,
    deviceId,
    isOnline: () => networkStore.getState().isOnline,
  };

  const scopes = new ScopeRegistry(scopeOptions, session);
  const user = session?.user ?? null;
  const sessionState = await loadSessionState(await scopes.getScope(user?.id ?? null), user);
  const sessionStore = createStore(() => sessionState);

  const client = new OfflineClient(sessionStore, networkStore, scopes, scopeOptions);
  networkStore.setState({ isOnline: await storage.network.isOnline() });
  client.startBackgroundWork();
  return client;
}
