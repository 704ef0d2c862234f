import type { TextRange } from "@dogear/contract";
import diff from "fast-diff";

/** Replaces a range of the old text with `insertedLength` code units. */
export interface TextChange extends TextRange {
  insertedLength: number;
}

/** Joins changes at most one code unit apart, so that two swapped letters are one replacement. */
function appendChange(changes: TextChange[], change: TextChange): void {
  const previous = changes.at(-1);
  if (previous && change.start - previous.end <= 1) {
    previous.insertedLength += change.start - previous.end + change.insertedLength;
    previous.end = change.end;
  } else {
    changes.push(change);
  }
}

/**
 * Lists the changes from `oldText` to `newText`, in order. `caretOffset` is the caret's position in
 * `newText`; it tells which of two equal neighbors was typed or deleted.
 */
export function listTextChanges(
  oldText: string,
  newText: string,
  caretOffset?: number,
): TextChange[] {
  const oldCaretOffset =
    caretOffset === undefined
      ? undefined
      : Math.max(0, caretOffset + oldText.length - newText.length);
  const changes: TextChange[] = [];
  let offset = 0;
  for (const [operation, { length }] of diff(oldText, newText, oldCaretOffset, true)) {
    const end = operation === diff.INSERT ? offset : offset + length;
    const insertedLength = operation === diff.INSERT ? length : 0;
    if (operation !== diff.EQUAL) appendChange(changes, { start: offset, end, insertedLength });
    offset = end;
  }
  return changes;
}

/** Text inserted inside `range` joins it, and text inserted at either end does not. */
function moveRange({ start, end }: TextRange, change: TextChange): TextRange {
  const growth = change.insertedLength - (change.end - change.start);
  if (change.end <= start) return { start: start + growth, end: end + growth };
  if (change.start >= end) return { start, end };
  if (change.start < start) return { start: change.end + growth, end: end + growth };
  return { start, end: change.end > end ? change.start : end + growth };
}

/** Returns where `ranges` of the old text are after `changes`. Deleted ranges are dropped. */
export function moveRanges(ranges: TextRange[], changes: TextChange[]): TextRange[] {
  // From the last change to the first, each one's offsets are still valid.
  return changes.reduceRight(
    (movedRanges, change) =>
      movedRanges.map((range) => moveRange(range, change)).filter(({ start, end }) => start < end),
    ranges,
  );
}
