import { fitSize, type PhotoEdit, type Rectangle, type Size } from "@dogear/contract";
import { Canvas, Group, Image, Rect, type SkImage } from "@shopify/react-native-skia";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Column } from "../../../components/Stack";
import { useLayoutSize } from "../../../components/useLayoutSize";
import {
  createCover,
  type Point,
  removeCoverAt,
  scaleRectangle,
} from "../../../services/mistakes/photo-edit";
import { spacing, useTheme } from "../../../theme";

/** In points. */
const MIN_COVER_SIZE = 20;
const MIN_DRAG_DISTANCE = 6;

interface CoverCanvasProps extends PhotoEdit {
  image: SkImage;
  onChange: (covers: Rectangle[]) => void;
}

/** The cropped photo, fitted to the free space. A drag adds a cover and a tap removes one. */
export function CoverCanvas(props: CoverCanvasProps) {
  const { image, crop } = props;
  const [availableSize, handleLayout] = useLayoutSize();
  const croppedSize = scaleRectangle(crop, { width: image.width(), height: image.height() });
  return (
    <Column fill align="center" justify="center" onLayout={handleLayout} style={styles.container}>
      {availableSize && <FittedCanvas {...props} frame={fitSize(croppedSize, availableSize)} />}
    </Column>
  );
}

function FittedCanvas({
  image,
  crop,
  covers,
  frame,
  onChange,
}: CoverCanvasProps & { frame: Size }) {
  const { t } = useTranslation("mistakes");
  const { colors } = useTheme();
  const photoSize = { width: frame.width / crop.width, height: frame.height / crop.height };
  const cropOrigin = scaleRectangle(crop, photoSize);
  const { gesture, draftCover } = useCoverGesture({ crop, covers }, photoSize, onChange);
  const visibleCovers = draftCover ? [...covers, draftCover] : covers;
  return (
    <GestureDetector gesture={gesture}>
      <View testID="cover-canvas" accessible role="img" aria-label={t("photo.covered")}>
        <Canvas style={frame}>
          <Group transform={[{ translateX: -cropOrigin.x }, { translateY: -cropOrigin.y }]}>
            <Image image={image} fit="fill" x={0} y={0} {...photoSize} />
            {visibleCovers.map((cover, index) => (
              <Group key={index}>
                <Rect {...scaleRectangle(cover, photoSize)} color={colors.paper} />
                <Rect
                  {...scaleRectangle(cover, photoSize)}
                  color={colors.link}
                  style="stroke"
                  strokeWidth={1.5}
                />
              </Group>
            ))}
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}

/** `photoSize` is the size in points at which the uncropped photo is drawn. */
function useCoverGesture(
  { crop, covers }: PhotoEdit,
  photoSize: Size,
  onChange: CoverCanvasProps["onChange"],
) {
  const dragStart = useRef<Point>({ x: 0, y: 0 });
  const [draftCover, setDraftCover] = useState<Rectangle | null>(null);

  const convertToPhotoPoint = ({ x, y }: Point) => ({
    x: crop.x + x / photoSize.width,
    y: crop.y + y / photoSize.height,
  });
  const createDraggedCover = (end: Point) =>
    createCover(dragStart.current, convertToPhotoPoint(end), {
      width: MIN_COVER_SIZE / photoSize.width,
      height: MIN_COVER_SIZE / photoSize.height,
    });

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin((event) => {
      dragStart.current = convertToPhotoPoint(event);
    })
    .onUpdate((event) => setDraftCover(createDraggedCover(event)))
    .onEnd((event, isComplete) => {
      if (isComplete) onChange([...covers, createDraggedCover(event)]);
    })
    .onFinalize(() => setDraftCover(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((event, isComplete) => {
      if (isComplete) onChange(removeCoverAt(covers, convertToPhotoPoint(event)));
    });
  return { gesture: Gesture.Race(drag, tap), draftCover };
}

const styles = StyleSheet.create({ container: { margin: spacing.lg } });
