import Check from "lucide-react-native/icons/check";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Stack";
import { Touchable } from "../../components/Touchable";
import { createUseStyles, radii, spacing } from "../../theme";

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
    <Card variant="flat" style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        testID={testID}
        role={isSelecting ? "checkbox" : "button"}
        aria-checked={isSelected}
        onPress={isSelecting ? onToggle : onOpen}
        onLongPress={onToggle}
        style={styles.target}
      >
        <Row style={styles.content}>
          {children}
          {isSelecting && (
            <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
              {isSelected && <Icon icon={Check} color="onAction" size={16} />}
            </View>
          )}
        </Row>
      </Touchable>
      {!isSelecting && trailing}
    </Card>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: { flexDirection: "row", gap: 0, padding: 0, marginBottom: spacing.sm },
  selectedCard: { borderColor: colors.link },
  target: { flex: 1 },
  content: { gap: spacing.sm + spacing.xs, padding: spacing.sm + spacing.xs },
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
