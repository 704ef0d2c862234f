import ExternalLink from "lucide-react-native/icons/external-link";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Banner } from "../../components/Banner";
import { showErrorToast } from "../../components/Toast";

/** Only the App Store sells the renewing plan. */
const SUBSCRIPTIONS_URL = "https://apps.apple.com/account/subscriptions";

export function openStoreSubscriptions(): void {
  Linking.openURL(SUBSCRIPTIONS_URL).catch(showErrorToast);
}

export function RenewalWarning() {
  const { t } = useTranslation("membership");
  return (
    <Banner
      tone="warning"
      title={t("renewal.warning")}
      message={t("renewal.warningDetail")}
      action={{ label: t("renewal.cancel"), icon: ExternalLink, onPress: openStoreSubscriptions }}
    />
  );
}
