import type { Point } from "@dogear/contract";
import type { RecognizedLine } from "../../recognized-page";
import { getWidthWeightedMedian } from "../../statistics";
import { rotatePoint } from "../region";

/** A line's geometry on the deskewed page. */
export interface LineBox {
  line: RecognizedLine;
  /** The ends of the line's center line. */
  start: Point;
  end: Point;
  centerY: number;
  width: number;
  height: number;
}

function measureLine(line: RecognizedLine, skewAngle: number): LineBox {
  const [x0, y0, x1, y1, x2, y2, x3, y3] = line.corners;
  const start = rotatePoint({ x: (x0 + x3) / 2, y: (y0 + y3) / 2 }, -skewAngle);
  const end = rotatePoint({ x: (x1 + x2) / 2, y: (y1 + y2) / 2 }, -skewAngle);
  const height = Math.hypot(x3 - x0, y3 - y0);
  return { line, start, end, centerY: (start.y + end.y) / 2, width: end.x - start.x, height };
}

export function getSkewAngle(lines: RecognizedLine[]): number {
  return getWidthWeightedMedian(
    lines.map((line) => measureLine(line, 0)),
    ({ start, end }) => Math.atan2(end.y - start.y, end.x - start.x),
  );
}

export function measureLines(lines: RecognizedLine[]): LineBox[] {
  const skewAngle = getSkewAngle(lines);
  return lines.map((line) => measureLine(line, skewAngle));
}

/** Whether `next` lies to the right of `previous` in the same row of text. */
export function continuesRow(previous: LineBox, next: LineBox): boolean {
  const overlap = previous.end.x - next.start.x;
  const height = Math.max(previous.height, next.height);
  return (
    overlap < Math.min(1.5 * height, 0.7 * Math.min(previous.width, next.width)) &&
    Math.abs(next.start.y - previous.end.y) < height / 2
  );
}
