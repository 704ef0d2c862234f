import { clampValue } from "../statistics";

const PAPER_LEVEL = 245;
const INK_LEVEL = 10;

/** Returns a function from a fraction to that quantile of `levels`, which range from 0 to 255. */
export function createQuantileLookup(levels: Float32Array): (fraction: number) => number {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < levels.length; index++) histogram[levels[index] | 0]++;
  return (fraction) => {
    let remainingCount = fraction * levels.length;
    return histogram.findIndex((count) => (remainingCount -= count) <= 0);
  };
}

/**
 * Turns the `levels` of a line into dark ink on light paper, in place. `maxGain` keeps faint marks,
 * such as print that shows through the paper, from becoming text.
 */
export function normalizeContrast(levels: Float32Array, maxGain: number): void {
  const getQuantile = createQuantileLookup(levels);
  const darkLevel = getQuantile(0.01);
  const lightLevel = getQuantile(0.99);
  const gain = Math.min(maxGain, (PAPER_LEVEL - INK_LEVEL) / (lightLevel - darkLevel));
  // Most of a line is background, so a dark median means light text.
  const isLightOnDark = getQuantile(0.5) < darkLevel + 0.35 * (lightLevel - darkLevel);
  const background = isLightOnDark ? darkLevel : lightLevel;
  const slope = isLightOnDark ? -gain : gain;
  for (let index = 0; index < levels.length; index++)
    levels[index] = clampValue(PAPER_LEVEL + (levels[index] - background) * slope, 0, 255);
}
