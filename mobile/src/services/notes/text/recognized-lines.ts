import type { OcrLine, OcrResponse, TextRange } from "@dogear/contract";

/** For every character, since one misread digit barely lowers the mean of a long line. */
const MIN_TRUSTED_CONFIDENCE = 0.9;

/** Returns the ranges of a recognition's text whose lines may be misread. */
export function findDoubtfulRanges({ text, lines }: OcrResponse): TextRange[] {
  const ranges: TextRange[] = [];
  let end = 0;
  for (const line of lines) {
    const start = text.indexOf(line.text, end);
    if (start === -1) continue;
    end = start + line.text.length;
    if ((line.minConfidence ?? line.confidence) < MIN_TRUSTED_CONFIDENCE)
      ranges.push({ start, end });
  }
  return ranges;
}

/** Returns the recognized line that `text` has at `offset`, unless that line has been edited. */
export function findLineAtOffset(
  lines: OcrLine[],
  text: string,
  offset: number,
): OcrLine | undefined {
  const matchingLines = lines.filter((line) => {
    const start = text.lastIndexOf(line.text, offset);
    const end = start + line.text.length;
    // Wrapped Chinese lines are joined, so the end of one is the start of the next.
    return start !== -1 && (offset < end || (offset === end && text.charAt(end).trim() === ""));
  });
  return matchingLines.sort((first, second) => second.text.length - first.text.length)[0];
}
