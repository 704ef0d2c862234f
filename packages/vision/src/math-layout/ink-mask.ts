import type { PixelImage } from "../image";
import type { ScalarImage } from "../ocr/connected-components";
import { clampValue, getSum } from "../statistics";

const BLOCK_SIZE = 24;
const SAMPLE_STEP = 7;
/** A block whose darkest pixel is within this fraction of the paper's level holds only noise. */
const MIN_CONTRAST = 0.35;
/** Relative to a block's contrast. A pixel between them is ink only at a thin stroke's core. */
const FAINT_INK = 0.17;
const STRONG_INK = 0.42;
const MIN_CORE_RATIO = 0.62;
/** Noise darkens the paper about as much as it lightens it. */
const NOISE_MARGIN = 1.3;
const RIDGE_RATIO = 0.7;

interface Block {
  left: number;
  top: number;
  minimum: number;
  maximum: number;
  /** The level of the paper, which covers most of any block. */
  median: number;
}

/** Averages the green channel, an inexpensive luminance, along the diagonal of each square of `step` pixels. */
function subsampleLevels(image: PixelImage, step: number): ScalarImage {
  const width = Math.floor(image.width / step);
  const height = Math.floor(image.height / step);
  const data = new Float32Array(width * height);
  const { data: pixels, channels } = image;
  const weight = 1 / step;
  for (let y = 0; y < height; y++) {
    for (let offset = 0; offset < step; offset++) {
      const start = ((y * step + offset) * image.width + offset) * channels + 1;
      for (let x = 0; x < width; x++)
        data[y * width + x] += pixels[start + x * step * channels] * weight;
    }
  }
  return { width, height, data };
}

/** Measures a block together with a margin of half a block. `histogram` is scratch space. */
function measureBlock(
  { data, width, height }: ScalarImage,
  left: number,
  top: number,
  histogram: Uint16Array,
): Block {
  const right = Math.min(width, left + 1.5 * BLOCK_SIZE);
  const bottom = Math.min(height, top + 1.5 * BLOCK_SIZE);
  let [minimum, maximum, count] = [255, 0, 0];
  histogram.fill(0);
  for (let y = Math.max(0, top - BLOCK_SIZE / 2); y < bottom; y++) {
    // Each row starts at another offset, so that no hairline runs between the samples.
    for (
      let x = Math.max(0, left - BLOCK_SIZE / 2) + ((3 * y) % SAMPLE_STEP);
      x < right;
      x += SAMPLE_STEP
    ) {
      const level = data[y * width + x] | 0;
      if (level < minimum) minimum = level;
      if (level > maximum) maximum = level;
      histogram[level]++;
      count++;
    }
  }
  let median = minimum;
  for (let total = histogram[median]; total < count / 2; total += histogram[median]) median++;
  return { left, top, minimum, maximum, median };
}

/** Tells whether a pixel lies on a thin line. `along` and `across` are index offsets of one pixel. */
function isOnRidge(
  ink: Float32Array,
  index: number,
  along: number,
  across: number,
  minInk: number,
): boolean {
  let [ridge, flanks] = [0, 0];
  for (let center = index - 2 * along; center <= index + 2 * along; center += along) {
    ridge += Math.min(ink[center], 1.5 * minInk);
    flanks += Math.max(ink[center - 3 * across], ink[center + 3 * across]);
  }
  return ridge > 5 * minInk && flanks < 0.5 * ridge;
}

/** Noise hides a hairline in single pixels, but not in the sum of five along it. */
function isFaintStroke(
  { data: ink, width }: ScalarImage,
  index: number,
  noiseLimit: number,
): boolean {
  const neighborPeak = Math.max(
    ink[index - width],
    ink[index - 1],
    ink[index + 1],
    ink[index + width],
  );
  if (ink[index] <= MIN_CORE_RATIO * neighborPeak) return false;
  if (ink[index] > noiseLimit) return true;
  const minInk = RIDGE_RATIO * noiseLimit;
  return isOnRidge(ink, index, 1, width, minInk) || isOnRidge(ink, index, width, 1, minInk);
}

/** Turns the levels of `block` into differences from its paper, in place. `direction` is -1 for dark ink. */
function subtractPaper(
  { data, width, height }: ScalarImage,
  { left, top, median }: Block,
  direction: number,
): void {
  const right = Math.min(width, left + BLOCK_SIZE);
  for (let y = top; y < Math.min(height, top + BLOCK_SIZE); y++) {
    for (let index = y * width + left; index < y * width + right; index++)
      data[index] = direction * (data[index] - median);
  }
}

function markInk(
  differences: ScalarImage,
  block: Block,
  direction: number,
  output: Float32Array,
): void {
  const { data, width, height } = differences;
  const { left, top, minimum, maximum, median } = block;
  const [inkRange, noise] =
    direction < 0 ? [median - minimum, maximum - median] : [maximum - median, median - minimum];
  const contrast = Math.max(inkRange, MIN_CONTRAST * (direction < 0 ? median : 255 - median), 1);
  const strongLimit = STRONG_INK * contrast;
  const noiseLimit = clampValue(NOISE_MARGIN * noise, FAINT_INK * contrast, strongLimit);
  if (inkRange <= noiseLimit) return;

  const right = Math.min(width, left + BLOCK_SIZE);
  for (let y = top; y < Math.min(height, top + BLOCK_SIZE); y++) {
    for (let index = y * width + left; index < y * width + right; index++) {
      if (data[index] <= noiseLimit / 2) continue;
      if (data[index] > strongLimit || isFaintStroke(differences, index, noiseLimit))
        output[index] = data[index] / contrast;
    }
  }
}

/** Returns the strength of the ink, up to about 1, at every `step`th pixel. Paper is 0. */
export function measureInk(image: PixelImage, step: number): ScalarImage {
  const levels = subsampleLevels(image, step);
  const histogram = new Uint16Array(256);
  const blocks: Block[] = [];
  for (let top = 0; top < levels.height; top += BLOCK_SIZE) {
    for (let left = 0; left < levels.width; left += BLOCK_SIZE)
      blocks.push(measureBlock(levels, left, top, histogram));
  }
  const isDarkOnLight =
    getSum(blocks.map((block) => 2 * block.median - block.minimum - block.maximum)) >= 0;
  const data = new Float32Array(levels.data.length);
  const direction = isDarkOnLight ? -1 : 1;
  for (const block of blocks) subtractPaper(levels, block, direction);
  for (const block of blocks) markInk(levels, block, direction, data);
  return { ...levels, data };
}
