import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/Icon";
import { ProgressBar } from "../../components/ProgressBar";
import { Sheet } from "../../components/Sheet";
import { Column, Row } from "../../components/Stack";
import { showErrorToast } from "../../components/Toast";
import { useIsOnline, useScope } from "../../offline/react/useSession";
import type { SyncStatus } from "../../offline/sync/sync-status";
import { DeletedTexts } from "./DeletedTexts";
import { QuotaBanner } from "./QuotaBanner";
import { SYNC_STATE_ICONS } from "./sync-state-icons";

interface SyncSheetProps {
  status: SyncStatus;
  isVisible: boolean;
  onClose: () => void;
}

function UnsentWork({ status }: { status: SyncStatus }) {
  const { t } = useTranslation("sync");
  const { unsentChangeCount, unsentFileCount, blockedFileCount, uploadProgress } = status;
  if (unsentChangeCount + unsentFileCount + blockedFileCount === 0) return null;
  return (
    <Card variant="flat">
      <Column gap="sm">
        {unsentChangeCount > 0 && (
          <AppText>{t("unsentChanges", { count: unsentChangeCount })}</AppText>
        )}
        {blockedFileCount > 0 && (
          <AppText>{t("blockedFiles", { count: blockedFileCount })}</AppText>
        )}
        {unsentFileCount > 0 && <AppText>{t("unsentFiles", { count: unsentFileCount })}</AppText>}
        {uploadProgress !== undefined && (
          <ProgressBar label={t("media.uploading")} progress={uploadProgress} />
        )}
      </Column>
    </Card>
  );
}

export function SyncSheet({ status, isVisible, onClose }: SyncSheetProps) {
  const { t } = useTranslation("sync");
  const scope = useScope();
  const isOnline = useIsOnline();

  const startSync = () => {
    scope.jobs.startJobs();
    scope.requestSync().catch((error: unknown) => {
      onClose();
      showErrorToast(error);
    });
  };

  return (
    <Sheet isVisible={isVisible} title={t("title")} onClose={onClose}>
      <Row gap="md" align="flex-start">
        <IconTile icon={SYNC_STATE_ICONS[status.state]} />
        <Column fill gap="none" role="status">
          <AppText variant="bodyStrong">{t(`states.${status.state}`)}</AppText>
          <AppText color="secondary">{t(`stateMessages.${status.state}`)}</AppText>
        </Column>
      </Row>
      <UnsentWork status={status} />
      <QuotaBanner onNavigate={onClose} />
      {status.refusedCount > 0 && (
        <Banner
          tone="warning"
          title={t("refusedTitle", { count: status.refusedCount })}
          message={t("refusedMessage")}
        />
      )}
      <Button
        variant="outlined"
        label={t("syncNow")}
        isLoading={status.isExchangingRecords}
        disabledReason={isOnline ? undefined : t("needsNetwork")}
        onPress={startSync}
      />
      <DeletedTexts onCleared={onClose} />
    </Sheet>
  );
}
