import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { darkTheme, lightTheme, type Theme } from "./themes";

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet that `buildStyles` defines for the current theme. */
export function createUseStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
