import { View, type ViewProps } from "react-native";
import { createUseStyles, radii, spacing, useTheme } from "../theme";
import { Touchable } from "./Touchable";

interface CardProps extends ViewProps {
  /** `flat` has only a hairline, for dense lists and secondary content. */
  variant?: "raised" | "flat";
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Card({ variant = "raised", onPress, onLongPress, style, ...props }: CardProps) {
  const styles = useStyles();
  const { elevation } = useTheme();
  const cardStyle = [styles.base, styles[variant], style];
  if (!onPress) return <View style={cardStyle} {...props} />;
  return (
    <Touchable
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={cardStyle}
      pressedStyle={variant === "raised" ? elevation.cardPressed : undefined}
      {...props}
    />
  );
}

const useStyles = createUseStyles(({ colors, elevation }) => ({
  base: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  raised: elevation.card,
  flat: { borderWidth: 1, borderColor: colors.hairline },
}));
