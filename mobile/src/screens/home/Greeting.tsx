import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Logo } from "../../components/Logo";
import { Column, Row } from "../../components/Stack";
import { useSession } from "../../offline/react/useSession";
import { MIN_TARGET_SIZE } from "../../theme";
import { MembershipBadge } from "../membership/MembershipBadge";

export function Greeting() {
  const { t } = useTranslation("home");
  const name = useSession().user?.displayName;
  return (
    <Row>
      <Logo size={MIN_TARGET_SIZE} />
      <Column fill gap="none">
        <AppText role="heading" variant="subheading" numberOfLines={1}>
          {name ? t("greetingWithName", { name }) : t("greeting")}
        </AppText>
        <AppText variant="caption" color="muted">
          {t("tagline")}
        </AppText>
      </Column>
      <MembershipBadge />
    </Row>
  );
}
