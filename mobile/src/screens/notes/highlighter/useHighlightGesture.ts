import type { Rectangle, TextRange } from "@dogear/contract";
import { useCallback, useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { applyStroke, createStroke } from "../../../services/notes/text/highlights";
import type { PageText } from "../../../services/notes/text/page-text";
import type { Word } from "../../../services/notes/text/words";
import { findNearestFrameIndex } from "./nearest-frame";

/** A drag that starts sideways highlights, in any direction from then on. Any other drag scrolls. */
const ACTIVATION_DISTANCE = 8;

interface Point {
  x: number;
  y: number;
}

/** Turns taps and swipes over `words` into highlights. The returned ones include the swipe in progress. */
export function useHighlightGesture(
  { text, highlights }: PageText,
  words: Word[],
  onChange: (highlights: TextRange[]) => void,
) {
  const frames = useRef<Rectangle[]>([]);
  const anchorIndex = useRef(-1);
  const [focusIndex, setFocusIndex] = useState<number | null>(null);

  const findWordIndex = ({ x, y }: Point) => findNearestFrameIndex(frames.current, x, y);
  const getStrokeResult = (firstIndex: number, lastIndex: number) => {
    if (firstIndex === -1) return highlights;
    return applyStroke(
      text,
      highlights,
      createStroke(highlights, words[firstIndex], words[lastIndex]),
    );
  };
  const toggleWord = (index: number) => onChange(getStrokeResult(index, index));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin((point) => {
      anchorIndex.current = findWordIndex(point);
    })
    .onUpdate((point) => setFocusIndex(findWordIndex(point)))
    .onEnd((point, isSuccessful) => {
      if (isSuccessful) onChange(getStrokeResult(anchorIndex.current, findWordIndex(point)));
      setFocusIndex(null);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(ACTIVATION_DISTANCE)
    .onStart((point) => toggleWord(findWordIndex(point)));

  return {
    gesture: Gesture.Race(swipe, tap),
    highlights: focusIndex === null ? highlights : getStrokeResult(anchorIndex.current, focusIndex),
    toggleWord,
    setWordFrame: useCallback((index: number, frame: Rectangle) => {
      frames.current[index] = frame;
    }, []),
  };
}
