import type { Size } from "@dogear/contract";
import BookCheck from "lucide-react-native/icons/book-check";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon";
import { scaleRectangle } from "../../services/mistakes/photo-edit";
import { createUseStyles, radii, spacing } from "../../theme";
import type { QuestionBox } from "./question-boxes";

export const STATUS_ICONS = { unselected: Plus, selected: Check, added: BookCheck };
const BADGE_SIZE = 16;

interface BoxOutlineProps extends Pick<QuestionBox, "box" | "status"> {
  /** The size of the page, in points. */
  frame: Size;
}

/** A box over the page. Paper is light in both themes, so its colors are the same in both. */
export function BoxOutline({ box, status, frame }: BoxOutlineProps) {
  const styles = useStyles();
  const { x, y, width, height } = scaleRectangle(box, frame);
  // The badge lies beside the box as far as the page allows, so that it covers no text.
  const badgeOverhang = Math.min(BADGE_SIZE - 1, frame.width - x - width + spacing.xs);
  return (
    <View
      testID={`question-box-${status}`}
      style={[styles.box, { left: x, top: y, width, height }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.rounded, styles[`${status}Fill`]]} />
      <View style={[StyleSheet.absoluteFill, styles.rounded, styles[`${status}Border`]]} />
      <View style={[styles.badge, styles[`${status}Badge`], { marginRight: -badgeOverhang }]}>
        <Icon
          icon={STATUS_ICONS[status]}
          size={11}
          color={status === "added" ? "paper" : "onAction"}
        />
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  box: {
    position: "absolute",
    alignItems: "flex-end",
    justifyContent: "flex-end",
    pointerEvents: "none",
  },
  rounded: { borderRadius: spacing.xs, borderColor: colors.onAction },
  unselectedFill: {},
  selectedFill: { backgroundColor: colors.action, opacity: 0.28 },
  addedFill: { backgroundColor: colors.onAction, opacity: 0.14 },
  unselectedBorder: { borderWidth: 1, borderStyle: "dashed", opacity: 0.55 },
  selectedBorder: { borderWidth: 1.5 },
  addedBorder: {},
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.onAction,
  },
  unselectedBadge: { backgroundColor: colors.paper },
  selectedBadge: { backgroundColor: colors.action },
  addedBadge: { backgroundColor: colors.onAction },
}));
