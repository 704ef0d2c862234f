import { MAX_FEEDBACK_LENGTH } from "@dogear/contract";
import { isFeedbackTooLong } from "@dogear/contract/feedback";
import { useMutation } from "@tanstack/react-query";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { useEffect, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { sendFeedback } from "../../api/feedback";
import { useScope } from "../../offline/react/useSession";
import { useStoredDraft } from "../../offline/react/useStoredDraft";
import type { Scope } from "../../offline/scope";

interface FeedbackValues {
  draftId: string;
  text: string;
  screenshotUri: string | null;
}

async function submitFeedback({ api, media }: Scope, values: FeedbackValues): Promise<void> {
  const { text, screenshotUri } = values;
  const form = screenshotUri
    ? await media.createFormData("screenshot", await media.saveUri(screenshotUri))
    : new FormData();
  form.append("text", text);
  // Derived from the content, so that a retry is deduplicated but an edited message is not.
  const idempotencyKey = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    JSON.stringify(values),
  );
  await sendFeedback(api, form, idempotencyKey);
}

export function useFeedbackForm() {
  const { t } = useTranslation("feedback");
  const scope = useScope();
  const [draftId] = useState(() => scope.createId());
  const { control, handleSubmit, setValue } = useForm<FeedbackValues>({
    defaultValues: { draftId, text: "", screenshotUri: null },
  });
  const { field: text } = useController({ control, name: "text" });
  const { field: screenshot } = useController({ control, name: "screenshotUri" });

  // The screenshot is a temporary file, which the next launch deletes, so only the text is kept.
  const { restoredDraft, saveDraft } = useStoredDraft<{ text: string }>("feedback");
  useEffect(() => {
    if (restoredDraft) setValue("text", restoredDraft.text);
  }, [restoredDraft, setValue]);
  const changeText = (nextText: string) => {
    text.onChange(nextText);
    saveDraft({ text: nextText });
  };

  const submission = useMutation({
    mutationFn: (values: FeedbackValues) => submitFeedback(scope, values),
    onSuccess: () => saveDraft({ text: "" }),
  });

  const getDisabledReason = () => {
    if (text.value.trim() === "") return t("required");
    return isFeedbackTooLong(text.value) ? t("tooLong", { limit: MAX_FEEDBACK_LENGTH }) : undefined;
  };

  return {
    text: text.value,
    changeText,
    screenshot,
    submission,
    isDirty: text.value !== "" || screenshot.value !== null,
    disabledReason: getDisabledReason(),
    submitForm: handleSubmit((values) => submission.mutate(values)),
  };
}
