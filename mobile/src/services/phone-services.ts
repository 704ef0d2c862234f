import { openPhoneAppSettings } from "../device/app-settings";
import { createPhoneStorageServices } from "../device/storage/phone-storage-services";
import type { AppServices } from "./app-services";

export function createPhoneServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    storage: createPhoneStorageServices(),
    openAppSettings: openPhoneAppSettings,
  };
}
