import { createUseStyles } from "../../theme";

export const useMarkStyles = createUseStyles(({ colors }) => ({
  doubtful: {
    backgroundColor: colors.warningTint,
    textDecorationLine: "underline",
    textDecorationStyle: "dotted",
  },
  highlighted: { color: colors.onAction, backgroundColor: colors.action },
}));
