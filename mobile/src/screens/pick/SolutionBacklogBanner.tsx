import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
import { showErrorToast } from "../../components/Toast";
import { describeError } from "../../i18n/describe-error";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useIsOnline, useScope } from "../../offline/react/useSession";
import {
  type Backlog,
  BACKLOG_SOURCES,
  readBacklog,
  searchBacklog,
} from "../../services/pick/backlog";
import { useRemainingSearchCount } from "../home/useRemainingSearchCount";
import { BacklogSheet } from "./BacklogSheet";

function ApprovalBanner({ backlog }: { backlog: Backlog }) {
  const { t } = useTranslation("pick");
  const scope = useScope();
  const remainingCount = useRemainingSearchCount();
  const [isAsking, setIsAsking] = useState(false);
  const findSolutions = () => {
    if (remainingCount === null) searchBacklog(scope, backlog, 0).catch(showErrorToast);
    else setIsAsking(true);
  };
  return (
    <>
      <Banner
        tone="info"
        icon={Hourglass}
        title={t("backlog.waiting", { count: backlog.mistakeIds.length })}
        message={backlog.errorCode ? describeError({ code: backlog.errorCode }).message : undefined}
        action={{ label: t("backlog.find"), onPress: findSolutions }}
      />
      {isAsking && remainingCount !== null && (
        <BacklogSheet
          backlog={backlog}
          remainingCount={remainingCount}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

/** Shows the picked questions that have no solution yet, and asks before searches are spent on them. */
export function SolutionBacklogBanner() {
  const { t } = useTranslation(["pick", "common"]);
  const isOnline = useIsOnline();
  const { data: backlog } = useLiveQuery(BACKLOG_SOURCES, readBacklog);
  if (!backlog) return null;
  if (backlog.queuedCount === 0) return <ApprovalBanner backlog={backlog} />;
  return (
    <Banner
      tone="info"
      icon={Hourglass}
      title={t("backlog.waiting", { count: backlog.queuedCount + backlog.mistakeIds.length })}
      message={isOnline ? t("backlog.searching") : t("common:waitingForNetwork")}
    />
  );
}
