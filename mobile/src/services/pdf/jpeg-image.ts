import type { Rotation } from "@dogear/contract";
import { alignBytes } from "./align-bytes";
import { JpegEmbedder } from "./pdf-lib";

/** A JPEG's properties. Its bytes are read again when needed, so that they don't stay in memory. */
export interface JpegImage {
  width: number;
  height: number;
  colorSpace: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

/** The photo of a document's page. */
export interface PagePhoto {
  /** It is called more than once, and must return the same bytes each time. */
  readJpeg: () => Promise<Uint8Array>;
  rotation?: Rotation;
}

/** Stops a build, since a file that silently lacked a picture would be misleading. */
export class MissingImageError extends Error {
  constructor(
    readonly ownerKind: "page" | "question",
    readonly ownerNumber: number,
    cause: unknown,
  ) {
    super(`An image of ${ownerKind} ${ownerNumber} could not be read.`, { cause });
  }
}

export async function inspectJpeg(readBytes: JpegImage["readBytes"]): Promise<JpegImage> {
  const bytes = await readBytes();
  const { width, height, colorSpace } = await JpegEmbedder.for(alignBytes(bytes));
  return { width, height, colorSpace, byteCount: bytes.length, readBytes };
}

/** Returns the photo's image, with its `width` and `height` after rotation. */
export async function inspectPagePhoto({ readJpeg, rotation = 0 }: PagePhoto, pageIndex: number) {
  const image = await inspectJpeg(readJpeg).catch((error: unknown) => {
    throw new MissingImageError("page", pageIndex + 1, error);
  });
  const [width, height] =
    rotation % 180 === 0 ? [image.width, image.height] : [image.height, image.width];
  return { image, rotation, width, height };
}
