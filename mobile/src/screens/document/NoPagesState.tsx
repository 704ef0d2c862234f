import FilePlus from "lucide-react-native/icons/file-plus";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import type { DocumentRecord } from "../../services/documents/read-document";

export function NoPagesState({ document }: { document: DocumentRecord }) {
  const { t } = useTranslation("library");
  const navigation = useRootNavigation();
  const addPages = () =>
    navigation.navigate("Scan", { mode: document.kind, documentId: document.id });
  return (
    <EmptyState
      icon={FilePlus}
      title={t("noPages.title")}
      message={t("noPages.message")}
      action={{ label: t("addPages"), onPress: addPages }}
    />
  );
}
