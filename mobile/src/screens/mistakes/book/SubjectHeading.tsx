import type { Subject } from "@dogear/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { SectionHeader } from "../../../components/SectionHeader";
import { spacing } from "../../../theme";

export function SubjectHeading({ subject, count }: { subject: Subject; count: number }) {
  const { t } = useTranslation(["common", "review"]);
  return (
    <View testID="subject-heading" style={styles.heading}>
      <SectionHeader title={t(`subjects.${subject}`)}>
        <AppText variant="caption" color="muted">
          {t("review:questionCount", { count })}
        </AppText>
      </SectionHeader>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
