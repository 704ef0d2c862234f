import type { PropsWithChildren } from "react";
import { updateSettings, useSettingsStore } from "../../stores/settings";
import { WelcomeScreen } from "./WelcomeScreen";

/** Shows the welcome in place of `children` until the user finishes or skips it. */
export function WelcomeGate({ children }: PropsWithChildren) {
  const hasSeenWelcome = useSettingsStore((settings) => settings.hasSeenWelcome);
  return hasSeenWelcome ? (
    children
  ) : (
    <WelcomeScreen onFinish={() => updateSettings({ hasSeenWelcome: true })} />
  );
}
