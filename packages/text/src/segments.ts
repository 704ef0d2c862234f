import type { TextRange } from "@dogear/contract";

/** A run of plain text or one formula. `start` and `end` locate `value` in the source. */
export interface Segment extends TextRange {
  kind: "text" | "math";
  /** Plain text, or TeX without its delimiters. */
  value: string;
}

const ESCAPED_DOLLAR_OR_FORMULA = /\\\$|\$((?:\\[^]|[^$\\])+)\$/g;

/** Splits `source` at `$…$` formulas. `\$` and an unpaired `$` are literal dollar signs. */
export function splitSegments(source: string): Segment[] {
  const segments: Segment[] = [];
  const addSegment = (kind: Segment["kind"], start: number, end: number) => {
    if (end > start) segments.push({ kind, value: source.slice(start, end), start, end });
  };

  let textStart = 0;
  // `matchAll` copies its pattern, which costs more than searching a short text.
  const matches = source.includes("$") ? source.matchAll(ESCAPED_DOLLAR_OR_FORMULA) : [];
  for (const match of matches) {
    const matchEnd = match.index + match[0].length;
    const isFormula = match[1] !== undefined;
    addSegment("text", textStart, match.index);
    if (isFormula) addSegment("math", match.index + 1, matchEnd - 1);
    textStart = isFormula ? matchEnd : matchEnd - 1;
  }
  addSegment("text", textStart, source.length);
  return segments;
}

/** Escapes `plainText` so that `splitSegments` finds no formula in it. */
export function escapeDollarSigns(plainText: string): string {
  return plainText.split("$").join("\\$");
}
