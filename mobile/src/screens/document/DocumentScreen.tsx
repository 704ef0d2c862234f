import BookOpen from "lucide-react-native/icons/book-open";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Plus from "lucide-react-native/icons/plus";
import Share2 from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { Row } from "../../components/Stack";
import type { ScreenProps } from "../../navigation/types";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useScope } from "../../offline/react/useSession";
import { buildPagesPdf } from "../../services/documents/pages-pdf";
import type { DocumentContent, PageRecord } from "../../services/documents/read-document";
import { ExportProgressSheet } from "../export/ExportProgressSheet";
import { useFileExport } from "../export/useFileExport";
import { DocumentMenu } from "../library/DocumentMenu";
import { useSelection } from "../lists/useSelection";
import { DocumentHeader } from "./DocumentHeader";
import { DocumentLoader } from "./DocumentLoader";
import { PageGrid } from "./grid/PageGrid";
import { PageSelectionBar } from "./grid/PageSelectionBar";
import { usePageOrder } from "./grid/usePageOrder";
import { NoPagesState } from "./NoPagesState";

export function DocumentScreen({ route }: ScreenProps<"Document">) {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {(content) => <DocumentEditor {...content} />}
    </DocumentLoader>
  );
}

function DocumentEditor({ document, pages: storedPages }: DocumentContent) {
  const { t } = useTranslation("library");
  const scope = useScope();
  const navigation = useRootNavigation();
  const fileExport = useFileExport();
  const selection = useSelection();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id: documentId, kind } = document;
  const { pages, reorderPages } = usePageOrder(documentId, storedPages);
  const { selectedIds } = selection;
  const showsPageActions = pages.length > 0 && !selectedIds;

  const openPage = ({ id }: PageRecord) =>
    navigation.navigate("PageEditor", { documentId, pageId: id });
  const sharePages = () =>
    fileExport.startExport((context) => buildPagesPdf(scope, { documentId, selectedIds }, context));

  const headerActions = (
    <>
      {showsPageActions && (
        <>
          <Button
            variant="text"
            shape="pill"
            label={t("selection.start")}
            onPress={() => selection.selectIds([])}
          />
          <IconButton icon={Share2} label={t("sharePdf")} onPress={sharePages} />
        </>
      )}
      <IconButton
        icon={Ellipsis}
        label={t("menu", { title: document.title })}
        onPress={() => setIsMenuOpen(true)}
      />
    </>
  );

  const mainButtons = showsPageActions && (
    <Row gap="md">
      <Button
        variant="outlined"
        icon={Plus}
        label={t("addPages")}
        onPress={() => navigation.navigate("Scan", { mode: kind, documentId })}
        style={styles.mainButton}
      />
      <Button
        icon={BookOpen}
        label={t("read")}
        onPress={() => navigation.navigate("Reader", { documentId })}
        style={styles.mainButton}
      />
    </Row>
  );
  const selectionBar = (
    <PageSelectionBar
      pages={pages}
      selection={selection}
      onReorder={reorderPages}
      onShare={sharePages}
    />
  );

  return (
    <Screen
      layout="list"
      title={t(`kinds.${kind}`)}
      headerActions={headerActions}
      footer={selectedIds ? selectionBar : mainButtons}
    >
      <PageGrid
        pages={pages}
        selectedIds={selectedIds}
        header={<DocumentHeader document={document} pages={pages} onOpenPage={openPage} />}
        emptyState={<NoPagesState document={document} />}
        onPressPage={selectedIds ? ({ id }) => selection.toggleId(id) : openPage}
        onReorder={reorderPages}
      />
      {isMenuOpen && (
        <DocumentMenu
          document={document}
          onDeleted={() => navigation.popToTop()}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      <ExportProgressSheet fileExport={fileExport} />
    </Screen>
  );
}

const styles = StyleSheet.create({ mainButton: { flexGrow: 1, flexShrink: 1 } });
