import { showToast } from "@dogear/mobile/src/components/Toast";
import { bundledRecognizerFiles } from "@dogear/mobile/src/device/recognizer/bundled-files";
import type { AppServices } from "@dogear/mobile/src/services/app-services";
import { DeviceRecognizer } from "@dogear/mobile/src/services/notes/recognizer/device-recognizer";
import { startApp } from "@dogear/mobile/start-app";
import { devAccountServices } from "../accounts/dev-account-services";
import { DevOverlay } from "../accounts/DevOverlay";
import { DEV_API_PORT } from "../api-port";
import { browserRecognizerHost } from "../recognizer/browser-recognizer-host";
import { createBrowserStorageServices } from "../storage/browser-storage-services";
import { captureBrowserCameraFrame } from "./browser-camera-frame";
import { browserSharingService } from "./browser-sharing-service";
import { BrowserStyledTextInput } from "./BrowserStyledTextInput";
import { registerFallbackFonts } from "./fallback-fonts";

export function startBrowserApp(): void {
  // Tests run one build against APIs on different ports.
  const apiPort = Number(new URLSearchParams(location.search).get("apiPort") ?? DEV_API_PORT);
  registerFallbackFonts();
  const services: AppServices = {
    ...devAccountServices,
    apiUrl: `http://${location.hostname}:${apiPort}`,
    storage: createBrowserStorageServices(),
    sharing: browserSharingService,
    captureCameraFrame: captureBrowserCameraFrame,
    recognizer: new DeviceRecognizer(browserRecognizerHost, bundledRecognizerFiles),
    StyledTextInput: BrowserStyledTextInput,
    openAppSettings: async () =>
      showToast({ message: "Allow the camera in this site's settings, beside the address bar." }),
  };
  startApp(services, DevOverlay);
}
