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
    let wasConnected: boolean | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android also reports each change of signal strength or bandwidth.
      if (isConnected(state) === wasConnected) return;
      wasConnected = isConnected(state);
      listener(wasConnected);
    });
    // Events can be missed in the background, so the last one is no longer a valid baseline.
    const appSubscription = AppState.addEventListener("change", () => (wasConnected = undefined));
    return () => {
      subscription.remove();
      appSubscription.remove();
    };
  },

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },
};
