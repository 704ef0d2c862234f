export * from "./ThemeContext";
export * from "./themes";
export * from "./tokens";
