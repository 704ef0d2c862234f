import ScanText from "lucide-react-native/icons/scan-text";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { InlineError } from "../../components/ErrorState";
import { Row } from "../../components/Stack";
import { showErrorToast } from "../../components/Toast";
import { useJob } from "../../offline/react/useJobs";
import { useScope } from "../../offline/react/useSession";
import type { PageRecord } from "../../services/documents/read-document";
import { requestRecognition } from "../../services/notes/recognition-job";
import { isServerOnlyLanguage } from "../../services/notes/recognition-language";
import { processPageJob } from "../../services/scanner/page-job";
import { createUseStyles, radii, spacing, useTheme } from "../../theme";
import { usePageRecognition } from "./usePageRecognition";

/** Says why a page has no recognized text yet. It renders nothing once there is some. */
export function RecognitionStatus({ page, hasText }: { page: PageRecord; hasText: boolean }) {
  const { t } = useTranslation(["notes", "common"]);
  const scope = useScope();
  const processing = useJob(processPageJob, page.id);
  const recognition = usePageRecognition(page.id);
  if (processing?.status === "failed") {
    const retryProcessing = () =>
      scope.jobs.retryJob(processPageJob, page.id).catch(showErrorToast);
    return <InlineError error={{ code: processing.errorCode }} onRetry={retryProcessing} />;
  }
  if (processing || recognition?.status === "reading") return <ReadingIndicator />;
  if (!recognition || !page.imageKey) return null;

  const { status, language, errorCode } = recognition;
  const readPage = () => requestRecognition(scope, [page.id], language).catch(showErrorToast);
  if (status === "failed" || status === "retrying")
    return <InlineError error={{ code: errorCode }} onRetry={readPage} />;
  if (status === "waiting_for_network") {
    const message = isServerOnlyLanguage(language)
      ? t("status.serverLanguage", { language: t(`common:languages.${language}`) })
      : t("status.deviceFailed");
    return (
      <Banner tone="info" icon={WifiOff} title={t("common:waitingForNetwork")} message={message} />
    );
  }
  if (hasText || status === "finished") return null;
  if (status === "no_text")
    return <Banner tone="warning" title={t("status.noText")} message={t("status.noTextHelp")} />;
  const action = { label: t("status.read"), onPress: readPage };
  return <Banner tone="info" icon={ScanText} title={t("status.unread")} action={action} />;
}

function ReadingIndicator() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation("notes");
  return (
    <Row role="status" style={styles.indicator}>
      <ActivityIndicator aria-hidden color={colors.link} />
      <AppText variant="bodyStrong" color="link" style={styles.label}>
        {t("status.reading")}
      </AppText>
    </Row>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  indicator: {
    padding: spacing.sm + spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  label: { flexShrink: 1 },
}));
