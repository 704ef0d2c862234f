import { useTranslation } from "react-i18next";
import { Screen } from "../../components/Screen";
import { Skeleton } from "../../components/Skeleton";

export function ExportScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("export")}>
      <Skeleton />
    </Screen>
  );
}
