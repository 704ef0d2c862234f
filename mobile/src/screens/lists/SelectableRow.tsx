import Check from "lucide-react-native/icons/check";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../components/Icon";
import { RowCard } from "../../components/RowCard";
import { createUseStyles, radii } from "../../theme";

const CHECKBOX_SIZE = 26;

interface SelectableRowProps extends PropsWithChildren {
  testID: string;
  /** Undefined outside the multi-select mode, which a long press starts. */
  isSelected: boolean | undefined;
  onOpen: () => void;
  onToggle: () => void;
  /** A control that is shown outside the multi-select mode. */
  trailing?: ReactNode;
}

export function SelectableRow({
  testID,
  isSelected,
  onOpen,
  onToggle,
  trailing,
  children,
}: SelectableRowProps) {
  const styles = useStyles();
  const isSelecting = isSelected !== undefined;
  return (
    <RowCard
      testID={testID}
      role={isSelecting ? "checkbox" : "button"}
      aria-checked={isSelected}
      onPress={isSelecting ? onToggle : onOpen}
      onLongPress={onToggle}
      trailing={!isSelecting && trailing}
      style={isSelected && styles.selectedCard}
    >
      {children}
      {isSelecting && (
        <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
          {isSelected && <Icon icon={Check} color="onAction" size={16} />}
        </View>
      )}
    </RowCard>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  selectedCard: { borderColor: colors.link },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderColor: colors.muted,
  },
  checkedBox: { backgroundColor: colors.action, borderColor: colors.outline },
}));
