import ListChecks from "lucide-react-native/icons/list-checks";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "../../../components/Button";
import { PageTitle } from "../../../components/PageTitle";
import { Column, Row } from "../../../components/Stack";
import { SyncIndicator } from "../../sync/SyncIndicator";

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
      <Row justify="space-between">
        <SyncIndicator />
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
