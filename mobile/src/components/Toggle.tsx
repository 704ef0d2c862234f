import { View } from "react-native";
import { createUseStyles, MIN_TARGET_SIZE, radii, spacing, type TextVariant } from "../theme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface ToggleProps {
  label: string;
  description?: string;
  labelVariant?: TextVariant;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A labeled switch. The whole row is the touch target. */
export function Toggle({
  label,
  description,
  labelVariant = "bodyStrong",
  value,
  onChange,
}: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"

      aria-checked={value}

      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <AppText variant={labelVariant}>{label}</AppText>
        {description ? (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
  },
  labels: { flexShrink: 1 },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.action },
  thumb: { width: 19, height: 19, borderRadius: radii.pill, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onAction },
}));
