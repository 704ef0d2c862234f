import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Row } from "../../components/Stack";
import type { QuestionBox } from "./question-boxes";
import type { BoxEditor } from "./useBoxEditor";

export function AdjustFooter({ draft, editor }: { draft: QuestionBox; editor: BoxEditor }) {
  const { t } = useTranslation(["pick", "common"]);
  return (
    <>
      <AppText variant="caption" color="secondary" align="center">
        {t("hints.adjust")}
      </AppText>
      <Row>
        <Button
          variant="outlined"
          label={t("common:cancel")}
          onPress={() => editor.setDraft(null)}
          style={styles.button}
        />
        <Button
          label={t("common:done")}
          onPress={() => editor.saveBox(draft)}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
