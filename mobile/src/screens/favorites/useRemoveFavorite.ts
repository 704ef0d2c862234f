import { useTranslation } from "react-i18next";
import { showErrorToast } from "../../components/Toast";
import { useScope } from "../../offline/react/useSession";
import { removeFavorite } from "../../services/favorites/favorites";
import { showUndoToast } from "../lists/show-undo-toast";

/** Returns a function that removes a favorite and offers an undo. */
export function useRemoveFavorite(): (questionId: string) => void {
  const { t } = useTranslation("favorites");
  const scope = useScope();
  return (questionId) => {
    removeFavorite(scope, questionId)
      .then((deletedRecords) => showUndoToast(scope, deletedRecords, t("removed")))
      .catch(showErrorToast);
  };
}
