import { convertToPlainText } from "@dogear/text";
import type { Run } from "@dogear/text/layout";
import { typesetFormula } from "@dogear/text/typeset";
import { createContext, memo, useContext, useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { createUseStyles, typography, useTheme } from "../../theme";
import { MARKED_RUN_TEST_ID, type RunStyle, TextRuns } from "./TextRuns";

/** Matches the digit height of the math font to that of the text font. */
const MATH_FONT_SCALE = 1.1;
const VERTICAL_PADDING = 3;
const HORIZONTAL_MARGIN = 1;

/** A formula that is wider than its line shrinks, so that no part of it is hidden. */
export const LineWidthContext = createContext(Infinity);

const MemoizedSvgXml = memo(SvgXml);

export function Formula({ run, variant, color }: RunStyle & { run: Run }) {
  const lineWidth = useContext(LineWidthContext);
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const formula = useMemo(() => typesetFormula(run.value), [run.value]);
  if (!formula) {
    return (
      <TextRuns
        runs={[{ ...run, value: convertToPlainText(`$${run.value}$`) }]}
        variant={variant}
        color={color}
      />
    );
  }

  // One em is left for the punctuation that follows the formula.
  const emSize = Math.min(
    typography[variant].fontSize * fontScale * MATH_FONT_SCALE,
    lineWidth / (formula.widthEm + 1),
  );
  const width = formula.widthEm * emSize;
  const ascent = formula.ascentEm * emSize;
  const descent = formula.descentEm * emSize;
  return (
    // The baseline of a view without in-flow children is its bottom edge.
    <View
      style={{
        width,
        height: ascent + VERTICAL_PADDING,
        marginBottom: descent + VERTICAL_PADDING,
        marginHorizontal: HORIZONTAL_MARGIN,
      }}
    >
      <View
        testID={run.isMarked ? MARKED_RUN_TEST_ID : undefined}
        style={[styles.graphic, run.isMarked && styles.marked]}
      >
        {/* On a phone, SvgXml truncates a numeric size to whole points, which shrinks a symbol. */}
        <View style={{ width, height: ascent + descent }}>
          <MemoizedSvgXml
            xml={formula.svg}
            width="100%"
            height="100%"
            color={colors[run.isMarked ? "onAction" : color]}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  graphic: { position: "absolute", top: 0, paddingVertical: VERTICAL_PADDING },
  marked: {
    backgroundColor: colors.difference,
    borderBottomWidth: 1,
    borderColor: colors.onAction,
  },
}));
