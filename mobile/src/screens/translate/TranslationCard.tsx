import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { showErrorToast, showToast } from "../../components/Toast";
import type { TranslationRecord } from "../../services/translate/translation-request";
import { spacing } from "../../theme";

/** A longer result is set in the regular weight, which reads better in paragraphs. */
const MAX_EMPHASIZED_LENGTH = 160;

export function TranslationCard({ translation }: { translation: TranslationRecord }) {
  const { t } = useTranslation(["translate", "common"]);
  const { resultText, targetLang } = translation;
  const copyResult = () =>
    setStringAsync(resultText).then(
      () => showToast({ message: t("common:copied") }),
      showErrorToast,
    );
  return (
    <Card testID="translation" aria-live="polite" style={styles.card}>
      <Row>
        <Icon icon={Sparkles} size={16} />
        <Column fill>
          <AppText role="heading" variant="eyebrow" color="link">
            {t(`common:languages.${targetLang}`)}
          </AppText>
        </Column>
        <Button
          variant="text"
          shape="pill"
          icon={Copy}
          label={t("common:copy")}
          onPress={copyResult}
        />
      </Row>
      <AppText
        selectable
        accessibilityLanguage={targetLang}
        variant={resultText.length > MAX_EMPHASIZED_LENGTH ? "body" : "bodyStrong"}
      >
        {resultText}
      </AppText>
      <AppText variant="caption" color="muted" style={styles.notice}>
        {t("machineNotice")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  notice: { marginTop: spacing.sm },
});
