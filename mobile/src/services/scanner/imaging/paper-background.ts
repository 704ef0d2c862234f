import type { PixelImage } from "@dogear/vision";
import { isInBorder } from "./shrunk-page";

type Color = [red: number, green: number, blue: number];

const MAX_LEVEL = 255;
/** The paper's color is that of this percentile of brightness, which excludes glare. */
const PAPER_PERCENTILE = 0.85;
const PAPER_SAMPLE_STRIDE = 7;
/** Anything darker is a blackboard or a dark cover. */
const MIN_PAPER_LEVEL = 80;
/** A shadow leaves at least this fraction of the light; anything darker is print. */
const MIN_ILLUMINATION = 0.25;
/** The minimum ratio of a shadow's weakest channel to its strongest. Print can have a lower one. */
const MIN_SHADOW_NEUTRALITY = 0.7;
/** The color cast that is removed in full light, and the extra per unit of light lost. */
const BASE_CAST_TOLERANCE = 0.03;
const SHADOW_CAST_TOLERANCE = 0.35;
/** A fill below this fraction of the paper's brightness is too dark to carry dark text. */
const MAX_SOLID_INK_LEVEL = 0.4;
const RECONSTRUCTION_PASS_COUNT = 2;

function measurePaperColor({ data }: PixelImage): Color {
  const samples: Color[] = [];
  for (let offset = 0; offset < data.length; offset += 4 * PAPER_SAMPLE_STRIDE)
    samples.push([data[offset], data[offset + 1], data[offset + 2]]);
  const sumChannels = (color: Color) => color[0] + color[1] + color[2];
  samples.sort((first, second) => sumChannels(first) - sumChannels(second));
  const [red, green, blue] = samples[Math.floor(samples.length * PAPER_PERCENTILE)];
  return [Math.max(1, red), Math.max(1, green), Math.max(1, blue)];
}

/** Returns each pixel's brightness relative to `paper`, or 0 where it cannot be bare paper. */
function measureIllumination({ data }: PixelImage, paper: Color): Float32Array {
  return new Float32Array(data.length / 4).map((_, index) => {
    const red = data[4 * index] / paper[0];
    const green = data[4 * index + 1] / paper[1];
    const blue = data[4 * index + 2] / paper[2];
    const illumination = Math.max(red, green, blue);
    const isNeutral = Math.min(red, green, blue) >= MIN_SHADOW_NEUTRALITY * illumination;
    return isNeutral && illumination >= MIN_ILLUMINATION ? illumination : 0;
  });
}

/**
 * Raises each dark region that does not reach the border to the level of its surroundings
 * (morphological reconstruction). Shadows fall in from outside the page, and figures do not.
 */
function fillEnclosedRegions(levels: Float32Array, page: PixelImage): Float32Array {
  const { width } = page;
  const filled = levels.map((level, index) =>
    level > 0 && isInBorder(page, index) ? level : Math.max(level, 1),
  );
  const propagateLevel = (index: number, neighborIndex: number) => {
    if (filled[neighborIndex] < filled[index])
      filled[index] = Math.max(levels[index], filled[neighborIndex]);
  };
  for (let pass = 0; pass < RECONSTRUCTION_PASS_COUNT; pass++) {
    for (let index = 1; index < filled.length; index++) {
      if (index % width > 0) propagateLevel(index, index - 1);
      if (index >= width) propagateLevel(index, index - width);
    }
    for (let index = filled.length - 1; index > 0; index--) {
      if (index % width > 0) propagateLevel(index - 1, index);
      if (index >= width) propagateLevel(index - width, index);
    }
  }
  return filled;
}

/**
 * Estimates how blank paper would look at each pixel of `page`, a small RGBA image without its
 * text. Returns null when the page is not light paper.
 */
export function estimatePaperBackground(page: PixelImage): PixelImage | null {
  const paper = measurePaperColor(page);
  if (Math.max(...paper) < MIN_PAPER_LEVEL) return null;

  const data = new Uint8Array(page.data.length).fill(MAX_LEVEL);
  fillEnclosedRegions(measureIllumination(page, paper), page).forEach((illumination, index) => {
    const castTolerance = BASE_CAST_TOLERANCE + SHADOW_CAST_TOLERANCE * Math.abs(1 - illumination);
    for (let channel = 0; channel < 3; channel++) {
      const offset = 4 * index + channel;
      const minLevel = Math.min(MAX_LEVEL, paper[channel] * illumination * (1 - castTolerance));
      data[offset] = Math.max(page.data[offset], minLevel);
    }
  });
  return { ...page, data };
}

/**
 * Darkens `background` under the gray fills of `surface`, so that each keeps `minFillLevel` of the
 * paper's brightness. Dark text would vanish on a fill that turned black.
 */
export function limitFillDarkness(
  background: PixelImage,
  surface: PixelImage,
  minFillLevel: number,
): PixelImage {
  const data = background.data.map((paperLevel, offset) => {
    const relativeLevel = surface.data[offset] / paperLevel;
    const isDarkFill = relativeLevel >= MAX_SOLID_INK_LEVEL && relativeLevel < minFillLevel;
    return isDarkFill ? surface.data[offset] / minFillLevel : paperLevel;
  });
  return { ...background, data };
}
