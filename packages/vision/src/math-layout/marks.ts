import { getMedian } from "../statistics";
import { type Box, createBox, doBoxesOverlap, mergeBoxes, padBox, sortByLeftEdge } from "./box";
import type { Glyph } from "./glyphs";

// The proportions below hold for TeX, for word processors and for neat handwriting. Strokes of
// Chinese characters match them too; `removeProseMarks` discards those.

/** In line heights: anything lower is punctuation or a stroke. */
const MIN_SYMBOL_HEIGHT = 0.2;
const JOINED_BAR_HEIGHT = 0.12;

/** A fraction's parts are its numerator and denominator, and a radical's its index and radicand. */
export interface Structure<Part> extends Box {
  kind: "fraction" | "radical";
  /** The y of the line on which the structure is centered in its row. */
  axis: number;
  parts: [Part[], Part[]];
}

export type Mark = Glyph | Structure<Mark>;

/** Returns the glyphs on one side of a bar. `getGap` gives a glyph's distance from it. */
function findFractionPart(
  bar: Box,
  glyphs: Glyph[],
  getGap: (glyph: Box) => number,
  minHeight: number,
): Glyph[] | null {
  const side = glyphs.filter((glyph) => getGap(glyph) > -bar.height);
  const symbols = side.filter(
    (glyph) => glyph.height >= minHeight && getGap(glyph) < 0.95 * glyph.height,
  );
  if (symbols.length === 0) return null;
  const row = padBox(mergeBoxes(symbols), 0, minHeight / 4);
  const part = side.filter((glyph) => glyph.bottom > row.top && glyph.top < row.bottom);
  return Math.abs(mergeBoxes(part).centerX - bar.centerX) <= 0.2 * bar.width ? part : null;
}

/**
 * A fraction's neighbors stand level with its bar. Those of an underlined number stand beside the
 * number, a column sum has another row above it, and a broken table rule continues.
 */
function isRuleUnderText(bar: Box, above: Box, otherGlyphs: Glyph[]): boolean {
  const reach = 1.5 * above.height;
  const axis = padBox(bar, reach, 0.1 * above.height);
  const continuesBar = (glyph: Box) =>
    glyph.width > 2.5 * above.height &&
    glyph.height < above.height / 2 &&
    doBoxesOverlap(glyph, padBox(bar, above.height / 2, 0));
  const isBeside = (glyph: Box) => glyph.centerX < bar.left || glyph.centerX > bar.right;
  const isLevel = (glyph: Box) =>
    Math.abs(glyph.centerY - bar.centerY) < 0.4 * Math.max(glyph.height, above.height);
  if (otherGlyphs.some((glyph) => isBeside(glyph) && continuesBar(glyph))) return true;
  if (otherGlyphs.some((glyph) => doBoxesOverlap(glyph, axis) && isBeside(glyph) && isLevel(glyph)))
    return false;
  const surroundings = createBox(axis.left, above.top - above.height, axis.right, above.centerY);
  return otherGlyphs.some(
    (glyph) => glyph.height > 0.6 * above.height && doBoxesOverlap(glyph, surroundings),
  );
}

/** Matches a thin bar with symbols centered directly above and below it. */
function matchFraction(bar: Glyph, glyphs: Glyph[], lineHeight: number): Structure<Glyph> | null {
  const minHeight = MIN_SYMBOL_HEIGHT * lineHeight;
  if (bar.width < Math.max(minHeight, 2.5 * bar.height) || bar.height > 0.3 * lineHeight)
    return null;

  const spanned = glyphs.filter(
    (glyph) =>
      glyph.left > bar.left - minHeight / 2 &&
      glyph.right < bar.right + minHeight / 2 &&
      glyph !== bar,
  );
  const numerator = findFractionPart(bar, spanned, (glyph) => bar.top - glyph.bottom, minHeight);
  const denominator =
    numerator && findFractionPart(bar, spanned, (glyph) => glyph.top - bar.bottom, minHeight);
  if (!numerator || !denominator) return null;

  const [above, below] = [numerator, denominator].map(mergeBoxes);
  // An answer blank or a table rule is much wider than what is written on it.
  if (bar.width > Math.max(above.width, below.width) + 1.6 * below.height) return null;
  const isDivisionSign =
    Math.max(above.height, above.width, below.height, below.width) < 0.45 * bar.width;
  if (isDivisionSign) return null;
  if (
    isRuleUnderText(
      bar,
      above,
      glyphs.filter((glyph) => !numerator.includes(glyph)),
    )
  )
    return null;
  return {
    ...mergeBoxes([bar, above, below]),
    kind: "fraction",
    axis: bar.centerY,
    parts: [numerator, denominator],
  };
}

