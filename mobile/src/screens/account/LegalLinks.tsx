import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Row } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";

export function LegalLinks() {
  const { t } = useTranslation("legal");
  const navigation = useRootNavigation();
  return (
    <Row wrap gap="md" justify="center">
      <Button
        variant="text"
        shape="pill"
        label={t("terms.title")}
        onPress={() => navigation.navigate("Terms")}
      />
      <Button
        variant="text"
        shape="pill"
        label={t("privacy.title")}
        onPress={() => navigation.navigate("Privacy")}
      />
    </Row>
  );
}
