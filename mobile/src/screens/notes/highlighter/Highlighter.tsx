import type { TextRange } from "@dogear/contract";
import { useCallback, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector, ScrollView } from "react-native-gesture-handler";
import { AppText } from "../../../components/AppText";
import { useRootNavigation } from "../../../navigation/useRootNavigation";
import type { PageText } from "../../../services/notes/text/page-text";
import { overlapsAnyRange } from "../../../services/notes/text/text-ranges";
import { listWords } from "../../../services/notes/text/words";
import { createUseStyles, spacing } from "../../../theme";
import { useHighlightGesture } from "./useHighlightGesture";
import { WordView } from "./WordView";

/** Each word is a native view, so a longer text would take seconds to open. */
const MAX_TEXT_LENGTH = 8_000;

interface HighlighterProps {
  content: PageText;
  onChange: (highlights: TextRange[]) => void;
}

export function Highlighter({ content, onChange }: HighlighterProps) {
  const styles = useStyles();
  const { t } = useTranslation("notes");
  const navigation = useRootNavigation();

  // On iOS, a swipe to the right would otherwise close the screen.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  const isEmpty = content.text.trim() === "";
  if (isEmpty || content.text.length > MAX_TEXT_LENGTH) {
    return (
      <AppText color="secondary" style={styles.message}>
        {isEmpty ? t("highlight.noText") : t("highlight.tooLong", { limit: MAX_TEXT_LENGTH })}
      </AppText>
    );
  }
  return (
    <>
      <ScrollView tabIndex={0}>
        {/* Another text has other words, whose frames are measured anew. */}
        <WordList key={content.text} content={content} onChange={onChange} />
      </ScrollView>
      <AppText variant="caption" color="secondary" align="center" style={styles.hint}>
        {t("highlight.hint")}
      </AppText>
    </>
  );
}

function WordList({ content, onChange }: HighlighterProps) {
  const styles = useStyles();
  const words = useMemo(() => listWords(content.text), [content.text]);
  const { gesture, highlights, toggleWord, setWordFrame } = useHighlightGesture(
    content,
    words,
    onChange,
  );

  // A stable callback keeps the unchanged words from rendering during a swipe.
  const latestToggleWord = useRef(toggleWord);
  useEffect(() => {
    latestToggleWord.current = toggleWord;
  });
  const activateWord = useCallback((index: number) => latestToggleWord.current(index), []);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.words}>
        {words.map((word, index) => (
          <WordView
            key={word.start}
            index={index}
            text={word.text}
            isHighlighted={overlapsAnyRange(word, highlights)}
            isDoubtful={overlapsAnyRange(word, content.doubtfulRanges)}
            onFrameChange={setWordFrame}
            onActivate={activateWord}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  words: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  message: { padding: spacing.md },
  hint: { padding: spacing.sm, borderTopWidth: 1, borderColor: colors.hairline },
}));
