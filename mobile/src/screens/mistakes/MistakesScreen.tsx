import { useTranslation } from "react-i18next";
import { PageTitle } from "../../components/PageTitle";
import { Screen } from "../../components/Screen";

export function MistakesScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageTitle title={t("tabs.Mistakes")} />
    </Screen>
  );
}
