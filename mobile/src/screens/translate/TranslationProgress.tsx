import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { InlineError } from "../../components/ErrorState";
import { Skeleton } from "../../components/Skeleton";
import { Column } from "../../components/Stack";
import { describeError } from "../../i18n/describe-error";
import type { JobState } from "../../offline/jobs/job-state";
import type { TranslationRecord } from "../../services/translate/translation-request";

const RESULT_SKELETON_HEIGHTS = [120];

interface TranslationProgressProps {
  translation: TranslationRecord;
  job: JobState;
  onPickTarget: () => void;
  onRetake: () => void;
}

/** A translation that has no result: in progress, waiting, or refused. */
export function TranslationProgress({
  translation,
  job,
  onPickTarget,
  onRetake,
}: TranslationProgressProps) {
  const { t } = useTranslation(["translate", "common"]);
  const error = { code: job.errorCode };
  const { title, message } = describeError(error);

  if (job.errorCode === "SAME_LANGUAGE")
    return (
      <Banner
        tone="warning"
        title={t("sameLanguage.title", {
          language: t(`common:languages.${translation.targetLang}`),
        })}
        message={t("sameLanguage.message")}
        action={{ label: t("sameLanguage.action"), onPress: onPickTarget }}
      />
    );
  if (job.errorCode === "NO_TEXT_FOUND")
    return (
      <Banner
        tone="warning"
        title={title}
        message={message}
        action={{ label: t("retake"), onPress: onRetake }}
      />
    );
  if (job.status === "failed") return <InlineError error={error} />;
  if (job.status === "retrying")
    return <Banner tone="info" title={title} message={t("retrying")} />;
  if (job.status === "waiting_for_network")
    return (
      <Banner
        tone="info"
        icon={WifiOff}
        title={t("common:waitingForNetwork")}
        message={translation.sourceText ? t("waiting.text") : t("waiting.photo")}
      />
    );
  return (
    <Column gap="sm">
      <AppText role="status" variant="captionStrong" color="secondary">
        {translation.sourceText ? t("translating") : t("reading")}
      </AppText>
      <Skeleton heights={RESULT_SKELETON_HEIGHTS} />
    </Column>
  );
}
