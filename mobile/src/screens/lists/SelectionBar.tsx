import Printer from "lucide-react-native/icons/printer";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Stack";
import { spacing } from "../../theme";

interface SelectionBarProps {
  selectedCount: number;
  onSelectAll: () => void;
  onExport: () => void;
  onDelete?: () => void;
  onClose: () => void;
}

export function SelectionBar({
  selectedCount,
  onSelectAll,
  onExport,
  onDelete,
  onClose,
}: SelectionBarProps) {
  const { t } = useTranslation(["mistakes", "common"]);
  const isEmpty = selectedCount === 0;
  return (
    <Column gap="xs" style={styles.bar}>
      <Row gap="xs">
        <IconButton icon={X} label={t("selection.stop")} onPress={onClose} />
        <Column fill>
          <AppText aria-live="polite" variant="bodyStrong">
            {t("selection.count", { number: selectedCount })}
          </AppText>
        </Column>
        <Button variant="text" shape="pill" label={t("selection.all")} onPress={onSelectAll} />
        {onDelete && (
          <IconButton
            icon={Trash}
            color="error"
            label={t("common:delete")}
            isDisabled={isEmpty}
            onPress={onDelete}
          />
        )}
      </Row>
      <Button
        icon={Printer}
        label={t("common:export")}
        disabledReason={isEmpty ? t("selection.none") : undefined}
        onPress={onExport}
      />
    </Column>
  );
}

// The bottom margin clears the tab bar's raised circle.
const styles = StyleSheet.create({ bar: { marginTop: -spacing.sm, marginBottom: spacing.sm } });
