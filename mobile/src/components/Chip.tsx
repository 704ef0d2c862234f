import { View } from "react-native";
import { createUseStyles, MIN_TARGET_SIZE, radii, spacing } from "../theme";
import { AppText } from "./AppText";
import { Icon, type IconComponent } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  /** Makes the chip a checkbox, or the control that `role` names. */
  isSelected?: boolean;
  role?: "checkbox" | "radio";
}

export function Chip({ label, onPress, icon, isSelected, role = "checkbox" }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? "button" : role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={isSelected ? "onAction" : "link"} />}
        <AppText
          variant="captionStrong"
          color={isSelected ? "onAction" : "text"}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<T> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

/** A single choice among wrapping chips. Inside a horizontal ScrollView they form one line. */
export function ChipGroup<T>({ label, options, value, onChange }: ChipGroupProps<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.outline },
  label: { flexShrink: 1 },
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
}));
