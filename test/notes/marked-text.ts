import type { TextRange } from "@dogear/contract";

/** Parses text in which square brackets enclose each range. */
export function parseMarkedText(markedText: string) {
  const ranges = [...markedText.matchAll(/\[([^\]]*)\]/g)].map((match, rangeIndex) => {
    const start = match.index - 2 * rangeIndex;
    return { start, end: start + match[1].length };
  });
  return { text: markedText.replace(/[[\]]/g, ""), ranges };
}

export function formatMarkedText(text: string, ranges: TextRange[]) {
  return ranges.reduceRight(
    (result, { start, end }) =>
      `${result.slice(0, start)}[${result.slice(start, end)}]${result.slice(end)}`,
    text,
  );
}
