import { findConnectedComponents, type PixelImage } from "@dogear/vision";
import { getBrightness, isInk, type ShrunkPage } from "./shrunk-page";

/** A run of edge pixels along a row or column. The values are pixel indexes. */
export interface EdgeCrossing {
  innerIndex: number;
  edgeIndexes: number[];
  /** Beyond the run, or equal to `innerIndex` when the run ends at the image's border. */
  outerIndex: number;
}

/** Connected pixels with no sharp edge between them. The penumbra of a shadow is not sharp. */
export interface SmoothRegion {
  label: number;
  pixelIndexes: number[];
  crossings: EdgeCrossing[];
}

const EDGE_LABEL = -1;
const MIN_EDGE_CONTRAST = 0.05;
/** A drawn line is a fill's outline if sharp edges cover this fraction of it. */
const MIN_OUTLINE_EDGE_FRACTION = 0.5;

/** Calls `visitLine` for each row and each column. */
function forEachLine(
  { width, height }: PixelImage,
  visitLine: (firstIndex: number, lastIndex: number, stride: number) => void,
): void {
  for (let y = 0; y < height; y++) visitLine(y * width, (y + 1) * width - 1, 1);
  for (let x = 0; x < width; x++) visitLine(x, (height - 1) * width + x, width);
}

/** Returns 0 around each step that stands out from the slopes on both of its sides, and 1 elsewhere. */
function createSmoothMask(image: PixelImage): Float32Array {
  const mask = new Float32Array(image.width * image.height).fill(1);
  const levels = new Int16Array(mask.length).map((_, index) => getBrightness(image, index));
  forEachLine(image, (firstIndex, lastIndex, stride) => {
    const slopeOffset = 3 * stride;
    for (let index = firstIndex + slopeOffset; index <= lastIndex - slopeOffset; index += stride) {
      const previous = levels[index - stride];
      const next = levels[index + stride];
      const step = next - previous;
      const minExcess = MIN_EDGE_CONTRAST * levels[index];
      const slopeBefore = previous - levels[index - slopeOffset];
      const slopeAfter = levels[index + slopeOffset] - next;
      const isRising = step - slopeBefore > minExcess && step - slopeAfter > minExcess;
      const isFalling = slopeBefore - step > minExcess && slopeAfter - step > minExcess;
      if (isRising || isFalling) mask[index - stride] = mask[index] = mask[index + stride] = 0;
    }
  });
  return mask;
}

/** Completes each edge along its outline, because the slope of a shadow can cancel a faint step. */
function maskOutlines(mask: Float32Array, page: ShrunkPage): void {
  const { width, height } = page.image;
  const data = mask.map((_, index) => (isInk(page, index) ? 1 : 0));
  for (const stroke of findConnectedComponents({ width, height, data }, 0)) {
    const edgePixelCount = stroke.filter((index) => mask[index] === 0).length;
    if (edgePixelCount < MIN_OUTLINE_EDGE_FRACTION * stroke.length) continue;
    for (const index of stroke) mask.fill(0, index, index + 2);
  }
}

/** Lists each run of edge pixels once for each region that it touches. */
function listCrossings(image: PixelImage, labels: Int32Array): EdgeCrossing[] {
  const crossings: EdgeCrossing[] = [];
  forEachLine(image, (firstIndex, lastIndex, stride) => {
    for (let index = firstIndex; index <= lastIndex; index += stride) {
      if (labels[index] !== EDGE_LABEL) continue;
      const edgeIndexes: number[] = [];
      for (; index <= lastIndex && labels[index] === EDGE_LABEL; index += stride)
        edgeIndexes.push(index);
      const ends = [edgeIndexes[0] - stride, index].filter(
        (end) => end >= firstIndex && end <= lastIndex,
      );
      for (const innerIndex of ends) {
        const outerIndex = ends.find((end) => end !== innerIndex) ?? innerIndex;
        crossings.push({ innerIndex, edgeIndexes, outerIndex });
      }
    }
  });
  return crossings;
}

/** Partitions `page` along its sharp edges. `labels` gives the region of each pixel. */
export function findSmoothRegions(page: ShrunkPage): {
  regions: SmoothRegion[];
  labels: Int32Array;
} {
  const { width, height } = page.surface;
  const mask = createSmoothMask(page.surface);
  maskOutlines(mask, page);
  const regions = findConnectedComponents({ width, height, data: mask }, 0).map(
    (pixelIndexes, label): SmoothRegion => ({ label, pixelIndexes, crossings: [] }),
  );
  const labels = new Int32Array(width * height).fill(EDGE_LABEL);
  for (const { label, pixelIndexes } of regions)
    for (const index of pixelIndexes) labels[index] = label;
  for (const crossing of listCrossings(page.surface, labels))
    regions[labels[crossing.innerIndex]].crossings.push(crossing);
  return { regions, labels };
}
