import type { Point } from "@dogear/vision/edges";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { createUseStyles, radii } from "../../../theme";

const TARGET_SIZE = 56;
const RING_SIZE = 26;
const STEP = 6;
/** How a screen reader moves a handle. */
const MOVE_ACTIONS = [
  { name: "up", x: 0, y: -STEP },
  { name: "down", x: 0, y: STEP },
  { name: "left", x: -STEP, y: 0 },
  { name: "right", x: STEP, y: 0 },
] as const;

interface CornerHandleProps {
  label: string;
  position: Point;
  /** True while another handle is dragged, so that this one cannot cover the magnifier. */
  isHidden: boolean;
  onMove: (position: Point) => void;
  onDragChange: (isDragging: boolean) => void;
}

export function CornerHandle({
  label,
  position,
  isHidden,
  onMove,
  onDragChange,
}: CornerHandleProps) {
  const styles = useStyles();
  const { t } = useTranslation("scanner");
  const touchOffset = useRef({ x: 0, y: 0 });

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      touchOffset.current = { x: absoluteX - position.x, y: absoluteY - position.y };
      onDragChange(true);
    })
    .onUpdate(({ absoluteX, absoluteY }) =>
      onMove({ x: absoluteX - touchOffset.current.x, y: absoluteY - touchOffset.current.y }),
    )
    .onFinalize(() => onDragChange(false));

  const runMoveAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) onMove({ x: position.x + action.x, y: position.y + action.y });
  };

  const offset = { left: position.x - TARGET_SIZE / 2, top: position.y - TARGET_SIZE / 2 };
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={MOVE_ACTIONS.map(({ name }) => ({
          name,
          label: t(`corners.move.${name}`),
        }))}
        onAccessibilityAction={runMoveAction}
        style={[styles.target, offset]}
      >
        {!isHidden && <View style={styles.ring} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  target: { position: "absolute", padding: (TARGET_SIZE - RING_SIZE) / 2 },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.action,
    boxShadow: `0px 0px 0px 2px ${colors.onAction}`,
  },
}));
