import type { Rectangle, Size } from "@dogear/contract";
import type { Point } from "@dogear/vision/edges";
import { useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { createBoxBetween } from "./box-geometry";

/** In points. A shorter movement is a tap, or the start of a pinch. */
const MIN_DRAG_DISTANCE = 16;

interface BoxGestureOptions {
  /** The size of the page, in points. */
  frame: Size;
  canDraw: boolean;
  onTap: (point: Point) => void;
  onDraw: (box: Rectangle) => void;
}

/** The callbacks get fractions of the page. `drawnBox` is the box under the finger. */
export function useBoxGestures({ frame, canDraw, onTap, onDraw }: BoxGestureOptions) {
  const dragStart = useRef<Point>({ x: 0, y: 0 });
  const [drawnBox, setDrawnBox] = useState<Rectangle | null>(null);
  const convertToFractions = ({ x, y }: Point) => ({ x: x / frame.width, y: y / frame.height });
  const createDraggedBox = (end: Point) =>
    createBoxBetween(dragStart.current, convertToFractions(end));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(canDraw)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin((event) => {
      dragStart.current = convertToFractions(event);
    })
    .onUpdate((event) => setDrawnBox(createDraggedBox(event)))
    .onEnd((event, isComplete) => {
      if (isComplete) onDraw(createDraggedBox(event));
    })
    .onFinalize(() => setDrawnBox(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MIN_DRAG_DISTANCE)
    .onEnd((event, isComplete) => {
      if (isComplete) onTap(convertToFractions(event));
    });
  return { gesture: Gesture.Race(drag, tap), drawnBox };
}
