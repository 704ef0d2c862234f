import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import type { ComponentType } from "react";
import { App } from "./App";
import type { AppServices } from "./src/services/app-services";

export function startApp(services: AppServices, Overlay?: ComponentType): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} Overlay={Overlay} />);
}
