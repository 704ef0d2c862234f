import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState";
import type { IconComponent } from "../../components/Icon";
import { PageTitle } from "../../components/PageTitle";
import { Screen } from "../../components/Screen";
import { useRootNavigation } from "../../navigation/useRootNavigation";

interface GuestTabProps {
  tabTitle: string;
  icon: IconComponent;
  title: string;
  message: string;
}

export function GuestTab({ tabTitle, ...content }: GuestTabProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const action = { label: t("signIn"), onPress: () => navigation.navigate("SignIn") };
  return (
    <Screen>
      <PageTitle title={tabTitle} />
      <EmptyState {...content} action={action} />
    </Screen>
  );
}
