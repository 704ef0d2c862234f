import { findExplainError, MAX_SEARCH_TEXT_LENGTH } from "@dogear/contract";
import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button } from "../../components/Button";
import { InlineError } from "../../components/ErrorState";
import { Field } from "../../components/Field";
import { Screen } from "../../components/Screen";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import type { ScreenProps } from "../../navigation/types";
import { useIsOnline, useScope } from "../../offline/react/useSession";
import { useDraftText } from "../../offline/react/useStoredDraft";
import { requestExplanation } from "../../services/explain/request-explanation";
import { PhotoPreview } from "../photo/PhotoPreview";
import { ConfirmationTips } from "./ConfirmationTips";

/** Has the user confirm a search's text, and returns to the search with its explanation. */
export function ExplainScreen({ route, navigation }: ScreenProps<"Explain">) {
  const { search, photoKey } = route.params;
  const { t } = useTranslation(["explain", "search"]);
  const scope = useScope();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [text, changeText] = useDraftText(`explanation:${search.id}`, search.ocrText);
  const { mutate, reset, isPending, isSuccess, error } = useMutation({
    mutationFn: () => requestExplanation(scope, search, text.trim()),
    onMutate: () => Keyboard.dismiss(),
  });

  // Waits until the guard allows it and the photo viewer, if it is open, has closed.
  useEffect(() => {
    if (isSuccess && isFocused) navigation.goBack();
  }, [navigation, isSuccess, isFocused]);

  const disabledCode = findExplainError({ text }) ?? (isOnline ? null : "NETWORK_UNAVAILABLE");
  const footer = (
    <>
      {error && <InlineError error={error} />}
      <Button
        icon={Sparkles}
        label={isPending ? t("writing") : t("submit")}
        isLoading={isPending}
        disabledReason={disabledCode ? t(`disabled.${disabledCode}`) : undefined}
        onPress={mutate}
      />
    </>
  );

  return (
    <Screen title={t("title")} footer={footer}>
      <ConfirmationTips />
      {photoKey ? <PhotoPreview mediaKey={photoKey} label={t("search:yourPhoto")} /> : null}
      <Field
        label={t("textLabel")}
        hint={t("methodOnlyHint")}
        counter={{ length: [...text].length, limit: MAX_SEARCH_TEXT_LENGTH }}
        value={text}
        readOnly={isPending}
        onChangeText={changeText}
        // Above the keyboard, the footer's error would cover the field.
        onFocus={error ? reset : undefined}
        multiline
        autoCorrect={false}
        autoCapitalize="none"
      />
      <UnsavedChangesGuard hasUnsavedChanges={text !== search.ocrText && !isSuccess} />
    </Screen>
  );
}
