import { getMedian, type PixelImage } from "@dogear/vision";
import {
  getBrightness,
  isInBorder,
  isInk,
  MIN_STROKE_CONTRAST,
  type ShrunkPage,
} from "./shrunk-page";
import { type EdgeCrossing, findSmoothRegions, type SmoothRegion } from "./smooth-regions";

/** Fractions of a region's crossings. */
const MIN_OUTLINED_FRACTION = 0.6;
const MIN_LIGHT_STROKE_FRACTION = 0.1;
/** A band covers most of its bounding box, and little of the page. */
const MIN_BAND_FILL_FRACTION = 0.8;
const MAX_BAND_PAGE_FRACTION = 0.2;

function isOutlined({ crossings }: SmoothRegion, page: ShrunkPage): boolean {
  const hasInk = ({ edgeIndexes }: EdgeCrossing) => edgeIndexes.some((index) => isInk(page, index));
  return crossings.filter(hasInk).length > MIN_OUTLINED_FRACTION * crossings.length;
}

function hasLightText({ crossings }: SmoothRegion, { surface }: ShrunkPage): boolean {
  const isLightStroke = ({ innerIndex, edgeIndexes, outerIndex }: EdgeCrossing) => {
    if (outerIndex === innerIndex) return false;
    const level = Math.max(getBrightness(surface, innerIndex), getBrightness(surface, outerIndex));
    return edgeIndexes.some(
      (index) => (1 - MIN_STROKE_CONTRAST) * getBrightness(surface, index) > level,
    );
  };
  return crossings.filter(isLightStroke).length > MIN_LIGHT_STROKE_FRACTION * crossings.length;
}

function isBand({ pixelIndexes }: SmoothRegion, { width, height }: PixelImage): boolean {
  if (pixelIndexes.length > MAX_BAND_PAGE_FRACTION * width * height) return false;
  const columnCount = new Set(pixelIndexes.map((index) => index % width)).size;
  const rowCount = new Set(pixelIndexes.map((index) => Math.floor(index / width))).size;
  return pixelIndexes.length >= MIN_BAND_FILL_FRACTION * columnCount * rowCount;
}

/** Direct sunlight casts a sharp shadow too, so a region at the border needs another sign of print. */
function isPrinted(region: SmoothRegion, page: ShrunkPage): boolean {
  const isBorderPixel = (index: number) => isInBorder(page.surface, index);
  if (region.pixelIndexes.every(isBorderPixel)) return false;
  return (
    !region.pixelIndexes.some(isBorderPixel) ||
    isOutlined(region, page) ||
    hasLightText(region, page) ||
    isBand(region, page.surface)
  );
}

function brightenRegion(
  data: Uint8ClampedArray,
  channel: number,
  { pixelIndexes, crossings }: SmoothRegion,
  paperCrossings: EdgeCrossing[],
): void {
  const getLevel = (index: number) => data[4 * index + channel] || 1;
  const gain = getMedian(
    paperCrossings.map(({ innerIndex, outerIndex }) => getLevel(outerIndex) / getLevel(innerIndex)),
  );
  if (gain === undefined || gain <= 1) return;
  for (const index of pixelIndexes) data[4 * index + channel] *= gain;
  for (const { innerIndex, edgeIndexes, outerIndex } of crossings) {
    const paperLevel = Math.min(getLevel(innerIndex), getLevel(outerIndex));
    for (const index of edgeIndexes)
      if (getLevel(index) < paperLevel) data[4 * index + channel] = paperLevel;
  }
}

/**
 * Returns `page.surface` without its bands, shaded figures and table cells. Each is brightened by
 * the step at its edge, so a shadow that falls across it stays in the result.
 */
export function removePrintedFills(page: ShrunkPage): PixelImage {
  const { surface } = page;
  const { regions, labels } = findSmoothRegions(page);
  const data = new Uint8ClampedArray(surface.data);
  const finishedLabels = new Set<number>();
  // The largest region is taken for paper, and each later one is matched to those before it.
  regions.sort((first, second) => second.pixelIndexes.length - first.pixelIndexes.length);
  for (const region of regions) {
    const paperCrossings = region.crossings.filter(({ outerIndex }) =>
      finishedLabels.has(labels[outerIndex]),
    );
    finishedLabels.add(region.label);
    if (paperCrossings.length === 0 || !isPrinted(region, page)) continue;
    for (let channel = 0; channel < 3; channel++)
      brightenRegion(data, channel, region, paperCrossings);
  }
  return { ...surface, data: new Uint8Array(data.buffer) };
}
