import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import type { DocumentRecord } from "../../services/documents/read-document";
import { DocumentMenu } from "../library/DocumentMenu";

interface NotesMenuProps {
  document: DocumentRecord;
  onClose: () => void;
}

export function NotesMenu({ document, onClose }: NotesMenuProps) {
  const { t } = useTranslation(["notes", "library"]);
  const navigation = useRootNavigation();
  const documentId = document.id;
  const actions = [
    {
      icon: Plus,
      title: t("library:addPages"),
      onPress: () => navigation.navigate("Scan", { mode: "notes", documentId }),
    },
    {
      icon: LayoutGrid,
      title: t("editPages"),
      onPress: () => navigation.navigate("Document", { documentId }),
    },
  ];
  return (
    <DocumentMenu
      document={document}
      actions={actions}
      onDeleted={() => navigation.popToTop()}
      onClose={onClose}
    />
  );
}
