import { createStemPreview } from "@dogear/text/layout";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { MathText } from "../../components/math/MathText";
import { Column, Row } from "../../components/Stack";
import { listAnswerSections } from "../../services/export/questions/answer-sections";
import type { ExportQuestion } from "../../services/export/questions/export-question";
import { selectQuestionContent } from "../../services/export/questions/question-content";
import { listSimilarIds } from "../../services/export/worksheet/similar-questions";
import type { WorksheetOptions } from "../../services/export/worksheet/worksheet";
import { radii, spacing } from "../../theme";
import { FigureImage } from "../answer/FigureImage";
import { MediaImage } from "../sync/MediaImage";
import type { QuestionList } from "./useQuestionList";

interface PreviewRowProps {
  question: ExportQuestion;
  index: number;
  options: WorksheetOptions;
  list: QuestionList;
}

export function PreviewRow({ question, index, options, list }: PreviewRowProps) {
  const { t } = useTranslation("export", { keyPrefix: "preview" });
  const { stem, pictures } = selectQuestionContent(question, options.questionFormat);
  return (
    <Card testID="preview-row" variant="flat" style={styles.card}>
      <Row align={stem ? "baseline" : "flex-start"}>
        <AppText variant="bodyStrong" color="link">
          {index + 1}.
        </AppText>
        <Column fill gap="sm">
          {stem ? <MathText text={createStemPreview(stem)} /> : null}
          {pictures.map((picture, pictureIndex) =>
            picture.kind === "figure" ? (
              <FigureImage key={pictureIndex} imageUrl={picture.imageUrl} />
            ) : (
              <MediaImage
                key={pictureIndex}
                mediaKey={picture.mediaKey}
                label={t("photo", { number: index + 1 })}
                contentFit="contain"
                style={styles.photo}
              />
            ),
          )}
          <Row wrap>
            {question.isExtraPractice && <Badge label={t("similar")} />}
            {stem && question.isRecognized ? (
              <Badge tone="warning" label={t("recognized")} />
            ) : null}
            {options.hasAnswers && <AnswerBadge question={question} />}
          </Row>
        </Column>
      </Row>
      <PreviewActions question={question} index={index} list={list} />
    </Card>
  );
}

/** Shows when the answer page will carry a warning, or no answer. */
function AnswerBadge({ question }: { question: ExportQuestion }) {
  const { t } = useTranslation("export");
  const sections = listAnswerSections(question);
  if (sections.length === 0) return <Badge label={t("preview.noAnswer")} />;
  const warning = sections.find((section) => section.kind === "warning");
  if (!warning) return null;
  return <Badge tone="warning" label={t("preview.answerWarning", { warning: warning.title })} />;
}

function PreviewActions({ question, index, list }: Omit<PreviewRowProps, "options">) {
  const { t } = useTranslation("export", { keyPrefix: "preview" });
  const number = index + 1;
  return (
    <Row gap="none">
      <IconButton
        icon={ArrowUp}
        color="link"
        label={t("moveUp", { number })}
        isDisabled={index === 0}
        onPress={() => list.moveQuestion(question, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        color="link"
        label={t("moveDown", { number })}
        isDisabled={number === list.questions.length}
        onPress={() => list.moveQuestion(question, index + 1)}
      />
      <Row fill justify="flex-end">
        {listSimilarIds(question).length > 0 && (
          <Button
            variant="text"
            shape="pill"
            icon={RefreshCw}
            label={t("swapShort")}
            accessibilityLabel={t("swap", { number })}
            isLoading={list.swappingKey === question.key}
            onPress={() => list.swapQuestion(question)}
          />
        )}
      </Row>
      <IconButton
        icon={X}
        color="muted"
        label={t("remove", { number })}
        onPress={() => list.removeQuestion(question)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginTop: spacing.sm, paddingBottom: spacing.xs },
  photo: { height: 112, borderRadius: radii.small },
});
