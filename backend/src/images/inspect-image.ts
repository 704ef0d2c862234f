import { MAX_PHOTO_PIXELS } from "@dogear/contract";
import sharp, { type Metadata } from "sharp";
import { ApiError } from "../common/api-error";

const SUPPORTED_FORMATS = ["jpeg", "png", "webp", "gif", "tiff"];

function createUnreadableImageError(): ApiError {
  return new ApiError(
    "UNREADABLE_IMAGE",
    `The file is not an image in one of these formats: ${SUPPORTED_FORMATS.join(", ")}.`,
  );
}

export function createTruncatedImageError(): ApiError {
  return new ApiError("TRUNCATED_IMAGE", "The image data is truncated or corrupt.");
}

/** Validates an upload from its header alone, without decoding its pixels. */
export async function inspectImage(file: Buffer): Promise<Metadata> {
  if (file.length === 0) throw new ApiError("EMPTY_FILE", "The file has 0 bytes.");

  const metadata = await sharp(file, { limitInputPixels: false, failOn: "none" })
    .metadata()
    .catch((error: Error) => {
      // sharp's errors have no code. This message means that the file's signature was recognized.
      const hasImageSignature = error.message.includes("corrupt header");
      throw hasImageSignature ? createTruncatedImageError() : createUnreadableImageError();
    });
  const { format, width, height } = metadata;
  if (!SUPPORTED_FORMATS.includes(format)) throw createUnreadableImageError();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      "FILE_TOO_LARGE",
      `The image has ${width} × ${height} pixels; the limit is ${MAX_PHOTO_PIXELS} pixels.`,
    );
  }
  return metadata;
}
