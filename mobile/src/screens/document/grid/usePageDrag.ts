import { clampValue } from "@dogear/vision";
import type { Point } from "@dogear/vision/edges";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { useLayoutSize } from "../../../components/useLayoutSize";
import { playCaptureHaptic } from "../../../device/haptics";
import { movePage } from "../../../services/documents/page-order";
import type { PageRecord } from "../../../services/documents/read-document";
import { getAutoScrollStep, getTileIndex, type GridLayout } from "./grid-layout";

const LONG_PRESS_MS = 300;
const AUTO_SCROLL_INTERVAL_MS = 32;

/** Lifts the page under a long press, and moves it through the grid until it is dropped. */
export function usePageDrag(
  pages: PageRecord[],
  layout: GridLayout,
  onReorder: (pages: PageRecord[]) => void,
) {
  const listRef = useRef<FlashListRef<PageRecord>>(null);
  const scrollOffset = useRef(0);
  // FlashList's own `getFirstItemOffset` goes stale when a banner in the header appears or goes.
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const headerHeight = headerSize?.height ?? 0;
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const [draggedPage, setDraggedPage] = useState<PageRecord | null>(null);
  const [targetIndex, setTargetIndex] = useState(0);

  const findTileIndex = ({ x, y }: Point) =>
    getTileIndex({ x, y: y + scrollOffset.current - headerHeight }, layout);
  const findTargetIndex = (point: Point) => clampValue(findTileIndex(point), 0, pages.length - 1);

  const movePointer = ({ x, y }: Point) => {
    pointer.set({ x, y });
    setTargetIndex(findTargetIndex({ x, y }));
  };

  const scrollNearEdge = useEffectEvent(() => {
    const step = getAutoScrollStep(pointer.get().y, layout);
    if (step === 0) return;
    listRef.current?.scrollToOffset({ offset: scrollOffset.current + step, animated: false });
    setTargetIndex(findTargetIndex(pointer.get()));
  });
  useEffect(() => {
    if (!draggedPage) return;
    const interval = setInterval(() => scrollNearEdge(), AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [draggedPage]);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart((point) => {
      const page = pages[findTileIndex(point)];
      if (!page) return;
      playCaptureHaptic();
      movePointer(point);
      setDraggedPage(page);
    })
    .onUpdate(movePointer)
    .onEnd((point, isDropped) => {
      const dropIndex = findTargetIndex(point);
      if (isDropped && draggedPage && pages[dropIndex]?.id !== draggedPage.id)
        onReorder(movePage(pages, draggedPage.id, dropIndex));
      setDraggedPage(null);
    });

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    scrollOffset.current = nativeEvent.contentOffset.y;
  };

  const previewPages = draggedPage ? movePage(pages, draggedPage.id, targetIndex) : pages;
  return { listRef, gesture, pointer, draggedPage, previewPages, handleScroll, handleHeaderLayout };
}
