import type { Answer } from "@dogear/contract";
import Camera from "lucide-react-native/icons/camera";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorState } from "../../components/ErrorState";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { Skeleton } from "../../components/Skeleton";
import { showErrorToast } from "../../components/Toast";
import type { ScreenProps } from "../../navigation/types";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useRecord } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import { getAnswerKey, listAnswers } from "../../services/search/list-answers";
import { confirmReading, type SearchRecord } from "../../services/search/searches";
import { AnswerCard } from "../answer/AnswerCard";
import { RelatedContent } from "../answer/RelatedContent";
import { ExplanationOffer } from "../explain/ExplanationOffer";
import { ResultActions } from "../result-actions/ResultActions";
import { AnswerSelector } from "./AnswerSelector";
import { NoMatchNotice } from "./NoMatchNotice";
import { PendingSearch } from "./PendingSearch";
import { QueryCard } from "./QueryCard";

export function SearchResultScreen({ route }: ScreenProps<"SearchResult">) {
  const { t } = useTranslation("search");
  const { data: search, error } = useRecord("search", route.params.searchId);
  // New text or a new explanation resets the selected answer.
  if (search)
    return (
      <SearchResultContent
        key={`${search.ocrText}:${Boolean(search.aiExplanation)}`}
        search={search}
      />
    );

  const failure = search === null ? { code: "NOT_FOUND" } : error;
  return (
    <Screen title={t("title")}>{failure ? <ErrorState error={failure} /> : <Skeleton />}</Screen>
  );
}

function isUnconfirmedSolution(answer: Answer): boolean {
  return answer.kind === "solution" && answer.solution.needsConfirmation;
}

function SearchResultContent({ search }: { search: SearchRecord }) {
  const { t } = useTranslation("search");
  const scope = useScope();
  const navigation = useRootNavigation();
  const [selectedKey, setSelectedKey] = useState<string>();

  const { result } = search;
  const photoKey = search.fullPhotoKey || search.photoKey;
  const answers = result ? listAnswers(result, search.aiExplanation, search.explainedText) : [];
  const answer =
    answers.find((candidate) => getAnswerKey(candidate) === selectedKey) ?? answers.at(0);
  const relatedMatch = answer?.kind === "match" ? answer.detail : result?.matches.at(0);
  const hasSameMatch = result?.matches.some((match) => match.verdict === "same");
  const editText = () =>
    navigation.navigate("EditQuestion", { searchId: search.id, text: search.ocrText, photoKey });

  return (
    <Screen
      title={t("title")}
      headerActions={
        <IconButton
          icon={Camera}
          label={t("snapAnother")}
          onPress={() => navigation.replace("CaptureQuestion")}
        />
      }
      footer={
        result && (
          <ResultActions
            item={{ search, answer: answer && !isUnconfirmedSolution(answer) ? answer : null }}
          />
        )
      }
    >
      {/* First, so that it stays under the finger when a solution replaces the query's card. */}
      {answer && answers.length > 1 && (
        <AnswerSelector
          answers={answers}
          selectedKey={getAnswerKey(answer)}
          onSelect={setSelectedKey}
        />
      )}
      {answer?.kind !== "solution" && (
        <QueryCard
          text={search.ocrText}
          photoKey={photoKey}
          marks={answer?.kind === "match" ? answer.detail.differences.query : undefined}
          onEdit={editText}
        />
      )}
      {!result && <PendingSearch search={search} onTypeInstead={editText} />}
      {result && !answer && <NoMatchNotice />}
      {answer && (
        <AnswerCard
          key={getAnswerKey(answer)}
          answer={answer}
          photoKey={photoKey}
          onCorrectReading={editText}
          onConfirmReading={() => void confirmReading(scope, search.id).catch(showErrorToast)}
        />
      )}
      {result && !hasSameMatch && !search.aiExplanation && <ExplanationOffer search={search} />}
      {relatedMatch && <RelatedContent detail={relatedMatch} />}
    </Screen>
  );
}
