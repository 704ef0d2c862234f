import { showErrorToast, showToast } from "../../components/Toast";
import { i18n } from "../../i18n";
import type { Scope } from "../../offline/scope";
import { restorePages } from "../../services/documents/restore-pages";

export async function deleteWithUndo(
  scope: Scope,
  type: "document" | "page",
  ids: string[],
): Promise<void> {
  const deletedRecords = await scope.records.deleteRecords(type, ids);
  if (deletedRecords.length === 0) return;
  const undoDeletion = () => void restorePages(scope, deletedRecords).catch(showErrorToast);
  showToast({
    message: i18n.t(`deleted.${type}`, { ns: "library", count: ids.length }),
    action: { label: i18n.t("undo"), onPress: undoDeletion },
  });
}
