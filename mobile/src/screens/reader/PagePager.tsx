import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useLayoutSize } from "../../components/useLayoutSize";
import { ZoomableView } from "../../components/ZoomableView";
import { createUseStyles, spacing } from "../../theme";
import { PageImage } from "../document/PageImage";
import type { PageCursor } from "./useCurrentPage";

const TURN_TIMING = { duration: 200 };
const SWIPE_ACTIVATION_DISTANCE = 12;
/** A swipe counts as far as its speed would carry it in this time. */
const MOMENTUM_SECONDS = 0.25;
/** How far past the first or last page a swipe can pull, in pages. */
const MAX_OVERSCROLL = 0.1;

/** Swipes between zoomable pages. Only the current page and its two neighbors are mounted. */
export function PagePager({ cursor }: { cursor: PageCursor }) {
  const styles = useStyles();
  const { pages, index } = cursor;
  const [size, handleLayout] = useLayoutSize();
  const position = useSharedValue(index);

  useEffect(() => {
    const isAdjacent = Math.abs(position.get() - index) <= 1;
    position.set(isAdjacent ? withTiming(index, TURN_TIMING) : index);
  }, [position, index]);

  const mountedIndexes = [index - 1, index, index + 1].filter((slotIndex) => slotIndex in pages);
  return (
    <View testID="page-pager" onLayout={handleLayout} style={styles.viewport}>
      {size &&
        mountedIndexes.map((slotIndex) => (
          <PageSlot
            key={pages[slotIndex].id}
            cursor={cursor}
            slotIndex={slotIndex}
            width={size.width}
            position={position}
          />
        ))}
    </View>
  );
}

interface PageSlotProps {
  cursor: PageCursor;
  slotIndex: number;
  width: number;
  /** The scroll position, in pages. */
  position: SharedValue<number>;
}

function PageSlot({ cursor, slotIndex, width, position }: PageSlotProps) {
  const styles = useStyles();
  const { t } = useTranslation("library");
  const [isZoomed, setIsZoomed] = useState(false);
  const { pages, index, goToIndex } = cursor;
  const minIndex = Math.max(0, slotIndex - 1);
  const maxIndex = Math.min(pages.length - 1, slotIndex + 1);

  const swipe = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const draggedPosition = slotIndex - translationX / width;
      position.set(clamp(draggedPosition, minIndex - MAX_OVERSCROLL, maxIndex + MAX_OVERSCROLL));
    })
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const distance = isReleased ? translationX + velocityX * MOMENTUM_SECONDS : 0;
      const targetIndex = clamp(Math.round(slotIndex - distance / width), minIndex, maxIndex);
      position.set(withTiming(targetIndex, TURN_TIMING));
      scheduleOnRN(goToIndex, targetIndex);
    });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (slotIndex - position.get()) * width }],
  }));

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View
        aria-hidden={slotIndex !== index}
        style={[StyleSheet.absoluteFill, slideStyle]}
      >
        <ZoomableView onZoomChange={setIsZoomed}>
          <PageImage
            page={pages[slotIndex]}
            size="full"
            label={t("page.label", { number: slotIndex + 1 })}
            style={styles.page}
          />
        </ZoomableView>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  viewport: { flex: 1, overflow: "hidden", backgroundColor: colors.inset },
  page: { flex: 1, margin: spacing.sm, pointerEvents: "none" },
}));
