import { useTranslation } from "react-i18next";
import { showErrorToast, showToast } from "../../components/Toast";
import { playSaveHaptic } from "../../device/haptics";
import { useScope } from "../../offline/react/useSession";

export function useSetMastered(): (mistakeId: string, mastered: boolean) => void {
  const { t } = useTranslation("mistakes");
  const { records } = useScope();
  const setMastered = async (mistakeId: string, mastered: boolean) => {
    await records.updateRecord("mistake", mistakeId, { mastered });
    playSaveHaptic();
    showToast({ message: mastered ? t("movedToMastered") : t("movedToUnmastered") });
  };
  return (mistakeId, mastered) => void setMastered(mistakeId, mastered).catch(showErrorToast);
}
