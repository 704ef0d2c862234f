import type { Rectangle } from "@dogear/contract";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { MIN_TARGET_SIZE, spacing } from "../../../theme";
import { useMarkStyles } from "../useMarkStyles";

const LINE_HEIGHT = 30;
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];
/** Keeps its width at the end of a text, where a phone may collapse an ordinary space. */
const NO_BREAK_SPACE = "\u00A0";

interface WordViewProps {
  index: number;
  text: string;
  isHighlighted: boolean;
  isDoubtful: boolean;
  onFrameChange: (index: number, frame: Rectangle) => void;
  /** Called by a screen reader. Touches go to the parent's gesture. */
  onActivate: (index: number) => void;
}

/** One word of a wrapping row. A word that ends in a line break also ends the row. */
export const WordView = memo(function WordView({
  index,
  text,
  isHighlighted,
  isDoubtful,
  onFrameChange,
  onActivate,
}: WordViewProps) {
  const markStyles = useMarkStyles();
  const endsLine = text.endsWith("\n");
  const visibleText = endsLine ? text.trimEnd() : text;
  if (visibleText === "") return <View style={styles.emptyLine} />;
  return (
    <>
      <AppText
        accessible
        role="checkbox"
        aria-checked={isHighlighted}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onActivate(index)}
        onLayout={({ nativeEvent }) => onFrameChange(index, nativeEvent.layout)}
        style={[
          styles.word,
          isDoubtful && markStyles.doubtful,
          isHighlighted && markStyles.highlighted,
        ]}
      >
        {visibleText.replaceAll(" ", NO_BREAK_SPACE)}
      </AppText>
      {endsLine && <View style={styles.lineBreak} />}
    </>
  );
});

const styles = StyleSheet.create({
  word: {
    fontSize: 19,
    lineHeight: LINE_HEIGHT,
    marginVertical: (MIN_TARGET_SIZE - LINE_HEIGHT) / 2,
  },
  lineBreak: { width: "100%" },
  emptyLine: { width: "100%", height: spacing.md },
});
