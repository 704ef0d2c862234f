import { useTranslation } from "react-i18next";
import { Screen } from "../../components/Screen";
import { Skeleton } from "../../components/Skeleton";

export function ShareQuestionScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("share")}>
      <Skeleton />
    </Screen>
  );
}
