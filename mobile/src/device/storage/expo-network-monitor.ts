import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import type { NetworkMonitor } from "./storage-services";

/** Ignores `isInternetReachable`: Android's probe fails on networks that do reach our server. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const expoNetworkMonitor: NetworkMonitor = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),

  subscribeToConnectivity(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },
};
