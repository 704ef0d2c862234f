import Camera from "lucide-react-native/icons/camera";
import Keyboard from "lucide-react-native/icons/keyboard";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { createUseStyles, radii, spacing } from "../../theme";
import { useRemainingSearchCount } from "./useRemainingSearchCount";

const CAMERA_CIRCLE_SIZE = 72;

export function SnapCard() {
  const styles = useStyles();
  const { t } = useTranslation("home");
  const navigation = useRootNavigation();
  const remainingCount = useRemainingSearchCount();
  return (
    <Column gap="sm" style={styles.container}>
      <Card onPress={() => navigation.navigate("CaptureQuestion")} style={styles.card}>
        <Column fill gap="xs">
          <AppText variant="title" color="onAction">
            {t("snap")}
          </AppText>
          <AppText variant="captionStrong" color="onAction">
            {t("snapDescription")}
          </AppText>
        </Column>
        <View style={styles.cameraCircle}>
          <Icon icon={Camera} color="paper" size={32} />
        </View>
      </Card>
      <Row>
        <Column fill>
          <AppText variant="caption" color="secondary">
            {remainingCount === null
              ? t("unlimitedSearches")
              : t("searchesLeft", { count: remainingCount })}
          </AppText>
        </Column>
        <Button
          variant="text"
          shape="pill"
          icon={Keyboard}
          label={t("typeQuestion")}
          onPress={() => navigation.navigate("EditQuestion")}
        />
      </Row>
    </Column>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  container: { marginBottom: -spacing.md },
  card: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 148,
    padding: spacing.lg,
    backgroundColor: colors.action,
  },
  cameraCircle: {
    width: CAMERA_CIRCLE_SIZE,
    height: CAMERA_CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.onAction,
  },
}));
