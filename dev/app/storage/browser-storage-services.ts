import { expoCryptoService } from "@dogear/mobile/src/device/storage/expo-crypto-service";
import { expoNetworkMonitor } from "@dogear/mobile/src/device/storage/expo-network-monitor";
import { expoSqliteService } from "@dogear/mobile/src/device/storage/expo-sqlite-service";
import type { StorageServices } from "@dogear/mobile/src/device/storage/storage-services";
import { createBrowserFileStore } from "./browser-file-store";

export function createBrowserStorageServices(): StorageServices {
  return {
    sqlite: expoSqliteService,
    files: createBrowserFileStore(),
    secrets: {
      getSecret: async (name) => localStorage.getItem(name),
      setSecret: async (name, value) => localStorage.setItem(name, value),
    },
    network: expoNetworkMonitor,
    crypto: expoCryptoService,
  };
}
