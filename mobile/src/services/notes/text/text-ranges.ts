import type { TextRange } from "@dogear/contract";
import { graphemeSegments } from "unicode-segmenter/grapheme";

export function overlapsAnyRange({ start, end }: TextRange, ranges: TextRange[]): boolean {
  return ranges.some((range) => range.start < end && range.end > start);
}

/** Returns the offsets at which `text` can be split without breaking an emoji or an accented letter. */
export function findGraphemeBoundaries(text: string): Set<number> {
  return new Set([...Array.from(graphemeSegments(text), ({ index }) => index), text.length]);
}

/** Makes `ranges` cover whole graphemes: those whose first code unit they cover. */
export function alignToGraphemes(text: string, ranges: TextRange[]): TextRange[] {
  if (ranges.length === 0) return ranges;
  const boundaries = findGraphemeBoundaries(text);
  const findNextBoundary = (offset: number) => {
    let boundary = Math.min(offset, text.length);
    while (!boundaries.has(boundary)) boundary++;
    return boundary;
  };
  return ranges
    .map(({ start, end }) => ({ start: findNextBoundary(start), end: findNextBoundary(end) }))
    .filter(({ start, end }) => start < end);
}
