import type { Run } from "@dogear/text/layout";
import { lightTheme } from "../../../theme/themes";
import type { FontSet } from "../fonts/font-set";

/** Text and rules are neutral, so that a printer uses only black ink for them. */
export const PRINT_COLORS = {
  text: "#000000",
  secondary: "#555555",
  panel: "#EEEEEE",
  highlight: lightTheme.colors.action,
  doubtful: lightTheme.colors.warning,
};

export interface TextStyle {
  fonts: FontSet;
  /** The width at which lines wrap, in points. */
  width: number;
  size: number;
  color: string;
  isBold?: boolean;
}

/** A marked run is highlighted, and a doubtful one has a dotted underline. */
export interface DecoratedRun extends Run {
  isDoubtful?: boolean;
}

export function narrowStyle<Style extends TextStyle>(style: Style, inset: number): Style {
  return { ...style, width: style.width - inset };
}
