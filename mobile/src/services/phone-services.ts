import { openPhoneAppSettings } from "../device/app-settings";
import { capturePhoneCameraFrame } from "../device/camera-frame";
import { phoneIdentityService } from "../device/identity/phone-identity-service";
import { phoneSharingService } from "../device/sharing/phone-sharing-service";
import { createPhoneStorageServices } from "../device/storage/phone-storage-services";
import type { AppServices } from "./app-services";

export function createPhoneServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    storage: createPhoneStorageServices(),
    identity: phoneIdentityService,
    sharing: phoneSharingService,
    captureCameraFrame: capturePhoneCameraFrame,
    openAppSettings: openPhoneAppSettings,
  };
}
