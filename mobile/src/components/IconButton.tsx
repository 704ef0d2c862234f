import { type ColorName, createUseStyles, MIN_TARGET_SIZE, radii } from "../theme";
import { Icon, type IconComponent } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconComponent;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  /** `overlay` stays visible above a photo, in the dark theme. */
  variant?: "plain" | "outlined" | "overlay";
  color?: ColorName;
  /** Makes the button a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color = "text",
  isOn,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant], isOn && styles.on, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={isOn ? "onAction" : color} size={22} />
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  plain: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  outlined: { borderWidth: 1.5, borderColor: colors.outline, backgroundColor: colors.surface },
  overlay: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.scrim },
  on: { backgroundColor: colors.action },
  disabled: { opacity: 0.35 },
}));
