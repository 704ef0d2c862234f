import type { Run } from "@dogear/text/layout";
import { Text } from "react-native";
import { type ColorName, createUseStyles, type TextVariant } from "../../theme";
import { AppText } from "../AppText";

export const MARKED_RUN_TEST_ID = "marked-run";

export interface RunStyle {
  variant: TextVariant;
  color: ColorName;
}

export function TextRuns({ runs, variant, color }: RunStyle & { runs: Run[] }) {
  const styles = useStyles();
  return (
    <AppText variant={variant} color={color} style={styles.text}>
      {runs.map(({ value, isMarked }, index) =>
        isMarked ? (
          <Text key={index} testID={MARKED_RUN_TEST_ID} style={styles.marked}>
            {value}
          </Text>
        ) : (
          value
        ),
      )}
    </AppText>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  text: { flexShrink: 1 },
  marked: {
    color: colors.onAction,
    backgroundColor: colors.difference,
    textDecorationLine: "underline",
  },
}));
