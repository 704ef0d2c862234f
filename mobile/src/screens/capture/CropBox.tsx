import type { Rectangle, Size } from "@dogear/contract";
import { useRef } from "react";
import { View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { createUseStyles, MIN_TARGET_SIZE, radii } from "../../theme";
import { dragCrop, type DraggedEnds } from "./crop-geometry";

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
  // Four plain views, since iOS would redraw unequal borders as a full-screen bitmap on each move.
  const scrimAreas: ViewStyle[] = [
    { left: 0, right: 0, top: 0, height: box.top },
    { left: 0, right: 0, top: box.top + box.height, bottom: 0 },
    { left: 0, width: box.left, top: box.top, height: box.height },
    { left: box.left + box.width, right: 0, top: box.top, height: box.height },
  ];
  // On a box of one line, the touch targets move apart so that they do not cover each other.
  const handleOffset = Math.max(0, (MIN_TARGET_SIZE - box.height) / 2);

  return (
    <>
      {scrimAreas.map((area, index) => (
        <View key={index} style={[styles.scrim, area]} />
      ))}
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
  scrim: { position: "absolute", backgroundColor: colors.scrim, pointerEvents: "none" },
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
