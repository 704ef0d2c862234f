import { PHOTO_LONG_EDGE_PX } from "@dogear/contract";
import type { PixelImage } from "@dogear/vision";
import sharp, { type Sharp } from "sharp";
import { createTruncatedImageError, inspectImage } from "./inspect-image";

const JPEG_QUALITY = 88;
const OUTLINE_SAMPLE_SIZE_PX = 256;
/** A JPEG that is shrunk this far decodes at an eighth of its size. */
const VALIDATION_SIZE_PX = 64;

// Each upload is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

/** Returns the background on which the content of a transparent image stays visible. */
async function chooseBackground(image: Sharp): Promise<"black" | "white"> {
  const pixels = await image
    .clone()
    .resize(OUTLINE_SAMPLE_SIZE_PX, OUTLINE_SAMPLE_SIZE_PX, { fit: "fill" })
    .toColorspace("srgb")
    .raw()
    .toBuffer();
  // After resizing, the partly transparent pixels are those that border on the background.
  let outlineLightness = 0;
  for (let index = 0; index < pixels.length; index += 4) {
    const alpha = pixels[index + 3];
    const lightness = (pixels[index] + pixels[index + 1] + pixels[index + 2]) / (3 * 255);
    outlineLightness += (lightness - 2 / 3) * alpha * (255 - alpha);
  }
  return outlineLightness > 0 ? "black" : "white";
}

/** Validates `file`, and encodes it upright, opaque, in sRGB and within the photo size limit. */
async function convertImage(file: Buffer, setOutputFormat: (image: Sharp) => Sharp) {
  const { hasAlpha } = await inspectImage(file);
  // Some phone cameras write JPEGs that decode fully but raise warnings.
  const image = sharp(file, { autoOrient: true, failOn: "error" });
  try {
    if (hasAlpha) image.flatten({ background: await chooseBackground(image) });
    image
      .resize(PHOTO_LONG_EDGE_PX, PHOTO_LONG_EDGE_PX, { fit: "inside", withoutEnlargement: true })
      .toColorspace("srgb");
    return await setOutputFormat(image).toBuffer({ resolveWithObject: true });
  } catch {
    throw createTruncatedImageError();
  }
}

/** Returns the RGB pixels of an upload, or throws an ApiError that names what is wrong with it. */
export async function decodeImage(file: Buffer): Promise<PixelImage> {
  const { data, info } = await convertImage(file, (image) => image.raw());
  return { width: info.width, height: info.height, channels: 3, data };
}

/** Reads all of an upload's pixel data, and throws as `decodeImage` does. */
export async function validateImage(file: Buffer): Promise<void> {
  await convertImage(file, (image) =>
    image.resize(VALIDATION_SIZE_PX, VALIDATION_SIZE_PX, { fit: "fill" }).raw(),
  );
}

/** Returns an upload as a JPEG without EXIF or other metadata. Throws as `decodeImage` does. */
export async function reencodeImage(file: Buffer): Promise<Buffer> {
  const { data } = await convertImage(file, (image) => image.jpeg({ quality: JPEG_QUALITY }));
  return data;
}
