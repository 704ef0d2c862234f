import { MAX_DOCUMENT_PAGE_COUNT } from "@dogear/contract";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";

export function PageLimitBanner({ onStartNew }: { onStartNew: () => void }) {
  const { t } = useTranslation("scanner");
  return (
    <Banner
      tone="info"
      title={t("limit.title")}
      message={t("limit.message", { limit: MAX_DOCUMENT_PAGE_COUNT })}
      action={{ label: t("startNew"), onPress: onStartNew }}
    />
  );
}
