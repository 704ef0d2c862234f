import type { Font } from "@pdf-lib/fontkit";
import type { ShapedGlyph } from "../fonts/font-set";
import { type PDFContext, type PDFRef, PDFString } from "../pdf-lib";
import { createFontSubset, encodeFontSubset } from "./font-subset";
import { formatHex16, formatUtf16Hex } from "./operands";

const SUBSET_TAG = "DOGEAR";
const SYMBOLIC_FONT_FLAG = 4;
const MAX_CMAP_SECTION_LENGTH = 100;

type EncodedGlyph = Pick<ShapedGlyph, "id" | "text" | "advance">;

/** Creates the CMap from which readers extract text. Character codes start at 1. */
function createUnicodeMap(glyphs: EncodedGlyph[]): string {
  const entries = glyphs.map(
    ({ text }, index) => `<${formatHex16(index + 1)}> <${formatUtf16Hex(text)}>`,
  );
  const sections: string[] = [];
  for (let start = 0; start < entries.length; start += MAX_CMAP_SECTION_LENGTH) {
    const section = entries.slice(start, start + MAX_CMAP_SECTION_LENGTH);
    sections.push(`${section.length} beginbfchar`, ...section, "endbfchar");
  }
  return [
    "/CIDInit /ProcSet findresource begin 12 dict begin begincmap",
    "/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def",
    "/CMapName /Adobe-Identity-UCS def /CMapType 2 def",
    "1 begincodespacerange <0000> <ffff> endcodespacerange",
    ...sections,
    "endcmap CMapName currentdict /CMap defineresource pop end end",
  ].join("\n");
}

/**
 * The glyphs of one font that a PDF uses. pdf-lib's own fonts take text, not glyphs, so they can
 * neither position Thai marks nor give one glyph several meanings, as hidden text needs.
 */
export class EmbeddedFont {
  readonly ref: PDFRef;
  private readonly glyphs: EncodedGlyph[] = [];
  private readonly codesByGlyph = new Map<string, string>();

  constructor(
    private readonly context: PDFContext,
    private readonly font: Font,
  ) {
    this.ref = context.nextRef();
  }

  /** Returns the glyph's character code in hexadecimal. */
  encodeGlyph(glyph: EncodedGlyph): string {
    const key = `${glyph.id}:${glyph.advance}:${glyph.text}`;
    let code = this.codesByGlyph.get(key);
    if (!code) {
      this.glyphs.push(glyph);
      code = formatHex16(this.glyphs.length);
      this.codesByGlyph.set(key, code);
    }
    return code;
  }

  /** Writes the font's objects. No glyph can be encoded afterwards. */
  async writeObjects(): Promise<void> {
    const { context, glyphs } = this;
    const name = `${SUBSET_TAG}+${this.font.postscriptName}`;
    const subset = createFontSubset(this.font);
    const subsetIds = [0, ...glyphs.map((glyph) => subset.includeGlyph(glyph.id))];
    const glyphMap = Uint8Array.from(subsetIds.flatMap((id) => [id >> 8, id & 0xff]));
    const descendantFont = context.obj({
      Type: "Font",
      Subtype: "CIDFontType2",
      BaseFont: name,
      CIDSystemInfo: {
        Registry: PDFString.of("Adobe"),
        Ordering: PDFString.of("Identity"),
        Supplement: 0,
      },
      CIDToGIDMap: context.register(context.flateStream(glyphMap)),
      FontDescriptor: this.writeDescriptor(name, await encodeFontSubset(subset)),
      W: [1, glyphs.map((glyph) => glyph.advance)],
    });
    const compositeFont = context.obj({
      Type: "Font",
      Subtype: "Type0",
      BaseFont: name,
      Encoding: "Identity-H",
      DescendantFonts: [context.register(descendantFont)],
      ToUnicode: context.register(context.flateStream(createUnicodeMap(glyphs))),
    });
    context.assign(this.ref, compositeFont);
  }

  private writeDescriptor(name: string, fontFile: Uint8Array): PDFRef {
    const { context } = this;
    const { bbox, ascent, descent, capHeight } = this.font;
    const descriptor = context.obj({
      Type: "FontDescriptor",
      FontName: name,
      Flags: SYMBOLIC_FONT_FLAG,
      FontBBox: [bbox.minX, bbox.minY, bbox.maxX, bbox.maxY],
      ItalicAngle: 0,
      Ascent: ascent,
      Descent: descent,
      CapHeight: capHeight,
      StemV: 0,
      FontFile2: context.register(context.flateStream(fontFile, { Length1: fontFile.length })),
    });
    return context.register(descriptor);
  }
}
