import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon, type IconComponent } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { spacing } from "../../theme";

interface ToolButtonProps {
  icon: IconComponent;
  label: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** An icon above its label. The buttons of one Row share its width equally. */
export function ToolButton({ icon, label, isDestructive, isDisabled, onPress }: ToolButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} size={22} color={isDestructive ? "error" : "link"} />
      <AppText variant="label" color={isDestructive ? "error" : "text"} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: "center", gap: spacing.xs, paddingVertical: spacing.xs },
  disabled: { opacity: 0.35 },
});
