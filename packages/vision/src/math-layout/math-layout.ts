import type { PixelImage } from "../image";
import { type Region, rotatePoint } from "../ocr/region";
import { getWidthWeightedMedian } from "../ocr/statistics";
import { type Box, findGlyphBoxes } from "./glyph-boxes";
import { matchExponent, matchFraction, matchRadical } from "./math-shapes";

export type FractionShape = Record<"whole" | "numerator" | "denominator", Region>;
export type ExponentShape = Record<"base" | "exponent", Region>;
export type RadicalShape = Record<"whole" | "radicand", Region>;

/** Where the ink has the shape of two-dimensional notation, which a line reader flattens or drops. */
export interface MathLayout {
  fractions: FractionShape[];
  exponents: ExponentShape[];
  radicals: RadicalShape[];
}

/** Returns the glyphs after `index` that start before `maxLeft`. `glyphs` is sorted by left edge. */
function listFollowingGlyphs(glyphs: Box[], index: number, maxLeft: number): Box[] {
  let endIndex = index + 1;
  while (endIndex < glyphs.length && glyphs[endIndex].left < maxLeft) endIndex++;
  return glyphs.slice(index + 1, endIndex);
}

/** `regions` are the text lines of `image`, which give the text's direction and size. */
export function findMathLayout(image: PixelImage, regions: Region[]): MathLayout {
  const layout: MathLayout = { fractions: [], exponents: [], radicals: [] };
  if (regions.length === 0) return layout;
  const angle = getWidthWeightedMedian(regions, (region) => region.angle);
  const lineHeight = getWidthWeightedMedian(regions, (region) => region.height);
  const toRegion = ({ left, top, width, height }: Box): Region => {
    const center = rotatePoint({ x: left + width / 2, y: top + height / 2 }, angle);
    return { center, angle, width, height, bend: 0 };
  };

  const glyphs = findGlyphBoxes(image, angle, lineHeight);
  glyphs.forEach((glyph, index) => {
    const followingGlyphs = listFollowingGlyphs(glyphs, index, glyph.right + 2 * lineHeight);
    const fraction = matchFraction(glyph, glyphs, lineHeight);
    const power = matchExponent(glyph, followingGlyphs, lineHeight);
    const radical = matchRadical(glyph, followingGlyphs, lineHeight);
    if (fraction) {
      layout.fractions.push({
        whole: toRegion(fraction.whole),
        numerator: toRegion(fraction.numerator),
        denominator: toRegion(fraction.denominator),
      });
    }
    if (power)
      layout.exponents.push({ base: toRegion(power.base), exponent: toRegion(power.exponent) });
    if (radical)
      layout.radicals.push({
        whole: toRegion(radical.whole),
        radicand: toRegion(radical.radicand),
      });
  });
  return layout;
}
