import { useTranslation } from "react-i18next";
import { Screen } from "../../components/Screen";
import { Skeleton } from "../../components/Skeleton";

export function RecentExportsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("export")}>
      <Skeleton />
    </Screen>
  );
}
