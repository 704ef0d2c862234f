/** Row-major 8-bit pixels: RGB when `channels` is 3, RGBA when it is 4. */
export interface PixelImage {
  width: number;
  height: number;
  channels: 3 | 4;
  data: Uint8Array;
}
