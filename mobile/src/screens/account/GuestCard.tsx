import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useSession } from "../../offline/react/useSession";

export function GuestCard() {
  const { t } = useTranslation(["account", "common", "errors"]);
  const navigation = useRootNavigation();
  const keyPrefix = useSession().isSessionExpired ? "errors:UNAUTHENTICATED" : "guest";
  return (
    <Card>
      <Column>
        <Column gap="xs">
          <AppText variant="subheading">{t(`${keyPrefix}.title`)}</AppText>
          <AppText color="secondary">{t(`${keyPrefix}.message`)}</AppText>
        </Column>
        <Button label={t("common:signIn")} onPress={() => navigation.navigate("SignIn")} />
      </Column>
    </Card>
  );
}
