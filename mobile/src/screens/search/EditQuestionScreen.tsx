import { MAX_SEARCH_TEXT_LENGTH, MIN_QUESTION_LENGTH } from "@dogear/contract";
import { useMutation } from "@tanstack/react-query";
import Search from "lucide-react-native/icons/search";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { InlineError } from "../../components/ErrorState";
import { Field } from "../../components/Field";
import { useTypesetterPreload } from "../../components/math/useTypesetterPreload";
import { Screen } from "../../components/Screen";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import type { ScreenProps } from "../../navigation/types";
import { useScope } from "../../offline/react/useSession";
import { useDraftText } from "../../offline/react/useStoredDraft";
import { startTextSearch } from "../../services/search/searches";
import { PhotoPreview } from "../photo/PhotoPreview";

export function EditQuestionScreen({ route: { params }, navigation }: ScreenProps<"EditQuestion">) {
  const { t } = useTranslation("search");
  useTypesetterPreload();
  const scope = useScope();
  const initialText = params?.text ?? "";
  const [text, changeText] = useDraftText(`question:${params?.searchId ?? "new"}`, initialText);
  const submission = useMutation({
    mutationFn: () => startTextSearch(scope, text.trim(), params?.searchId),
  });
  const searchId = submission.data;

  // Navigation waits for the render in which the guard no longer blocks it.
  useEffect(() => {
    if (searchId) navigation.popTo("SearchResult", { searchId });
  }, [navigation, searchId]);

  const { length } = [...text.trim()];
  const getDisabledReason = () => {
    if (length < MIN_QUESTION_LENGTH) return t("editor.tooShort", { limit: MIN_QUESTION_LENGTH });
    return length > MAX_SEARCH_TEXT_LENGTH ? t("editor.tooLong") : undefined;
  };

  return (
    <Screen
      title={params ? t("editText") : t("editor.newTitle")}
      footer={
        <Button
          icon={Search}
          label={params ? t("editor.searchAgain") : t("editor.search")}
          disabledReason={getDisabledReason()}
          isLoading={submission.isPending}
          onPress={submission.mutate}
        />
      }
    >
      {params?.photoKey ? <PhotoPreview mediaKey={params.photoKey} label={t("yourPhoto")} /> : null}
      <Field
        label={t("yourQuestion")}
        placeholder={t("editor.placeholder")}
        value={text}
        onChangeText={changeText}
        multiline
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        hint={t("editor.hint")}
        counter={{ length, limit: MAX_SEARCH_TEXT_LENGTH }}
      />
      {submission.error && <InlineError error={submission.error} />}
      <UnsavedChangesGuard hasUnsavedChanges={text !== initialText && !searchId} />
    </Screen>
  );
}
