import { convertToPlainText } from "@dogear/text";
import { type Run, splitWords } from "@dogear/text/layout";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Formula } from "./Formula";
import { type RunStyle, TextRuns } from "./TextRuns";

function getSpokenText(runs: Run[]): string {
  return runs
    .map((run) => (run.kind === "math" ? convertToPlainText(`$${run.value}$`) : run.value))
    .join("");
}

/**
 * Lays out each word as a flex item on a shared baseline. Views nested in a Text would not do:
 * their line keeps its fixed height, so fractions would overlap the adjacent lines.
 */
export function MathParagraph({ runs, ...runStyle }: RunStyle & { runs: Run[] }) {
  const [width, setWidth] = useState(Infinity);
  return (
    <View
      accessible
      role="group"
      aria-label={getSpokenText(runs)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || Infinity)}
      style={styles.paragraph}
    >
      {splitWords(runs).map((word, wordIndex) => (
        <View key={wordIndex} style={styles.word}>
          {word.map((run, runIndex) =>
            run.kind === "math" ? (
              <Formula key={runIndex} run={run} lineWidth={width} {...runStyle} />
            ) : (
              <TextRuns key={runIndex} runs={[run]} {...runStyle} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline" },
  word: { flexDirection: "row", alignItems: "baseline", maxWidth: "100%" },
});
