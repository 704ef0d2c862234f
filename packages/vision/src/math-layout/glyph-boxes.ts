import type { PixelImage } from "../image";
import { findConnectedComponents } from "../ocr/connected-components";
import { measureInk } from "./ink-mask";

const INK_THRESHOLD = 0.3;
/** Larger text is subsampled to about this line height, at which a fraction bar is still whole. */
const WORKING_LINE_HEIGHT = 36;
const MIN_GLYPH_PIXEL_COUNT = 4;
const MAX_GLYPH_LINE_HEIGHTS = 2;
/** More marks than this are a texture, which is not worth searching for formulas. */
const MAX_GLYPH_COUNT = 12_000;

/** A bounding box in the frame in which the text is horizontal. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
  width: number;
  height: number;
}

function createBox(left: number, top: number, right: number, bottom: number): Box {
  return { left, top, right, bottom, width: right - left, height: bottom - top };
}

export function mergeBoxes(boxes: Box[]): Box {
  return createBox(
    Math.min(...boxes.map((box) => box.left)),
    Math.min(...boxes.map((box) => box.top)),
    Math.max(...boxes.map((box) => box.right)),
    Math.max(...boxes.map((box) => box.bottom)),
  );
}

function measureComponent(indexes: number[], width: number, angle: number, step: number): Box {
  const cosine = Math.cos(angle) * step;
  const sine = Math.sin(angle) * step;
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const index of indexes) {
    const column = (index % width) + 0.5;
    const row = Math.floor(index / width) + 0.5;
    const x = column * cosine + row * sine;
    const y = row * cosine - column * sine;
    left = Math.min(left, x - step / 2);
    top = Math.min(top, y - step / 2);
    right = Math.max(right, x + step / 2);
    bottom = Math.max(bottom, y + step / 2);
  }
  return createBox(left, top, right, bottom);
}

/** Returns the connected marks of text that reads at `angle`, sorted by their left edge. */
export function findGlyphBoxes(image: PixelImage, angle: number, lineHeight: number): Box[] {
  const step = Math.max(1, Math.floor(lineHeight / WORKING_LINE_HEIGHT));
  const ink = measureInk(image, step);
  const glyphs = findConnectedComponents(ink, INK_THRESHOLD)
    .filter((indexes) => indexes.length >= MIN_GLYPH_PIXEL_COUNT)
    .map((indexes) => measureComponent(indexes, ink.width, angle, step))
    .filter((glyph) => glyph.height <= MAX_GLYPH_LINE_HEIGHTS * lineHeight);
  if (glyphs.length > MAX_GLYPH_COUNT) return [];
  return glyphs.sort((first, second) => first.left - second.left);
}
