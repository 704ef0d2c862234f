import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmationSheet } from "./ConfirmationSheet";

/** Asks before the screen is closed while `hasUnsavedChanges` is true. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  const discardChanges = () => {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      isDestructive
      title={t("unsavedChanges.title")}
      message={t("unsavedChanges.message")}
      confirmLabel={t("unsavedChanges.discard")}
      cancelLabel={t("unsavedChanges.keepEditing")}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
