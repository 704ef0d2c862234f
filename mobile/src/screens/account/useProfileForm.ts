import { type Grade, MAX_DISPLAY_NAME_LENGTH } from "@dogear/contract";
import { useMutation } from "@tanstack/react-query";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { updateProfile } from "../../api/account";
import { useOfflineClient, useSession } from "../../offline/react/useSession";

interface ProfileValues {
  displayName: string;
  grade?: Grade;
}

export function useProfileForm(onSaved: () => void) {
  const { t } = useTranslation("account");
  const client = useOfflineClient();
  const { user, scope } = useSession();
  const { control, handleSubmit, formState, reset } = useForm<ProfileValues>({
    defaultValues: { displayName: user?.displayName ?? "", grade: user?.grade ?? undefined },
  });

  const validateName = (name: string) => {
    const { length } = [...name.trim()];
    if (length === 0) return t("profile.nameRequired");
    return (
      length <= MAX_DISPLAY_NAME_LENGTH ||
      t("profile.nameTooLong", { limit: MAX_DISPLAY_NAME_LENGTH })
    );
  };
  const name = useController({ control, name: "displayName", rules: { validate: validateName } });
  const grade = useController({
    control,
    name: "grade",
    rules: { required: t("profile.gradeRequired") },
  });

  const save = useMutation({
    mutationFn: async (values: ProfileValues) => {
      await updateProfile(scope.api, values);
      await client.refreshAccount();
      reset(values);
    },
  });

  return {
    name,
    grade,
    isDirty: formState.isDirty,
    isSaving: save.isPending,
    saveError: save.error,
    submitForm: handleSubmit((values) => save.mutate(values, { onSuccess: onSaved })),
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
