import { View, type ViewProps, type ViewStyle } from "react-native";
import { spacing } from "../theme";

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | "none";
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the free space of the parent. */
  fill?: boolean;
}

export function Column({ gap = "md", align, justify, fill, style, ...props }: StackProps) {
  const layout: ViewStyle = {
    gap: gap === "none" ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" };
  return <Column gap="sm" align="center" style={[layout, style]} {...props} />;
}
