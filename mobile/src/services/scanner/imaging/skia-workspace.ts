import type { Size } from "@dogear/contract";
import type { PixelImage } from "@dogear/vision";
import type * as ReactNativeSkia from "@shopify/react-native-skia";
import type { SkCanvas, SkImage, SkPaint, SkSurface } from "@shopify/react-native-skia";
import { PhotoError } from "../../photos/photo";

/** The Skia exports that page processing uses. They are a parameter so that it also runs in Node. */
export type SkiaModule = Pick<
  typeof ReactNativeSkia,
  | "Skia"
  | "AlphaType"
  | "BlendMode"
  | "ColorType"
  | "FilterMode"
  | "ImageFormat"
  | "MipmapMode"
  | "TileMode"
>;

interface SkiaResource {
  dispose(): void;
}

const JPEG_QUALITY = 85;
const BYTES_PER_PIXEL = 4;

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Creates Skia objects and owns them until `disposeResources`. */
export class SkiaWorkspace {
  private readonly resources: SkiaResource[] = [];

  constructor(readonly skia: SkiaModule) {}

  trackResource<Resource extends SkiaResource>(resource: Resource): Resource {
    this.resources.push(resource);
    return resource;
  }

  disposeResources(): void {
    for (const resource of this.resources.splice(0).reverse()) resource.dispose();
  }

  createPaint(): SkPaint {
    return this.trackResource(this.skia.Skia.Paint());
  }

  decodeImage(bytes: Uint8Array): SkImage {
    const { Data, Image } = this.skia.Skia;
    const image = Image.MakeImageFromEncoded(this.trackResource(Data.fromBytes(bytes)));
    if (!image) throw new PhotoError("UNREADABLE_IMAGE", "Skia cannot decode bytes.");
    return this.trackResource(image);
  }

  encodeJpeg(image: SkImage): Uint8Array {
    return image.encodeToBytes(this.skia.ImageFormat.JPEG, JPEG_QUALITY);
  }

  /** The surface starts white. */
  createSurface({ width, height }: Size): SkSurface {
    const { Surface, Color } = this.skia.Skia;
    const surface = Surface.Make(width, height);
    if (!surface) throw new Error(`Skia cannot allocate a ${width}×${height} surface.`);
    surface.getCanvas().clear(Color("white"));
    return this.trackResource(surface);
  }

  takeSnapshot(surface: SkSurface): SkImage {
    return this.trackResource(surface.makeImageSnapshot());
  }

  renderImage(size: Size, draw: (canvas: SkCanvas) => void): SkImage {
    const surface = this.createSurface(size);
    draw(surface.getCanvas());
    return this.takeSnapshot(surface);
  }

  /** Scales `image` to `size`. Mipmaps average the pixels; point sampling turns text into noise. */
  drawScaledImage(
    canvas: SkCanvas,
    image: SkImage,
    size: Size,
    paint: SkPaint | null = null,
  ): void {
    const { FilterMode, MipmapMode } = this.skia;
    // drawImageRectOptions would ignore the mipmap mode, because it constrains its source strictly.
    canvas.save();
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest, paint);
    canvas.restore();
  }

  shrinkImage(image: SkImage, maxLongEdge: number): SkImage {
    const scale = Math.min(1, maxLongEdge / Math.max(image.width(), image.height()));
    const scaleLength = (length: number) => Math.max(1, Math.round(length * scale));
    const size = { width: scaleLength(image.width()), height: scaleLength(image.height()) };
    return this.renderImage(size, (canvas) => this.drawScaledImage(canvas, image, size));
  }

  readPixels(image: SkImage): PixelImage {
    const size = getImageSize(image);
    const data = image.readPixels(0, 0, this.getRgbaInfo(size));
    if (!(data instanceof Uint8Array)) throw new Error("readPixels returned no 8-bit pixels.");
    return { ...size, channels: BYTES_PER_PIXEL, data };
  }

  /** `pixels` must be RGBA. */
  createImage(pixels: PixelImage): SkImage {
    const { Data, Image } = this.skia.Skia;
    const data = this.trackResource(Data.fromBytes(pixels.data));
    const image = Image.MakeImage(this.getRgbaInfo(pixels), data, pixels.width * BYTES_PER_PIXEL);
    if (!image) throw new Error(`Skia cannot create a ${pixels.width}×${pixels.height} image.`);
    return this.trackResource(image);
  }

  private getRgbaInfo({ width, height }: Size) {
    const { AlphaType, ColorType } = this.skia;
    return { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  }
}

/** Frees the workspace's bitmaps when `operation` ends, without waiting for garbage collection. */
export async function runInSkiaWorkspace<Result>(
  skia: SkiaModule,
  operation: (workspace: SkiaWorkspace) => Result | Promise<Result>,
): Promise<Result> {
  const workspace = new SkiaWorkspace(skia);
  try {
    return await operation(workspace);
  } finally {
    workspace.disposeResources();
  }
}
