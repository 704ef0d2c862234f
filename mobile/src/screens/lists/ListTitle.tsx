import ListChecks from "lucide-react-native/icons/list-checks";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, type ButtonProps } from "../../components/Button";
import { PageTitle } from "../../components/PageTitle";
import { Column, Row } from "../../components/Stack";
import { MIN_TARGET_SIZE } from "../../theme";
import { SyncIndicator } from "../sync/SyncIndicator";

interface ListTitleProps {
  title: string;
  action?: ButtonProps;
  /** Shows the button that starts the multi-select mode. */
  onStartSelecting?: () => void;
}

export function ListTitle({ title, action, onStartSelecting }: ListTitleProps) {
  const { t } = useTranslation("mistakes");
  return (
    <Column gap="none">
      <PageTitle title={title} action={action} />
      <Row style={styles.statusRow}>
        {/* The indicator renders late, and must not move the button from under a finger. */}
        <Row fill>
          <SyncIndicator />
        </Row>
        {onStartSelecting && (
          <Button
            variant="text"
            shape="pill"
            icon={ListChecks}
            label={t("selection.start")}
            onPress={onStartSelecting}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ statusRow: { minHeight: MIN_TARGET_SIZE } });
