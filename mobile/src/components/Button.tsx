import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import {
  type ColorName,
  createUseStyles,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  useTheme,
} from "../theme";
import { AppText } from "./AppText";
import { Icon, type IconComponent } from "./Icon";
import { Column } from "./Stack";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  primary: "onAction",
  outlined: "text",
  danger: "error",
  text: "link",
  disabled: "secondary",
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: "primary" | "outlined" | "danger" | "text";
  /** `pill` is the compact, fully rounded form. */
  shape?: "block" | "pill";
  icon?: IconComponent;
  isLoading?: boolean;
  /** Disables the button, and is shown below it. */
  disabledReason?: string;
  /** For a label that is ambiguous out of context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  shape = "block",
  icon,
  isLoading = false,
  disabledReason,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors, elevation } = useTheme();
  const appearance = disabledReason ? "disabled" : variant;
  const color = LABEL_COLORS[appearance];
  return (
    <Column gap="sm" style={style}>
      <Touchable
        aria-label={accessibilityLabel ?? label}
        aria-busy={isLoading}
        accessibilityHint={disabledReason}
        disabled={isLoading || Boolean(disabledReason)}
        onPress={() => onPress()}
        style={[styles.base, styles[shape], styles[appearance]]}
        pressedStyle={variant === "primary" ? elevation.actionPressed : undefined}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
        {!isLoading && icon && <Icon icon={icon} color={color} size={shape === "pill" ? 16 : 20} />}
        <AppText
          variant={shape === "pill" ? "captionStrong" : "bodyStrong"}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
      {disabledReason ? (
        <AppText variant="caption" color="secondary" align="center">
          {disabledReason}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createUseStyles(({ colors, elevation }) => ({
  base: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  block: { minHeight: 54, borderRadius: radii.control },
  pill: { minHeight: MIN_TARGET_SIZE, borderRadius: radii.pill },
  primary: { backgroundColor: colors.action, ...elevation.action },
  outlined: { borderWidth: 1.5, borderColor: colors.outline },
  danger: { borderWidth: 1.5, borderColor: colors.error, backgroundColor: colors.errorTint },
  text: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, paddingHorizontal: spacing.xs },
  disabled: { backgroundColor: colors.inset },
  label: { flexShrink: 1 },
}));
