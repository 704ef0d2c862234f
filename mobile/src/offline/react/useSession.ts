import { useContext } from "react";
import { useStore } from "zustand";
import type { SessionState } from "../../stores/session";
import type { OfflineClient } from "../offline-client";
import type { Scope } from "../scope";
import { OfflineContext } from "./OfflineProvider";

export function useOfflineClient(): OfflineClient {
  const client = useContext(OfflineContext);
  if (!client) throw new Error("useOfflineClient requires an OfflineProvider ancestor.");
  return client;
}

export function useSession(): SessionState {
  return useStore(useOfflineClient().sessionStore);
}

/** Returns the scope of the signed-in account, or the guest's. */
export function useScope(): Scope {
  return useStore(useOfflineClient().sessionStore, (session) => session.scope);
}

export function useIsOnline(): boolean {
  return useStore(useOfflineClient().networkStore, (network) => network.isOnline);
}
