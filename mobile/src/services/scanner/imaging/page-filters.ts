import type { PageFilter } from "@dogear/contract";
import type { BlendMode, SkCanvas, SkImage, SkSurface } from "@shopify/react-native-skia";
import { yieldToEventLoop } from "../../timers";
import { estimatePaperBackground, limitFillDarkness } from "./paper-background";
import { removePrintedFills } from "./printed-fills";
import { getImageSize, type SkiaWorkspace } from "./skia-workspace";

const BACKGROUND_LONG_EDGE_PX = 256;
/** In pixels of the background image: wider than a stroke, narrower than a shadow. */
const TEXT_RADIUS_PX = 2;

/** The fractions of the paper's brightness that become pure black and pure white. */
const FILTER_LEVELS = {
  clean: { blackPoint: 0.05, whitePoint: 0.95 },
  black_and_white: { blackPoint: 0.6, whitePoint: 0.9 },
};

/** The fraction of the paper's brightness that `black_and_white` turns into a middle gray. */
const BLACK_AND_WHITE_FILL_LEVEL = 0.72;

function blendGray(canvas: SkCanvas, level: number, blendMode: BlendMode): void {
  canvas.drawColor(Float32Array.of(level, level, level, 1), blendMode);
}

/** Erases the strokes of `image` with a morphological closing. */
function removeText(workspace: SkiaWorkspace, image: SkImage): SkImage {
  const { Skia, TileMode, FilterMode, MipmapMode } = workspace.skia;
  const dilation = Skia.ImageFilter.MakeDilate(TEXT_RADIUS_PX, TEXT_RADIUS_PX);
  const closing = Skia.ImageFilter.MakeErode(TEXT_RADIUS_PX, TEXT_RADIUS_PX, dilation);
  // Clamping extends the image, so that the erosion does not darken its border.
  const { Clamp } = TileMode;
  const shader = image.makeShaderOptions(Clamp, Clamp, FilterMode.Nearest, MipmapMode.None);
  for (const resource of [dilation, closing, shader]) workspace.trackResource(resource);

  const paint = workspace.createPaint();
  paint.setShader(shader);
  paint.setImageFilter(closing);
  return workspace.renderImage(getImageSize(image), (canvas) => canvas.drawPaint(paint));
}

/** Divides `page` by its paper's color, which removes shadows and keeps the hue of each mark. */
export async function applyPageFilter(
  workspace: SkiaWorkspace,
  page: SkSurface,
  filter: PageFilter,
): Promise<void> {
  if (filter === "original") return;
  const { ColorBurn, ColorDodge, Difference, Multiply, Saturation, SoftLight } =
    workspace.skia.BlendMode;
  const { blackPoint, whitePoint } = FILTER_LEVELS[filter];
  if (filter === "black_and_white") blendGray(page.getCanvas(), 0, Saturation);

  const image = workspace.takeSnapshot(page);
  const shrunkImage = workspace.shrinkImage(image, BACKGROUND_LONG_EDGE_PX);
  const surface = workspace.readPixels(removeText(workspace, shrunkImage));
  const blankSurface = removePrintedFills({ image: workspace.readPixels(shrunkImage), surface });
  await yieldToEventLoop();
  const paper = estimatePaperBackground(blankSurface);
  if (!paper) return;
  const background =
    filter === "clean" ? paper : limitFillDarkness(paper, surface, BLACK_AND_WHITE_FILL_LEVEL);
  await yieldToEventLoop();

  // ColorDodge computes destination / (1 - source), so the source is the inverted background.
  const invertedBackground = workspace.renderImage(background, (canvas) => {
    canvas.drawImage(workspace.createImage(background), 0, 0);
    blendGray(canvas, whitePoint, Multiply);
    blendGray(canvas, 1, Difference);
  });
  const paint = workspace.createPaint();
  paint.setBlendMode(ColorDodge);
  workspace.drawScaledImage(page.getCanvas(), invertedBackground, getImageSize(image), paint);
  await yieldToEventLoop();

  // ColorBurn computes 1 - (1 - destination) / source, which maps blackPoint to 0.
  blendGray(page.getCanvas(), 1 - blackPoint, ColorBurn);
  // SoftLight with black squares each level, which doubles the contrast of faint pencil.
  if (filter === "clean") blendGray(page.getCanvas(), 0, SoftLight);
}
