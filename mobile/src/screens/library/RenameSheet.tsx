import { documentTitleSchema, MAX_DOCUMENT_TITLE_LENGTH } from "@dogear/contract";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { InlineError } from "../../components/ErrorState";
import { Field } from "../../components/Field";
import { Sheet } from "../../components/Sheet";
import { useScope } from "../../offline/react/useSession";
import type { DocumentRecord } from "../../services/documents/read-document";

interface RenameSheetProps {
  document: DocumentRecord;
  onClose: () => void;
}

/** Mount it to open it. */
export function RenameSheet({ document, onClose }: RenameSheetProps) {
  const { t } = useTranslation(["library", "common"]);
  const { records } = useScope();
  const [initialValues] = useState({ title: document.title });
  const { control, handleSubmit } = useForm({ defaultValues: initialValues });
  const limit = MAX_DOCUMENT_TITLE_LENGTH;
  const { field, fieldState } = useController({
    control,
    name: "title",
    rules: {
      validate: (title) =>
        documentTitleSchema.safeParse(title).success || t("rename.invalid", { limit }),
    },
  });
  const rename = useMutation({
    mutationFn: (values: { title: string }) =>
      records.updateRecord("document", document.id, values, initialValues),
    onSuccess: onClose,
  });
  const submitForm = handleSubmit((values) => rename.mutate(values));

  return (
    <Sheet isVisible title={t("rename.title")} onClose={onClose}>
      <Field
        ref={field.ref}
        label={t("rename.label")}
        value={field.value}
        error={fieldState.error?.message}
        counter={{ length: [...field.value.trim()].length, limit }}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSubmitEditing={() => submitForm()}
      />
      {rename.isError && <InlineError error={rename.error} />}
      <Button label={t("common:save")} isLoading={rename.isPending} onPress={submitForm} />
    </Sheet>
  );
}
