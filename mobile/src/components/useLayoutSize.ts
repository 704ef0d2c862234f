import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Returns a view's size, which is null until it is laid out, and its `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  };
  return [size, handleLayout] as const;
}
