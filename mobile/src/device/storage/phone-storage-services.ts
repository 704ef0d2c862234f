import { File, Paths } from "expo-file-system";
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from "expo-secure-store";
import { expoCryptoService } from "./expo-crypto-service";
import { expoNetworkMonitor } from "./expo-network-monitor";
import { expoSqliteService } from "./expo-sqlite-service";
import { phoneFileStore } from "./phone-file-store";
import type { StorageServices } from "./storage-services";

export function createPhoneStorageServices(): StorageServices {
  // A backup must not copy the session token or the device id to another phone.
  const secretOptions = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  const markerFile = new File(Paths.document, "installation-marker");
  return {
    sqlite: expoSqliteService,
    files: phoneFileStore,
    secrets: {
      getSecret: (name) => getItemAsync(name, secretOptions),
      setSecret: (name, value) => setItemAsync(name, value, secretOptions),
    },
    installation: {
      hasMarker: () => markerFile.exists,
      createMarker: () => markerFile.write(""),
    },
    network: expoNetworkMonitor,
    crypto: expoCryptoService,
  };
}
