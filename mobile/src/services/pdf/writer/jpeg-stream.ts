import type { JpegImage } from "../jpeg-image";
import { type PDFContext, PDFStream } from "../pdf-lib";

const STREAM_SUFFIX_LENGTH = "\nendstream".length;

/**
 * An image that only reserves its length while pdf-lib saves; `fillContents` then copies the JPEG
 * in. `embedJpg` would keep every photo in memory beside the file, and copy it byte by byte.
 */
export class JpegStream extends PDFStream {
  private contentsOffset = 0;

  constructor(
    context: PDFContext,
    private readonly image: JpegImage,
  ) {
    super(
      context.obj({
        Type: "XObject",
        Subtype: "Image",
        Width: image.width,
        Height: image.height,
        ColorSpace: image.colorSpace,
        BitsPerComponent: 8,
        Filter: "DCTDecode",
      }),
    );
  }

  override getContents(): Uint8Array {
    return new Uint8Array();
  }

  override getContentsSize(): number {
    return this.image.byteCount;
  }

  override copyBytesInto(file: Uint8Array, offset: number): number {
    const emptyStreamLength = super.copyBytesInto(file, offset);
    const suffixEnd = offset + emptyStreamLength;
    this.contentsOffset = suffixEnd - STREAM_SUFFIX_LENGTH;
    file.copyWithin(this.contentsOffset + this.image.byteCount, this.contentsOffset, suffixEnd);
    return emptyStreamLength + this.image.byteCount;
  }

  async fillContents(file: Uint8Array): Promise<void> {
    const { readBytes, byteCount } = this.image;
    const bytes = await readBytes();
    if (bytes.length !== byteCount)
      throw new Error(`readBytes returned ${bytes.length} bytes; expected ${byteCount}.`);
    file.set(bytes, this.contentsOffset);
  }
}
