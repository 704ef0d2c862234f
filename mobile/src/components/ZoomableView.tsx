import { type PropsWithChildren, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useLayoutSize } from "./useLayoutSize";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent and zooms by pinch or double tap. It pans only while zoomed, so it can sit in a pager. */
export function ZoomableView({
  children,
  onZoomChange,
}: PropsWithChildren<{ onZoomChange?: (isZoomed: boolean) => void }>) {
  const [size, handleLayout] = useLayoutSize();
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });
  const centerX = (size?.width ?? 0) / 2;
  const centerY = (size?.height ?? 0) / 2;

  const reportScale = (scale: number) => {
    setIsZoomed(scale > 1);
    onZoomChange?.(scale > 1);
  };

  const setTransform = (scale: number, x: number, y: number) => {
    "worklet";
    const [maxX, maxY] = [centerX * (scale - 1), centerY * (scale - 1)];
    transform.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  };

  /** Changes the scale while the content under the focal point stays in position. */
  const zoomAround = (targetScale: number, focalX: number, focalY: number) => {
    "worklet";
    const current = transform.get();
    const scale = clamp(targetScale, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    setTransform(
      scale,
      current.x * ratio + (focalX - centerX) * (1 - ratio),
      current.y * ratio + (focalY - centerY) * (1 - ratio),
    );
  };

  const pinch = Gesture.Pinch()
    .onChange((event) =>
      zoomAround(transform.get().scale * event.scaleChange, event.focalX, event.focalY),
    )
    .onEnd(() => scheduleOnRN(reportScale, transform.get().scale));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange((event) => {
      const { scale, x, y } = transform.get();
      setTransform(scale, x + event.changeX, y + event.changeY);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd((event) => {
      zoomAround(transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, event.x, event.y);
      scheduleOnRN(reportScale, transform.get().scale);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View onLayout={handleLayout} style={styles.viewport}>
        <Animated.View testID="zoomable-content" style={[StyleSheet.absoluteFill, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: "hidden" } });
