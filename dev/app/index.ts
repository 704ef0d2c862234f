import { createPhoneServices } from "@dogear/mobile/src/services/phone-services";
import { startApp } from "@dogear/mobile/start-app";
import Constants from "expo-constants";
import { devAccountServices } from "./accounts/dev-account-services";
import { DevOverlay } from "./accounts/DevOverlay";
import { DEV_API_PORT } from "./api-port";

// The dev API runs on the computer that serves the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

startApp(
  { ...createPhoneServices(`http://${hostname}:${DEV_API_PORT}`), ...devAccountServices },
  DevOverlay,
);
