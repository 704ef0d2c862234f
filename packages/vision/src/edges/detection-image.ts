import type { PixelImage } from "../image";

/** The long edges, in pixels, to which callers shrink a photo and a live-overlay frame. */
export const STILL_LONG_EDGE = 320;
export const LIVE_LONG_EDGE = 128;

/** Rejects an image that was not shrunk, which would block a phone for many seconds. */
export function assertDetectionImage({ width, height, channels, data }: PixelImage): void {
  if (Math.max(width, height) > STILL_LONG_EDGE)
    throw new RangeError(
      `image is ${width}×${height}; its long edge must be at most ${STILL_LONG_EDGE}.`,
    );
  const expectedLength = width * height * channels;
  if (data.length !== expectedLength)
    throw new RangeError(`image.data has ${data.length} bytes; expected ${expectedLength}.`);
}
