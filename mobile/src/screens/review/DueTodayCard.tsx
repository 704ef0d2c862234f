import Repeat from "lucide-react-native/icons/repeat";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button, type ButtonProps } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useDueCount } from "./useDueCount";

/** Home's card. It renders nothing when nothing is due. */
export function DueTodayCard() {
  const dueCount = useDueCount();
  if (!dueCount) return null;
  return (
    <Card>
      <DueTodayRow dueCount={dueCount} buttonVariant="outlined" />
    </Card>
  );
}

interface DueTodayRowProps {
  dueCount: number;
  buttonVariant: ButtonProps["variant"];
}

export function DueTodayRow({ dueCount, buttonVariant }: DueTodayRowProps) {
  const { t } = useTranslation("review");
  const navigation = useRootNavigation();
  return (
    <Row testID="due-today">
      <IconTile icon={Repeat} size={44} />
      <Column fill gap="none">
        <AppText variant="bodyStrong">{dueCount > 0 ? t("dueToday") : t("caughtUp")}</AppText>
        <AppText variant="caption" color="secondary">
          {dueCount > 0 ? t("questionCount", { count: dueCount }) : t("nothingDue")}
        </AppText>
      </Column>
      {dueCount > 0 && (
        <Button
          shape="pill"
          variant={buttonVariant}
          label={t("title")}
          onPress={() => navigation.navigate("Review")}
        />
      )}
    </Row>
  );
}
