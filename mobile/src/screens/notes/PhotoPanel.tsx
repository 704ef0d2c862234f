import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Crop from "lucide-react-native/icons/crop";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { spacing } from "../../theme";
import { PageLanguageChip } from "./PageLanguageChip";
import { ScrollingPhoto, type ScrollingPhotoProps } from "./ScrollingPhoto";

interface PhotoPanelProps extends ScrollingPhotoProps {
  isSideBySide: boolean;
  showsTools: boolean;
}

export function PhotoPanel({ isSideBySide, showsTools, ...photoProps }: PhotoPanelProps) {
  const { t } = useTranslation("notes");
  const navigation = useRootNavigation();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const { id: pageId, documentId, imageKey } = photoProps.page;
  const showsPhoto = isSideBySide || !isCollapsed;
  return (
    <Card variant="flat" style={[styles.panel, showsPhoto && { flex: isSideBySide ? 5 : 3 }]}>
      {showsPhoto && <ScrollingPhoto key={imageKey} {...photoProps} />}
      {showsTools && (
        <Row gap="none" style={styles.tools}>
          <Row fill>
            <PageLanguageChip page={photoProps.page} />
          </Row>
          <IconButton
            icon={Crop}
            color="link"
            label={t("photo.edit")}
            onPress={() => navigation.navigate("PageEditor", { documentId, pageId })}
          />
          {!isSideBySide && (
            <IconButton
              icon={isCollapsed ? ChevronDown : ChevronUp}
              color="link"
              label={isCollapsed ? t("photo.show") : t("photo.hide")}
              onPress={() => setIsCollapsed(!isCollapsed)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: 0, overflow: "hidden" },
  tools: { paddingHorizontal: spacing.sm, paddingVertical: 2 },
});
