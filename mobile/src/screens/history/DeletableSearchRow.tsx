import Trash from "lucide-react-native/icons/trash";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/IconButton";
import { showErrorToast } from "../../components/Toast";
import { useScope } from "../../offline/react/useSession";
import { deleteSearch, type SearchRecord } from "../../services/search/searches";
import { showUndoToast } from "../lists/show-undo-toast";
import { SearchRow } from "./SearchRow";

export const DeletableSearchRow = memo(function DeletableSearchRow({
  search,
}: {
  search: SearchRecord;
}) {
  const { t } = useTranslation("history");
  const scope = useScope();
  const deleteWithUndo = () =>
    deleteSearch(scope, search.id).then(
      (deletedRecords) => showUndoToast(scope, deletedRecords, t("deleted")),
      showErrorToast,
    );

  return (
    <SearchRow
      search={search}
      trailing={
        <IconButton icon={Trash} color="muted" label={t("deleteOne")} onPress={deleteWithUndo} />
      }
    />
  );
});
