import { type OutlinedFormula, outlineFormula } from "@dogear/text/typeset";
import type { Font } from "@pdf-lib/fontkit";
import type { FontLoader, FontName } from "./font-loader";

/** Every Noto font has this many design units in an em, as PDF text space does. */
export const FONT_UNITS_PER_EM = 1_000;

/** Lengths are in font units, with y pointing up. */
export interface ShapedGlyph {
  id: number;
  /** What a reader extracts for the glyph. */
  text: string;
  advance: number;
  offsetX: number;
  offsetY: number;
}

/** A character with its combining marks. A line never breaks inside it. */
export interface Cluster {
  text: string;
  font: Font;
  glyphs: ShapedGlyph[];
  widthEm: number;
}

/** `cjk` text takes full-width quotation marks, dashes and ellipses. */
export interface FontPreference {
  isBold?: boolean;
  isCjk?: boolean;
}

export const CJK_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff]/;
const CJK_PUNCTUATION = /[“”—…]/;
const CLUSTER =
  /[\p{Script=Thai}\p{Script=Latin}\p{Script=Cyrillic}\u3041-\u30fa][\p{Mn}\u0e33]+|[^]/gu;
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;
const THAI_SARA_AM = /([\u0e48-\u0e4b]?)\u0e33/;

/** fontkit has no Thai shaper, so SARA AM's ring is moved below the tone mark here. */
function decomposeSaraAm(text: string): string {
  return text.replace(THAI_SARA_AM, "\u0e4d$1\u0e32");
}

function shapeCharacters(characters: string[], font: Font): ShapedGlyph[] {
  // OpenType layout is slow without a JIT, so it runs only where marks need positioning.
  if (characters.length === 1) {
    const [{ id, advanceWidth }] = font.glyphsForString(characters[0]);
    return [{ id, text: characters[0], advance: advanceWidth, offsetX: 0, offsetY: 0 }];
  }
  const { glyphs, positions } = font.layout(characters.join(""));
  return positions.map(({ xAdvance, xOffset, yOffset }, index) => ({
    id: glyphs[index].id,
    text: characters[Math.min(index, characters.length - 1)],
    advance: xAdvance,
    offsetX: xOffset,
    offsetY: yOffset,
  }));
}

/** Shapes text and formulas. A character that no bundled font has prints as an empty box. */
export class FontSet {
  private readonly clusterCache = new Map<string, Cluster>();
  private readonly formulaCache = new Map<string, OutlinedFormula | null>();

  constructor(readonly fontsByName: Record<FontName, Font>) {}

  shapeText(text: string, { isBold, isCjk }: FontPreference = {}): Cluster[] {
    const visibleText = text.replaceAll("\t", "    ").replace(INVISIBLE_CHARACTERS, "");
    const latinFontName = isBold ? "latinBold" : "latin";
    return Array.from(visibleText.match(CLUSTER) ?? [], (clusterText) => {
      const isCjkPunctuation = isCjk && CJK_PUNCTUATION.test(clusterText);
      return this.getCluster(clusterText, isCjkPunctuation ? "cjk" : latinFontName);
    });
  }

  /** Returns null for invalid TeX. */
  shapeFormula(tex: string): OutlinedFormula | null {
    const formula = this.formulaCache.get(tex) ?? outlineFormula(tex);
    this.formulaCache.set(tex, formula);
    return formula;
  }

  private getCluster(text: string, preferredFontName: FontName): Cluster {
    const key = `${preferredFontName}:${text}`;
    const cluster = this.clusterCache.get(key) ?? this.shapeCluster(text, preferredFontName);
    this.clusterCache.set(key, cluster);
    return cluster;
  }

  private shapeCluster(text: string, preferredFontName: FontName): Cluster {
    const characters = text.length === 1 ? [text] : [...decomposeSaraAm(text.normalize("NFC"))];
    const codePoint = characters[0].codePointAt(0) ?? 0;
    const { cjk, thai } = this.fontsByName;
    const candidates = [this.fontsByName[preferredFontName], cjk, thai];
    const font =
      candidates.find((candidate) => candidate.hasGlyphForCodePoint(codePoint)) ?? candidates[0];
    const glyphs = shapeCharacters(characters, font);
    const advance = glyphs.reduce((sum, glyph) => sum + glyph.advance, 0);
    return { text, font, glyphs, widthEm: advance / FONT_UNITS_PER_EM };
  }
}

export async function loadFontSet(loadFont: FontLoader): Promise<FontSet> {
  const [latin, latinBold, cjk, thai] = await Promise.all(
    (["latin", "latinBold", "cjk", "thai"] as const).map(loadFont),
  );
  return new FontSet({ latin, latinBold, cjk, thai });
}
