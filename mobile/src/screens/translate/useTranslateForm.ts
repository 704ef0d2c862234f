import { findTranslateError, type TranslateRequest } from "@dogear/contract";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { useJob } from "../../offline/react/useJobs";
import { useRecord } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import { translateJob } from "../../services/translate/translate-job";
import { getRequest, matchesRequest } from "../../services/translate/translation-request";
import { startTranslation, submitTranslation } from "../../services/translate/translations";
import type { TranslateParamList } from "./routes";
import { useTargetLanguage } from "./useTargetLanguage";

export type TranslateForm = ReturnType<typeof useTranslateForm>;

/** Follows the record that the screen opened with or last stored. */
function useOpenTranslation(params: TranslateParamList["Translate"]) {
  const scope = useScope();
  const targetLang = useTargetLanguage();
  const [snapshot, setSnapshot] = useState(params?.translation ?? null);
  const translation = useRecord("translation", snapshot?.id ?? "").data ?? snapshot;

  const photoKey = params?.photoKey;
  const { mutate: submitPhoto, error: photoError } = useMutation({
    mutationFn: () => startTranslation(scope, { sourceLang: "auto", targetLang, photoKey }),
    onSuccess: setSnapshot,
  });
  useEffect(() => {
    if (photoKey) submitPhoto();
  }, [photoKey, submitPhoto]);

  const submission = useMutation({
    mutationFn: (request: TranslateRequest) => submitTranslation(scope, request, translation),
    onSuccess: setSnapshot,
  });
  return { translation, submission, saveError: submission.error ?? photoError };
}

export function useTranslateForm(params: TranslateParamList["Translate"]) {
  const { translation, submission, saveError } = useOpenTranslation(params);
  const job = useJob(translateJob, translation?.id ?? "");
  const targetLang = useTargetLanguage();
  // Edits take precedence over the record, so text that is recognized late never replaces them.
  const [edits, setEdits] = useState<Partial<TranslateRequest>>({});
  const request: TranslateRequest = {
    ...(translation ? getRequest(translation) : { sourceLang: "auto", targetLang, text: "" }),
    ...edits,
  };

  const isSubmitted = translation !== null && matchesRequest(translation, request);
  const isPhotoUnread = Boolean(translation?.photoKey && !translation.sourceText && !request.text);
  const findError = (candidate: TranslateRequest) =>
    isPhotoUnread ? null : findTranslateError(candidate);

  return {
    request,
    translation,
    /** The record and its job count only while they match `request`, so no stale result is shown. */
    submitted: isSubmitted ? translation : null,
    job: isSubmitted ? job : null,
    errorCode: findError(request),
    saveError,
    isSaving: submission.isPending,
    hasUnsavedText: request.text.trim() !== "" && request.text !== translation?.sourceText,
    changeText: (text: string) => setEdits({ ...edits, text }),
    /** A request that was already submitted is translated again at once. */
    changeLanguages: (changes: Partial<TranslateRequest>) => {
      const nextRequest = { ...request, ...changes };
      setEdits({ ...edits, ...changes });
      if (isSubmitted && !findError(nextRequest)) submission.mutate(nextRequest);
    },
    submitRequest: () => {
      Keyboard.dismiss();
      submission.mutate(request);
    },
  };
}
