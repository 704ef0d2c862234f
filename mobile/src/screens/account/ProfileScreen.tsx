import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { showToast } from "../../components/Toast";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { ProfileFields } from "./ProfileFields";
import { useProfileForm } from "./useProfileForm";

export function ProfileScreen() {
  const { t } = useTranslation(["account", "common"]);
  const form = useProfileForm(() => showToast({ message: t("profile.saved") }));
  return (
    <Screen
      title={t("profile.title")}
      footer={
        <Button label={t("common:save")} isLoading={form.isSaving} onPress={form.submitForm} />
      }
    >
      <ProfileFields form={form} />
      <UnsavedChangesGuard hasUnsavedChanges={form.isDirty} />
    </Screen>
  );
}
