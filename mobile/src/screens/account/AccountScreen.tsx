import { useTranslation } from "react-i18next";
import { PageTitle } from "../../components/PageTitle";
import { Screen } from "../../components/Screen";

export function AccountScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageTitle title={t("tabs.Account")} />
    </Screen>
  );
}
