import { GRADES } from "@dogear/contract";
import { useTranslation } from "react-i18next";
import { InlineError } from "../../components/ErrorState";
import { Field } from "../../components/Field";
import { ChoiceField } from "./ChoiceField";
import type { ProfileForm } from "./useProfileForm";

export function ProfileFields({ form: { name, grade, saveError } }: { form: ProfileForm }) {
  const { t } = useTranslation(["account", "common"]);
  return (
    <>
      <Field
        ref={name.field.ref}
        label={t("profile.name")}
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="done"
        value={name.field.value}
        error={name.fieldState.error?.message}
        onChangeText={name.field.onChange}
      />
      <ChoiceField
        label={t("profile.grade")}
        options={GRADES.map((value) => ({ value, label: t(`common:grades.${value}`) }))}
        value={grade.field.value}
        error={grade.fieldState.error?.message}
        onChange={grade.field.onChange}
      />
      {saveError && <InlineError error={saveError} />}
    </>
  );
}
