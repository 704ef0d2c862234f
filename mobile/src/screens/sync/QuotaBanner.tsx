import { isMemberState } from "@dogear/contract";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
import { describeError } from "../../i18n/describe-error";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { uploadJob } from "../../offline/media/upload-queue";
import { useJobs } from "../../offline/react/useJobs";
import { useMembershipState } from "../membership/useMembershipState";

/** Renders only while an upload is blocked. A non-member is also offered Membership. */
export function QuotaBanner({ onNavigate }: { onNavigate?: () => void }) {
  const { t } = useTranslation(["sync", "common"]);
  const navigation = useRootNavigation();
  const uploads = useJobs(uploadJob);
  const isMember = isMemberState(useMembershipState());
  if (!uploads.some(({ errorCode }) => errorCode === "QUOTA_EXCEEDED")) return null;

  const { title, message } = describeError({ code: "QUOTA_EXCEEDED" });
  if (isMember) return <Banner tone="warning" title={title} message={message} />;

  const openMembership = () => {
    onNavigate?.();
    navigation.navigate("Membership");
  };
  return (
    <Banner
      tone="warning"
      title={title}
      message={t("quotaMessageWithOffer")}
      action={{ label: t("common:membership"), onPress: openMembership }}
    />
  );
}
