import type { QuestionDetail } from "@dogear/contract";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { fetchQuestion } from "../../api/bank";
import { ErrorState } from "../../components/ErrorState";
import { Screen } from "../../components/Screen";
import { Skeleton } from "../../components/Skeleton";
import type { ScreenProps } from "../../navigation/types";
import { useScope } from "../../offline/react/useSession";
import { AnswerCard } from "../answer/AnswerCard";
import { RelatedContent } from "../answer/RelatedContent";
import { ResultActions } from "../result-actions/ResultActions";

const SKELETON_HEIGHTS = [320, 84];

/** The result screen of a bank question that was opened from a list. */
export function QuestionScreen({ route }: ScreenProps<"Question">) {
  const { t } = useTranslation("search");
  const { api } = useScope();
  const { questionId, storedDetail } = route.params;
  const {
    data: detail = storedDetail,
    error,
    refetch,
  } = useQuery<QuestionDetail>({
    queryKey: ["question", questionId],
    queryFn: () => fetchQuestion(api, questionId),
  });

  if (!detail) {
    return (
      <Screen title={t("question")}>
        {error ? (
          <ErrorState error={error} onRetry={() => void refetch()} />
        ) : (
          <Skeleton heights={SKELETON_HEIGHTS} />
        )}
      </Screen>
    );
  }
  const answer = { kind: "question", detail } as const;
  return (
    <Screen title={t("question")} footer={<ResultActions item={{ search: null, answer }} />}>
      <AnswerCard answer={answer} />
      <RelatedContent detail={detail} />
    </Screen>
  );
}
