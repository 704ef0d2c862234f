import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";

export function NoMatchNotice() {
  const { t } = useTranslation("search");
  return (
    <Banner tone="info" icon={SearchX} title={t("noMatch.title")} message={t("noMatch.message")} />
  );
}
