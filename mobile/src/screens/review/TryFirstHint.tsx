import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";

export function TryFirstHint() {
  const { t } = useTranslation("review");
  return (
    <AppText variant="caption" color="secondary" align="center">
      {t("tryFirst")}
    </AppText>
  );
}
