import ListChecks from "lucide-react-native/icons/list-checks";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Column, Row } from "../../components/Stack";
import { showErrorToast } from "../../components/Toast";
import { formatByteCount } from "../../i18n/format";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useScope } from "../../offline/react/useSession";
import { listIds } from "../../offline/records/record-rows";
import { computeTotals } from "../../services/documents/document-totals";
import type { DocumentContent, PageRecord } from "../../services/documents/read-document";
import { acceptPageCorners } from "../../services/scanner/edit-pages";
import { MIN_TARGET_SIZE, spacing } from "../../theme";
import { EarlierVersions } from "../sync/EarlierVersions";
import { QuotaBanner } from "../sync/QuotaBanner";
import { SyncIndicator } from "../sync/SyncIndicator";
import { TILE_PADDING } from "./PageTile";
import { RecoveryBanner } from "./RecoveryBanner";

interface DocumentHeaderProps extends DocumentContent {
  onOpenPage: (page: PageRecord) => void;
}

export function DocumentHeader({ document, pages, onOpenPage }: DocumentHeaderProps) {
  const { t } = useTranslation("library");
  const navigation = useRootNavigation();
  const { bytes } = computeTotals(pages);
  return (
    <Column gap="sm" style={styles.header}>
      <Column gap="none">
        <AppText role="heading" variant="heading">
          {document.title}
        </AppText>
        <Row wrap justify="space-between" style={styles.details}>
          <AppText variant="caption" color="secondary">
            {t("pageCount", { count: pages.length })}
            {bytes > 0 && ` · ${formatByteCount(bytes)}`}
          </AppText>
          <SyncIndicator />
        </Row>
      </Column>
      <EarlierVersions type="document" recordId={document.id} />
      <RecoveryBanner document={document} />
      <QuotaBanner />
      <ReviewNotice pages={pages.filter((page) => page.needsReview)} onOpenPage={onOpenPage} />
      {pages.length > 0 && (
        <Row gap="md">
          <Column fill>
            <AppText variant="caption" color="muted">
              {t("gridHint")}
            </AppText>
          </Column>
          <Button
            variant="outlined"
            shape="pill"
            icon={ListChecks}
            label={t("pickQuestions")}
            onPress={() => navigation.navigate("PickQuestions", { pageId: pages[0].id })}
          />
        </Row>
      )}
    </Column>
  );
}

function ReviewNotice({ pages, onOpenPage }: Omit<DocumentHeaderProps, "document">) {
  const { t } = useTranslation("library");
  const scope = useScope();
  if (pages.length === 0) return null;
  return (
    <Column gap="none">
      <Banner
        tone="warning"
        title={t("review.summary", { count: pages.length })}
        action={{ label: t("review.open"), onPress: () => onOpenPage(pages[0]) }}
      />
      {pages.length > 1 && (
        <Button
          variant="text"
          shape="pill"
          label={t("review.acceptAll")}
          onPress={() => acceptPageCorners(scope, listIds(pages)).catch(showErrorToast)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: TILE_PADDING, paddingVertical: spacing.sm },
  details: { minHeight: MIN_TARGET_SIZE, alignContent: "center" },
});
