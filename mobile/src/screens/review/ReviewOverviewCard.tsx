import ChartBar from "lucide-react-native/icons/chart-bar";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Skeleton } from "../../components/Skeleton";
import { Touchable } from "../../components/Touchable";
import { createUseStyles, MIN_TARGET_SIZE, spacing } from "../../theme";
import { DueTodayRow } from "./DueTodayCard";
import { useDueCount } from "./useDueCount";
import { WeakPointChart } from "./WeakPointChart";

/** The mistake book's card: what is due, and the chart of weak knowledge points. */
export function ReviewOverviewCard() {
  const styles = useStyles();
  const { t } = useTranslation("review");
  const dueCount = useDueCount();
  const [isChartVisible, setIsChartVisible] = useState(false);
  return (
    <Card>
      {dueCount === undefined ? (
        <Skeleton heights={[MIN_TARGET_SIZE]} />
      ) : (
        <DueTodayRow dueCount={dueCount} buttonVariant="primary" />
      )}
      <Touchable
        aria-expanded={isChartVisible}
        onPress={() => setIsChartVisible(!isChartVisible)}
        style={styles.disclosure}
      >
        <Icon icon={ChartBar} size={18} />
        <AppText variant="captionStrong" color="link" style={styles.label}>
          {t("weakPoints.title")}
        </AppText>
        <Icon icon={isChartVisible ? ChevronUp : ChevronDown} color="muted" size={20} />
      </Touchable>
      {isChartVisible && <WeakPointChart />}
    </Card>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  disclosure: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    marginBottom: -spacing.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  label: { flex: 1 },
}));
