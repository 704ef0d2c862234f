import type { TextRange } from "@dogear/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppServices } from "../../services/app-services";
import type { PageTextEditor } from "../../services/notes/page-text-editor";
import { editPageText, type PageText, splitMarkedSpans } from "../../services/notes/text/page-text";
import { createUseStyles, spacing, typography, useTheme } from "../../theme";
import { NoticeBar } from "./NoticeBar";
import { useMarkStyles } from "./useMarkStyles";

interface PageTextInputProps {
  content: PageText;
  pageNumber: number;
  editor: PageTextEditor;
  isTyping: boolean;
  caretOffset: number | undefined;
  onCaretChange: (caretOffset: number | undefined) => void;
}

/** The editable text, above the next line that the student should check. */
export function PageTextInput({
  content,
  pageNumber,
  editor,
  isTyping,
  caretOffset = 0,
  onCaretChange,
}: PageTextInputProps) {
  const styles = useStyles();
  const markStyles = useMarkStyles();
  const { t } = useTranslation("notes");
  const { colors, isDark } = useTheme();
  const { StyledTextInput } = useAppServices();
  const [confirmationCount, setConfirmationCount] = useState(0);
  const { doubtfulRanges } = content;
  const rangeToCheck =
    doubtfulRanges.findLast(({ start, end }) => start <= caretOffset && caretOffset <= end) ??
    doubtfulRanges.at(0);

  const spans = splitMarkedSpans(content).map(({ text, isHighlighted, isDoubtful }) => ({
    text,
    style: [isDoubtful && markStyles.doubtful, isHighlighted && markStyles.highlighted],
    testID: isHighlighted ? "highlight" : undefined,
  }));

  const confirmLine = (range: TextRange) => {
    editor.updateContent((current) => ({
      ...current,
      doubtfulRanges: current.doubtfulRanges.filter(({ start }) => start !== range.start),
    }));
    setConfirmationCount(confirmationCount + 1);
    onCaretChange(undefined);
  };

  return (
    <>
      <StyledTextInput
        // iOS ignores a change of styles alone in text that needs a fallback font, such as Chinese.
        key={confirmationCount}
        aria-label={t("text.label", { number: pageNumber })}
        placeholder={t("text.placeholder")}
        placeholderTextColor={colors.muted}
        keyboardAppearance={isDark ? "dark" : "light"}
        spellCheck={false}
        spans={spans}
        onEdit={(text, offset) =>
          editor.updateContent((current) => editPageText(current, text, offset))
        }
        onSelectionChange={({ nativeEvent }) => onCaretChange(nativeEvent.selection.start)}
        style={styles.input}
      />
      {rangeToCheck && !isTyping && (
        <NoticeBar
          tone="warning"
          title={t("doubtful.count", { count: doubtfulRanges.length })}
          detail={content.text.slice(rangeToCheck.start, rangeToCheck.end)}
          action={{ label: t("doubtful.confirm"), onPress: () => confirmLine(rangeToCheck) }}
          style={styles.notice}
        />
      )}
    </>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  input: {
    ...typography.body,
    lineHeight: 28,
    padding: spacing.md,
    color: colors.text,
  },
  notice: { margin: spacing.xs },
}));
