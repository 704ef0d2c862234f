import type { Rectangle } from "@dogear/contract";
import { convertToPlainText } from "@dogear/text";
import type { FormulaShape } from "@dogear/text/typeset";
import type { Cluster } from "../fonts/font-set";
import {
  type Graphic,
  HIDDEN_TEXT_BASELINE_RATIO,
  moveGraphics,
  type TextGraphic,
} from "./graphics";
import type { FormulaItem, InlineItem } from "./inline-items";
import { PRINT_COLORS, type TextStyle } from "./text-style";

const SYNTHETIC_BOLD_STROKE_EM = 0.03;
/** Viewers draw a stroke at least a pixel wide, which clogs smaller Chinese characters. */
const MIN_SYNTHETIC_BOLD_SIZE = 11;
const HIGHLIGHT_EM = { top: -1, height: 1.3 };
const UNDERLINE_DOT_EM = { top: 0.24, size: 0.11, spacing: 0.25 };

function scaleRectangle({ x, y, width, height }: Rectangle, scale: number): Rectangle {
  return { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
}

/** Adds `cluster` at `x`, to the last graphic if that is text in the same font. */
function appendCluster(graphics: Graphic[], cluster: Cluster, x: number, style: TextStyle): void {
  const lastGraphic = graphics.at(-1);
  if (lastGraphic?.kind === "text" && lastGraphic.clusters[0].font === cluster.font) {
    lastGraphic.clusters.push(cluster);
    return;
  }
  const { size, color, isBold, fonts } = style;
  const needsStroke =
    isBold && size >= MIN_SYNTHETIC_BOLD_SIZE && cluster.font !== fonts.fontsByName.latinBold;
  const strokeWidth = needsStroke ? size * SYNTHETIC_BOLD_STROKE_EM : 0;
  graphics.push({ kind: "text", x, y: 0, clusters: [cluster], size, color, strokeWidth });
}

function drawUnwrappedText(text: string, style: TextStyle): Graphic[] {
  const graphics: TextGraphic[] = [];
  let x = 0;
  for (const cluster of style.fonts.shapeText(text, style)) {
    appendCluster(graphics, cluster, x, style);
    x += cluster.widthEm * style.size;
  }
  return graphics;
}

function drawFormulaShape(shape: FormulaShape, emSize: number, style: TextStyle): Graphic[] {
  const { color } = style;
  const [x, y] = [shape.x * emSize, shape.y * emSize];
  if (shape.kind === "rule") return [{ kind: "box", color, ...scaleRectangle(shape, emSize) }];
  if (shape.kind === "text") {
    const graphics = drawUnwrappedText(shape.text, { ...style, size: shape.size * emSize });
    return moveGraphics(graphics, x, y);
  }
  const clip =
    shape.clip &&
    scaleRectangle({ ...shape.clip, x: shape.clip.x - shape.x, y: shape.clip.y - shape.y }, emSize);
  const [scaleX, scaleY] = [shape.scaleX * emSize, shape.scaleY * emSize];
  return [{ kind: "outline", path: shape.path, x, y, scaleX, scaleY, clip, color }];
}

function drawFormula({ formula, emSize, run, width }: FormulaItem, style: TextStyle): Graphic[] {
  const text = convertToPlainText(`$${run.value}$`);
  const top = -HIDDEN_TEXT_BASELINE_RATIO * style.size;
  return [
    ...formula.shapes.flatMap((shape) => drawFormulaShape(shape, emSize, style)),
    { kind: "hiddenText", text, x: 0, y: top, width, height: style.size },
  ];
}

/** Returns the horizontal extent of each sequence of items whose runs have `decoration`. */
function findDecoratedSpans(items: InlineItem[], decoration: "isMarked" | "isDoubtful") {
  const spans: { start: number; end: number }[] = [];
  let x = 0;
  for (const { run, width } of items) {
    const lastSpan = spans.at(-1);
    if (run[decoration] && lastSpan?.end === x) lastSpan.end = x + width;
    else if (run[decoration]) spans.push({ start: x, end: x + width });
    x += width;
  }
  return spans;
}

function drawHighlights(items: InlineItem[], { size }: TextStyle): Graphic[] {
  return findDecoratedSpans(items, "isMarked").map(({ start, end }) => ({
    kind: "box",
    x: start,
    y: HIGHLIGHT_EM.top * size,
    width: end - start,
    height: HIGHLIGHT_EM.height * size,
    color: PRINT_COLORS.highlight,
  }));
}

function drawDottedUnderlines(items: InlineItem[], { size }: TextStyle): Graphic[] {
  const spacing = UNDERLINE_DOT_EM.spacing * size;
  return findDecoratedSpans(items, "isDoubtful").flatMap(({ start, end }) =>
    Array.from({ length: Math.ceil((end - start) / spacing) }, (_, index): Graphic => ({
      kind: "box",
      x: start + index * spacing,
      y: UNDERLINE_DOT_EM.top * size,
      width: UNDERLINE_DOT_EM.size * size,
      height: UNDERLINE_DOT_EM.size * size,
      color: PRINT_COLORS.doubtful,
    })),
  );
}

/** Draws the items of one line, with the start of the baseline at the origin. */
export function drawInlineItems(items: InlineItem[], style: TextStyle): Graphic[] {
  const graphics = [...drawHighlights(items, style), ...drawDottedUnderlines(items, style)];
  let x = 0;
  for (const item of items) {
    if ("formula" in item) graphics.push(...moveGraphics(drawFormula(item, style), x, 0));
    else appendCluster(graphics, item.cluster, x, style);
    x += item.width;
  }
  return graphics;
}
