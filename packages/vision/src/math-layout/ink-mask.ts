import type { PixelImage } from "../image";
import type { ScalarImage } from "../ocr/connected-components";
import { getSum } from "../ocr/statistics";

const BLOCK_SIZE = 24;
/** A block whose darkest pixel is closer than this share to the paper's level holds only noise. */
const MIN_CONTRAST = 0.3;

interface Block {
  left: number;
  top: number;
  minimum: number;
  maximum: number;
  mean: number;
}

/** Takes the green channel of every `step`th pixel, as an inexpensive luminance. */
function subsampleLevels(image: PixelImage, step: number): ScalarImage {
  const width = Math.floor(image.width / step);
  const height = Math.floor(image.height / step);
  const data = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      data[y * width + x] = image.data[(y * image.width + x) * step * image.channels + 1];
  }
  return { width, height, data };
}

/** Measures a block together with a margin of half a block, from every second row. */
function measureBlock({ data, width, height }: ScalarImage, left: number, top: number): Block {
  const right = Math.min(width, left + 1.5 * BLOCK_SIZE);
  const bottom = Math.min(height, top + 1.5 * BLOCK_SIZE);
  let [minimum, maximum, sum, count] = [255, 0, 0, 0];
  for (let y = Math.max(0, top - BLOCK_SIZE / 2); y < bottom; y += 2) {
    for (let x = Math.max(0, left - BLOCK_SIZE / 2); x < right; x += 2) {
      const level = data[y * width + x];
      if (level < minimum) minimum = level;
      if (level > maximum) maximum = level;
      sum += level;
      count++;
    }
  }
  return { left, top, minimum, maximum, mean: sum / count };
}

/** Returns how inked every `step`th pixel is, from 0 (the paper around it) to 1 (the ink). */
export function measureInk(image: PixelImage, step: number): ScalarImage {
  const levels = subsampleLevels(image, step);
  const { data, width, height } = levels;
  const blocks: Block[] = [];
  for (let top = 0; top < height; top += BLOCK_SIZE) {
    for (let left = 0; left < width; left += BLOCK_SIZE)
      blocks.push(measureBlock(levels, left, top));
  }

  const isDarkOnLight =
    getSum(blocks.map((block) => 2 * block.mean - block.minimum - block.maximum)) >= 0;
  for (const { left, top, minimum, maximum, mean } of blocks) {
    const inkOffset = isDarkOnLight
      ? Math.min(minimum - mean, -MIN_CONTRAST * mean, -1)
      : Math.max(maximum - mean, MIN_CONTRAST * (255 - mean), 1);
    for (let y = top; y < Math.min(height, top + BLOCK_SIZE); y++) {
      for (let x = left; x < Math.min(width, left + BLOCK_SIZE); x++)
        data[y * width + x] = (data[y * width + x] - mean) / inkOffset;
    }
  }
  return levels;
}
