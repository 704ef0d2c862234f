import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { showErrorToast, showToast } from "../../components/Toast";
import { useScope } from "../../offline/react/useSession";
import type { ExportQuestion } from "../../services/export/questions/export-question";
import {
  insertQuestion,
  moveQuestion,
  replaceQuestion,
} from "../../services/export/worksheet/question-list";
import {
  findSimilarQuestion,
  listBankQuestionIds,
} from "../../services/export/worksheet/similar-questions";

export type QuestionList = ReturnType<typeof useQuestionList>;

/** The worksheet's questions, and the edits that its preview offers. */
export function useQuestionList(initialQuestions: ExportQuestion[]) {
  const { t } = useTranslation(["export", "common"]);
  const scope = useScope();
  const [questions, setQuestions] = useState(initialQuestions);
  // A question that the user has rejected is not offered again by a swap.
  const rejectedQuestions = useRef<ExportQuestion[]>([]);

  const showUndoToast = (message: string, undoEdit: (list: ExportQuestion[]) => ExportQuestion[]) =>
    showToast({
      message,
      action: { label: t("common:undo"), onPress: () => setQuestions(undoEdit) },
    });

  const removeQuestion = (question: ExportQuestion) => {
    const index = questions.indexOf(question);
    rejectedQuestions.current.push(question);
    setQuestions((list) => replaceQuestion(list, question, []));
    showUndoToast(t("preview.removed"), (list) => insertQuestion(list, question, index));
  };

  const swap = useMutation({
    mutationFn: (question: ExportQuestion) => {
      const excludedIds = listBankQuestionIds([...questions, ...rejectedQuestions.current]);
      return findSimilarQuestion(scope, question, new Set(excludedIds));
    },
    onSuccess: (similarQuestion, question) => {
      if (!similarQuestion) return showToast({ message: t("preview.noSwap") });
      const replacement = { ...similarQuestion, isExtraPractice: question.isExtraPractice };
      rejectedQuestions.current.push(question);
      setQuestions((list) => replaceQuestion(list, question, [replacement]));
      showUndoToast(t("preview.swapped"), (list) => replaceQuestion(list, replacement, [question]));
    },
    onError: showErrorToast,
  });

  return {
    questions,
    setQuestions,
    removeQuestion,
    swapQuestion: swap.mutate,
    swappingKey: swap.isPending ? swap.variables.key : null,
    moveQuestion: (question: ExportQuestion, index: number) =>
      setQuestions((list) => moveQuestion(list, question, index)),
  };
}
