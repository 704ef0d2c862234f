import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { type ColorName, radii, useTheme } from "../theme";

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
}

/** A decorative icon: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, color = "link", fill, size = 24 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={fill ? colors[fill] : "none"}
        size={size}
        strokeWidth={2}
      />
    </View>
  );
}

/** An icon in an inset square of `size` points. */
export function IconTile({ size = 40, ...props }: IconProps) {
  const { colors } = useTheme();
  const borderRadius = size > 48 ? radii.card : radii.control;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor: colors.inset,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon size={size / 2} {...props} />
    </View>
  );
}
