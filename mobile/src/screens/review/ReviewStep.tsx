import Eye from "lucide-react-native/icons/eye";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ProgressBar } from "../../components/ProgressBar";
import { Screen } from "../../components/Screen";
import type { MistakeEntry } from "../../services/mistakes/mistake-entry";
import type { ReviewRating } from "../../services/review/schedule";
import { AnswerSide } from "./AnswerSide";
import { GradeButtons } from "./GradeButtons";
import { QuestionSide } from "./QuestionSide";
import { TryFirstHint } from "./TryFirstHint";

interface ReviewStepProps {
  entry: MistakeEntry;
  index: number;
  total: number;
  onGrade: (rating: ReviewRating) => void;
}

export function ReviewStep({ entry, index, total, onGrade }: ReviewStepProps) {
  const { t } = useTranslation("review");
  const [isRevealed, setIsRevealed] = useState(false);
  const footer = isRevealed ? (
    <GradeButtons mistakeId={entry.id} onGrade={onGrade} />
  ) : (
    <Button icon={Eye} label={t("showAnswer")} onPress={() => setIsRevealed(true)} />
  );
  // The answer's card opens with a question that came from it.
  const isQuestionRepeated = isRevealed && entry.question.origin === "answer";
  return (
    <Screen title={t("position", { number: index + 1, total })} footer={footer}>
      <ProgressBar label={t("title")} progress={index / total} />
      {!isQuestionRepeated && <QuestionSide entry={entry} isRevealed={isRevealed} />}
      {isRevealed ? <AnswerSide entry={entry} /> : <TryFirstHint />}
    </Screen>
  );
}
