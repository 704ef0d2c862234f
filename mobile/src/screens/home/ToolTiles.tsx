import BookOpen from "lucide-react-native/icons/book-open";
import Languages from "lucide-react-native/icons/languages";
import PenLine from "lucide-react-native/icons/pen-line";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/Icon";
import { Row } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { spacing } from "../../theme";
import { useRequireSignIn } from "../sign-in/useRequireSignIn";

const TOOLS = [
  { mode: "pages", icon: ScanLine },
  { mode: "ebook", icon: BookOpen },
  { mode: "notes", icon: PenLine },
  { mode: "translate", icon: Languages },
] as const;

export function ToolTiles() {
  const { t } = useTranslation("home");
  const navigation = useRootNavigation();
  const requireSignIn = useRequireSignIn();
  return (
    <Row wrap gap="md" align="stretch">
      {TOOLS.map(({ mode, icon }) => (
        <Card
          key={mode}
          onPress={() => requireSignIn(() => navigation.navigate("Scan", { mode }))}
          style={styles.tile}
        >
          <IconTile icon={icon} />
          <AppText variant="bodyStrong">{t(`tools.${mode}`)}</AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexBasis: "40%", flexGrow: 1, gap: spacing.sm } });
