import type { Rectangle, Size } from "@dogear/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { CropBox } from "../capture/CropBox";
import { getPageFrame, MIN_BOX_FRACTION } from "./box-geometry";

interface BoxAdjusterProps {
  viewport: Size;
  imageSize: Size;
  box: Rectangle;
  /** The part of the page to enlarge. Without it, the whole page is shown. */
  focus?: Rectangle;
  onChange: (box: Rectangle) => void;
  /** The page's image. */
  children: ReactNode;
}

export function BoxAdjuster({
  viewport,
  imageSize,
  box,
  focus,
  onChange,
  children,
}: BoxAdjusterProps) {
  const frame = getPageFrame(imageSize, viewport, spacing.md, focus);
  return (
    <View style={[styles.page, frame]}>
      {children}
      <CropBox frame={frame} crop={box} minFraction={MIN_BOX_FRACTION} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ page: { position: "absolute" } });
