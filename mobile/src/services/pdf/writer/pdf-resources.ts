import type { Font } from "@pdf-lib/fontkit";
import type { JpegImage } from "../jpeg-image";
import type { PDFContext, PDFRef } from "../pdf-lib";
import { EmbeddedFont } from "./embedded-font";
import { JpegStream } from "./jpeg-stream";
import { convertPathToOperators } from "./path-operators";

/** Larger than any math glyph in font units, and than any page in points. */
const OUTLINE_BOUNDS = [-4_000, -4_000, 4_000, 4_000];

function addResource(resources: Record<string, PDFRef>, ref: PDFRef): string {
  const name = `R${ref.objectNumber}`;
  resources[name] = ref;
  return `/${name}`;
}

/** Stores each font and outline of a PDF once, and tracks those that the current page uses. */
export class PdfResources {
  readonly embeddedFonts = new Map<Font, EmbeddedFont>();
  readonly jpegStreams: JpegStream[] = [];
  private readonly outlineRefs = new Map<string, PDFRef>();
  private pageResources = { Font: {}, XObject: {} };

  constructor(
    private readonly context: PDFContext,
    readonly hiddenTextFont: Font,
  ) {}

  addFont(font: Font): { name: string; embeddedFont: EmbeddedFont } {
    const embeddedFont = this.embeddedFonts.get(font) ?? new EmbeddedFont(this.context, font);
    this.embeddedFonts.set(font, embeddedFont);
    return { name: addResource(this.pageResources.Font, embeddedFont.ref), embeddedFont };
  }

  /** Returns the name of a form that fills the SVG path `path` in the current color. */
  addOutline(path: string): string {
    const ref = this.outlineRefs.get(path) ?? this.writeOutline(path);
    this.outlineRefs.set(path, ref);
    return addResource(this.pageResources.XObject, ref);
  }

  /** Returns the image's name. */
  addImage(image: JpegImage): string {
    const stream = new JpegStream(this.context, image);
    this.jpegStreams.push(stream);
    return addResource(this.pageResources.XObject, this.context.register(stream));
  }

  /** Returns the current page's resource dictionary, and starts the next page's. */
  finishPage() {
    const dictionary = this.context.obj(this.pageResources);
    this.pageResources = { Font: {}, XObject: {} };
    return dictionary;
  }

  private writeOutline(path: string): PDFRef {
    const dictionary = { Type: "XObject", Subtype: "Form", BBox: OUTLINE_BOUNDS };
    // Setting up a compressor for each glyph takes long, and saves few bytes.
    const form = this.context.stream(convertPathToOperators(path), dictionary);
    return this.context.register(form);
  }
}
