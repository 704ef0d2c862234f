import type { Subject } from "@dogear/contract";
import Trash from "lucide-react-native/icons/trash";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { showToast } from "../../components/Toast";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useScope } from "../../offline/react/useSession";
import type { PageRecord } from "../../services/documents/read-document";
import { addAreasToBook } from "../../services/pick/add-areas";
import { savePageCrop } from "../../services/pick/crop-page";
import type { PageArea } from "../../services/pick/page-area";
import { spacing } from "../../theme";
import { PageImage } from "../document/PageImage";
import { useSaveAndClose } from "../mistakes/editor/useSaveAndClose";
import { AddQuestionsButton } from "./AddQuestionsButton";
import { AdjustFooter } from "./AdjustFooter";
import { BoxToolbar } from "./BoxToolbar";
import { PageCanvas } from "./PageCanvas";
import { PageStepper } from "./PageStepper";
import { listSelectedBoxes, type QuestionBox } from "./question-boxes";
import { SearchStatus } from "./SearchStatus";
import { useBoxEditor } from "./useBoxEditor";
import { usePageSearch } from "./usePageSearch";

interface QuestionPickerProps {
  /** Must not be empty. */
  pages: PageRecord[];
  initialPageId: string;
}

function useAddToBook(areas: PageArea[]) {
  const { t } = useTranslation("pick");
  const scope = useScope();
  const navigation = useRootNavigation();
  const openBook = () => {
    showToast({ message: t("add.done", { count: areas.length }) });
    navigation.popTo("Tabs", { screen: "Mistakes" });
  };
  return useSaveAndClose(
    (subject: Subject) => addAreasToBook(scope, areas, subject, savePageCrop),
    openBook,
  );
}

export function QuestionPicker({ pages, initialPageId }: QuestionPickerProps) {
  const { t } = useTranslation("pick");
  const navigation = useRootNavigation();
  const [pageId, setPageId] = useState(initialPageId);
  const page = pages.find(({ id }) => id === pageId) ?? pages[0];
  const search = usePageSearch(page);
  const editor = useBoxEditor(page.imageKey ?? "", search.questions);
  const areas = listSelectedBoxes(
    editor.editedBoxes,
    pages.flatMap(({ imageKey }) => imageKey ?? []),
  );
  const saving = useAddToBook(areas);
  // On iOS, a drag to the right would otherwise close the screen in place of drawing a box.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  const getAdjustingProps = (draft: QuestionBox) => ({
    title: t("adjustTitle"),
    onBack: () => editor.setDraft(null),
    headerActions: draft.label === null && (
      <IconButton icon={Trash} label={t("deleteBox")} onPress={() => editor.deleteBox(draft)} />
    ),
    footer: <AdjustFooter draft={draft} editor={editor} />,
  });
  const selectingProps = {
    title: t("title"),
    headerActions: pages.length > 1 && (
      <PageStepper
        pageIndex={pages.indexOf(page)}
        pageCount={pages.length}
        onChange={(index) => setPageId(pages[index].id)}
      />
    ),
    footer: (
      <>
        {page.imageKey ? <BoxToolbar editor={editor} /> : null}
        <AddQuestionsButton areas={areas} saving={saving} />
      </>
    ),
  };

  return (
    <Screen layout="full" {...(editor.draft ? getAdjustingProps(editor.draft) : selectingProps)}>
      {!editor.draft && <SearchStatus search={search} />}
      {page.imageKey ? (
        <PageCanvas key={page.imageKey} imageKey={page.imageKey} editor={editor} />
      ) : (
        <PageImage page={page} size="full" label={t("pageImage")} style={styles.pendingPage} />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={areas.length > 0 && !saving.isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({ pendingPage: { flex: 1, margin: spacing.sm } });
