import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/Banner";
import { showErrorToast } from "../../../components/Toast";
import { describeError } from "../../../i18n/describe-error";
import { useJob } from "../../../offline/react/useJobs";
import { useScope } from "../../../offline/react/useSession";
import type { PageRecord } from "../../../services/documents/read-document";
import { acceptPageCorners } from "../../../services/scanner/edit-pages";
import { processPageJob } from "../../../services/scanner/page-job";

/** Says that processing failed or that the edges need a check. Otherwise it renders nothing. */
export function PageNotice({ page }: { page: PageRecord }) {
  const { t } = useTranslation(["library", "common"]);
  const scope = useScope();
  const job = useJob(processPageJob, page.id);

  if (job?.status === "failed") {
    const retryJob = () => scope.jobs.retryJob(processPageJob, page.id).catch(showErrorToast);
    return (
      <Banner
        tone="error"
        title={t("page.failed")}
        message={describeError({ code: job.errorCode }).message}
        action={{ label: t("common:tryAgain"), onPress: retryJob }}
      />
    );
  }
  if (!page.needsReview) return null;
  const acceptCorners = () => acceptPageCorners(scope, [page.id]).catch(showErrorToast);
  return (
    <Banner
      tone="warning"
      title={t("review.title")}
      message={page.spreadIndex === undefined ? t("review.wholePhoto") : t("review.spread")}
      action={{ label: t("review.accept"), onPress: acceptCorners }}
    />
  );
}
