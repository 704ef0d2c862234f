import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { Card } from "../../components/Card";
import { ErrorState } from "../../components/ErrorState";
import { Skeleton } from "../../components/Skeleton";
import { Column } from "../../components/Stack";
import type { PageRecord } from "../../services/documents/read-document";
import type { PageTextEditor } from "../../services/notes/page-text-editor";
import { findLineAtOffset } from "../../services/notes/text/recognized-lines";
import { MAX_CONTENT_WIDTH, spacing } from "../../theme";
import { Highlighter } from "./highlighter/Highlighter";
import { PageNotices } from "./PageNotices";
import { PageTextInput } from "./PageTextInput";
import { PhotoPanel } from "./PhotoPanel";

interface NotesPageProps {
  page: PageRecord;
  pageNumber: number;
  editor: PageTextEditor;
  isHighlighting: boolean;
  isTyping: boolean;
}

/** A page's photo above its text, or beside it on a wide screen. */
export function NotesPage({ page, pageNumber, editor, isHighlighting, isTyping }: NotesPageProps) {
  const isSideBySide = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  const { content, recognition, loadError } = useStore(editor.store);
  const [caretOffset, setCaretOffset] = useState<number>();
  if (!content)
    return loadError ? <ErrorState error={loadError} /> : <Skeleton heights={[160, 200]} />;

  const activeOffset = caretOffset ?? content.doubtfulRanges.at(0)?.start;
  const activeLine =
    activeOffset === undefined
      ? undefined
      : findLineAtOffset(recognition?.lines ?? [], content.text, activeOffset);

  return (
    <View style={[styles.page, isSideBySide && styles.sideBySide]}>
      <PhotoPanel
        page={page}
        pageNumber={pageNumber}
        activeBox={recognition?.imageKey === page.imageKey ? activeLine?.box : undefined}
        isSideBySide={isSideBySide}
        showsTools={!isTyping}
      />
      <Column gap="none" style={styles.textColumn}>
        <PageNotices page={page} editor={editor} />
        <Card style={styles.textCard}>
          {isHighlighting ? (
            <Highlighter
              content={content}
              onChange={(highlights) =>
                editor.updateContent((current) => ({ ...current, highlights }))
              }
            />
          ) : (
            <PageTextInput
              content={content}
              pageNumber={pageNumber}
              editor={editor}
              isTyping={isTyping}
              caretOffset={caretOffset}
              onCaretChange={setCaretOffset}
            />
          )}
        </Card>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: spacing.sm + spacing.xs },
  sideBySide: { flexDirection: "row", gap: spacing.lg },
  textColumn: { flex: 5 },
  textCard: { flex: 1, minHeight: 120, gap: 0, padding: 0 },
});
