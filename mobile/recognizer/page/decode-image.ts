import type { PixelImage } from "@dogear/vision";

export async function decodeImage(file: Blob): Promise<PixelImage> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error(`A canvas of ${width}×${height} pixels could not be created.`);
  context.drawImage(bitmap, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  // Both hold a copy of the pixels, which garbage collection would release only pages later.
  bitmap.close();
  canvas.width = 0;
  return { width, height, channels: 4, data: new Uint8Array(data.buffer) };
}
