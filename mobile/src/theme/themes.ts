import type { ViewStyle } from "react-native";

const INK = "#170B26";
const LIME = "#C6FF3D";

const lightColors = {
  background: "#F5F1FB",
  surface: "#FCF7FF",
  /** An opaque surface, for sheets and bars that cover other content. */
  raised: "#FCF7FF",
  inset: "#EFE4F9",
  hairline: "#E0D4EF",
  outline: INK,
  text: INK,
  secondary: "#5A4D73",
  muted: "#6E6189",
  action: LIME,
  onAction: INK,
  link: "#55278F",
  error: "#B92B2F",
  errorTint: "#FDECEC",
  success: "#1F7A33",
  successTint: "#E9F8EC",
  warning: "#8A5200",
  warningTint: "#FFF3DA",
  info: "#1D55CF",
  infoTint: "#E9F0FF",
  /** The background of a difference between two texts. */
  difference: "#FFD166",
  scrim: "rgba(23, 11, 38, 0.55)",
  /** The background of figures and scanned pages, which are drawn for white paper. */
  paper: "#FFFFFF",
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;
export type StatusTone = "error" | "success" | "warning" | "info";

const darkColors: ThemeColors = {
  ...lightColors,
  background: "#14061F",
  surface: "rgba(255, 255, 255, 0.06)",
  raised: "#22122F",
  inset: "rgba(255, 255, 255, 0.1)",
  hairline: "rgba(255, 255, 255, 0.13)",
  outline: "rgba(255, 255, 255, 0.26)",
  text: "#F7F3FF",
  secondary: "#C9BCE6",
  muted: "#A394C7",
  link: "#B794F6",
  error: "#FF7A7A",
  errorTint: "rgba(255, 122, 122, 0.12)",
  success: "#8EF0AC",
  successTint: "rgba(142, 240, 172, 0.12)",
  warning: "#FFD166",
  warningTint: "rgba(255, 209, 102, 0.12)",
  info: "#8FBCFF",
  infoTint: "rgba(143, 188, 255, 0.12)",
  scrim: "rgba(6, 1, 12, 0.66)",
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  /** The border and shadow of each raised element. */
  elevation: Record<"card" | "cardPressed" | "action" | "actionPressed", ViewStyle>;
}

function createInkOutline(shadowOffset: number): ViewStyle {
  return {
    borderWidth: 2,
    borderColor: INK,
    boxShadow: `${shadowOffset}px ${shadowOffset}px 0px ${INK}`,
  };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  elevation: {
    card: createInkOutline(5),
    cardPressed: createInkOutline(1),
    action: createInkOutline(3),
    actionPressed: createInkOutline(1),
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  elevation: {
    card: {
      borderWidth: 1,
      borderColor: darkColors.hairline,
      boxShadow: "0px 8px 24px rgba(0, 0, 0, 0.28)",
    },
    cardPressed: { borderWidth: 1, borderColor: darkColors.outline },
    action: { boxShadow: "0px 4px 18px rgba(198, 255, 61, 0.22)" },
    actionPressed: {},
  },
};
