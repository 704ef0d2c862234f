import Sparkles from "lucide-react-native/icons/sparkles";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import { useJob } from "../../offline/react/useJobs";
import { listAnswers } from "../../services/search/list-answers";
import { searchJob } from "../../services/search/search-job";
import type { SearchRecord } from "../../services/search/searches";
import { VERDICT_TONES } from "../answer/VerdictBanner";

/** Names the first answer of a search, or the reason that it has none. */
export function SearchStatusBadge({ search }: { search: SearchRecord }) {
  const { t } = useTranslation(["history", "search"]);
  if (!search.result) return <PendingStatusBadge searchId={search.id} />;

  const answer = listAnswers(search.result, search.aiExplanation).at(0);
  if (answer?.kind === "match")
    return (
      <Badge
        tone={VERDICT_TONES[answer.detail.verdict]}
        label={t(`status.${answer.detail.verdict}`)}
      />
    );
  if (answer?.kind === "generated")
    return <Badge tone="info" icon={Sparkles} label={t("search:generatedLabel")} />;
  if (answer?.kind !== "solution") return <Badge label={t("status.noMatch")} />;
  if (answer.solution.needsConfirmation) return <Badge tone="warning" label={t("status.unsure")} />;
  return <Badge tone="success" label={t("status.solved")} />;
}

function PendingStatusBadge({ searchId }: { searchId: string }) {
  const { t } = useTranslation(["history", "common"]);
  const job = useJob(searchJob, searchId);
  if (job?.status === "waiting_for_network")
    return <Badge tone="info" icon={WifiOff} label={t("common:waitingForNetwork")} />;
  if (job && job.status !== "failed") return <Badge label={t("status.searching")} />;
  if (job?.errorCode === "NO_QUESTION_FOUND")
    return <Badge tone="warning" label={t("status.noQuestion")} />;
  if (job?.errorCode === "DAILY_LIMIT_REACHED")
    return <Badge tone="warning" label={t("status.limitReached")} />;
  return <Badge label={t("status.unsent")} />;
}
