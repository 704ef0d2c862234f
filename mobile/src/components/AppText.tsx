import { Text, type TextProps } from "react-native";
import { type ColorName, type TextVariant, typography, useTheme } from "../theme";

/** Large headings scale less than body text, as the system's own text styles do. */
const HEADING_MAX_FONT_SCALE = 1.35;
const HEADING_VARIANTS: TextVariant[] = ["display", "title", "heading"];

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={
        HEADING_VARIANTS.includes(variant) ? HEADING_MAX_FONT_SCALE : undefined
      }
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
