import { useTranslation } from "react-i18next";
import { showErrorToast } from "../../components/Toast";
import { useScope } from "../../offline/react/useSession";
import { showUndoToast } from "../lists/show-undo-toast";

/** Returns a function that deletes mistakes and offers an undo. */
export function useDeleteMistakes(): (ids: string[]) => void {
  const { t } = useTranslation("mistakes");
  const scope = useScope();
  return (ids) => {
    scope.records
      .deleteRecords("mistake", ids)
      .then((deleted) => showUndoToast(scope, deleted, t("deleted", { count: ids.length })))
      .catch(showErrorToast);
  };
}
