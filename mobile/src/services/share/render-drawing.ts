import {
  ClipOp,
  FilterMode,
  MipmapMode,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPaint,
} from "@shopify/react-native-skia";
import { FONT_UNITS_PER_EM } from "../pdf/fonts/font-set";
import type {
  Drawing,
  Graphic,
  ImageGraphic,
  OutlineGraphic,
  TextGraphic,
} from "../pdf/layout/graphics";
import { PhotoError } from "../photos/photo";

const PIXELS_PER_POINT = 3;
/** A taller image exceeds the texture size of many phones. */
const MAX_HEIGHT_PX = 8_192;

export interface RenderedImage {
  /** A PNG file. */
  bytes: Uint8Array;
  dataUri: string;
  aspectRatio: number;
}

function paintSvgPath(canvas: SkCanvas, svgPath: string, paint: SkPaint): void {
  const path = svgPath ? Skia.Path.MakeFromSVGString(svgPath) : null;
  if (!path) return;
  canvas.drawPath(path, paint);
  path.dispose();
}

/** Draws glyph outlines, which spares Skia its own copy of the 10 MB Chinese font. */
function paintText(canvas: SkCanvas, { clusters, size, strokeWidth }: TextGraphic, paint: SkPaint) {
  const scale = size / FONT_UNITS_PER_EM;
  const paintStyles = strokeWidth > 0 ? [PaintStyle.Stroke, PaintStyle.Fill] : [PaintStyle.Fill];
  canvas.scale(scale, -scale);
  paint.setStrokeWidth(strokeWidth / scale);
  for (const { font, glyphs } of clusters) {
    for (const { id, advance, offsetX, offsetY } of glyphs) {
      canvas.translate(offsetX, offsetY);
      for (const paintStyle of paintStyles) {
        paint.setStyle(paintStyle);
        paintSvgPath(canvas, font.getGlyph(id).path.toSVG(), paint);
      }
      canvas.translate(advance - offsetX, -offsetY);
    }
  }
}

function paintOutline(canvas: SkCanvas, graphic: OutlineGraphic, paint: SkPaint): void {
  if (graphic.clip) canvas.clipRect(graphic.clip, ClipOp.Intersect, true);
  canvas.scale(graphic.scaleX, graphic.scaleY);
  paintSvgPath(canvas, graphic.path, paint);
}

async function paintImage(canvas: SkCanvas, { image, width, height }: ImageGraphic) {
  const decodedImage = Skia.Image.MakeImageFromEncoded(
    Skia.Data.fromBytes(await image.readBytes()),
  );
  if (!decodedImage) throw new PhotoError("UNREADABLE_IMAGE", "Skia cannot decode the JPEG.");
  const source = Skia.XYWHRect(0, 0, decodedImage.width(), decodedImage.height());
  const target = Skia.XYWHRect(0, 0, width, height);
  canvas.drawImageRectOptions(decodedImage, source, target, FilterMode.Linear, MipmapMode.Linear);
  decodedImage.dispose();
}

async function paintGraphic(canvas: SkCanvas, graphic: Graphic, paint: SkPaint): Promise<void> {
  canvas.save();
  canvas.translate(graphic.x, graphic.y);
  if ("color" in graphic) paint.setColor(Skia.Color(graphic.color));
  if (graphic.kind === "text") paintText(canvas, graphic, paint);
  if (graphic.kind === "outline") paintOutline(canvas, graphic, paint);
  if (graphic.kind === "image") await paintImage(canvas, graphic);
  if (graphic.kind === "box")
    canvas.drawRect(Skia.XYWHRect(0, 0, graphic.width, graphic.height), paint);
  canvas.restore();
}

/** Paints `drawing` with Skia. Its images must have no rotation. */
export async function renderDrawing({ width, height, graphics }: Drawing): Promise<RenderedImage> {
  const scale = Math.min(PIXELS_PER_POINT, MAX_HEIGHT_PX / height);
  const surface = Skia.Surface.Make(Math.floor(width * scale), Math.floor(height * scale));
  if (!surface) throw new Error(`Skia cannot create a surface of ${width}×${height} points.`);
  try {
    const canvas = surface.getCanvas();
    const paint = Skia.Paint();
    canvas.scale(scale, scale);
    for (const graphic of graphics) await paintGraphic(canvas, graphic, paint);
    const snapshot = surface.makeImageSnapshot();
    const [bytes, base64] = [snapshot.encodeToBytes(), snapshot.encodeToBase64()];
    snapshot.dispose();
    return { bytes, dataUri: `data:image/png;base64,${base64}`, aspectRatio: width / height };
  } finally {
    surface.dispose();
  }
}
