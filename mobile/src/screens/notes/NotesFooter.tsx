import Highlighter from "lucide-react-native/icons/highlighter";
import Pencil from "lucide-react-native/icons/pencil";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Row } from "../../components/Stack";

interface NotesFooterProps {
  isHighlighting: boolean;
  onHighlightingChange: (isHighlighting: boolean) => void;
  onShare: () => void;
}

export function NotesFooter({ isHighlighting, onHighlightingChange, onShare }: NotesFooterProps) {
  const { t } = useTranslation(["notes", "common"]);
  return (
    <Row gap="md">
      <Button
        variant="outlined"
        icon={isHighlighting ? Pencil : Highlighter}
        label={isHighlighting ? t("text.edit") : t("highlight.tool")}
        onPress={() => onHighlightingChange(!isHighlighting)}
        style={styles.button}
      />
      <Button icon={Share2} label={t("common:share")} onPress={onShare} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
