import { type Box, doBoxesOverlap, padBox } from "./box";
import type { Mark } from "./marks";
import type { PlacedCharacter } from "./prose";

// Distances are in digit heights.
const MAX_GAP = 2.2;
const MAX_BLANK_WIDTH = 6;
const MAX_AXIS_OFFSET = 0.8;
const MAX_DOT_SIZE = 0.3;
const MAX_RECURRING_MARK_ELEVATION = 1.1;
const MIN_BRACE_HEIGHT = 2.4;

interface Row {
  marks: Mark[];
  right: number;
  /** The y of the middle of the most recent symbols, which follows a sloping row. */
  axis: number;
}

function getAxis(mark: Mark): number {
  return mark.kind === "glyph" ? mark.centerY : mark.axis;
}

/** Returns the braces of systems: tall marks with a row of symbols beside each half. */
export function findBraces(marks: Mark[], digitHeight: number): Mark[] {
  const glyphs = marks.filter((mark) => mark.kind === "glyph" && mark.height > digitHeight / 2);
  return glyphs.filter((brace) => {
    if (brace.height < MIN_BRACE_HEIGHT * digitHeight || brace.width > 0.4 * brace.height)
      return false;
    const area = padBox(brace, 2.5 * digitHeight, 0);
    const neighbors = glyphs.filter(
      (glyph) => glyph.left > brace.centerX && doBoxesOverlap(glyph, area),
    );
    const offsets = neighbors.map((glyph) => (glyph.centerY - brace.centerY) / digitHeight);
    return offsets.some((offset) => offset < -0.5) && offsets.some((offset) => offset > 0.5);
  });
}

/** The exponent of a tall bracket is far above the axis. */
function isAtTopRight(mark: Box, base: Box, digitHeight: number): boolean {
  return (
    mark.left - base.right < digitHeight / 2 && Math.abs(mark.centerY - base.top) < digitHeight / 2
  );
}

/** The dot or bar of a recurring decimal is flat, and lies just above the digits that follow a point. */
function isRecurringMark(row: Row, mark: Mark, digitHeight: number): boolean {
  const elevation = (row.axis - mark.centerY) / digitHeight;
  const isPoint = ({ width, height, top }: Mark) =>
    Math.max(width, height) < MAX_DOT_SIZE * digitHeight && top > row.axis;
  return (
    mark.height < MAX_DOT_SIZE * digitHeight &&
    mark.left - row.right < digitHeight / 2 &&
    elevation > 0 &&
    elevation < MAX_RECURRING_MARK_ELEVATION &&
    row.marks.some(isPoint)
  );
}

function canContinueRow(row: Row, mark: Mark, digitHeight: number): boolean {
  const last = row.marks[row.marks.length - 1];
  const shape = last.kind === "glyph" ? last.shape : "other";
  if (mark.left - row.right > (shape === "opening" ? MAX_BLANK_WIDTH : MAX_GAP) * digitHeight)
    return false;
  if (shape === "closing" && isAtTopRight(mark, last, digitHeight)) return true;
  if (isRecurringMark(row, mark, digitHeight)) return true;
  return Math.abs(getAxis(mark) - row.axis) < MAX_AXIS_OFFSET * digitHeight;
}

/** Chains `marks`, which are sorted by left edge, into rows that no word interrupts. */
export function chainRows(marks: Mark[], prose: PlacedCharacter[], digitHeight: number): Mark[][] {
  const rows: Row[] = [];
  let openRows: Row[] = [];
  for (const mark of marks) {
    const getOffset = (row: Row) => Math.abs(getAxis(mark) - row.axis);
    const isInterrupted = (row: Row) =>
      prose.some(
        ({ x, y }) => x > row.right && x < mark.left && Math.abs(y - row.axis) < digitHeight,
      );
    openRows = openRows.filter((row) => mark.left - row.right <= MAX_BLANK_WIDTH * digitHeight);
    const [row] = openRows
      .filter(
        (candidate) => canContinueRow(candidate, mark, digitHeight) && !isInterrupted(candidate),
      )
      .sort((first, second) => getOffset(first) - getOffset(second));

    if (row) {
      row.marks.push(mark);
      row.right = Math.max(row.right, mark.right);
      const isFirstSymbol = row.marks.every(
        (other) => other === mark || other.height < digitHeight / 2,
      );
      const isOnAxis = isFirstSymbol || getOffset(row) < 0.35 * digitHeight;
      if (isOnAxis && mark.height >= digitHeight / 2) row.axis = getAxis(mark);
    } else if (Math.max(mark.width, mark.height) > 0.25 * digitHeight) {
      const newRow = { marks: [mark], right: mark.right, axis: getAxis(mark) };
      rows.push(newRow);
      openRows.push(newRow);
    }
  }
  return rows.map((row) => row.marks);
}
