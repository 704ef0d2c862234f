import type { Rectangle } from "@dogear/contract";
import { useRef } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { createUseStyles, MIN_TARGET_SIZE, radii } from "../../theme";
import { dragCrop, type DraggedEnds, type Size } from "./crop-geometry";

const HANDLE_DOT_SIZE = 18;

const CORNERS = [
  { name: "top-left", horizontal: "start", vertical: "start" },
  { name: "top-right", horizontal: "end", vertical: "start" },
  { name: "bottom-right", horizontal: "end", vertical: "end" },
  { name: "bottom-left", horizontal: "start", vertical: "end" },
] as const;

interface CropBoxProps {
  /** The size of the parent, in points. */
  frame: Size;
  /** In fractions of `frame`. */
  crop: Rectangle;
  /** The smallest width and height to which the box can be dragged. */
  minFraction?: number;
  onChange: (crop: Rectangle) => void;
}

/** Dims its parent outside a box that the user moves, and resizes by its corners. */
export function CropBox({ frame, crop, minFraction, onChange }: CropBoxProps) {
  const styles = useStyles();
  const dragStart = useRef({ crop, x: 0, y: 0 });

  const createDragGesture = (horizontal: DraggedEnds, vertical: DraggedEnds) =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(({ absoluteX, absoluteY }) => {
        dragStart.current = { crop, x: absoluteX, y: absoluteY };
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        const deltaX = (absoluteX - dragStart.current.x) / frame.width;
        const deltaY = (absoluteY - dragStart.current.y) / frame.height;
        onChange(
          dragCrop(dragStart.current.crop, { horizontal, vertical, deltaX, deltaY, minFraction }),
        );
      });

  const box = {
    left: crop.x * frame.width,
    top: crop.y * frame.height,
    width: crop.width * frame.width,
    height: crop.height * frame.height,
  };
  const scrimBorders: ViewStyle = {
    borderLeftWidth: box.left,
    borderTopWidth: box.top,
    borderRightWidth: Math.max(0, frame.width - box.left - box.width),
    borderBottomWidth: Math.max(0, frame.height - box.top - box.height),
  };
  // On a box of one line, the touch targets move apart so that they do not cover each other.
  const handleOffset = Math.max(0, (MIN_TARGET_SIZE - box.height) / 2);

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.scrim, scrimBorders]} />
      <GestureDetector gesture={createDragGesture("both", "both")}>
        <View testID="crop-box" style={[styles.box, box]} />
      </GestureDetector>
      {CORNERS.map(({ name, horizontal, vertical }) => {
        const left = box.left + (horizontal === "end" ? box.width : 0) - MIN_TARGET_SIZE / 2;
        const top = box.top + (vertical === "end" ? box.height : 0) - MIN_TARGET_SIZE / 2;
        const offset = vertical === "end" ? handleOffset : -handleOffset;
        return (
          <GestureDetector key={name} gesture={createDragGesture(horizontal, vertical)}>
            <View testID={`crop-${name}`} style={[styles.handle, { left, top: top + offset }]}>
              <View style={[styles.handleDot, { top: -offset }]} />
            </View>
          </GestureDetector>
        );
      })}
    </>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  scrim: { borderColor: colors.scrim, pointerEvents: "none" },
  box: { position: "absolute", borderWidth: 2, borderColor: colors.action },
  handle: {
    position: "absolute",
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  handleDot: {
    width: HANDLE_DOT_SIZE,
    height: HANDLE_DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onAction,
    backgroundColor: colors.action,
  },
}));
