import Hourglass from "lucide-react-native/icons/hourglass";
import ScanSearch from "lucide-react-native/icons/scan-search";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { ErrorState } from "../../components/ErrorState";
import { Skeleton } from "../../components/Skeleton";
import { showErrorToast } from "../../components/Toast";
import { describeError } from "../../i18n/describe-error";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useJob } from "../../offline/react/useJobs";
import { useScope } from "../../offline/react/useSession";
import { searchJob } from "../../services/search/search-job";
import { deleteSearch, resendSearch, type SearchRecord } from "../../services/search/searches";
import { useIsUnsent } from "./useIsUnsent";

const RESULT_SKELETON_HEIGHTS = [56, 220, 84];

/** A search that has no result: in progress, waiting, or refused. */
export function PendingSearch({
  search,
  onTypeInstead,
}: {
  search: SearchRecord;
  onTypeInstead: () => void;
}) {
  const { t } = useTranslation(["search", "common"]);
  const scope = useScope();
  const navigation = useRootNavigation();
  const job = useJob(searchJob, search.id);
  const isUnsent = useIsUnsent(search.id);

  const error = { code: job?.errorCode };
  const { title, message } = describeError(error);
  const resend = () => void resendSearch(scope, search).catch(showErrorToast);
  const retakePhoto = () => {
    navigation.replace("CaptureQuestion");
    deleteSearch(scope, search.id).catch(showErrorToast);
  };
  const typeInsteadButton = (
    <Button variant="text" label={t("typeInstead")} onPress={onTypeInstead} />
  );

  if (job?.status === "failed" && job.errorCode === "NO_QUESTION_FOUND") {
    return (
      <EmptyState
        icon={ScanSearch}
        title={title}
        message={message}
        action={{ label: t("retake"), onPress: retakePhoto }}
      >
        {typeInsteadButton}
      </EmptyState>
    );
  }
  if (job?.status === "failed" && job.errorCode === "DAILY_LIMIT_REACHED") {
    const action = scope.userId
      ? { label: t("seeMembership"), onPress: () => navigation.navigate("Membership") }
      : { label: t("signInForTrial"), onPress: () => navigation.navigate("SignIn") };
    return (
      <EmptyState icon={Hourglass} title={title} message={message} action={action}>
        <Button variant="outlined" label={t("sendAgain")} onPress={resend} />
        {typeInsteadButton}
      </EmptyState>
    );
  }
  if (job?.status === "failed") return <ErrorState error={error} onRetry={resend} />;
  if (job?.status === "waiting_for_network")
    return (
      <EmptyState
        icon={WifiOff}
        title={t("common:waitingForNetwork")}
        message={t("waitingMessage")}
      />
    );
  if (isUnsent)
    return (
      <EmptyState
        icon={ScanSearch}
        title={t("unsent")}
        action={{ label: t("searchNow"), onPress: resend }}
      />
    );
  return (
    <>
      {job?.status === "retrying" ? (
        <Banner tone="info" title={title} message={t("retryingMessage")} />
      ) : (
        <AppText role="status" color="secondary" align="center">
          {t("searching")}
        </AppText>
      )}
      <Skeleton heights={RESULT_SKELETON_HEIGHTS} />
    </>
  );
}
