import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
import { describeError } from "../../i18n/describe-error";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { uploadJob } from "../../offline/media/upload-queue";
import { useJobs } from "../../offline/react/useJobs";

/** The quota message with its link to Membership. It renders only while an upload is blocked. */
export function QuotaBanner({ onNavigate }: { onNavigate?: () => void }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const uploads = useJobs(uploadJob);
  if (!uploads.some(({ errorCode }) => errorCode === "QUOTA_EXCEEDED")) return null;

  const { title, message } = describeError({ code: "QUOTA_EXCEEDED" });
  const openMembership = () => {
    onNavigate?.();
    navigation.navigate("Membership");
  };
  return (
    <Banner
      tone="warning"
      title={title}
      message={message}
      action={{ label: t("membership"), onPress: openMembership }}
    />
  );
}
