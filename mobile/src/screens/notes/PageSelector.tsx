import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Stack";
import type { PageRecord } from "../../services/documents/read-document";
import { spacing } from "../../theme";
import { SyncIndicator } from "../sync/SyncIndicator";

interface PageSelectorProps {
  pages: PageRecord[];
  pageIndex: number;
  onSelect: (pageId: string) => void;
}

export function PageSelector({ pages, pageIndex, onSelect }: PageSelectorProps) {
  const { t } = useTranslation("notes");
  return (
    <Row gap="none" justify="space-between">
      <Row gap="none" style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          label={t("pager.previous")}
          isDisabled={pageIndex === 0}
          onPress={() => onSelect(pages[pageIndex - 1].id)}
        />
        <AppText variant="captionStrong" aria-live="polite">
          {t("pager.position", { number: pageIndex + 1, pageCount: pages.length })}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t("pager.next")}
          isDisabled={pageIndex === pages.length - 1}
          onPress={() => onSelect(pages[pageIndex + 1].id)}
        />
      </Row>
      <SyncIndicator />
    </Row>
  );
}

// Aligns the first arrow with the header's back button.
const styles = StyleSheet.create({ pager: { marginLeft: -(spacing.sm + spacing.xs) } });
