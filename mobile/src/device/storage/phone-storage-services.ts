import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from "expo-secure-store";
import { expoCryptoService } from "./expo-crypto-service";
import { expoNetworkMonitor } from "./expo-network-monitor";
import { expoSqliteService } from "./expo-sqlite-service";
import { phoneFileStore } from "./phone-file-store";
import type { StorageServices } from "./storage-services";

export function createPhoneStorageServices(): StorageServices {
  // A backup must not copy the session token or the device id to another phone.
  const secretOptions = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    sqlite: expoSqliteService,
    files: phoneFileStore,
    secrets: {
      getSecret: (name) => getItemAsync(name, secretOptions),
      setSecret: (name, value) => setItemAsync(name, value, secretOptions),
    },
    network: expoNetworkMonitor,
    crypto: expoCryptoService,
  };
}
