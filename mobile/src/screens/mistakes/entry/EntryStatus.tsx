import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { Row } from "../../../components/Stack";
import { formatDate } from "../../../i18n/format";
import { useLiveQuery } from "../../../offline/react/useLiveQuery";
import type { MistakeEntry } from "../../../services/mistakes/mistake-entry";
import { listReviews } from "../../../services/review/reviews";
import { useEndOfToday } from "../../review/useDueCount";

export function EntryStatus({ entry }: { entry: MistakeEntry }) {
  const { t } = useTranslation(["mistakes", "common", "review"]);
  const endOfToday = useEndOfToday();
  const { data: reviews } = useLiveQuery(["review"], listReviews, entry.id);

  const describeSchedule = () => {
    const dueAt = reviews?.at(-1)?.dueAt;
    if (entry.mastered) return t("addedOn", { date: formatDate(entry.createdAt) });
    if (!dueAt || Date.parse(dueAt) <= endOfToday) return t("review:dueToday");
    return t("nextReview", { date: formatDate(dueAt) });
  };

  return (
    <Row wrap>
      <Badge label={t(`common:subjects.${entry.subject}`)} />
      {entry.mastered ? (
        <Badge tone="success" icon={Check} label={t("status.mastered")} />
      ) : (
        <Badge label={t("status.unmastered")} />
      )}
      <AppText variant="caption" color="muted">
        {reviews && describeSchedule()}
      </AppText>
    </Row>
  );
}
