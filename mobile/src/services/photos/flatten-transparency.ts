import {
  AlphaType,
  BlendMode,
  ColorType,
  ImageFormat,
  type SkCanvas,
  Skia,
} from "@shopify/react-native-skia";
import { type Photo, PhotoError } from "./photo";

const JPEG_QUALITY = 95;
const SAMPLE_STRIDE = 7;
const LIGHT_INK_LEVEL = 200;

/** Returns the mean green level of a grid of pixels, weighted by their opacity. */
function measureInkLevel(canvas: SkCanvas, width: number, height: number): number {
  const rowInfo = {
    width,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  let levelSum = 0;
  let alphaSum = 0;
  for (let y = 0; y < height; y += SAMPLE_STRIDE) {
    const row = canvas.readPixels(0, y, rowInfo) ?? [];
    for (let offset = 0; offset < row.length; offset += 4 * SAMPLE_STRIDE) {
      levelSum += row[offset + 1] * row[offset + 3];
      alphaSum += row[offset + 3];
    }
  }
  return alphaSum === 0 ? 0 : levelSum / alphaSum;
}

/** Puts a contrasting background behind an image. JPEG encoders turn transparent pixels black. */
export async function flattenTransparency(uri: string): Promise<Photo> {
  const data = await Skia.Data.fromURI(uri);
  const image = Skia.Image.MakeImageFromEncoded(data);
  const surface = image && Skia.Surface.Make(image.width(), image.height());
  if (!image || !surface) throw new PhotoError("UNREADABLE_IMAGE", "Skia cannot decode the image.");

  const [width, height] = [image.width(), image.height()];
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color("transparent"));
  canvas.drawImage(image, 0, 0);
  const hasLightInk = measureInkLevel(canvas, width, height) > LIGHT_INK_LEVEL;
  canvas.drawColor(Skia.Color(hasLightInk ? "black" : "white"), BlendMode.DstOver);

  const snapshot = surface.makeImageSnapshot();
  const base64 = snapshot.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  for (const resource of [snapshot, surface, image]) resource.dispose();
  return { uri: `data:image/jpeg;base64,${base64}`, width, height };
}
