import { openPhoneAppSettings } from "../device/app-settings";
import { capturePhoneCameraFrame } from "../device/camera-frame";
import { phoneIdentityService } from "../device/identity/phone-identity-service";
import { bundledRecognizerFiles } from "../device/recognizer/bundled-files";
import { phoneRecognizerHost } from "../device/recognizer/phone-recognizer-host";
import { phoneSharingService } from "../device/sharing/phone-sharing-service";
import { createPhoneStorageServices } from "../device/storage/phone-storage-services";
import { deleteTemporaryFiles } from "../device/temporary-files";
import { PhoneStyledTextInput } from "../device/text-input/PhoneStyledTextInput";
import type { AppServices } from "./app-services";
import { DeviceRecognizer } from "./notes/recognizer/device-recognizer";

/** Call it once, at launch. */
export function createPhoneServices(apiUrl: string): AppServices {
  deleteTemporaryFiles();
  return {
    apiUrl,
    storage: createPhoneStorageServices(),
    identity: phoneIdentityService,
    sharing: phoneSharingService,
    captureCameraFrame: capturePhoneCameraFrame,
    recognizer: new DeviceRecognizer(phoneRecognizerHost, bundledRecognizerFiles),
    StyledTextInput: PhoneStyledTextInput,
    openAppSettings: openPhoneAppSettings,
  };
}
