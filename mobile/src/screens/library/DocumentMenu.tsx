import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmationSheet } from "../../components/ConfirmationSheet";
import type { IconComponent } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Sheet } from "../../components/Sheet";
import { Column } from "../../components/Stack";
import { showErrorToast } from "../../components/Toast";
import { useScope } from "../../offline/react/useSession";
import type { DocumentRecord } from "../../services/documents/read-document";
import { deleteWithUndo } from "../document/delete-with-undo";
import { RenameSheet } from "./RenameSheet";

interface DocumentMenuProps {
  document: DocumentRecord;
  /** Rows above Rename and Delete. Each one closes the menu. */
  actions?: { icon: IconComponent; title: string; onPress: () => void }[];
  onDeleted?: () => void;
  onClose: () => void;
}

/** A document's action sheet, and the sheets that it leads to. Mount it to open it. */
export function DocumentMenu({ document, actions = [], onDeleted, onClose }: DocumentMenuProps) {
  const { t } = useTranslation(["library", "common"]);
  const scope = useScope();
  const [step, setStep] = useState<"menu" | "rename" | "delete">("menu");

  const closeAndRun = (action: () => void) => {
    onClose();
    action();
  };
  const deleteDocument = () =>
    deleteWithUndo(scope, "document", [document.id]).then(onDeleted, showErrorToast);

  if (step === "rename") return <RenameSheet document={document} onClose={onClose} />;
  if (step === "delete") {
    return (
      <ConfirmationSheet
        isVisible
        isDestructive
        title={t("delete.title")}
        message={t("delete.message", { title: document.title })}
        confirmLabel={t("delete.confirm")}
        onConfirm={() => closeAndRun(deleteDocument)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet isVisible title={document.title} onClose={onClose}>
      <Column gap="none">
        {actions.map(({ onPress, ...row }) => (
          <ListRow key={row.title} {...row} onPress={() => closeAndRun(onPress)} />
        ))}
        <ListRow icon={Pencil} title={t("rename.title")} onPress={() => setStep("rename")} />
        <ListRow
          isDestructive
          icon={Trash}
          title={t("common:delete")}
          onPress={() => setStep("delete")}
        />
      </Column>
    </Sheet>
  );
}
