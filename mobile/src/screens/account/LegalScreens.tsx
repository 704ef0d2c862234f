import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { SectionHeader } from "../../components/SectionHeader";
import { Column } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";

function LegalDocument({ name }: { name: "privacy" | "terms" }) {
  const { t } = useTranslation("legal");
  const navigation = useRootNavigation();
  const { title, summary, sections } = t(name, { returnObjects: true });
  return (
    <Screen title={title}>
      <Card>
        <Column gap="xs">
          <AppText variant="eyebrow" color="link">
            {t("summaryTitle")}
          </AppText>
          <AppText variant="bodyStrong">{summary}</AppText>
        </Column>
      </Card>
      {sections.map((section) => (
        <Column key={section.title} gap="xs">
          <SectionHeader title={section.title} />
          <AppText color="secondary">{section.body}</AppText>
        </Column>
      ))}
      <Button
        variant="outlined"
        label={t("contact")}
        onPress={() => navigation.navigate("Feedback")}
      />
    </Screen>
  );
}

export function PrivacyScreen() {
  return <LegalDocument name="privacy" />;
}

export function TermsScreen() {
  return <LegalDocument name="terms" />;
}
