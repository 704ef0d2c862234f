import { useQuery } from "@tanstack/react-query";
import Eye from "lucide-react-native/icons/eye";
import Shuffle from "lucide-react-native/icons/shuffle";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/types";
import { useScope } from "../../offline/react/useSession";
import { loadQuestion } from "../../services/mistakes/question-store";
import { AnswerCard } from "../answer/AnswerCard";
import { BankQuestion } from "../answer/BankQuestion";
import { PendingScreen } from "../mistakes/PendingScreen";
import { ResultActions } from "../result-actions/ResultActions";
import { TryFirstHint } from "./TryFirstHint";

export function PracticeScreen({ route, navigation }: ScreenProps<"Practice">) {
  const { t } = useTranslation("review");
  const scope = useScope();
  const [questionId, ...remainingIds] = route.params.questionIds;
  const [isRevealed, setIsRevealed] = useState(false);
  const query = useQuery({
    queryKey: ["stored-question", scope.id, questionId],
    queryFn: () => loadQuestion(scope, questionId),
  });
  const detail = query.data;
  if (!detail) return <PendingScreen title={t("practice.title")} query={query} />;

  if (!isRevealed)
    return (
      <Screen
        title={t("practice.title")}
        footer={<Button icon={Eye} label={t("showAnswer")} onPress={() => setIsRevealed(true)} />}
      >
        <Card testID="practice-question">
          <BankQuestion question={detail.question} />
        </Card>
        <TryFirstHint />
      </Screen>
    );

  const answer = { kind: "question", detail } as const;
  return (
    <Screen title={t("practice.title")} footer={<ResultActions item={{ search: null, answer }} />}>
      <AnswerCard answer={answer} />
      {remainingIds.length > 0 && (
        <Button
          variant="outlined"
          icon={Shuffle}
          label={t("practice.next")}
          onPress={() => navigation.replace("Practice", { questionIds: remainingIds })}
        />
      )}
    </Screen>
  );
}
