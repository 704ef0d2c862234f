import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { ThemeContext } from "./ThemeContext";
import { darkTheme, lightTheme } from "./themes";

/** Applies a theme to its children and to the system bars. */
export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: "system" | "light" | "dark" }>) {
  const systemScheme = useColorScheme();
  const isDark = (preference === "system" ? systemScheme : preference) === "dark";
  // On both bars, `style` is the color of the content, not of the bar.
  const barStyle = isDark ? "light" : "dark";
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      {children}
    </ThemeContext>
  );
}
