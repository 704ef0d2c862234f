import type { GlyphShape } from "./glyph-shapes";
import type { Glyph } from "./glyphs";

/** For each sign, what the line reader returns for it. `x` stands for the times sign too. */
const LOOKALIKES = {
  "-": "-−–—―－一_~·.:=",
  _: "_＿-−–—－一.",
  "=": "=＝二三-一—:：",
  "÷": "÷+＋-:：*=/.·",
  ":": ":：∶.·",
  ".": ".．·。",
  "+": "+＋十",
  x: "xX×χ✕*cCrTαa∞æœ2zZ",
  "□": "□口☐0OoD[]【】",
  "(": "(（[{C",
  ")": ")）]}",
};

export type Sign = keyof typeof LOOKALIKES;

const SHAPE_SIGNS: Partial<Record<GlyphShape, Sign>> = {
  cross: "+",
  obelus: "÷",
  diagonalCross: "x",
  square: "□",
  opening: "(",
  closing: ")",
};

/** Each key lists strokes from top to bottom. */
const STROKE_SIGNS: Partial<Record<string, Sign>> = {
  "bar bar": "=",
  "dot bar dot": "÷",
  "dot dot": ":",
};

export function classifyStroke(
  { width, height }: Glyph,
  digitHeight: number,
): "bar" | "dot" | "other" {
  if (height > 0.4 * digitHeight) return "other";
  if (width > Math.max(1.6 * height, 0.3 * digitHeight) || width > 1.85 * height) return "bar";
  return width < 0.4 * digitHeight && height < 1.5 * width ? "dot" : "other";
}

function classifyGlyph(glyph: Glyph, digitHeight: number, baseline: number): Sign | undefined {
  const { width, height, shape } = glyph;
  const stroke = classifyStroke(glyph, digitHeight);
  const elevation = (baseline - glyph.centerY) / digitHeight;
  if (stroke !== "other" && width < 0.4 * digitHeight && Math.abs(elevation) < 0.25) return ".";
  if (stroke === "dot") return undefined;
  if (stroke === "bar") {
    if (elevation < 0.1) return width > 0.6 * digitHeight ? "_" : undefined;
    // A thicker bar may be a blurred equals sign.
    return height < 0.27 * digitHeight && width > 0.18 * digitHeight ? "-" : undefined;
  }
  // A 2 is inked at the same points as an x, and a 4 or a t as a cross.
  const hasDigitProportions = height > 0.9 * digitHeight && width < 0.87 * height;
  return hasDigitProportions && shape !== "opening" && shape !== "closing"
    ? undefined
    : SHAPE_SIGNS[shape];
}

/** Recognizes a sign from the shapes of the stacked `glyphs` alone. */
export function classifySign(
  glyphs: Glyph[],
  digitHeight: number,
  baseline: number,
): Sign | undefined {
  const strokes = [...glyphs]
    .sort((first, second) => first.centerY - second.centerY)
    .map((glyph) => classifyStroke(glyph, digitHeight));
  if (glyphs.length === 1) return classifyGlyph(glyphs[0], digitHeight, baseline);
  // One dot of ÷ may touch its bar.
  const hasWideGlyph = glyphs.some(
    ({ width, height }) =>
      width > 0.5 * digitHeight && height < 0.7 * width && height > 0.3 * width,
  );
  if (glyphs.length === 2 && strokes.includes("dot") && hasWideGlyph) return "÷";
  return STROKE_SIGNS[strokes.join(" ")];
}

/** Tells whether `text`, which may be empty, is a known reading of `sign`. */
export function isReadingOfSign(text: string, sign: Sign): boolean {
  return [...text].every((character) => LOOKALIKES[sign].includes(character));
}
