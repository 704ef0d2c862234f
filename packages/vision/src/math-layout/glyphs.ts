import type { PixelImage } from "../image";
import { findConnectedComponents, type ScalarImage } from "../ocr/connected-components";
import { type Box, createBox, sortByLeftEdge } from "./box";
import { classifyGlyphShape, type GlyphShape } from "./glyph-shapes";
import { measureInk } from "./ink-mask";

/** Larger text is subsampled to about this line height, at which a fraction bar is still whole. */
const WORKING_LINE_HEIGHT = 44;
const MIN_GLYPH_PIXEL_COUNT = 4;
/** A small image keeps its resolution, since a line with a fraction is much taller than its text. */
const MIN_WORKING_PIXEL_COUNT = 100_000;
/** More marks than this are a texture, which is not worth searching for formulas. */
const MAX_GLYPH_COUNT = 12_000;

/** One connected area of ink. */
export interface Glyph extends Box {
  kind: "glyph";
  shape: GlyphShape;
}

/** `ownInk` is blank scratch space. The glyph is copied into it, so that its shape is probed without its neighbors. */
function measureGlyph(
  indexes: number[],
  ink: ScalarImage,
  ownInk: Float32Array,
  angle: number,
  step: number,
): Glyph {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const index of indexes) {
    ownInk[index] = ink.data[index];
    const column = (index % ink.width) + 0.5;
    const row = Math.floor(index / ink.width) + 0.5;
    const x = column * cosine + row * sine;
    const y = row * cosine - column * sine;
    left = Math.min(left, x - 0.5);
    top = Math.min(top, y - 0.5);
    right = Math.max(right, x + 0.5);
    bottom = Math.max(bottom, y + 0.5);
  }
  const box = createBox(left * step, top * step, right * step, bottom * step);
  const shape = classifyGlyphShape(box, (u, v) => {
    const x = (box.centerX + (u * box.width) / 2) / step;
    const y = (box.centerY + (v * box.height) / 2) / step;
    const index = Math.floor(x * sine + y * cosine) * ink.width + Math.floor(x * cosine - y * sine);
    return ownInk[index] ?? 0;
  });
  for (const index of indexes) ownInk[index] = 0;
  return Object.assign(box, { kind: "glyph" as const, shape });
}

/** Returns the glyphs of text that reads at `angle`, sorted by their left edge. */
export function findGlyphs(image: PixelImage, angle: number, lineHeight: number): Glyph[] {
  const maxStep = Math.sqrt((image.width * image.height) / MIN_WORKING_PIXEL_COUNT);
  const step = Math.max(1, Math.floor(Math.min(maxStep, lineHeight / WORKING_LINE_HEIGHT)));
  const ink = measureInk(image, step);
  const components = findConnectedComponents(ink, 0).filter(
    (indexes) => indexes.length >= MIN_GLYPH_PIXEL_COUNT,
  );
  if (components.length > MAX_GLYPH_COUNT) return [];
  const ownInk = new Float32Array(ink.data.length);
  return sortByLeftEdge(
    components.map((indexes) => measureGlyph(indexes, ink, ownInk, angle, step)),
  );
}
