import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmationSheet } from "../../components/ConfirmationSheet";
import { showErrorToast } from "../../components/Toast";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import type { Scope } from "../../offline/scope";
import { listMistakeEntries, MISTAKE_ENTRY_SOURCES } from "../../services/mistakes/mistake-entry";
import { gradeMistake, listDueMistakeIds } from "../../services/review/reviews";
import { getEndOfDay, type ReviewRating } from "../../services/review/schedule";
import { PendingScreen } from "../mistakes/PendingScreen";
import { useSetMastered } from "../mistakes/useSetMastered";
import { ReviewStep } from "./ReviewStep";
import { ReviewSummary } from "./ReviewSummary";

function listSessionIds(scope: Scope): Promise<string[]> {
  return listDueMistakeIds(scope, getEndOfDay(scope.clock.getTime()));
}

export function ReviewScreen() {
  const { t } = useTranslation("review");
  // Without sources the query runs once, so grading does not refill the session.
  const query = useLiveQuery([], listSessionIds);
  if (!query.data) return <PendingScreen title={t("title")} query={query} />;
  return <ReviewSession mistakeIds={query.data} />;
}

function ReviewSession({ mistakeIds }: { mistakeIds: string[] }) {
  const { t } = useTranslation(["review", "mistakes"]);
  const scope = useScope();
  const setMastered = useSetMastered();
  const [ratingsById, setRatingsById] = useState<Record<string, ReviewRating>>({});
  const [masteryCandidateId, setMasteryCandidateId] = useState<string | null>(null);
  const query = useLiveQuery(MISTAKE_ENTRY_SOURCES, listMistakeEntries, mistakeIds);
  const entries = query.data;
  if (!entries) return <PendingScreen title={t("title")} query={query} />;

  const entry = entries.find(({ id }) => id === masteryCandidateId || !(id in ratingsById));
  const submitGrade = async (mistakeId: string, rating: ReviewRating) => {
    const { suggestsMastery } = await gradeMistake(scope, mistakeId, rating);
    setRatingsById((ratings) => ({ ...ratings, [mistakeId]: rating }));
    if (suggestsMastery) setMasteryCandidateId(mistakeId);
  };
  const confirmMastery = () => {
    if (masteryCandidateId) setMastered(masteryCandidateId, true);
    setMasteryCandidateId(null);
  };

  return (
    <>
      {entry ? (
        <ReviewStep
          key={entry.id}
          entry={entry}
          index={entries.indexOf(entry)}
          total={entries.length}
          onGrade={(rating) => void submitGrade(entry.id, rating).catch(showErrorToast)}
        />
      ) : (
        <ReviewSummary ratings={Object.values(ratingsById)} />
      )}
      <ConfirmationSheet
        isVisible={masteryCandidateId !== null}
        title={t("mastery.title")}
        message={t("mastery.message")}
        confirmLabel={t("mistakes:markMastered")}
        cancelLabel={t("mastery.decline")}
        onConfirm={confirmMastery}
        onClose={() => setMasteryCandidateId(null)}
      />
    </>
  );
}
