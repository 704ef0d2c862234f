import { createRoundedBox, type Graphic, moveGraphics } from "./graphics";

/** A horizontal band that a page break never divides. Its graphics are relative to its top left. */
export interface Line {
  height: number;
  /** The distance from the top to the baseline. */
  baseline: number;
  /** The distance from the left to the end of the content. */
  width: number;
  graphics: Graphic[];
}

export function createGap(height: number): Line {
  return { height, baseline: 0, width: 0, graphics: [] };
}

export function createRule(width: number, height: number, color: string): Line {
  return {
    height,
    baseline: 0,
    width,
    graphics: [{ kind: "box", x: 0, y: 0, width, height, color }],
  };
}

export function measureHeight(lines: Line[]): number {
  return lines.reduce((height, line) => height + line.height, 0);
}

export function indentLines(lines: Line[], indent: number): Line[] {
  return lines.map((line) => ({
    ...line,
    width: line.width + indent,
    graphics: moveGraphics(line.graphics, indent, 0),
  }));
}

export function centerLines(lines: Line[], width: number): Line[] {
  return lines.flatMap((line) => indentLines([line], (width - line.width) / 2));
}

/** Joins `lines`, top to bottom, into one line that has the baseline of the first. */
export function stackLines(lines: Line[]): Line {
  const stack: Line = { height: 0, baseline: lines.at(0)?.baseline ?? 0, width: 0, graphics: [] };
  for (const line of lines) {
    stack.graphics.push(...moveGraphics(line.graphics, 0, stack.height));
    stack.height += line.height;
    stack.width = Math.max(stack.width, line.width);
  }
  return stack;
}

/** Joins `lines` into one line on a shared baseline. Each keeps its horizontal position. */
export function overlayLines(lines: Line[]): Line {
  const baseline = Math.max(...lines.map((line) => line.baseline));
  return {
    baseline,
    height: baseline + Math.max(...lines.map((line) => line.height - line.baseline)),
    width: Math.max(...lines.map((line) => line.width)),
    graphics: lines.flatMap((line) => moveGraphics(line.graphics, 0, baseline - line.baseline)),
  };
}

/** Joins `lines`, left to right and `gap` apart, into one line on a shared baseline. */
export function concatenateLines(lines: Line[], gap: number): Line {
  return lines.reduce((row, line) => overlayLines([row, ...indentLines([line], row.width + gap)]));
}

/** Indents `lines` and puts `label` in the margin of the first, as in a numbered list. */
export function addHangingLabel(label: Line, lines: Line[], indent: number): Line[] {
  const indentedLines = indentLines(lines, indent);
  return [overlayLines([label, ...indentedLines.slice(0, 1)]), ...indentedLines.slice(1)];
}

/** Puts `lines` on a rounded background. They must be narrower than `width` by twice `padding`. */
export function createPanel(
  lines: Line[],
  { width, padding, color }: { width: number; padding: number; color: string },
): Line {
  const content = stackLines(lines);
  const verticalPadding = padding * 0.6;
  const height = content.height + 2 * verticalPadding;
  const background = createRoundedBox({ x: 0, y: 0, width, height }, padding * 0.8, color);
  return {
    width,
    height,
    baseline: content.baseline + verticalPadding,
    graphics: [background, ...moveGraphics(content.graphics, padding, verticalPadding)],
  };
}
