import { findConnectedComponents } from "./connected-components";
import { createQuantileLookup } from "./contrast";
import type { PlanarImage } from "./sample-region";

const PAPER_QUANTILE = 0.7;
/** Chroma and brightness are in fractions of the paper's level. */
const MIN_PEN_CHROMA = 0.12;
const MAX_PRINT_BRIGHTNESS = 0.7;
/** Lengths are in line heights. */
const MIN_STROKE_EXTENT = 1.5;
const MAX_STROKE_THICKNESS = 0.25;
/** Writing winds back and forth, so its path is many times as long as its extent. */
const MAX_PATH_TO_EXTENT_RATIO = 3.5;
const MIN_PRINT_CONTACT_RATIO = 0.03;

/** One value a pixel. */
interface InkMap {
  chroma: Float32Array;
  brightness: Float32Array;
}

function listPlanes({ data, width, height }: PlanarImage): Float32Array[] {
  const planeSize = width * height;
  return [0, 1, 2].map((index) => data.subarray(index * planeSize, (index + 1) * planeSize));
}

function mapInk(image: PlanarImage): InkMap {
  const planes = listPlanes(image);
  const [bluePlane, greenPlane, redPlane] = planes;
  const [blueScale, greenScale, redScale] = planes.map(
    (plane) => 1 / (createQuantileLookup(plane)(PAPER_QUANTILE) + 1),
  );
  const chroma = new Float32Array(image.width * image.height);
  const brightness = new Float32Array(chroma.length);
  for (let index = 0; index < chroma.length; index++) {
    const blue = bluePlane[index] * blueScale;
    const green = greenPlane[index] * greenScale;
    const red = redPlane[index] * redScale;
    // The limit of 1 gives light text on a dark background no chroma.
    brightness[index] = Math.min(1, Math.max(blue, green, red));
    chroma[index] = brightness[index] - Math.min(1, blue, green, red);
  }
  return { chroma, brightness };
}

/** Returns the diagonal of the component's bounding box. */
function measureExtent(component: number[], width: number): number {
  let [left, right, top, bottom] = [Infinity, 0, Infinity, 0];
  for (const index of component) {
    left = Math.min(left, index % width);
    right = Math.max(right, index % width);
    top = Math.min(top, index / width);
    bottom = Math.max(bottom, index / width);
  }
  return Math.hypot(right - left, bottom - top);
}

/** Counts the component's edges, and those of them that border on black print. */
function measureOutline(component: number[], width: number, { chroma, brightness }: InkMap) {
  const steps = [-1, 1, -width, width];
  const outline = { length: 0, printContactLength: 0 };
  for (const index of component) {
    for (const step of steps) {
      if (chroma[index + step] > MIN_PEN_CHROMA) continue;
      outline.length++;
      if (brightness[index + step] < MAX_PRINT_BRIGHTNESS) outline.printContactLength++;
    }
  }
  return outline;
}

/** A stroke is long, thin and simple, and runs over black print. Colored text is not all of these. */
function isPenStroke(component: number[], width: number, inkMap: InkMap, lineHeight: number) {
  const extent = measureExtent(component, width);
  if (extent < MIN_STROKE_EXTENT * lineHeight) return false;
  const outline = measureOutline(component, width, inkMap);
  const pathLength = outline.length / 2;
  return (
    component.length / pathLength <= MAX_STROKE_THICKNESS * lineHeight &&
    pathLength <= MAX_PATH_TO_EXTENT_RATIO * extent &&
    outline.printContactLength >= MIN_PRINT_CONTACT_RATIO * outline.length
  );
}

/** Blends each pixel with the lighter of its neighbors above and below, so crossed print stays dark. */
function fadeStroke(stroke: number[], image: PlanarImage, { chroma }: InkMap, opacity: number) {
  const planes = listPlanes(image);
  for (const index of stroke) {
    let [above, below] = [index, index];
    while (chroma[above] > MIN_PEN_CHROMA && above >= image.width) above -= image.width;
    while (chroma[below] > MIN_PEN_CHROMA && below + image.width < chroma.length)
      below += image.width;
    for (const plane of planes) {
      plane[index] = opacity * plane[index] + (1 - opacity) * Math.max(plane[above], plane[below]);
    }
  }
}

/** Fades, in place, the colored ticks, circles and lines that cross black print. An `opacity` of 0 erases them. */
export function fadePenStrokes(
  image: PlanarImage,
  { lineHeight, opacity }: { lineHeight: number; opacity: number },
): void {
  const inkMap = mapInk(image);
  const strokes = findConnectedComponents({ ...image, data: inkMap.chroma }, MIN_PEN_CHROMA).filter(
    (component) => isPenStroke(component, image.width, inkMap, lineHeight),
  );
  for (const stroke of strokes) fadeStroke(stroke, image, inkMap, opacity);
}
