import type { TextRange } from "@dogear/contract";
import { type Segment, splitSegments } from "../segments";
import { splitFormula } from "./split-formula";

/** Text with one style, or a formula that is typeset as a unit. */
export interface Run {
  kind: Segment["kind"];
  value: string;
  isMarked: boolean;
}

export interface ParagraphOptions {
  /** Ranges of the source to mark. */
  marks?: TextRange[];
  /** Set for user text, in which `$` and `\` have no special meaning. */
  isPlainText?: boolean;
}

function overlapsAny(range: TextRange, marks: TextRange[]): boolean {
  return marks.some((mark) => mark.start < range.end && mark.end > range.start);
}

function splitTextRuns(segment: Segment, marks: TextRange[]): Run[] {
  const markOffsets = marks
    .flatMap((mark) => [mark.start, mark.end])
    .filter((offset) => offset > segment.start && offset < segment.end);
  const startOffsets = [...new Set([segment.start, ...markOffsets])].sort(
    (first, second) => first - second,
  );
  return startOffsets.map((start, index) => {
    const end = startOffsets[index + 1] ?? segment.end;
    const value = segment.value.slice(start - segment.start, end - segment.start);
    return { kind: "text", value, isMarked: overlapsAny({ start, end }, marks) };
  });
}

function splitMathRuns(formula: Segment, marks: TextRange[]): Run[] {
  // A marked formula is split at every operator, so that the mark covers only its own term.
  const parts = overlapsAny(formula, marks) ? splitFormula(formula, 0) : splitFormula(formula);
  return parts.map((part) => ({
    kind: "math",
    value: part.value,
    isMarked: overlapsAny(part, marks),
  }));
}

/** Splits `source` into the runs of each of its lines. An empty line has no runs. */
export function splitParagraphs(
  source: string,
  { marks = [], isPlainText = false }: ParagraphOptions = {},
): Run[][] {
  const segments: Segment[] = isPlainText
    ? [{ kind: "text", value: source, start: 0, end: source.length }]
    : splitSegments(source);
  const runs = segments.flatMap((segment) =>
    segment.kind === "math" ? splitMathRuns(segment, marks) : splitTextRuns(segment, marks),
  );

  const paragraphs: Run[][] = [[]];
  for (const run of runs) {
    const lines = run.kind === "math" ? [run.value] : run.value.split(/\r?\n/);
    lines.forEach((value, index) => {
      if (index > 0) paragraphs.push([]);
      if (value) paragraphs[paragraphs.length - 1].push({ ...run, value });
    });
  }
  return paragraphs;
}
