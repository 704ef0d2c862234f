import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../navigation/types";
import { useLiveQuery } from "../../../offline/react/useLiveQuery";
import { useScope } from "../../../offline/react/useSession";
import { useStoredDraft } from "../../../offline/react/useStoredDraft";
import {
  getFormValues,
  type MistakeFormValues,
  saveMistakeEdit,
} from "../../../services/mistakes/edit-mistake";
import { getMistakeEntry, type MistakeEntry } from "../../../services/mistakes/mistake-entry";
import { PendingScreen } from "../PendingScreen";
import { MistakeForm } from "./MistakeForm";

const EMPTY_VALUES: MistakeFormValues = {
  subject: "math",
  stemText: "",
  mySolution: "",
  myNote: "",
};

interface EditDraft {
  values: MistakeFormValues;
  /** The entry that the edit started from, so that text which has synced in since is kept. */
  openedEntry: MistakeEntry;
}

export function NewMistakeScreen({ navigation }: ScreenProps<"NewMistake">) {
  const { t } = useTranslation("mistakes");
  const scope = useScope();
  // With a fixed id, a repeated tap on Save makes one entry.
  const [mistakeId] = useState(() => scope.createId());
  const draft = useStoredDraft<MistakeFormValues>("mistake:new");
  if (draft.isLoading) return <PendingScreen title={t("add.type")} query={{ error: null }} />;
  return (
    <MistakeForm
      title={t("add.type")}
      initialValues={EMPTY_VALUES}
      restoredValues={draft.restoredDraft}
      onChange={draft.saveDraft}
      saveValues={(values) => scope.records.createRecord("mistake", values, mistakeId)}
      onSaved={() => navigation.replace("Mistake", { mistakeId })}
    />
  );
}

export function EditMistakeScreen({ route, navigation }: ScreenProps<"EditMistake">) {
  const { t } = useTranslation("mistakes");
  const scope = useScope();
  // The entry is read once, so a change or deletion that syncs in cannot discard the draft.
  const query = useLiveQuery([], getMistakeEntry, route.params.mistakeId);
  const draft = useStoredDraft<EditDraft>(`mistake:${route.params.mistakeId}`);
  const entry = draft.restoredDraft?.openedEntry ?? query.data;
  if (!entry || draft.isLoading) return <PendingScreen title={t("editor.title")} query={query} />;
  const isAnswerReassessed = entry.answer !== null && entry.answer.kind !== "generated";
  return (
    <MistakeForm
      title={t("editor.title")}
      initialValues={getFormValues(entry)}
      restoredValues={draft.restoredDraft?.values}
      onChange={(values) => draft.saveDraft({ values, openedEntry: entry })}
      photoKey={entry.photoKey}
      questionHint={isAnswerReassessed ? t("editor.answerHint") : undefined}
      focusedField={route.params.focusedField}
      saveValues={(values) => saveMistakeEdit(scope, entry, values)}
      onSaved={navigation.goBack}
    />
  );
}
