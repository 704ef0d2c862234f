import { expoCryptoService } from "@dogear/mobile/src/device/storage/expo-crypto-service";
import { expoNetworkMonitor } from "@dogear/mobile/src/device/storage/expo-network-monitor";
import { expoSqliteService } from "@dogear/mobile/src/device/storage/expo-sqlite-service";
import type { StorageServices } from "@dogear/mobile/src/device/storage/storage-services";
import { createBrowserFileStore } from "./browser-file-store";

async function openDatabase(name: string) {
  const connection = await expoSqliteService.openDatabase(name);
  // The browser has no write-ahead log and pays for each file operation, so fewer, larger pages
  // make bulk writes several times faster.
  await connection.runScript("pragma page_size = 32768; pragma cache_size = 1000");
  return connection;
}

export function createBrowserStorageServices(): StorageServices {
  return {
    sqlite: { ...expoSqliteService, openDatabase },
    files: createBrowserFileStore(),
    secrets: {
      getSecret: async (name) => localStorage.getItem(name),
      setSecret: async (name, value) => localStorage.setItem(name, value),
    },
    network: expoNetworkMonitor,
    crypto: expoCryptoService,
  };
}
