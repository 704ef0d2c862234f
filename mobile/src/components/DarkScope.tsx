import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { darkTheme, ThemeContext } from "../theme";

/** Shows a camera or photo screen in the dark theme, whatever the user's preference. */
export function DarkScope({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeContext>
  );
}
