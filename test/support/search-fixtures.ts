import { normalizeForSearch } from "@dogear/text";
import { rankCandidates, type SearchQuery } from "@dogear/text/match";

export function rankStems(query: SearchQuery, stems: string[]) {
  const candidates = stems.map((stem) => ({
    stem,
    normalizedStem: normalizeForSearch(stem),
    hasFigure: false,
  }));
  return rankCandidates(query, candidates);
}

/** A photo of evenly spaced lines, read with high confidence except for `blurredText`. */
export function createRecognizedQuery(
  text: string,
  blurredText = "",
  blurredConfidence = 0.4,
): SearchQuery {
  const blurStart = text.indexOf(blurredText);
  const confidences = new Array(text.length)
    .fill(0.99)
    .fill(blurredConfidence, blurStart, blurStart + blurredText.length);
  const lines = [...text.matchAll(/.+/g)];
  const photoLines = lines.map(({ 0: { length }, index: start }, lineIndex) => ({
    start,
    end: start + length,
    box: { x: 0, y: lineIndex / lines.length, width: 1, height: 0.8 / lines.length },
    confidences: confidences.slice(start, start + length),
  }));
  return { text, photoLines };
}
