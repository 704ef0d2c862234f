import type { Question } from "@dogear/contract";
import { splitOptions } from "@dogear/text";
import { createStemPreview } from "@dogear/text/layout";
import ImageIcon from "lucide-react-native/icons/image";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { MathText } from "../../components/math/MathText";
import { Column, Row } from "../../components/Stack";
import { formatGradeBand } from "../../i18n/format";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useJob } from "../../offline/react/useJobs";
import type { FavoriteEntry } from "../../services/favorites/list-favorites";
import { downloadQuestionJob } from "../../services/mistakes/question-store";
import { SelectableRow } from "../lists/SelectableRow";
import { StarSwitch } from "./StarSwitch";
import { useRemoveFavorite } from "./useRemoveFavorite";

interface FavoriteRowProps {
  entry: FavoriteEntry;
  isSelected: boolean | undefined;
  onToggle: (favoriteId: string) => void;
}

export const FavoriteRow = memo(function FavoriteRow({
  entry: { id, questionId, detail },
  isSelected,
  onToggle,
}: FavoriteRowProps) {
  const navigation = useRootNavigation();
  const removeFavorite = useRemoveFavorite();
  const storedDetail = detail ?? undefined;
  return (
    <SelectableRow
      testID="favorite-row"
      isSelected={isSelected}
      onOpen={() => navigation.navigate("Question", { questionId, storedDetail })}
      onToggle={() => onToggle(id)}
      trailing={<StarSwitch isOn onPress={() => removeFavorite(questionId)} />}
    >
      <Column fill gap="sm">
        {detail ? (
          <QuestionSummary question={detail.question} />
        ) : (
          <MissingQuestion questionId={questionId} />
        )}
      </Column>
    </SelectableRow>
  );
});

function QuestionSummary({ question }: { question: Question }) {
  const { t } = useTranslation(["favorites", "common"]);
  return (
    <>
      <MathText text={createStemPreview(splitOptions(question.stem).body)} />
      <Row wrap gap="xs">
        <Badge label={t(`common:subjects.${question.subject}`)} />
        <Badge label={formatGradeBand(question.gradeBand)} />
        {question.imageUrls.length > 0 && <Badge icon={ImageIcon} label={t("hasFigure")} />}
      </Row>
    </>
  );
}

function MissingQuestion({ questionId }: { questionId: string }) {
  const { t } = useTranslation("favorites");
  const job = useJob(downloadQuestionJob, questionId);
  return (
    <AppText color="secondary">
      {job?.errorCode === "NOT_FOUND" ? t("unavailable") : t("downloading")}
    </AppText>
  );
}
