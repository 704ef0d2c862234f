import { type Subject, SUBJECTS } from "@dogear/contract";
import { useEffect } from "react";
import { type Control, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { InlineError } from "../../../components/ErrorState";
import { Field, type FieldProps } from "../../../components/Field";
import { Screen } from "../../../components/Screen";
import { UnsavedChangesGuard } from "../../../components/UnsavedChangesGuard";
import {
  MAX_MISTAKE_TEXT_LENGTH,
  type MistakeFormValues,
} from "../../../services/mistakes/edit-mistake";
import { ChoiceField } from "../../account/ChoiceField";
import { PhotoPreview } from "../../photo/PhotoPreview";
import { useSaveAndClose } from "./useSaveAndClose";

type TextFieldName = Exclude<keyof MistakeFormValues, "subject">;

interface MistakeFormProps {
  title: string;
  initialValues: MistakeFormValues;
  /** A stored draft, which replaces `initialValues` and counts as unsaved. */
  restoredValues?: MistakeFormValues;
  /** With a photo, the question's text is optional. */
  photoKey?: string | null;
  questionHint?: string;
  focusedField?: TextFieldName;
  onChange: (values: MistakeFormValues) => void;
  saveValues: (values: MistakeFormValues) => Promise<unknown>;
  onSaved: () => void;
}

export function MistakeForm({
  title,
  photoKey,
  focusedField,
  restoredValues,
  onChange,
  ...props
}: MistakeFormProps) {
  const { t } = useTranslation(["mistakes", "common"]);
  const { control, handleSubmit, formState, subscribe } = useForm({
    defaultValues: restoredValues ?? props.initialValues,
  });
  const { field: subjectField } = useController({ control, name: "subject" });
  const saving = useSaveAndClose(props.saveValues, props.onSaved);
  const submitForm = handleSubmit((values) => saving.mutate(values));
  const hasChanges = formState.isDirty || restoredValues !== undefined;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onChange(values) }),
    [subscribe, onChange],
  );

  const footer = (
    <>
      {saving.error && <InlineError error={saving.error} />}
      <Button label={t("common:save")} isLoading={saving.isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {photoKey ? <PhotoPreview mediaKey={photoKey} label={t("photo.original")} /> : null}
      <TextField
        control={control}
        name="stemText"
        isRequired={!photoKey}
        hint={props.questionHint}
        autoCorrect={false}
      />
      <ChoiceField<Subject>
        label={t("fields.subject")}
        options={SUBJECTS.map((value) => ({ value, label: t(`common:subjects.${value}`) }))}
        value={subjectField.value}
        onChange={subjectField.onChange}
      />
      <TextField
        control={control}
        name="mySolution"
        placeholder={t("editor.solutionPlaceholder")}
        autoFocus={focusedField === "mySolution"}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="myNote"
        placeholder={t("editor.notePlaceholder")}
        autoFocus={focusedField === "myNote"}
      />
      <UnsavedChangesGuard hasUnsavedChanges={hasChanges && !saving.isSuccess} />
    </Screen>
  );
}

interface TextFieldProps extends Omit<FieldProps, "label"> {
  control: Control<MistakeFormValues>;
  name: TextFieldName;
  isRequired?: boolean;
}

function TextField({ control, name, isRequired, ...fieldProps }: TextFieldProps) {
  const { t } = useTranslation("mistakes");
  const validate = (text: string) => {
    if (isRequired && !text.trim()) return t("editor.questionRequired");
    const limit = MAX_MISTAKE_TEXT_LENGTH;
    return [...text].length <= limit || t("editor.tooLong", { limit });
  };
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { validate } });
  return (
    <Field
      ref={ref}
      multiline
      label={t(`fields.${name}`)}
      value={value}
      onChangeText={onChange}
      error={error?.message}
      {...fieldProps}
    />
  );
}
