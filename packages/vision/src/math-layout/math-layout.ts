import type { PixelImage } from "../image";
import type { Region } from "../ocr/region";
import { clampValue, getWidthWeightedMedian } from "../statistics";
import { findGlyphs, type Glyph } from "./glyphs";
import { groupGlyphs, type Mark } from "./marks";

/** The ink of a page, grouped into the two-dimensional notation that a line reader flattens or drops. */
export interface MathLayout {
  /** The reading direction, which defines the frame of every box. */
  angle: number;
  lineHeight: number;
  /** Sorted by left edge. */
  marks: Mark[];
}

const MIN_LETTER_PIXEL_HEIGHT = 8;
/** Anything taller is part of a figure. */
const MAX_GLYPH_LINE_HEIGHTS = 3;

/** The detector's boxes may span a whole fraction or only a sign, so the glyphs bound their height. */
function correctLineHeight(detectedHeight: number, glyphs: Glyph[]): number {
  const letters = glyphs.filter(
    ({ width, height }) => height >= MIN_LETTER_PIXEL_HEIGHT && width < 1.2 * height,
  );
  const letterHeight = getWidthWeightedMedian(letters, (glyph) => glyph.height);
  return clampValue(detectedHeight, 1.3 * letterHeight, 2.2 * letterHeight);
}

/** `regions` are the text lines of `image`, which give the text's direction and size. */
export function findMathLayout(image: PixelImage, regions: Region[]): MathLayout {
  const angle = getWidthWeightedMedian(regions, (region) => region.angle);
  const detectedHeight = getWidthWeightedMedian(regions, (region) => region.height);
  const glyphs = regions.length > 0 ? findGlyphs(image, angle, detectedHeight) : [];
  const lineHeight = correctLineHeight(detectedHeight, glyphs);
  const textGlyphs = glyphs.filter((glyph) => glyph.height <= MAX_GLYPH_LINE_HEIGHTS * lineHeight);
  return { angle, lineHeight, marks: groupGlyphs(textGlyphs, lineHeight) };
}
