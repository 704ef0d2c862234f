import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { hasErrorCode } from "../../api/api-error";
import { AppText } from "../../components/AppText";
import { Button, type ButtonProps } from "../../components/Button";
import { Column, Row } from "../../components/Stack";
import { describeError } from "../../i18n/describe-error";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { MAX_CONTENT_WIDTH, spacing, useTheme } from "../../theme";
import { useRemainingSearchCount } from "../home/useRemainingSearchCount";
import type { PageSearch } from "./usePageSearch";

interface StatusContent {
  title: string;
  detail: string;
  action?: ButtonProps;
}

function useStatusContent({ status, questions, error, startSearch }: PageSearch): StatusContent {
  const { t } = useTranslation(["pick", "common"]);
  const navigation = useRootNavigation();
  const remainingCount = useRemainingSearchCount();
  const isUnsearched = status === "idle" || hasErrorCode(error, "DAILY_LIMIT_REACHED");

  if (isUnsearched && remainingCount === 0) {
    const action = {
      label: t("common:membership"),
      onPress: () => navigation.navigate("Membership"),
    };
    return { title: t("status.limit"), detail: t("hints.draw"), action };
  }
  if (isUnsearched) {
    const detail =
      remainingCount === null ? t("hints.draw") : t("hints.cost", { count: remainingCount });
    return {
      title: t("status.idle"),
      detail,
      action: { label: t("findQuestions"), onPress: startSearch },
    };
  }
  if (status === "failed") {
    const action = { label: t("common:tryAgain"), onPress: startSearch };
    return { title: describeError(error).title, detail: t("hints.draw"), action };
  }
  if (status === "found")
    return { title: t("status.found", { count: questions.length }), detail: t("hints.missed") };
  return {
    title: t(`status.${status}`),
    detail: t(status === "processing" ? "hints.wait" : "hints.draw"),
  };
}

/** How far the search of the page has come, and what the user can do meanwhile. */
export function SearchStatus({ search }: { search: PageSearch }) {
  const { colors } = useTheme();
  const { title, detail, action } = useStatusContent(search);
  return (
    <Row style={styles.row}>
      <Column fill gap="none" role="status" aria-live="polite">
        <AppText variant="captionStrong">{title}</AppText>
        <AppText variant="caption" color="secondary">
          {detail}
        </AppText>
      </Column>
      {search.status === "searching" && <ActivityIndicator aria-hidden color={colors.link} />}
      {action && <Button variant="outlined" shape="pill" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
});
