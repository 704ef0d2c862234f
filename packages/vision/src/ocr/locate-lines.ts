import type { PixelImage } from "../image";
import type { LineDetector } from "./engine";
import type { Region } from "./region";
import { getWidthWeightedMedian } from "./statistics";

const FIRST_PASS_PIXEL_COUNT = 300_000;
const MAX_FIRST_PASS_SCALE = 2;
/** Bounds the detector's memory. */
const MAX_PIXEL_COUNT = 1_200_000;
const MAX_SIDE = 2_400;
/** Line heights, in detector pixels, between which the first pass is reliable. */
const MIN_LINE_HEIGHT = 13;
const MAX_LINE_HEIGHT = 80;
const TARGET_LINE_HEIGHT = 28;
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

/**
 * Detects lines on a small copy of `image`, and again if the text proves sideways, tiny or huge.
 * The regions share one reading direction, which may be upside down.
 */
export async function locateLines(image: PixelImage, detectLines: LineDetector): Promise<Region[]> {
  const firstScale = Math.min(
    MAX_FIRST_PASS_SCALE,
    getScaleForPixelCount(image, FIRST_PASS_PIXEL_COUNT),
  );
  let regions = await detectLines(image, getImageRegion(image, 0), firstScale);

  const quarterTurnCount = countQuarterTurns(regions);
  const lineHeight = getWidthWeightedMedian(regions, (region) => region.height);
  const isScaleReliable =
    lineHeight * firstScale >= MIN_LINE_HEIGHT && lineHeight * firstScale <= MAX_LINE_HEIGHT;
  if (!isScaleReliable || quarterTurnCount !== 0) {
    const scale = isScaleReliable
      ? firstScale
      : Math.min(TARGET_LINE_HEIGHT / lineHeight, getScaleForPixelCount(image, MAX_PIXEL_COUNT));
    regions = await detectLines(image, getImageRegion(image, quarterTurnCount), scale);
  }
  return regions.sort((first, second) => second.width - first.width).slice(0, MAX_LINE_COUNT);
}
