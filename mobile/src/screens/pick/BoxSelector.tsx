import type { Size } from "@dogear/contract";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { ZoomableView } from "../../components/ZoomableView";
import { spacing } from "../../theme";
import { findTappedItem, getPageFrame } from "./box-geometry";
import { BoxOutline } from "./BoxOutline";
import type { BoxEditor } from "./useBoxEditor";
import { useBoxGestures } from "./useBoxGestures";

interface BoxSelectorProps {
  viewport: Size;
  imageSize: Size;
  editor: BoxEditor;
  /** The page's image. */
  children: ReactNode;
}

/** A tap toggles a box, a drag draws one and a pinch zooms. While zoomed, a drag pans. */
export function BoxSelector({ viewport, imageSize, editor, children }: BoxSelectorProps) {
  const [isZoomed, setIsZoomed] = useState(false);
  const frame = getPageFrame(imageSize, viewport, spacing.sm);
  const { gesture, drawnBox } = useBoxGestures({
    frame,
    canDraw: !isZoomed,
    onDraw: editor.drawBox,
    onTap: (point) => {
      const tappedBox = findTappedItem(editor.boxes, point);
      if (tappedBox) editor.toggleBox(tappedBox);
    },
  });
  return (
    <ZoomableView onZoomChange={setIsZoomed}>
      <View style={[styles.page, frame]}>
        {children}
        <GestureDetector gesture={gesture}>
          <View testID="question-boxes" style={StyleSheet.absoluteFill}>
            {editor.boxes.map(({ id, box, status }) => (
              <BoxOutline key={id} box={box} status={status} frame={frame} />
            ))}
            {drawnBox && <BoxOutline box={drawnBox} status="selected" frame={frame} />}
          </View>
        </GestureDetector>
      </View>
    </ZoomableView>
  );
}

const styles = StyleSheet.create({ page: { position: "absolute" } });
