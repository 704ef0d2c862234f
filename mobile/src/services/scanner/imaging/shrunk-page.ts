import type { PixelImage } from "@dogear/vision";

/** Two small RGBA copies of a page. */
export interface ShrunkPage {
  image: PixelImage;
  /** `image` without its text and other thin dark strokes. */
  surface: PixelImage;
}

/** Shadows enter through this border, which is wide enough to reach past a strip of desk. */
const BORDER_FRACTION = 0.02;
export const MIN_STROKE_CONTRAST = 0.1;

/** Returns the sum of the color channels of the pixel at `index`. */
export function getBrightness({ data }: PixelImage, index: number): number {
  return data[4 * index] + data[4 * index + 1] + data[4 * index + 2];
}

export function isInk({ image, surface }: ShrunkPage, index: number): boolean {
  return getBrightness(image, index) < (1 - MIN_STROKE_CONTRAST) * getBrightness(surface, index);
}

export function isInBorder({ width, height }: PixelImage, index: number): boolean {
  const x = index % width;
  const y = (index - x) / width;
  const border = BORDER_FRACTION * (width < height ? width : height);
  return x <= border || y <= border || x >= width - 1 - border || y >= height - 1 - border;
}
