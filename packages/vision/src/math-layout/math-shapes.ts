import { type Box, mergeBoxes } from "./glyph-boxes";

// The proportions below hold for TeX, for word processors and for neat handwriting. Strokes of
// Chinese characters match them too, so each shape is confirmed later against the text that was read.

/** In line heights: anything lower is punctuation or a stroke. */
const MIN_SYMBOL_HEIGHT = 0.2;

/** Merges the glyphs that touch one side of a bar. `getGap` gives a glyph's distance from it. */
function findFractionPart(
  bar: Box,
  glyphs: Box[],
  getGap: (glyph: Box) => number,
  minHeight: number,
): Box | null {
  const symbols = glyphs.filter(
    (glyph) =>
      glyph.height >= minHeight &&
      getGap(glyph) > -bar.height &&
      getGap(glyph) < 0.7 * glyph.height,
  );
  if (symbols.length === 0) return null;
  const row = mergeBoxes(symbols);
  const part = mergeBoxes(
    glyphs.filter(
      (glyph) => glyph.bottom > row.top && glyph.top < row.bottom && getGap(glyph) > -bar.height,
    ),
  );
  const offCenterDistance = Math.abs(part.left + part.right - bar.left - bar.right) / 2;
  return offCenterDistance <= 0.2 * bar.width ? part : null;
}

/** Matches a thin bar with symbols centered directly above and below it. */
export function matchFraction(bar: Box, glyphs: Box[], lineHeight: number) {
  const minHeight = MIN_SYMBOL_HEIGHT * lineHeight;
  if (bar.width < Math.max(minHeight, 2.5 * bar.height) || bar.height > 0.3 * lineHeight)
    return null;

  const spannedGlyphs = glyphs.filter(
    (glyph) =>
      glyph !== bar &&
      glyph.left > bar.left - minHeight / 2 &&
      glyph.right < bar.right + minHeight / 2,
  );
  const numerator = findFractionPart(
    bar,
    spannedGlyphs,
    (glyph) => bar.top - glyph.bottom,
    minHeight,
  );
  const denominator = findFractionPart(
    bar,
    spannedGlyphs,
    (glyph) => glyph.top - bar.bottom,
    minHeight,
  );
  if (!numerator || !denominator) return null;
  // An answer blank or a table rule is much wider than what is written on it.
  if (bar.width > Math.max(numerator.width, denominator.width) + 1.6 * denominator.height)
    return null;
  return { whole: mergeBoxes([bar, numerator, denominator]), numerator, denominator };
}

/** Matches raised symbols directly after `base`. `followingGlyphs` start to the right of its left edge. */
export function matchExponent(base: Box, followingGlyphs: Box[], lineHeight: number) {
  if (base.height < MIN_SYMBOL_HEIGHT * lineHeight) return null;
  const raisedGlyphs: Box[] = [];
  let exponent: Box | null = null;
  let right = base.right;
  for (const glyph of followingGlyphs) {
    if (glyph.left > right + 0.5 * base.height) break;
    if (glyph.top > base.bottom || glyph.bottom < base.top - 0.3 * base.height) continue;
    if (glyph.right <= base.right) continue;
    if (glyph.bottom > base.bottom - 0.42 * base.height) break;
    raisedGlyphs.push(glyph);
    right = Math.max(right, glyph.right);
    // An exponent never ends in a flat glyph, which is the minus sign that follows it.
    if (glyph.height >= 0.35 * base.height) exponent = mergeBoxes(raisedGlyphs);
  }
  if (!exponent || exponent.top > base.top - 0.05 * base.height) return null;
  return exponent.height <= 1.4 * base.height ? { base, exponent } : null;
}

/** Matches a sign that covers its radicand from above, and ends where the radicand does. */
export function matchRadical(sign: Box, followingGlyphs: Box[], lineHeight: number) {
  if (sign.height < 2 * MIN_SYMBOL_HEIGHT * lineHeight || sign.width < 0.8 * sign.height)
    return null;
  const tolerance = 0.2 * sign.height;
  const coveredGlyphs = followingGlyphs.filter(
    (glyph) =>
      glyph.right < sign.right + tolerance &&
      glyph.left < sign.right &&
      glyph.top > sign.top &&
      glyph.bottom < sign.bottom + tolerance,
  );
  if (coveredGlyphs.length === 0) return null;
  const radicand = mergeBoxes(coveredGlyphs);
  const hookWidth = radicand.left - sign.left;
  const isRadical =
    hookWidth > 2 * tolerance &&
    hookWidth < 1.2 * sign.height &&
    sign.right - radicand.right < tolerance &&
    radicand.height > 0.35 * sign.height;
  return isRadical ? { whole: sign, radicand } : null;
}
