import { PHOTO_LONG_EDGE_PX, type Rectangle, type Rotation } from "@dogear/contract";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { type Photo, WHOLE_PHOTO } from "./photo";

const JPEG_QUALITY = 0.85;

interface RenderOptions {
  /** In fractions of the upright source's size. Applied before `rotation`. */
  crop?: Rectangle;
  rotation?: Rotation;
  maxLongEdge?: number;
}

function convertToPixels(crop: Rectangle, { width, height }: { width: number; height: number }) {
  return {
    originX: Math.floor(crop.x * width),
    originY: Math.floor(crop.y * height),
    width: Math.max(1, Math.floor(crop.width * width)),
    height: Math.max(1, Math.floor(crop.height * height)),
  };
}

/** Renders the image at `uri` as an upright JPEG without EXIF. It is never enlarged. */
export async function renderPhoto(
  uri: string,
  { crop = WHOLE_PHOTO, rotation = 0, maxLongEdge = PHOTO_LONG_EDGE_PX }: RenderOptions = {},
): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  // Loading applies the EXIF orientation, so the size is read from the loaded image.
  const source = await context.renderAsync();
  const cropArea = convertToPixels(crop, source);
  context.crop(cropArea);

  const scale = maxLongEdge / Math.max(cropArea.width, cropArea.height);
  const scaleLength = (length: number) => Math.max(1, Math.round(length * scale));
  if (scale < 1)
    context.resize({ width: scaleLength(cropArea.width), height: scaleLength(cropArea.height) });
  if (rotation !== 0) context.rotate(rotation);

  const result = await context.renderAsync();
  try {
    return await result.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    for (const resource of [result, source, context]) resource.release();
  }
}
