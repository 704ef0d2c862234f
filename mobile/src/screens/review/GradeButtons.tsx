import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Row } from "../../components/Stack";
import { Touchable } from "../../components/Touchable";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { listReviews } from "../../services/review/reviews";
import { RATINGS, type ReviewRating, scheduleReview } from "../../services/review/schedule";
import { radii, spacing, useTheme } from "../../theme";
import { useEndOfToday } from "./useDueCount";

const GRADES = [
  { name: "again", tone: "error" },
  { name: "hard", tone: "warning" },
  { name: "good", tone: "success" },
  { name: "easy", tone: "info" },
] as const;

interface GradeButtonsProps {
  mistakeId: string;
  onGrade: (rating: ReviewRating) => void;
}

export function GradeButtons({ mistakeId, onGrade }: GradeButtonsProps) {
  const { t } = useTranslation("review");
  const { colors } = useTheme();
  const endOfToday = useEndOfToday();
  const { data: reviews } = useLiveQuery([], listReviews, mistakeId);
  const describeInterval = (rating: ReviewRating) =>
    reviews && t("interval", { count: scheduleReview(reviews, rating, endOfToday).intervalDays });

  return (
    <>
      <AppText variant="captionStrong" color="secondary" align="center">
        {t("howDidItGo")}
      </AppText>
      <Row align="stretch">
        {GRADES.map(({ name, tone }) => {
          const label = t(`ratings.${name}`);
          const interval = describeInterval(RATINGS[name]);
          return (
            <Touchable
              key={name}
              accessibilityHint={interval && t("ratingHint", { interval })}
              onPress={() => onGrade(RATINGS[name])}
              style={[
                styles.button,
                { borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] },
              ]}
            >
              <AppText variant="captionStrong" color={tone} align="center">
                {label}
              </AppText>
              <AppText variant="label" color="secondary" align="center">
                {interval}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 54,
    justifyContent: "center",
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1.5,
  },
});
