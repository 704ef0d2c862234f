import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Sheet } from "../../components/Sheet";
import type { PageTextEditor } from "../../services/notes/page-text-editor";
import type { RecognitionRecord } from "../../services/notes/recognition-job";
import { appendRecognition, replaceWithRecognition } from "../../services/notes/text/page-text";
import { NoticeBar } from "./NoticeBar";

interface NewTextNoticeProps {
  recognition: RecognitionRecord;
  editor: PageTextEditor;
}

/** Offers a recognition that came after the page was edited. Each choice removes the notice. */
export function NewTextNotice({ recognition, editor }: NewTextNoticeProps) {
  const { t } = useTranslation("notes");
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  const appendText = () =>
    editor.updateContent((content) => appendRecognition(content, recognition));
  const dismissText = () =>
    editor.updateContent((content) => ({ ...content, seenRecognitionAt: recognition.createdAt }));
  const replaceText = () => {
    closeSheet();
    void editor.replaceContent((content) => replaceWithRecognition(content, recognition));
  };

  return (
    <>
      <NoticeBar
        tone="info"
        title={t("newText.notice")}
        action={{ label: t("newText.review"), onPress: () => setIsSheetVisible(true) }}
      />
      <Sheet isVisible={isSheetVisible} title={t("newText.title")} onClose={closeSheet}>
        <AppText color="secondary">{t("newText.explanation")}</AppText>
        <Card variant="flat">
          <AppText selectable>{recognition.text}</AppText>
        </Card>
        <Button label={t("newText.append")} onPress={appendText} />
        <Button variant="outlined" label={t("newText.replace")} onPress={replaceText} />
        <Button variant="text" label={t("newText.dismiss")} onPress={dismissText} />
      </Sheet>
    </>
  );
}
