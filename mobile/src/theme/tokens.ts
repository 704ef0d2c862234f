import type { TextStyle } from "react-native";

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radii = { small: 8, control: 14, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

export const fontFamilies = {
  regular: "PlusJakartaSans_400Regular",
  semiBold: "PlusJakartaSans_600SemiBold",
  bold: "PlusJakartaSans_700Bold",
  extraBold: "PlusJakartaSans_800ExtraBold",
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 30 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 24 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 16 },
  eyebrow: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
