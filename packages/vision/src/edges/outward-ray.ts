import type { FeaturePlanes } from "./feature-planes";
import { getPointAt, type Line } from "./line";
import { getPixelIndex } from "./plane";

/** The side of the line whose color a ray takes for paper. */
export type RayOrigin = "inside" | "outside";

export interface RayResult {
  /** The color at the ray's origin is found again, or the frame is reached before a background. */
  doesPaperContinue: boolean;
  /** Dark strokes that are followed by that color. */
  strokeCount: number;
}

/** The widest stroke, as a fraction of the image's long edge. */
const MAX_STROKE_RATIO = 0.04;
/** Pixels this near to a line are blurred by the edge on it. */
const LINE_HALF_WIDTH = 3;
const MIN_PAPER_PIXEL_COUNT = 3;
/** Contrasts in the units of `FeaturePlanes`. */
const LIGHTNESS_TOLERANCE = 100;
const CHROMA_TOLERANCE = 50;
const MAX_SHADING_PER_PIXEL = 25;

function matchesPaper(
  { lightness, surface, chroma }: FeaturePlanes,
  index: number,
  originIndex: number,
  origin: RayOrigin,
): boolean {
  const lightnessGain = lightness.values[index] - surface.values[originIndex];
  const isLighter = lightnessGain > LIGHTNESS_TOLERANCE;
  const hasSameHue = Math.abs(chroma.values[index] - chroma.values[originIndex]) < CHROMA_TOLERANCE;
  if (origin === "outside") return hasSameHue && !isLighter;

  // An origin inside the line may be in a picture or a tinted box, and then the paper is whiter.
  const isWhiter =
    lightnessGain >= 0 && Math.abs(chroma.values[index]) < Math.abs(chroma.values[originIndex]);
  return hasSameHue || isLighter || isWhiter;
}

/**
 * Takes the color on the `origin` side of `line` for paper, and follows it away from the page
 * until another color has lasted for longer than a stroke.
 */
export function castOutwardRay(
  planes: FeaturePlanes,
  line: Line,
  position: number,
  origin: RayOrigin,
): RayResult {
  const { width, height, lightness, surface } = planes;
  const { normalX, normalY } = line;
  const maxStrokeWidth = MAX_STROKE_RATIO * Math.max(width, height);
  const base = getPointAt(line, position);
  const shift = origin === "inside" ? LINE_HALF_WIDTH : -LINE_HALF_WIDTH;
  const originIndex = getPixelIndex(planes, base.x + shift * normalX, base.y + shift * normalY);
  let paperLevel = surface.values[originIndex];
  let lastPaperDistance = 0;
  let paperPixelCount = 0;
  let strokeCount = 0;
  let isInStroke = false;
  for (let distance = LINE_HALF_WIDTH; distance <= lastPaperDistance + maxStrokeWidth; distance++) {
    const x = base.x - distance * normalX;
    const y = base.y - distance * normalY;
    if (x < 0 || y < 0 || x >= width || y >= height)
      return { doesPaperContinue: true, strokeCount };

    const index = (y | 0) * width + (x | 0);
    if (lightness.values[index] < paperLevel - LIGHTNESS_TOLERANCE) {
      isInStroke = true;
    } else if (matchesPaper(planes, index, originIndex, origin)) {
      if (isInStroke) strokeCount++;
      isInStroke = false;
      paperPixelCount++;
      lastPaperDistance = distance;
      paperLevel = Math.max(surface.values[index], paperLevel - MAX_SHADING_PER_PIXEL);
    }
  }
  return { doesPaperContinue: paperPixelCount >= MIN_PAPER_PIXEL_COUNT, strokeCount };
}
