import {
  detectMediaFormat,
  formatMediaKey,
  MAX_PHOTO_BYTES,
  MEDIA_SIGNATURE_LENGTH,
} from "@dogear/contract";
import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { ApiError } from "../common/api-error";
import { reencodeImage, validateImage } from "../images/decode-image";
import { inspectImage } from "../images/inspect-image";

export interface PreparedUpload {
  /** Derived from the bytes as they were uploaded, which is how the phone derives it. */
  key: string;
  contentType: string;
  byteCount: number;
  openContent: () => Readable;
}

async function computeSha256(filePath: string): Promise<string> {
  const hash = createHash("sha256");
  await pipeline(createReadStream(filePath), hash);
  return hash.digest("hex");
}

/** Validates a photo, and re-encodes it only if it has metadata to remove. */
async function removeMetadata(upload: PreparedUpload, photo: Buffer): Promise<PreparedUpload> {
  const { exif, xmp, iptc, comments } = await inspectImage(photo);
  if (!exif && !xmp && !iptc && !comments) {
    await validateImage(photo);
    return upload;
  }
  const jpeg = await reencodeImage(photo);
  const openContent = () => Readable.from(jpeg);
  return { ...upload, contentType: "image/jpeg", byteCount: jpeg.length, openContent };
}

/** Validates the temporary file of an upload. A PDF is never held in memory. */
export async function prepareUpload({ path, size }: Express.Multer.File): Promise<PreparedUpload> {
  if (size === 0) throw new ApiError("EMPTY_FILE", "The file has 0 bytes.");
  const signature = await buffer(createReadStream(path, { end: MEDIA_SIGNATURE_LENGTH - 1 }));
  const format = detectMediaFormat(signature);
  const isPdf = format?.extension === "pdf";
  if (!isPdf && size > MAX_PHOTO_BYTES)
    throw new ApiError("FILE_TOO_LARGE", `A photo may have at most ${MAX_PHOTO_BYTES} bytes.`);
  if (!format) throw new ApiError("UNREADABLE_IMAGE", "The file must be a JPEG, PNG, WebP or PDF.");

  const upload = {
    key: formatMediaKey(await computeSha256(path), format),
    contentType: format.contentType,
    byteCount: size,
    openContent: () => createReadStream(path),
  };
  return isPdf ? upload : removeMetadata(upload, await readFile(path));
}
