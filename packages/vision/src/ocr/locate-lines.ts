import type { PixelImage } from "../image";
import { clampValue, getWidthWeightedMedian } from "../statistics";
import type { LineDetector } from "./engine";
import type { Region } from "./region";

/** A smaller image is enlarged toward this size. */
const ENLARGED_LONG_SIDE = 832;
const MAX_FIRST_PASS_SCALE = 2;
/** A narrower crop has no longer lines than one of this shape, so it needs fewer pixels. */
const MAX_FIRST_PASS_ASPECT_RATIO = 2.3;
/** Bounds the detector's memory. */
const MAX_PIXEL_COUNT = 1_000_000;
const MAX_SCALE = 4;
const MAX_SIDE = 2_400;
/** Line heights, in detector pixels, between which the first pass is reliable. */
const MIN_LINE_HEIGHT = 15;
const MAX_LINE_HEIGHT = 80;
const ENLARGED_LINE_HEIGHT = 24;
const REDUCED_LINE_HEIGHT = 48;
/** Bounds the time that one photo can take. */
const MAX_LINE_COUNT = 1_000;

/** Returns how many clockwise quarter turns, from 0 to 3, the text is from upright. */
export function countQuarterTurns(regions: Region[]): number {
  const angle = getWidthWeightedMedian(regions, (region) => region.angle);
  return (Math.round(angle / (Math.PI / 2)) + 4) % 4;
}

/** Returns the whole image, as a region that reads `quarterTurnCount` turns from upright. */
export function getImageRegion({ width, height }: PixelImage, quarterTurnCount: number): Region {
  const isSideways = quarterTurnCount % 2 === 1;
  return {
    center: { x: width / 2, y: height / 2 },
    angle: (quarterTurnCount * Math.PI) / 2,
    width: isSideways ? height : width,
    height: isSideways ? width : height,
    bend: 0,
  };
}

function getScaleForPixelCount({ width, height }: PixelImage, pixelCount: number): number {
  return Math.min(Math.sqrt(pixelCount / (width * height)), MAX_SIDE / Math.max(width, height));
}

function getFirstPassScale(image: PixelImage, pixelCount: number): number {
  const longSide = Math.max(image.width, image.height);
  return Math.min(
    getScaleForPixelCount(image, pixelCount),
    Math.sqrt(pixelCount * MAX_FIRST_PASS_ASPECT_RATIO) / longSide,
    clampValue(ENLARGED_LONG_SIDE / longSide, 1, MAX_FIRST_PASS_SCALE),
  );
}

/**
 * Detects lines on a small copy of `image`, and again if the text proves sideways, tiny or huge.
 * The regions share one reading direction, which may be upside down.
 */
export async function locateLines(
  image: PixelImage,
  detectLines: LineDetector,
  firstPassPixelCount: number,
): Promise<Region[]> {
  const firstScale = getFirstPassScale(image, firstPassPixelCount);
  let regions = await detectLines(image, getImageRegion(image, 0), firstScale);

  const area = getImageRegion(image, countQuarterTurns(regions));
  // The detector merges neighboring sideways lines, so their height is only known after turning.
  if (area.angle !== 0) regions = await detectLines(image, area, firstScale);

  const lineHeight = getWidthWeightedMedian(regions, (region) => region.height);
  if (lineHeight * firstScale < MIN_LINE_HEIGHT) {
    const maxScale = getScaleForPixelCount(image, MAX_PIXEL_COUNT);
    regions = await detectLines(
      image,
      area,
      Math.min(ENLARGED_LINE_HEIGHT / lineHeight, maxScale, MAX_SCALE),
    );
  } else if (lineHeight * firstScale > MAX_LINE_HEIGHT) {
    regions = await detectLines(image, area, REDUCED_LINE_HEIGHT / lineHeight);
  }
  return regions.sort((first, second) => second.width - first.width).slice(0, MAX_LINE_COUNT);
}
