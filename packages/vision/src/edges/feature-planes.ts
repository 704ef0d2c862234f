import type { Size } from "@dogear/contract";
import type { PixelImage } from "../image";
import { assertDetectionImage } from "./detection-image";
import { closePlane, createPlane, type Plane } from "./plane";

/** Logarithmic channels: a difference of 10 is a contrast of 1%, in shadow as in full light. */
export interface FeaturePlanes extends Size {
  lightness: Plane;
  /** `lightness` with text and other thin dark strokes removed. */
  surface: Plane;
  /** Red minus blue, which separates white paper from an equally light desk. */
  chroma: Plane;
}

/** A pixel is ink when its `lightness` is this far below its `surface`. */
export const MIN_INK_CONTRAST = 40;

/** Added before the logarithm, so that sensor noise in black areas is not read as contrast. */
const BLACK_OFFSET = 32;
const LOG_TABLE = Int16Array.from({ length: 256 }, (_, value) =>
  Math.round(1000 * Math.log(1 + value / BLACK_OFFSET)),
);
/** The inverse of the logarithm: a brightness, up to a constant factor, for each lightness. */
export const LINEAR_TABLE = Float32Array.from({ length: LOG_TABLE[255] + 1 }, (_, lightness) =>
  Math.exp(lightness / 1000),
);
/** Half the height of a text row, as a fraction of the image's long edge. */
const TEXT_RADIUS_RATIO = 1 / 160;

export function computeFeaturePlanes(image: PixelImage): FeaturePlanes {
  assertDetectionImage(image);
  const { width, height, channels, data } = image;
  const lightness = createPlane(image);
  const chroma = createPlane(image);
  const lightnessValues = lightness.values;
  const chromaValues = chroma.values;
  const pixelCount = width * height;
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += channels) {
    const red = data[offset];
    const blue = data[offset + 2];
    lightnessValues[index] = LOG_TABLE[(red + 2 * data[offset + 1] + blue) >> 2];
    chromaValues[index] = LOG_TABLE[red] - LOG_TABLE[blue];
  }
  const textRadius = Math.max(1, Math.round(Math.max(width, height) * TEXT_RADIUS_RATIO));
  return { width, height, lightness, chroma, surface: closePlane(lightness, textRadius) };
}
