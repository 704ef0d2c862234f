import FileText from "lucide-react-native/icons/file-text";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { IconTile } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { RowCard } from "../../components/RowCard";
import { Column, Row } from "../../components/Stack";
import { formatRecentTime } from "../../i18n/format";
import { useUploadState } from "../../offline/react/useMedia";
import type { ExportRecord } from "../../services/export/recent-exports";

interface RecentExportRowProps {
  record: ExportRecord;
  onShare: () => void;
  onDelete: () => void;
}

export function RecentExportRow({ record, onShare, onDelete }: RecentExportRowProps) {
  const { t } = useTranslation("export");
  const { title, fileKey, questionCount, hasAnswers, createdAt } = record;
  const upload = useUploadState(fileKey);
  const deleteButton = (
    <IconButton
      icon={Trash}
      color="muted"
      label={t("recent.delete", { title })}
      onPress={onDelete}
    />
  );
  return (
    <RowCard
      testID="export-row"
      accessibilityHint={t("recent.shareHint")}
      onPress={onShare}
      trailing={deleteButton}
    >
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
    </RowCard>
  );
}
