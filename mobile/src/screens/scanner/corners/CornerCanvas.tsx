import type { Point } from "@dogear/vision/edges";
import {
  Canvas,
  Circle,
  Fill,
  Group,
  Image,
  Path,
  rect,
  rrect,
  type SkImage,
} from "@shopify/react-native-skia";
import { spacing, useTheme } from "../../../theme";
import type { Viewport } from "./corner-geometry";

const STROKE_WIDTH = 2;
const MAGNIFIER_RADIUS = 60;
const MAGNIFICATION = 3;

interface CornerCanvasProps {
  photo: SkImage;
  viewport: Viewport;
  /** The corners, in the frame's points. */
  points: Point[];
  /** The point that the magnifier shows. */
  magnifiedPoint: Point | null;
}

/** Draws the photo, dimmed outside the page's outline, and the magnifier. */
export function CornerCanvas({ photo, viewport, points, magnifiedPoint }: CornerCanvasProps) {
  const { colors } = useTheme();
  const { frame, scale, origin } = viewport;
  const photoRect = rect(origin.x, origin.y, photo.width() * scale, photo.height() * scale);
  const outline = `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}Z`;

  const renderScene = (strokeWidth: number) => (
    <>
      <Path path={outline} color={colors.paper} />
      <Image image={photo} rect={photoRect} fit="fill" />
      <Group clip={outline} invertClip>
        <Fill clip={photoRect} color={colors.scrim} opacity={0.7} />
      </Group>
      <Path path={outline} style="stroke" strokeWidth={strokeWidth} color={colors.action} />
    </>
  );

  const renderMagnifier = ({ x, y }: Point) => {
    // It sits in the top corner on the side away from the finger.
    const diameter = 2 * MAGNIFIER_RADIUS;
    const left = x > frame.width / 2 ? spacing.md : frame.width - spacing.md - diameter;
    const center = { x: left + MAGNIFIER_RADIUS, y: spacing.md + MAGNIFIER_RADIUS };
    const bounds = rect(left, spacing.md, diameter, diameter);
    const transform = [
      { translateX: center.x - MAGNIFICATION * x },
      { translateY: center.y - MAGNIFICATION * y },
      { scale: MAGNIFICATION },
    ];
    return (
      <>
        <Group clip={rrect(bounds, MAGNIFIER_RADIUS, MAGNIFIER_RADIUS)}>
          <Fill color={colors.background} />
          <Group transform={transform}>{renderScene(STROKE_WIDTH / MAGNIFICATION)}</Group>
        </Group>
        <Circle
          c={center}
          r={MAGNIFIER_RADIUS}
          style="stroke"
          strokeWidth={3}
          color={colors.text}
        />
      </>
    );
  };

  return (
    <Canvas style={frame}>
      {renderScene(STROKE_WIDTH)}
      {magnifiedPoint && renderMagnifier(magnifiedPoint)}
    </Canvas>
  );
}
