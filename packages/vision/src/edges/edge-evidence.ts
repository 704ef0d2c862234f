import type { FeaturePlanes } from "./feature-planes";
import { getPointAt, type Line } from "./line";
import { getPixelIndex } from "./plane";

/** How much a short segment of a line looks like the side of a page. Each value is from 0 to 1. */
export interface EdgeEvidence {
  /** The surface changes across the line, as from paper to desk. */
  step: number;
  /** A dark band runs along the line: a binding, the shadow of a sheet, or a printed rule. */
  band: number;
}

export interface StripMeans {
  lightness: number;
  surface: number;
  chroma: number;
}

export const SEGMENT_LENGTH = 6;
/** Distances from the line, in pixels, of the strips beside it and of the page's margin. */
export const NEAR_DISTANCE = 2.5;
const MARGIN_DISTANCE = 5;
/** The contrasts that give an evidence of 0.5. */
const HALF_STEP_CONTRAST = 30;
const HALF_BAND_CONTRAST = 100;
/** Paper is seldom much darker than its background; a picture on a page usually is. */
const HALF_DARKNESS_CONTRAST = 150;
const MAX_DARKNESS_PENALTY = 0.5;

function saturateContrast(contrast: number, halfContrast: number): number {
  return contrast > 0 ? contrast / (contrast + halfContrast) : 0;
}

/** Averages three pixels along the segment, at `distance` from the line toward the page. */
export function sampleStrip(
  planes: FeaturePlanes,
  { normalX, normalY, offset }: Line,
  position: number,
  distance: number,
): StripMeans {
  const { x, y } = getPointAt({ normalX, normalY, offset: offset + distance }, position);
  const first = getPixelIndex(planes, x - 2 * normalY, y + 2 * normalX);
  const second = getPixelIndex(planes, x, y);
  const third = getPixelIndex(planes, x + 2 * normalY, y - 2 * normalX);
  const lightness = planes.lightness.values;
  const surface = planes.surface.values;
  const chroma = planes.chroma.values;
  return {
    lightness: ((lightness[first] + lightness[second] + lightness[third]) / 3) | 0,
    surface: ((surface[first] + surface[second] + surface[third]) / 3) | 0,
    chroma: ((chroma[first] + chroma[second] + chroma[third]) / 3) | 0,
  };
}

/** Each contrast across the line counts only as far as it exceeds the variation in the margin. */
export function measureEdgeEvidence(
  planes: FeaturePlanes,
  line: Line,
  position: number,
): EdgeEvidence {
  const margin = sampleStrip(planes, line, position, MARGIN_DISTANCE);
  const inner = sampleStrip(planes, line, position, NEAR_DISTANCE);
  const center = sampleStrip(planes, line, position, -1);
  const outer = sampleStrip(planes, line, position, -NEAR_DISTANCE);

  const surfaceStep =
    Math.abs(inner.surface - outer.surface) - 2 * Math.abs(margin.surface - inner.surface);
  const chromaStep =
    Math.abs(inner.chroma - outer.chroma) - 2 * Math.abs(margin.chroma - inner.chroma);
  const darkness = saturateContrast(outer.surface - inner.lightness, HALF_DARKNESS_CONTRAST);
  const bandDepth =
    inner.lightness -
    Math.min(center.lightness, outer.lightness) -
    2 * Math.abs(margin.lightness - inner.lightness);
  return {
    step:
      saturateContrast(Math.max(surfaceStep, chromaStep), HALF_STEP_CONTRAST) *
      (1 - MAX_DARKNESS_PENALTY * darkness),
    band: saturateContrast(bandDepth, HALF_BAND_CONTRAST),
  };
}
