import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";
import { SectionHeader } from "../../components/SectionHeader";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { RATINGS, type ReviewRating } from "../../services/review/schedule";
import { useDueCount } from "./useDueCount";
import { WeakPointChart } from "./WeakPointChart";

export function ReviewSummary({ ratings }: { ratings: ReviewRating[] }) {
  const { t } = useTranslation(["review", "common"]);
  const navigation = useRootNavigation();
  const dueCount = useDueCount() ?? 0;
  const total = ratings.length;
  const correctCount = ratings.filter((rating) => rating !== RATINGS.again).length;
  return (
    <Screen
      title={t("title")}
      footer={<Button label={t("common:done")} onPress={navigation.goBack} />}
    >
      <EmptyState
        icon={CalendarCheck}
        iconColor="success"
        title={total > 0 ? t("summary.title") : t("nothingDue")}
        message={total > 0 ? t("summary.message", { correctCount, total }) : t("nothingDueDetail")}
      >
        {dueCount > 0 && (
          <Button
            variant="outlined"
            label={t("summary.more")}
            onPress={() => navigation.replace("Review")}
          />
        )}
      </EmptyState>
      <Card variant="flat">
        <SectionHeader title={t("weakPoints.title")} />
        <WeakPointChart />
      </Card>
    </Screen>
  );
}
