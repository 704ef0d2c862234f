import { StyleSheet } from "react-native";
import { type ColorName, radii, spacing, useTheme } from "../theme";
import { AppText } from "./AppText";
import { Icon, type IconComponent } from "./Icon";
import { Row } from "./Stack";

const TONE_COLORS = {
  neutral: { color: "link", background: "inset" },
  action: { color: "onAction", background: "action" },
  error: { color: "error", background: "errorTint" },
  success: { color: "success", background: "successTint" },
  warning: { color: "warning", background: "warningTint" },
  info: { color: "info", background: "infoTint" },
} satisfies Record<string, { color: ColorName; background: ColorName }>;

export interface BadgeProps {
  label: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: IconComponent;
}

/** A short status label. Place it in a Row so that it keeps its own width. */
export function Badge({ label, tone = "neutral", icon }: BadgeProps) {
  const { colors } = useTheme();
  const { color, background } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.small,
  },
  label: { flexShrink: 1 },
});
