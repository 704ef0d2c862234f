import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { Column } from "../../components/Stack";
import type { ScreenProps } from "../../navigation/types";
import type { DocumentContent } from "../../services/documents/read-document";
import { spacing } from "../../theme";
import { DocumentLoader } from "../document/DocumentLoader";
import { NoPagesState } from "../document/NoPagesState";
import { ExportProgressSheet } from "../export/ExportProgressSheet";
import { useFileExport } from "../export/useFileExport";
import { NotesFooter } from "./NotesFooter";
import { NotesMenu } from "./NotesMenu";
import { NotesPage } from "./NotesPage";
import { PageSelector } from "./PageSelector";
import { ShareNotesSheet } from "./ShareNotesSheet";
import { usePageTextEditor } from "./usePageTextEditor";

export function NotesScreen({ route: { params } }: ScreenProps<"Notes">) {
  return (
    <DocumentLoader documentId={params.documentId}>
      {({ document, pages }) =>
        pages.length > 0 ? (
          <NotesEditor document={document} pages={pages} initialPageId={params.pageId} />
        ) : (
          <Screen title={document.title}>
            <NoPagesState document={document} />
          </Screen>
        )
      }
    </DocumentLoader>
  );
}

function NotesEditor({
  document,
  pages,
  initialPageId,
}: DocumentContent & { initialPageId?: string }) {
  const { t } = useTranslation(["library", "common"]);
  const [selectedPageId, setSelectedPageId] = useState(initialPageId ?? pages[0].id);
  const [isHighlighting, setIsHighlighting] = useState(false);
  const [openSheet, setOpenSheet] = useState<"menu" | "share" | null>(null);
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const fileExport = useFileExport();
  const pageIndex = Math.max(
    0,
    pages.findIndex(({ id }) => id === selectedPageId),
  );
  const page = pages[pageIndex];
  const editor = usePageTextEditor(page.id);

  const closeSheet = () => setOpenSheet(null);
  const selectPage = async (pageId: string) => {
    if (await editor.saveEdits()) setSelectedPageId(pageId);
  };
  const openShareSheet = async () => {
    if (await editor.saveEdits()) setOpenSheet("share");
  };
  const checkPage = (pageId: string) => {
    closeSheet();
    setIsHighlighting(false);
    void selectPage(pageId);
  };

  const headerAction = isTyping ? (
    <Button variant="text" label={t("common:done")} onPress={() => Keyboard.dismiss()} />
  ) : (
    <IconButton
      icon={Ellipsis}
      label={t("menu", { title: document.title })}
      onPress={() => setOpenSheet("menu")}
    />
  );
  const footer = !isTyping && (
    <NotesFooter
      isHighlighting={isHighlighting}
      onHighlightingChange={setIsHighlighting}
      onShare={openShareSheet}
    />
  );

  return (
    <Screen layout="full" title={document.title} headerActions={headerAction} footer={footer}>
      <Column fill gap="xs" style={styles.content}>
        {!isTyping && <PageSelector pages={pages} pageIndex={pageIndex} onSelect={selectPage} />}
        <NotesPage
          key={page.id}
          page={page}
          pageNumber={pageIndex + 1}
          editor={editor}
          isHighlighting={isHighlighting}
          isTyping={isTyping}
        />
      </Column>
      {openSheet === "menu" && <NotesMenu document={document} onClose={closeSheet} />}
      {openSheet === "share" && (
        <ShareNotesSheet
          documentId={document.id}
          fileExport={fileExport}
          onCheckPage={checkPage}
          onClose={closeSheet}
        />
      )}
      <ExportProgressSheet fileExport={fileExport} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
