import { useEffect, useRef, useState } from "react";
import { useScope } from "../../offline/react/useSession";
import { insertFollowingQuestions } from "../../services/export/worksheet/question-list";
import {
  type ExtraPractice,
  findExtraPractice,
} from "../../services/export/worksheet/similar-questions";
import type { QuestionList } from "./useQuestionList";

export type ExtraPracticeOption = ReturnType<typeof useExtraPractice>;

/** The "add similar questions" option. It is on while it searches or its questions are listed. */
export function useExtraPractice({ questions, setQuestions }: QuestionList) {
  const scope = useScope();
  const [isLoading, setIsLoading] = useState(false);
  const [result, setResult] = useState<ExtraPractice | null>(null);
  const activeController = useRef<AbortController>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  const addQuestions = async () => {
    const controller = new AbortController();
    activeController.current = controller;
    setIsLoading(true);
    const practice = await findExtraPractice(scope, questions, controller.signal);
    if (controller.signal.aborted) return;
    setQuestions((list) => insertFollowingQuestions(list, practice.questionsByKey));
    setResult(practice);
    setIsLoading(false);
  };

  const removeQuestions = () => {
    activeController.current?.abort();
    setQuestions((list) => list.filter((question) => !question.isExtraPractice));
    setResult(null);
    setIsLoading(false);
  };

  return {
    isLoading,
    result,
    isEnabled: isLoading || questions.some((question) => question.isExtraPractice),
    setEnabled: (isEnabled: boolean) => (isEnabled ? void addQuestions() : removeQuestions()),
  };
}
