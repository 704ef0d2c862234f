import FileText from "lucide-react-native/icons/file-text";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Stack";
import { Touchable } from "../../components/Touchable";
import { formatRecentTime } from "../../i18n/format";
import { useUploadState } from "../../offline/react/useMedia";
import type { ExportRecord } from "../../services/export/recent-exports";
import { spacing } from "../../theme";

interface RecentExportRowProps {
  record: ExportRecord;
  onShare: () => void;
  onDelete: () => void;
}

export function RecentExportRow({ record, onShare, onDelete }: RecentExportRowProps) {
  const { t } = useTranslation("export");
  const { title, fileKey, questionCount, hasAnswers, createdAt } = record;
  const upload = useUploadState(fileKey);
  return (
    <Card testID="export-row" variant="flat" style={styles.card}>
      <Touchable accessibilityHint={t("recent.shareHint")} onPress={onShare} style={styles.content}>
        <IconTile icon={FileText} />
        <Column fill gap="xs">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="muted">
            {t("preview.count", { count: questionCount })} · {formatRecentTime(createdAt)}
          </AppText>
          {(hasAnswers || upload) && (
            <Row wrap gap="xs">
              {hasAnswers && <Badge label={t("recent.withAnswers")} />}
              {upload && <Badge tone="warning" label={t("recent.notUploaded")} />}
            </Row>
          )}
        </Column>
      </Touchable>
      <IconButton
        icon={Trash}
        color="muted"
        label={t("recent.delete", { title })}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0, marginTop: spacing.sm },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm + spacing.xs,
    padding: spacing.sm + spacing.xs,
    paddingRight: 0,
  },
});
