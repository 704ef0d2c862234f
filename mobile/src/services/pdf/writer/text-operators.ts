import { FONT_UNITS_PER_EM, type ShapedGlyph } from "../fonts/font-set";
import {
  HIDDEN_TEXT_BASELINE_RATIO,
  type HiddenTextGraphic,
  type TextGraphic,
} from "../layout/graphics";
import { formatColor, formatNumbers, formatUtf16Hex } from "./operands";
import type { PdfResources } from "./pdf-resources";

const RENDER_MODES = { fill: 0, fillAndStroke: 2, invisible: 3 };
/** Scripts from here on are set on a full em, and earlier ones on about half of it. */
const FIRST_FULL_WIDTH_CHARACTER = "\u2e80";

/** Returns the part of a `TJ` array that shows a glyph at its offset. */
function formatGlyph(code: string, { offsetX, offsetY }: ShapedGlyph, size: number): string {
  const elements = offsetX === 0 ? `<${code}>` : ` ${-offsetX}<${code}>${offsetX} `;
  if (offsetY === 0) return elements;
  const rise = formatNumbers([(offsetY / FONT_UNITS_PER_EM) * size]);
  return `]TJ ${rise} Ts[${elements}]TJ 0 Ts[`;
}

export function paintText(graphic: TextGraphic, resources: PdfResources): string {
  const { x, y, clusters, size, strokeWidth } = graphic;
  const { name, embeddedFont } = resources.addFont(clusters[0].font);
  const glyphs = clusters.flatMap((cluster) => cluster.glyphs);
  const glyphArray = glyphs
    .map((glyph) => formatGlyph(embeddedFont.encodeGlyph(glyph), glyph, size))
    .join("")
    .replaceAll("><", "");
  const color = formatColor(graphic.color);
  const paint =
    strokeWidth > 0
      ? `${color} rg ${color} RG ${formatNumbers([strokeWidth])} w ${RENDER_MODES.fillAndStroke} Tr`
      : `${color} rg ${RENDER_MODES.fill} Tr`;
  const placement = `${name} ${formatNumbers([size])} Tf 1 0 0 -1 ${formatNumbers([x, y])} Tm`;
  const operators = `BT ${paint} ${placement} [${glyphArray}]TJ ET`;
  if (glyphs.length === clusters.length) return operators;

  // Shaping splits and reorders characters, so readers are given the original text.
  const text = clusters.map((cluster) => cluster.text).join("");
  return `/Span <</ActualText <feff${formatUtf16Hex(text)}>>> BDC ${operators} EMC`;
}

/** Every character is the same invisible glyph, so hidden text needs no font for its script. */
export function paintHiddenText(
  { x, y, width, height, text }: HiddenTextGraphic,
  resources: PdfResources,
): string {
  if (!text.trim() || width <= 0 || height <= 0) return "";
  const [placeholderGlyph] = resources.hiddenTextFont.glyphsForString("H");
  const { name, embeddedFont } = resources.addFont(resources.hiddenTextFont);
  const glyphs = Array.from(text, (character) => ({
    id: placeholderGlyph.id,
    text: character,
    advance: character < FIRST_FULL_WIDTH_CHARACTER ? FONT_UNITS_PER_EM / 2 : FONT_UNITS_PER_EM,
  }));
  const widthEm = glyphs.reduce((sum, glyph) => sum + glyph.advance, 0) / FONT_UNITS_PER_EM;
  const baseline = y + height * HIDDEN_TEXT_BASELINE_RATIO;
  const matrix = formatNumbers([width / widthEm, 0, 0, -height, x, baseline]);
  const codes = glyphs.map((glyph) => embeddedFont.encodeGlyph(glyph)).join("");
  return `BT ${RENDER_MODES.invisible} Tr ${name} 1 Tf ${matrix} Tm <${codes}>Tj ET`;
}
