import { findTranslateError, type TranslateRequest } from "@dogear/contract";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { useJob } from "../../offline/react/useJobs";
import { useRecord } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import { useStoredDraft } from "../../offline/react/useStoredDraft";
import { translateJob } from "../../services/translate/translate-job";
import { getRequest, matchesRequest } from "../../services/translate/translation-request";
import { startTranslation, submitTranslation } from "../../services/translate/translations";
import type { TranslateParamList } from "./routes";
import { useTargetLanguage } from "./useTargetLanguage";

export type TranslateForm = ReturnType<typeof useTranslateForm>;
type RequestEdits = Partial<TranslateRequest>;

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

function useRequestEdits(draftId: string) {
  const { restoredDraft, saveDraft } = useStoredDraft<RequestEdits>(`translation:${draftId}`);
  const [latestEdits, setLatestEdits] = useState<RequestEdits>();
  const edits = latestEdits ?? restoredDraft;
  const applyEdits = (changes: RequestEdits) => {
    const nextEdits = { ...edits, ...changes };
    setLatestEdits(nextEdits);
    saveDraft(nextEdits);
  };
  return [edits, applyEdits] as const;
}

export function useTranslateForm(params: TranslateParamList["Translate"]) {
  const { translation, submission, saveError } = useOpenTranslation(params);
  const job = useJob(translateJob, translation?.id ?? "");
  const targetLang = useTargetLanguage();
  // Edits take precedence over the record, so text that is recognized late never replaces them.
  const [edits, applyEdits] = useRequestEdits(translation?.id ?? params?.photoKey ?? "new");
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
    changeText: (text: string) => applyEdits({ text }),
    /** A request that was already submitted is translated again at once. */
    changeLanguages: (changes: RequestEdits) => {
      const nextRequest = { ...request, ...changes };
      applyEdits(changes);
      if (isSubmitted && !findError(nextRequest)) submission.mutate(nextRequest);
    },
    submitRequest: () => {
      Keyboard.dismiss();
      submission.mutate(request);
    },
  };
}
