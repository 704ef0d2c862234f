import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useEffect, useMemo, useState } from "react";
import { SCREEN_CONTENT_STYLE } from "./Screen";

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** The rows that fit on a phone below the list's header. */
  initialRowCount: number;
}

/**
 * The list of a Screen with the `list` layout. FlashList's first frame would include three times
 * the visible rows, so the others are added in the next frame.
 */
export function ScreenList<Item>({
  data,
  initialRowCount,
  onEndReached,
  ...props
}: ScreenListProps<Item>) {
  const [isFirstFrame, setIsFirstFrame] = useState(true);
  const initialRows = useMemo(() => data?.slice(0, initialRowCount), [data, initialRowCount]);
  const hasRows = Boolean(data?.length);
  useEffect(() => {
    if (!hasRows) return;
    const frameId = requestAnimationFrame(() => setIsFirstFrame(false));
    return () => cancelAnimationFrame(frameId);
  }, [hasRows]);

  return (
    <FlashList
      data={isFirstFrame ? initialRows : data}
      onEndReached={isFirstFrame ? undefined : onEndReached}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      {...props}
    />
  );
}
