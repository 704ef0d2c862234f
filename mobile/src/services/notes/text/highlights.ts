import type { TextRange } from "@dogear/contract";
import { overlapsAnyRange } from "./text-ranges";

/** One use of the highlight tool. */
export interface HighlightStroke extends TextRange {
  isErasing: boolean;
}

/** A stroke covers both words and what is between them. It erases if it starts on a highlight. */
export function createStroke(
  highlights: TextRange[],
  firstWord: TextRange,
  lastWord: TextRange,
): HighlightStroke {
  return {
    start: Math.min(firstWord.start, lastWord.start),
    end: Math.max(firstWord.end, lastWord.end),
    isErasing: overlapsAnyRange(firstWord, highlights),
  };
}

function trimRange(text: string, { start, end }: TextRange): TextRange {
  const content = text.slice(start, end);
  const trimmedStart = end - content.trimStart().length;
  return { start: trimmedStart, end: trimmedStart + content.trim().length };
}

/** Joins the ranges that overlap, or that have only spaces between them. */
function mergeRanges(text: string, ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of [...ranges].sort((first, second) => first.start - second.start)) {
    const previous = mergedRanges.at(-1);
    if (previous && /^ *$/.test(text.slice(previous.end, start)))
      previous.end = Math.max(previous.end, end);
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}

function subtractRange(ranges: TextRange[], erased: TextRange): TextRange[] {
  return ranges.flatMap(({ start, end }) => [
    { start, end: Math.min(end, erased.start) },
    { start: Math.max(start, erased.end), end },
  ]);
}

/** Returns sorted, disjoint highlights that neither start nor end with white space. */
export function applyStroke(
  text: string,
  highlights: TextRange[],
  stroke: HighlightStroke,
): TextRange[] {
  const ranges = stroke.isErasing
    ? subtractRange(highlights, stroke)
    : mergeRanges(text, [...highlights, stroke]);
  return ranges.map((range) => trimRange(text, range)).filter(({ start, end }) => start < end);
}
