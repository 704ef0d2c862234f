import Trash from "lucide-react-native/icons/trash";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Stack";
import { showErrorToast } from "../../components/Toast";
import { Touchable } from "../../components/Touchable";
import { formatRecentTime } from "../../i18n/format";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useJob } from "../../offline/react/useJobs";
import { useScope } from "../../offline/react/useSession";
import { translateJob } from "../../services/translate/translate-job";
import type { TranslationRecord } from "../../services/translate/translation-request";
import { deleteTranslation } from "../../services/translate/translations";
import { spacing } from "../../theme";
import { showUndoToast } from "../lists/show-undo-toast";

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ");
}

export const TranslationRow = memo(function TranslationRow({
  translation,
}: {
  translation: TranslationRecord;
}) {
  const { t } = useTranslation(["translate", "common"]);
  const scope = useScope();
  const navigation = useRootNavigation();
  const { id, sourceLang, detectedLang, targetLang, sourceText, resultText } = translation;
  const deleteWithUndo = () =>
    deleteTranslation(scope, id).then(
      (deletedRecords) => showUndoToast(scope, deletedRecords, t("recent.deleted")),
      showErrorToast,
    );
  return (
    <Card variant="flat" style={styles.card}>
      <Touchable
        testID="translation-row"
        onPress={() => navigation.replace("Translate", { translation })}
        style={styles.content}
      >
        <AppText variant="captionStrong" numberOfLines={1}>
          {collapseWhitespace(sourceText) || t("recent.photo")}
        </AppText>
        {resultText ? (
          <AppText variant="caption" color="link" numberOfLines={1}>
            {collapseWhitespace(resultText)}
          </AppText>
        ) : (
          <Row>
            <PendingBadge translationId={id} />
          </Row>
        )}
        <AppText variant="label" color="muted">
          {t("recent.details", {
            source: t(`common:languages.${detectedLang ?? sourceLang}`),
            target: t(`common:languages.${targetLang}`),
            time: formatRecentTime(translation.createdAt),
          })}
        </AppText>
      </Touchable>
      <IconButton icon={Trash} color="muted" label={t("recent.delete")} onPress={deleteWithUndo} />
    </Card>
  );
});

function PendingBadge({ translationId }: { translationId: string }) {
  const { t } = useTranslation(["translate", "common"]);
  const job = useJob(translateJob, translationId);
  if (job?.status === "waiting_for_network")
    return <Badge tone="info" icon={WifiOff} label={t("common:waitingForNetwork")} />;
  return (
    <Badge label={job && job.status !== "failed" ? t("translating") : t("recent.untranslated")} />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0 },
  content: {
    flex: 1,
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm + spacing.xs,
  },
});
