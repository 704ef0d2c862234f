import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Logo } from "../../components/Logo";
import { Column, Row } from "../../components/Stack";
import { Touchable } from "../../components/Touchable";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useSession } from "../../offline/react/useSession";
import { MIN_TARGET_SIZE } from "../../theme";
import { MembershipBadge } from "../membership/MembershipBadge";

export function Greeting() {
  const { t } = useTranslation(["home", "common"]);
  const navigation = useRootNavigation();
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
      <Touchable
        accessibilityHint={t("common:membership")}
        onPress={() => navigation.navigate("Membership")}
        style={styles.badgeTarget}
      >
        <MembershipBadge />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  badgeTarget: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: "center" },
});