/** Matches a fraction whose numerator touches the bar, as the tail of a y does. */
function matchJoinedFraction(
  joined: Glyph,
  glyphs: Glyph[],
  lineHeight: number,
): Structure<Glyph> | null {
  if (joined.shape !== "joined") return null;
  const { left, top, right, bottom } = joined;
  const barTop = bottom - JOINED_BAR_HEIGHT * lineHeight;
  const [symbol, bar] = [
    createBox(left, top, right, barTop),
    createBox(left, barTop, right, bottom),
  ].map((box): Glyph => ({ ...box, kind: "glyph", shape: "other" }));
  const others = glyphs.filter((glyph) => glyph !== joined);
  // The symbol's own width is unknown, so it ends where an exponent starts.
  const exponent = others.find(
    (glyph) => doBoxesOverlap(glyph, symbol) && glyph.top < top && glyph.left > left,
  );
  const numerator = { ...symbol, ...createBox(left, top, exponent?.left ?? right, barTop) };
  return matchFraction(bar, sortByLeftEdge([...others, numerator]), lineHeight);
}

/** Matches a sign that covers its radicand from above, and ends where the radicand does. */
function matchRadical(sign: Glyph, glyphs: Glyph[], lineHeight: number): Structure<Glyph> | null {
  if (sign.shape !== "radical" || sign.height < 2 * MIN_SYMBOL_HEIGHT * lineHeight) return null;
  const tolerance = 0.2 * sign.height;
  const spanned = glyphs.filter(
    (glyph) =>
      glyph.left > sign.left &&
      doBoxesOverlap(glyph, sign) &&
      glyph.right < sign.right + tolerance &&
      glyph.bottom < sign.bottom + tolerance,
  );
  const index = spanned.filter(
    (glyph) =>
      glyph.left < sign.left + 2 * tolerance && glyph.centerY < sign.centerY - tolerance / 2,
  );
  const radicand = spanned.filter((glyph) => glyph.top > sign.top && !index.includes(glyph));
  if (radicand.length === 0) return null;

  const content = mergeBoxes(radicand);
  const hookWidth = content.left - sign.left;
  // The slash of % covers its lower ring too, but is narrower than it is tall.
  const isRadical =
    (sign.width > sign.height || radicand.length > 1) &&
    hookWidth > 1.7 * tolerance &&
    hookWidth < 1.2 * sign.height &&
    sign.right - content.right < tolerance &&
    content.height > 0.35 * sign.height;
  if (!isRadical) return null;
  return {
    ...mergeBoxes([sign]),
    kind: "radical",
    axis: content.centerY,
    parts: [index, radicand],
  };
}

/** Groups `glyphs` into fractions and radicals, the outermost first. Other glyphs are returned as they are. */
export function groupGlyphs(glyphs: Glyph[], lineHeight: number): Mark[] {
  const ungrouped = new Set(glyphs);
  const structures: Mark[] = [];
  for (const glyph of [...glyphs].sort((first, second) => second.width - first.width)) {
    const match =
      matchFraction(glyph, glyphs, lineHeight) ??
      matchJoinedFraction(glyph, glyphs, lineHeight) ??
      matchRadical(glyph, glyphs, lineHeight);
    if (!match) continue;
    const members = [glyph, ...match.parts.flat().filter((part) => glyphs.includes(part))];
    if (!members.every((member) => ungrouped.has(member))) continue;
    for (const member of members) ungrouped.delete(member);
    const [first, second] = match.parts.map((part) => groupGlyphs(part, lineHeight));
    structures.push({ ...match, parts: [first, second] });
  }
  return sortByLeftEdge([...ungrouped, ...structures]);
}

function listDigitHeights(marks: Mark[], minHeight: number): number[] {
  const heights = marks
    .filter(
      (mark) =>
        mark.kind === "glyph" &&
        ["other", "radical", "footed", "joined"].includes(mark.shape) &&
        mark.height >= minHeight,
    )
    .filter(({ width, height }) => width > 0.33 * height && width < 0.85 * height)
    .map((glyph) => glyph.height);
  if (heights.length > 0) return heights;
  return marks.flatMap((mark) =>
    mark.kind === "glyph" ? [] : listDigitHeights(mark.parts.flat(), minHeight),
  );
}

/** Returns the median height of the digit-shaped `marks`, or `estimate` if there are none. */
export function measureDigitHeight(marks: Mark[], estimate: number): number {
  return getMedian(listDigitHeights(marks, 0.45 * estimate)) ?? estimate;
}
