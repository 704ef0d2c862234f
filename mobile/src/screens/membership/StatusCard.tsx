import ExternalLink from "lucide-react-native/icons/external-link";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Stack";
import { formatDate } from "../../i18n/format";
import { useSession } from "../../offline/react/useSession";
import { BenefitList } from "./BenefitList";
import { MembershipBadge } from "./MembershipBadge";
import { openStoreSubscriptions } from "./RenewalWarning";
import { useMembershipState } from "./useMembershipState";

export function StatusCard() {
  const { t } = useTranslation("membership");
  const membership = useSession().account?.membership;
  const state = useMembershipState();
  return (
    <Card>
      <Column>
        <Column gap="xs">
          <Row>
            <MembershipBadge />
          </Row>
          <AppText role="heading" variant="heading">
            {t(`headlines.${state}`)}
          </AppText>
          <AppText color="secondary">
            {t(`expiry.${state}`, { date: formatDate(membership?.expiresAt) })}
          </AppText>
          {state === "active" && (
            <AppText color="secondary">
              {t(membership?.willRenew ? "renewal.enabled" : "renewal.disabled")}
            </AppText>
          )}
        </Column>
        {membership?.willRenew && (
          <Row>
            <Button
              variant="outlined"
              shape="pill"
              icon={ExternalLink}
              label={t("renewal.manage")}
              onPress={openStoreSubscriptions}
            />
          </Row>
        )}
        <BenefitList />
      </Column>
    </Card>
  );
}
