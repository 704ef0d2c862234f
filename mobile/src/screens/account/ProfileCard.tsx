import type { User } from "@dogear/contract";
import Pencil from "lucide-react-native/icons/pencil";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { createUseStyles, radii } from "../../theme";

const AVATAR_SIZE = 52;

export function ProfileCard({ user }: { user: User }) {
  const styles = useStyles();
  const { t } = useTranslation(["account", "common"]);
  const navigation = useRootNavigation();
  const initial = /\p{Letter}/u.exec(user.displayName)?.[0].toUpperCase();
  return (
    <Card accessibilityHint={t("profile.edit")} onPress={() => navigation.navigate("Profile")}>
      <Row gap="md">
        <View aria-hidden style={styles.avatar}>
          {initial ? (
            <AppText variant="heading" color="onAction">
              {initial}
            </AppText>
          ) : (
            <Icon icon={UserRound} color="onAction" />
          )}
        </View>
        <Column fill gap="none">
          <AppText variant="subheading" numberOfLines={2}>
            {user.displayName || t("profile.noName")}
          </AppText>
          <AppText color="secondary">
            {user.grade ? t(`common:grades.${user.grade}`) : t("profile.noGrade")}
          </AppText>
        </Column>
        <Icon icon={Pencil} size={20} />
      </Row>
    </Card>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onAction,
    backgroundColor: colors.action,
  },
}));
