import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import type { ComponentType } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./src/components/ErrorBoundary";
import { ToastHost } from "./src/components/Toast";
import { i18n } from "./src/i18n";
import { RootNavigator } from "./src/navigation/RootNavigator";
import { RecognizerMount } from "./src/screens/notes/RecognizerMount";
import { StartupGate } from "./src/screens/startup/StartupGate";
import { WelcomeGate } from "./src/screens/welcome/WelcomeGate";
import { type AppServices, AppServicesContext } from "./src/services/app-services";
import { useSettingsStore } from "./src/stores/settings";
import { ThemeProvider } from "./src/theme/ThemeProvider";

// A request made offline fails at once, so that its screen can say so and offer a retry.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false },
    mutations: { networkMode: "always" },
  },
});

interface AppProps {
  services: AppServices;
  /** Rendered above every screen, inside all providers. */
  Overlay?: ComponentType;
}

export function App({ services, Overlay }: AppProps) {
  const themePreference = useSettingsStore((settings) => settings.themePreference);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <I18nextProvider i18n={i18n}>
                <ThemeProvider preference={themePreference}>
                  <ErrorBoundary>
                    <StartupGate>
                      <WelcomeGate>
                        <RootNavigator />
                      </WelcomeGate>
                      <RecognizerMount />
                      {Overlay && <Overlay />}
                      <ToastHost />
                    </StartupGate>
                  </ErrorBoundary>
                </ThemeProvider>
              </I18nextProvider>
            </QueryClientProvider>
          </AppServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
