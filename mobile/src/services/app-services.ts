import { type ComponentType, createContext, useContext } from "react";
import type { CameraFrameCapture } from "../device/camera-frame";
import type { SharingService } from "../device/sharing/sharing-service";
import type { StorageServices } from "../device/storage/storage-services";
import type { StyledTextInputProps } from "../device/text-input/styled-text-input";
import type { AccountServices } from "./accounts/account-services";
import type { DeviceRecognizer } from "./notes/recognizer/device-recognizer";

/** What an entry point supplies. A feature whose service is absent is not offered. */
export interface AppServices extends AccountServices {
  apiUrl: string;
  storage: StorageServices;
  sharing: SharingService;
  captureCameraFrame: CameraFrameCapture;
  recognizer: DeviceRecognizer;
  StyledTextInput: ComponentType<StyledTextInputProps>;
  openAppSettings: () => Promise<void>;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error("useAppServices requires an AppServicesContext ancestor.");
  return services;
}
