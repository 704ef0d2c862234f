import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { InlineError } from "../../components/ErrorState";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import type { PageRecord } from "../../services/documents/read-document";
import type { PageTextEditor } from "../../services/notes/page-text-editor";
import {
  createPagePatch,
  editPageText,
  getPageText,
  hasUnseenText,
} from "../../services/notes/text/page-text";
import { spacing } from "../../theme";
import { EarlierVersions } from "../sync/EarlierVersions";
import { QuotaBanner } from "../sync/QuotaBanner";
import { NewTextNotice } from "./NewTextNotice";
import { NoticeBar } from "./NoticeBar";
import { RecognitionStatus } from "./RecognitionStatus";

function createRestorePatch(page: PageRecord, restoredText: string) {
  return createPagePatch(editPageText(getPageText(page, null), restoredText));
}

export function PageNotices({ page, editor }: { page: PageRecord; editor: PageTextEditor }) {
  const { t } = useTranslation("notes");
  const navigation = useRootNavigation();
  const { content, recognition, saveError } = useStore(editor.store);
  const { id: pageId, documentId } = page;
  const edgeAction = {
    label: t("photo.checkEdges"),
    onPress: () => navigation.navigate("PageEditor", { documentId, pageId }),
  };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.viewport}
      contentContainerStyle={styles.notices}
    >
      {saveError !== undefined && (
        <InlineError error={saveError} onRetry={() => void editor.saveEdits()} />
      )}
      <RecognitionStatus page={page} hasText={Boolean(content?.text)} />
      {content && recognition && hasUnseenText(content, recognition) && (
        <NewTextNotice recognition={recognition} editor={editor} />
      )}
      {page.needsReview && (
        <NoticeBar tone="warning" title={t("photo.unsureEdges")} action={edgeAction} />
      )}
      <QuotaBanner />
      <EarlierVersions type="page" recordId={pageId} createPatch={createRestorePatch} />
      <UnsavedChangesGuard hasUnsavedChanges={saveError !== undefined} />
      {/* Adds a gap below the notices only when there are any. */}
      <View />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0 },
  notices: { gap: spacing.sm },
});
