import { getMedian } from "../statistics";
import { SIDE_ROW_INDEX, type StripRow } from "./side-strip";

/** The part of a strip's row that lies in one window. */
interface Segment {
  meanLevel: number;
  minLevel: number;
  chroma: number;
  /** The highest level minus the lowest. */
  contrast: number;
  /** How often the level turns from dark to light or back. A stroke has two edges. */
  edgeCount: number;
}

/** The strokes that one window of a strip shows beyond the side. */
export interface StripText {
  /** A row through the strokes. */
  rowIndex: number;
  /** The first row beyond them. */
  endIndex: number;
}

// These lengths are in pixels of an image of STILL_LONG_EDGE.
export const WINDOW_LENGTH = 16;
const MAX_TEXT_HEIGHT = 24;
/** Rows nearer than this to the side are blurred by the edge on it. */
const EDGE_HALF_WIDTH = 3;
const INSIDE_ROW_INDEX = SIDE_ROW_INDEX - EDGE_HALF_WIDTH;
const OUTSIDE_ROW_INDEX = SIDE_ROW_INDEX + EDGE_HALF_WIDTH;
const MIN_EDGE_CONTRAST = 35;
const MIN_TEXT_CONTRAST = 100;
const MIN_EDGE_COUNT = 5;
const MIN_STROKE_ROW_COUNT = 2;
/** How much a plain background may vary, as a fraction of the contrast of the text on it. */
const BACKGROUND_TOLERANCE = 0.33;
/** The same for text that the frame clips, whose background is seen on one side only. */
const CLIPPED_BACKGROUND_TOLERANCE = 0.15;
const CHROMA_TOLERANCE = 200;

function countEdges(levels: Int16Array): number {
  let edgeCount = 0;
  let direction = 0;
  let minimum = levels[0];
  let maximum = levels[0];
  for (const level of levels) {
    if (level < minimum) minimum = level;
    if (level > maximum) maximum = level;
    const isRising = direction <= 0 && level - minimum >= MIN_EDGE_CONTRAST;
    const isFalling = direction >= 0 && maximum - level >= MIN_EDGE_CONTRAST;
    if (!isRising && !isFalling) continue;
    edgeCount++;
    direction = isRising ? 1 : -1;
    minimum = level;
    maximum = level;
  }
  return edgeCount;
}

function measureSegment({ levels, chroma }: StripRow, centerColumn: number): Segment {
  const start = centerColumn - WINDOW_LENGTH / 2;
  const end = start + WINDOW_LENGTH;
  let sum = 0;
  let minimum = levels[start];
  let maximum = levels[start];
  for (let column = start; column < end; column++) {
    const level = levels[column];
    sum += level;
    if (level < minimum) minimum = level;
    if (level > maximum) maximum = level;
  }
  const contrast = maximum - minimum;
  const edgeCount = contrast < MIN_EDGE_CONTRAST ? 0 : countEdges(levels.subarray(start, end));
  const meanLevel = sum / WINDOW_LENGTH;
  return { meanLevel, minLevel: minimum, chroma: chroma[centerColumn], contrast, edgeCount };
}

function hasStrokes({ edgeCount }: Segment): boolean {
  return edgeCount >= MIN_EDGE_COUNT;
}

function haveSameColor(first: Segment, second: Segment, levelTolerance: number): boolean {
  return (
    Math.abs(first.meanLevel - second.meanLevel) < levelTolerance &&
    Math.abs(first.chroma - second.chroma) < CHROMA_TOLERANCE
  );
}

/** Returns 0 if `background` shows between `strokes`, or else by how much its level misses them. */
function getLevelDistance(background: Segment, strokes: Segment): number {
  const offset = background.meanLevel - strokes.minLevel;
  return Math.max(0, -offset, offset - strokes.contrast);
}

function isClippedText(segments: Segment[], backgroundIndex: number, strokes: Segment): boolean {
  const gap = segments.slice(Math.min(backgroundIndex, OUTSIDE_ROW_INDEX), backgroundIndex + 1);
  const gapContrast = getMedian(gap.map(({ contrast }) => contrast)) ?? 0;
  const levelDistance = getLevelDistance(segments[backgroundIndex], strokes);
  return Math.max(gapContrast, levelDistance) < CLIPPED_BACKGROUND_TOLERANCE * strokes.contrast;
}

/** True if the row is part of a band that touches the side, or is paper beyond a printed rule. */
function isConnectedToPage(segments: Segment[], rowIndex: number, tolerance: number): boolean {
  const matchesRow = (segment: Segment) => haveSameColor(segment, segments[rowIndex], tolerance);
  const gap = segments.slice(OUTSIDE_ROW_INDEX, rowIndex);
  const isBand = gap.every((segment) => segment.contrast < tolerance && matchesRow(segment));
  const hasOnlyRules = gap.every(({ edgeCount }) => edgeCount <= 1);
  return isBand || (hasOnlyRules && matchesRow(segments[INSIDE_ROW_INDEX]));
}

/** Unlike wood, cloth or stone, a line of text has one plain background on both of its sides. */
function findTextAround(segments: Segment[], rowIndex: number): StripText | null {
  const { contrast } = segments[rowIndex];
  if (contrast < MIN_TEXT_CONTRAST) return null;
  const tolerance = BACKGROUND_TOLERANCE * contrast;
  let backgroundIndex = rowIndex;
  while (backgroundIndex >= 0 && segments[backgroundIndex].contrast >= tolerance) backgroundIndex--;
  let endIndex = rowIndex;
  while (endIndex < segments.length && segments[endIndex].contrast >= tolerance) endIndex++;
  if (backgroundIndex < 0 || endIndex - backgroundIndex > MAX_TEXT_HEIGHT) return null;
  const strokeRows = segments.slice(backgroundIndex + 1, endIndex).filter(hasStrokes);
  if (strokeRows.length < MIN_STROKE_ROW_COUNT) return null;

  const isOnBackground =
    endIndex < segments.length
      ? haveSameColor(segments[backgroundIndex], segments[endIndex], tolerance) &&
        getLevelDistance(segments[backgroundIndex], segments[rowIndex]) < tolerance
      : isClippedText(segments, backgroundIndex, segments[rowIndex]);
  const isText = isOnBackground && isConnectedToPage(segments, backgroundIndex, tolerance);
  return isText ? { rowIndex, endIndex } : null;
}

/** Finds the nearest dark or light text beyond the side, in the window around `centerColumn`. */
export function findStripText(strip: StripRow[], centerColumn: number): StripText | null {
  const frameIndex = strip.findIndex(({ isVisible }) => !isVisible[centerColumn]);
  const visibleRows = frameIndex < 0 ? strip : strip.slice(0, frameIndex);
  const segments = visibleRows.map((row) => measureSegment(row, centerColumn));
  for (let rowIndex = SIDE_ROW_INDEX + 1; rowIndex < segments.length; rowIndex++) {
    const text = hasStrokes(segments[rowIndex]) ? findTextAround(segments, rowIndex) : null;
    if (text) return text;
  }
  return null;
}
