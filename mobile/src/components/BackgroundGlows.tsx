import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";
import { useTheme } from "../theme";

const GLOWS = [
  { color: "action", opacity: 0.13, cx: "8%", cy: "4%", r: 210 },
  { color: "link", opacity: 0.2, cx: "100%", cy: "32%", r: 250 },
  { color: "error", opacity: 0.08, cx: "25%", cy: "72%", r: 240 },
] as const;

/** The dark theme's three soft glows. */
export function BackgroundGlows() {
  const { colors, isDark } = useTheme();
  const idPrefix = useId();
  if (!isDark) return null;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          {GLOWS.map(({ color, opacity }) => (
            <RadialGradient key={color} id={idPrefix + color}>
              <Stop offset={0} stopColor={colors[color]} stopOpacity={opacity} />
              <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map(({ color, cx, cy, r }) => (
          <Circle key={color} cx={cx} cy={cy} r={r} fill={`url(#${idPrefix}${color})`} />
        ))}
      </Svg>
    </View>
  );
}
