import { convertToPlainText } from "@dogear/text";
import { type Run, splitWords } from "@dogear/text/layout";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Formula, LineWidthContext } from "./Formula";
import { type RunStyle, TextRuns } from "./TextRuns";

type RunsProps = RunStyle & { runs: Run[] };

function getSpokenText(runs: Run[]): string {
  return runs
    .map((run) => (run.kind === "math" ? convertToPlainText(`$${run.value}$`) : run.value))
    .join("");
}

/**
 * Lays out each word as a flex item on a shared baseline. Views nested in a Text would not do:
 * their line keeps its fixed height, so fractions would overlap the adjacent lines.
 */
export function MathParagraph({ runs, variant, color }: RunsProps) {
  const [width, setWidth] = useState(Infinity);
  // The measured width renders only the formulas again.
  const spokenText = useMemo(() => getSpokenText(runs), [runs]);
  const words = useMemo(
    () =>
      splitWords(runs).map((word, index) => (
        <Word key={index} runs={word} variant={variant} color={color} />
      )),
    [runs, variant, color],
  );
  return (
    <View
      accessible
      role="group"
      aria-label={spokenText}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || Infinity)}
      style={styles.paragraph}
    >
      <LineWidthContext value={width}>{words}</LineWidthContext>
    </View>
  );
}

function Word({ runs, ...runStyle }: RunsProps) {
  const parts = runs.map((run, index) =>
    run.kind === "math" ? (
      <Formula key={index} run={run} {...runStyle} />
    ) : (
      <TextRuns key={index} runs={[run]} {...runStyle} />
    ),
  );
  // In Chinese every character is a word, so a view around each one would double the view count.
  return parts.length === 1 ? parts : <View style={styles.word}>{parts}</View>;
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline" },
  word: { flexDirection: "row", alignItems: "baseline", maxWidth: "100%" },
});
