import { showErrorToast, showToast } from "../../components/Toast";
import { i18n } from "../../i18n";
import type { DeletedRecords } from "../../offline/records/record-store";
import type { Scope } from "../../offline/scope";

export function showUndoToast(scope: Scope, deletedRecords: DeletedRecords, message: string): void {
  // A repeated tap deletes nothing, and must not replace the first tap's undo.
  if (deletedRecords.length === 0) return;
  const restoreRecords = () =>
    void scope.records.restoreRecords(deletedRecords).catch(showErrorToast);
  showToast({ message, action: { label: i18n.t("undo"), onPress: restoreRecords } });
}
